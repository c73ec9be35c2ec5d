// Groups an assignment's items into pieces of work, each with what it must contain, in the order they are done.
import { PLATFORM } from '../../practice/task-kinds/needs';
import type { Piece } from '../../practice/task-kinds/pieces';
import { wordsIn } from '../../task/amounts';
import { isJob, withoutAsides, type Item } from '../../task/items/item';
import { IN_A_PLACE } from '../../task/items/sentence';
import {
  A_CLAUSE,
  inASentence,
  isFeature,
  isPiece,
  namedIn,
  orderFor,
  standingOf,
  type Named,
} from '../../task/named-work';
import { partsIn, withoutParts } from '../../task/parts';
import { withFullStop } from '../../text/sentences';
import { capitalise, wordCount } from '../../text/words';
import { lastWord, madeBy, OWN_HOMEWORK, type Work } from './work';
import { inWorkingOrder } from './working-order';

const LONGEST_ADDITION = 14;
const WEIGHS_IT =
  /^(?:evaluate|discuss|assess|explain|justify)(?: (?:this|the|your) (?:statement|view|claim|answer))?(?: ?[([].*)?$/i;
const ONLY_A_SIZE = /^(?:at least |about )?\S+ (?:\w+ )?(?:paragraphs?|sentences?)$/i;
const SAYS_WHO_DOES =
  /^(?:parents?|carers?|families|adult|each (?:person|pupil|student|member|group))\b|^(?:photos?|work|answers?) (?:to|on|via) \p{Lu}/iu;
const IS_TIMED_PRACTICE = /^practi[sc]e\b.*\d minutes/i;
const TWO_OBJECTS =
  /^(read|watch|write|make|create|draw|do|complete) ((?:an?|the|\d+) .{3,80}?),? and ((?:an?|\d+) .{3,120})$/i;
const TAKES_THE_WORK =
  /^(?:annotate|edit|revise|proofread|publish|rehearse|practi[sc]e|present|perform|submit|upload|illustrate|colou?r|label|check|evaluate|print|plan|draft|decorate)$/i;
const ASKS_FOR_AN_ESSAY =
  /^(?:compare(?: and contrast)?|explain|explore|discuss|analy[sz]e|evaluate|assess) (?:how|why|the|whether)\b/i;
const SAYS_WHERE_OR_WHEN = /^(?:in|on|at|by|for|via|to) (?!least|and against)\S/i;
const NAMES_THE_OCCASION =
  /^(?:task|activity|test|quiz|research|experiment|session|interview|survey|form|design|article|source|chapter|section|plan|log|corrections)$/;
const SPENDS = /^spend (?:at least |about )?\d+ minutes(?: on (?:it|this))?$/i;
const FOR_EACH =
  /^(?:each|every) (?!person|pupil|student|group|member)(\w+) (?:needs|(?:must|should) (?:have|include)) (.+)/i;
const HANDS_IN = /^(?:(?:hand|turn) in|submit|upload)\b(?:[^:]*? with|:)? (.+)/i;
const TAKES_ITS_OWN_TIME = /\b(?:\d+ sources(?! of)|speaker notes)/g;
const THOUSANDS_COMMA = /(?<=\d),(?=\d{3})/g;
const SAYS_WHAT = /^(?:say|tell \w+|explain|talk about) ((?:wh\w+|how) .+)/i;
const ADD_TO_IT = 'Add to your work: ';
const AN_ANSWER: Named<Piece> = { ...(namedIn('essay') as Named<Piece>), noun: 'answer' };

const work = (text: string, action = text): Work => ({ text: capitalise(text), action, parts: [], features: [] });
const isSameNoun = (a?: Named<unknown>, b?: Named<unknown>) => !!a && !!b && lastWord(a.noun) === lastWord(b.noun);

function addTo(owner: Work, thing: string): void {
  const pair = thing.split(' and ');
  if (pair.length === 2 && pair.every((each) => wordCount(each) <= 3 && namedIn(each)) && pair[0]!.includes(' '))
    return pair.forEach((each) => addTo(owner, each));
  const isLoose =
    owner.piece?.entry.form === 'prose' &&
    !/^(?:essay|persuasion)$/.test(owner.piece.entry.stages ?? '') &&
    !namedIn(thing) &&
    !/^(?:wh|how)/i.test(thing);
  (isFeature(thing) || isLoose ? owner.features : owner.parts).push(thing);
}

const asPreparing = (order: string) => order.replace(/^get (an? (?:\S+ ){1,4}?)ready\b ?/i, 'Prepare $1').trim();

function fromJob(item: Item): Work {
  const [text, action] = [asPreparing(item.text), asPreparing(item.action ?? item.text).replace(THOUSANDS_COMMA, '')];
  // "A model castle" is a model, though its last word says otherwise.
  const made = madeBy(work(text, action.replace(/^(?:make|build) a model (?!of )/i, '$&of ')));
  if (
    !isPiece(made) ||
    made.isPlural ||
    action.includes(` or ${made.noun}`) ||
    action.includes(` or a ${made.noun}`) ||
    /^(?:present|record|type|publish|give|deliver) (?:your|the)\b/i.test(action)
  )
    return work(text, action);
  const parts = partsIn(action);
  const found: Work = {
    ...work(parts.length >= 2 ? withoutParts(text) : text, action),
    piece: made,
    words: wordsIn(withoutParts(action)),
  };
  for (const part of parts.filter((each) => parts.length >= 2 || isFeature(each))) addTo(found, part);
  if (parts.length < 2) found.parts.push(...(action.match(TAKES_ITS_OWN_TIME) ?? []));
  return found;
}

/** "Read 1 book and 2 articles" and "Write a label and a 1 page explanation" are each two pieces of work. */
function ordersIn(item: Item): Item[] {
  const [, verb, ...objects] = TWO_OBJECTS.exec(item.text) ?? [];
  const areNamed =
    verb &&
    objects.every(
      (object) =>
        /^(?:read|watch)$/i.test(verb) ||
        (namedIn(object) && standingOf(namedIn(object)) !== 'trimming') ||
        wordsIn(object),
    );
  return areNamed && !/ (?:with|including) /.test(objects[0]!)
    ? objects.map((object) => ({ role: 'job', text: `${verb} ${object}` }))
    : [item];
}

/** What is to be handed in has to be made first, unless it is in hand already: "your cards". */
function stillToMake(works: readonly Work[], { text }: Item): Work[] {
  const isNew = (thing: string, named = namedIn(thing)) =>
    named &&
    /^(?:an? |\d)/.test(thing) &&
    standingOf(named) !== 'trimming' &&
    !works.some((each) => [each.text, ...each.parts].join(' ').toLowerCase().includes(lastWord(named.noun)));
  return (HANDS_IN.exec(text)?.[1]?.split(/,? and (?=an? |\d|your )|, /) ?? [])
    .filter((thing) => isNew(thing))
    .map((thing) => work(orderFor(thing.replace(/^1 (?=[^aeiou\d])/, 'a '))));
}

function addJob(works: Work[], item: Item) {
  const [last, open] = [works.at(-1), works.filter(({ piece }) => piece).at(-1)];
  const verb = /^(\w+)(?: it)?$/.exec(item.text)?.[1];
  if (last?.piece && WEIGHS_IT.test(item.text)) return;
  const topic = /^write (about .+)/i.exec(item.text)?.[1];
  const points = last?.piece?.entry.form === 'spoken' && SAYS_WHAT.exec(item.text)?.[1];
  if (points) last.parts.push(...points.split(/(?:,? and|,) (?=wh|how)/));
  else if (topic && last?.isOnlyNamed && last.piece?.entry.form === 'prose')
    Object.assign(last, {
      text: `${withoutAsides(last.text)} ${topic}`,
      isOnlyNamed: false,
      words: last.words ?? wordsIn(topic),
    });
  // A piece's own steps plan it and make it.
  else if (open?.piece!.entry.stages && /^(?:plan|draft|write|make|build)$/i.test(verb ?? '')) open.isOnlyNamed = false;
  else if (last && SPENDS.test(item.text))
    Object.assign(last, {
      text: `${last.text}. ${capitalise(item.text)}`,
      action: `${last.action}. ${item.text}`,
      piece: undefined,
    });
  else if (verb && last && /^read/i.test(last.action) && /^(?:annotate|highlight|summari[sz]e)$/i.test(item.text))
    works.push(work(`${verb} what you read`));
  else if (verb === item.text && TAKES_THE_WORK.test(verb))
    works.push(work(`${verb} your ${open?.piece!.noun ?? 'work'}`));
  else works.push(...stillToMake(works, item), ...ordersIn(item).map(fromJob));
}

function addName(works: Work[], words: string) {
  const pair = words.split(' and ');
  if (pair.length === 2 && pair.every((each) => isPiece(namedIn(each))))
    return void works.push(...pair.map((each) => work(orderFor(each))));
  const names = words.split(/: | - /);
  const name = names.find((each) => isPiece(namedIn(each))) ?? names.at(-1)!;
  const named = namedIn(name);
  if (!named || named.isPlural || works.some((each) => isSameNoun(each.piece ?? madeBy(each), named))) return;
  if (isPiece(named))
    works.push({ ...work(orderFor(name)), piece: named, isOnlyNamed: works.length === 0, words: wordsIn(words) });
  else if (works.length === 0 && !NAMES_THE_OCCASION.test(named.noun))
    works.push({ ...work(orderFor(name)), isOnlyNamed: true });
}

/** The piece that a thing listed now would be a part of. */
function openPiece(works: readonly Work[], { text, isPart }: Item): Work | undefined {
  const at = works.map(({ piece }) => piece !== undefined).lastIndexOf(true);
  const isStillOpen =
    isPart || isFeature(text) || works.slice(at + 1).every(({ action }) => /^(?:choose|pick|research)\b/i.test(action));
  return isStillOpen ? works[at] : undefined;
}

/** Words that name nothing known are more homework in a list of homework, and otherwise go into what is being made. */
function addUnknown(works: Work[], { text, isPart }: Item) {
  const last = works.at(-1);
  const isBeingMade =
    isPart ||
    works.some(
      (each) =>
        /^(?:write|make|create|design|draw|build|add)\b/i.test(each.action) && madeBy(each)?.entry.verb !== 'Do',
    );
  if (A_CLAUSE.test(text)) works.push(work(`Write about ${inASentence(text)}`, 'write 3 sentences'));
  else if (!isBeingMade || last?.text.startsWith('Complete “')) works.push(work(orderFor(text)));
  else if (last?.text.startsWith(ADD_TO_IT) && wordCount(`${last.text} ${text}`) <= LONGEST_ADDITION)
    last.text += `, ${text}`;
  else works.push(work(ADD_TO_IT + inASentence(text), `add ${text}`));
}

function addThing(works: Work[], item: Item, isSubtitle: boolean, isLastInSentence: boolean) {
  const { text, isUsed, isAlone } = item;
  const [last, open, named] = [works.at(-1), openPiece(works, item), namedIn(text)];
  const isHomework = OWN_HOMEWORK.test(text) || PLATFORM.test(text);
  const same = isPiece(named) && works.find(({ piece }) => isSameNoun(piece, named));
  const topic = /^[\d–-]+ (?:minutes|words),? ((?:on|about) .+)/.exec(text)?.[1];
  const isInside =
    open?.piece!.entry.form === 'set' || standingOf(named) !== 'apart' || /^(?:source|question)/.test(named!.noun);
  const [, place, placed] = IN_A_PLACE.exec(text) ?? [];
  if (placed) {
    const action = namedIn(placed) && !/[,+]| and /.test(placed) ? orderFor(placed) : 'make a section';
    return void works.push(work(`Add to ${/\d/.test(place!) ? '' : 'the '}${place!.toLowerCase()}: ${placed}`, action));
  }
  // In "Folio: discursive essay", the first name only says what the piece counts towards.
  if (
    last?.isOnlyNamed &&
    !item.opens &&
    !item.isPart &&
    isLastInSentence &&
    last.piece?.entry.form === 'set' &&
    last.parts.length === 0 &&
    isPiece(named)
  ) {
    works.pop();
    return addName(works, text);
  }
  if (SAYS_WHO_DOES.test(text) || (!isHomework && ((isSubtitle && !named) || (last && SAYS_WHERE_OR_WHEN.test(text)))))
    return;
  // A whole sentence that names and counts nothing is a remark about the work.
  if (
    isAlone &&
    !item.isPart &&
    !named &&
    !isHomework &&
    !isFeature(text) &&
    !A_CLAUSE.test(text) &&
    !/\d/.test(text) &&
    wordCount(text) > 3
  )
    return;
  if (open && topic) open.text += ` ${topic}`;
  else if (last && IS_TIMED_PRACTICE.test(last.action) && /\b(?:scales?|bars?|pieces?)\b/i.test(text))
    last.text += `${last.text.includes(': ') ? ',' : ':'} ${text}`;
  else if (
    last &&
    !item.opens &&
    !last.piece &&
    madeBy(last)?.entry.verb === 'Write' &&
    ONLY_A_SIZE.test(withoutAsides(text)) &&
    !madeBy(last)!.count
  )
    last.text += `: ${text}`;
  else if (same) same.words ??= wordsIn(text);
  else if (last && isFeature(text)) (open ?? last).features.push(text);
  else if (isUsed && !(named?.count && named.noun.startsWith('source'))) return;
  else if (open && !isHomework && isInside) addTo(open, text);
  else if (
    last &&
    ONLY_A_SIZE.test(text) &&
    !madeBy(last) &&
    /^(?:explain|describe|answer|compare|evaluate|write|summari)/i.test(last.action)
  )
    Object.assign(last, { text: `${withFullStop(last.text)} ${orderFor(text)}`, action: orderFor(text) });
  else if (isPiece(named) && !named.isPlural) {
    if (last && named.entry.stages === 'essay' && ASKS_FOR_AN_ESSAY.test(works[0]!.action)) works.shift();
    works.push({
      ...work(orderFor(text)),
      piece: named,
      words: wordsIn(text),
      isOnlyNamed: !last && !isAlone && !text.includes(' '),
    });
  } else if (named || isHomework) works.push(work(orderFor(text)));
  else addUnknown(works, item);
}

/** An opening question is what the work after it is about, and no separate job. */
function addQuestion(works: Work[], { text }: Item, later: readonly Item[]) {
  const jobs = later.filter(isJob);
  if (
    works.at(-1)?.piece ||
    /^write\b/i.test(later[0]?.action ?? '') ||
    (works.length === 0 && jobs.length > 1 && !WEIGHS_IT.test(jobs[0]!.text))
  )
    return;
  const isSetOut = later.some((each) => !isJob(each) && (wordsIn(each.text) || /conclusion/.test(each.text)));
  const isExtended = !text.endsWith('?') || isSetOut || /^(?:how far|to what extent)/i.test(text);
  works.push({ ...work(`Answer: ${capitalise(text)}`), ...(isExtended && { piece: AN_ANSWER }) });
}

export function worksIn(items: readonly Item[]): Work[] {
  const works: Work[] = [];
  for (const [at, item] of items.entries()) {
    const { role, text } = item;
    const later = items.slice(at + 1, at + 4);
    if (role === 'job') addJob(works, item);
    if (role === 'thing')
      addThing(
        works,
        item,
        at === 1 && !item.opens && !!later[0]?.opens && later.length > 1 && !/\d/.test(text),
        later[0]?.opens !== false,
      );
    const [, unit, wanted] = (role === 'rule' && FOR_EACH.exec(text)) || [];
    if (wanted && !isFeature(wanted))
      works.push(work(`Add to each ${unit}: ${wanted}`, `make ${wanted.replace(' + ', ' and ')} for each`));
    if (role === 'name') addName(works, text);
    if (role === 'due' && / due\b/i.test(text)) addName(works, text.split(/ (?:is )?due\b/i)[0]!);
    if (role === 'question') addQuestion(works, item, later);
    const written = works.filter(({ piece, action }) => piece || /^(?:write|explain|describe|answer)/i.test(action));
    const owner =
      written.filter(({ piece }) => piece && piece.entry.form !== 'object').at(-1) ??
      (works.length <= 3 ? written.at(-1) : undefined);
    if (role === 'rule' && owner && !/\beach\b/.test(text)) owner.words ??= wordsIn(text);
  }
  return inWorkingOrder(works);
}
