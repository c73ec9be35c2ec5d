// Every way that one sentence could be read as something pupils do.
import type { Directive } from '../../lesson/directive';
import type { Moment } from '../../lesson/lesson';
import { FOR_SOME_PUPILS } from '../../lesson/moments';
import { namedTask } from '../../lesson/named-task';
import { questionIn } from '../../lesson/questions';
import { whileTeacherLeads } from '../../lesson/teacher-led';
import { namesDeclinedPractice } from '../../safety/declined';
import { withoutFullStop, wordsOf } from '../../text/words';
import { isInAnInnerClause } from './inner-clause';
import { hasAnotherActor } from './misreadings';
import { passivePhrases } from './passives';
import { stretch, verbPhrases, type Phrase } from './phrases';
import { singleActions } from './single-actions';
import type { Word } from './tagged';

export interface Reading {
  /** `rule`: the lesson's reader found it. The others are guesses from the shape of the words. */
  origin: 'rule' | 'verb' | 'lead' | 'passive' | 'name' | 'question' | 'frame' | 'clause';
  /** It is exactly one of the actions that a short plan lists. */
  isOneAction?: boolean;
  directive: Directive;
  /** Places in the sentence's words. */
  first: number;
  last: number;
}

const ASKS = /^["“]?(?:wh(?:at|y|ich|o|ere|en(?= (?:do|did|is|was|would)\b))|how|is|are|was|does|did|would|should)\b/i;
const FRAME = /^(?:[\w ]{1,30}: )?["“]?(\p{Lu}\p{Ll}*(?: [\p{L}’']+){1,9} _{2,}[^"”?]{0,60})["”]?$/u;
const TRAILS_OFF = /(?<=^(?:write|complete|finish)[\w ]{0,20}: ["“][^"”]{5,70}\w)(?:\.{3}|…)(?=["”]$)/i;
const ONE_PUPIL = /\bs?he (?:has to|needs to|must|should)\b|^s?he \w+s [^,]{1,80}, \w+s [^,]{1,80}, /i;
const WHAT_NOT_TO_DO =
  /^(?:(?:common|typical|likely|usual) )?(?:error|mistake|misconception|pitfall)s?(?::| [-–=] | is | when | include)/i;
const THINKS_ALOUD =
  /^(?!.*\b(?:they|them|their|students?|pupils?|children|kids|learners|class|today|going to|will|ll)\b).*\b(?:we|let['’]s)\b/i;
const LEAD =
  /^(?:when(?:ever)?|wherever|(?:each|every) time|(?:on|in|at|under|next to|beside|with) (?:the|an?|your|their|each))\b/i;
const STATIONS =
  /^([^:]{0,30}\b(?:stations|circuit|rotations?|rotate a?round|cent(?:re|er)s|carousel)\b[^:]{0,30}?)(?::| [-–]) ((?:[\p{L}\d -]{3,25}, ){2,6}[\p{L}\d -]{3,40})\.?$/iu;
// Passives that tell a method, and seldom a fact.
const HANDLED =
  /\b(?:is|are|gets?) (?:\w+ly )?(?:measured|recorded|collected|placed|poured|added|folded|cut|glued|labell?ed|counted|weighed|underlined|circled|read|written|chosen|numbered|sorted|rinsed|timed|drawn|stirred|built as|set up)\b/;
const HAS_TERMS = /\b(?:if|or|unless|until|otherwise|who|whoever|any(?:one|body)|earns?|loses?|miss(?:es)?)\b|=/i;
const MANNER = /\b(?:smil\w+|eyes?|face|voice|body|hands|feet|still|nicely|properly|quiet\w*|calm\w*|straight)\b/i;
const FEWEST_IN_A_RUN = 3;
const SURE = 0.7;

/** A directive with its place: where its words stand, or for one that was reworded, the longest run of them. */
function placed(directive: Directive, text: string, words: readonly Word[]): Reading {
  const from = text.indexOf(directive.words);
  const own = new Set(wordsOf(directive.words));
  const isOwn = (word: Word) =>
    from < 0
      ? wordsOf(word.bare).some((part) => own.has(part))
      : word.to > from && word.from < from + directive.words.length;
  let [first, last, runStart] = [0, -1, 0];
  words.forEach((word, place) => {
    if (!isOwn(word)) runStart = place + 1;
    else if (place - runStart > last - first) [first, last] = [runStart, place];
  });
  return { origin: 'rule', directive, first, last: Math.max(first, last) };
}

/** The pieces of a note, as its punctuation divides them. */
function fragments(words: readonly Word[]): Phrase[] {
  const ends = words.flatMap((word, place) => {
    const next = words[place + 1];
    const isEnd =
      !next || (!next.isEnclosed && (/[,:;]$/.test(word.typed) || /^(?:[-–—>→]|->|then)$/.test(next.typed)));
    return isEnd ? place : [];
  });
  return ends.map((last, index) => {
    let first = index === 0 ? 0 : ends[index - 1]! + 1;
    while (first < last && /^(?:|then|and|pupils)$/.test(words[first]!.bare)) first++;
    return { first, last, words: stretch(words, first, last).replace(/[,:;]$/, '') };
  });
}

function questions(words: readonly Word[], isNotes: boolean): Reading[] {
  return words.flatMap((word, first) => {
    const opens =
      ASKS.test(stretch(words, first, first + 3)) &&
      (first === 0 || /[,:–—>?)-]$|^(?:ask|discuss)$/i.test(words[first - 1]!.typed));
    const marked = words.findIndex((each, place) => place > first && each.typed.includes('?'));
    // Notes often leave the question mark off.
    const isCutShort = first > 0 && /^wh\w+ do you think,$/i.test(stretch(words, 0, first - 1));
    const isRelative = words[first - 1]?.typed.endsWith(word.bare === 'who' ? ',' : ')');
    const last = marked < 0 && isNotes && !isRelative ? words.length - 1 : marked;
    const directive =
      opens &&
      !isCutShort &&
      last > 0 &&
      questionIn(`${withoutFullStop(stretch(words, first, last).replace(/\?.*/, ''))}?`, false);
    return directive ? [{ origin: 'question' as const, directive, first, last }] : [];
  });
}

/** "I feel sad when ___" is there to be finished. */
function frames({ text }: Moment, words: readonly Word[]): Reading[] {
  const [, frame] = FRAME.exec(text.replace(TRAILS_OFF, ' ___')) ?? [];
  if (!frame || (/\b(?:an?|the) ___$/.test(frame) && !/(?:called|is|as) \w+ ___$/.test(frame))) return [];
  const order = `finish the sentence “${frame.replace(/ ?_{2,}/g, ' …').replace(/[ .]+$/, '')}”`;
  return [
    { origin: 'frame', directive: { form: 'order', words: order, certainty: 0 }, first: 0, last: words.length - 1 },
  ];
}

/** "Wherever the mood changes, draw a star" needs its opening words on the card. */
function withLead(readings: readonly Reading[], words: readonly Word[]): Reading[] {
  const comma = words.findIndex(({ typed }) => typed.endsWith(','));
  const setting = stretch(words, 0, comma).slice(0, -1);
  if (!LEAD.test(setting)) return [];
  const main = readings.find(({ first }) => first > comma)?.first ?? Infinity;
  return readings
    .filter(({ first, directive }) => first === main && first - comma <= 4 && !directive.setting)
    .map((reading) => ({ ...reading, origin: 'lead', directive: { ...reading.directive, setting } }));
}

/** A sentence that lists stations is one step, which is broken down if there are cards to spare. */
function stationsIn({ text, heading = '', opensPassage }: Moment): string | undefined {
  const [, lead, stations] = STATIONS.exec(text) ?? STATIONS.exec(opensPassage ? `${heading}: ${text}` : '') ?? [];
  const [, time, unit] = /(\d+) ?(s|m)(?:ec|in|\b)/.exec(lead ?? '') ?? [];
  if (!stations || /\b(?:the|an?|your)\b/.test(stations)) return undefined;
  return `do each station${time ? ` for ${time} ${unit === 's' ? 'second' : 'minute'}${time === '1' ? '' : 's'}` : ''}: ${stations}`;
}

/** A run of steps keeps those that a comma divides from a demand for masking. */
function stepsBesideMasking({ text, voice }: Moment, words: readonly Word[]): Reading[] {
  const sound = fragments(words).filter((part) => !namesDeclinedPractice(part.words) && !MANNER.test(part.words));
  if (HAS_TERMS.test(text) || namesDeclinedPractice(sound.map((part) => part.words).join(', '))) return [];
  return singleActions(words, { sureStarts: [], followsAStep: false, isOnePupil: false })
    .filter((action) => sound.some(({ first, last }) => first <= action.first && action.last <= last))
    .map(({ first, last, words: order }) => ({
      origin: 'clause',
      isOneAction: true,
      first,
      last,
      directive: {
        form: 'order',
        words: order,
        certainty: SURE,
        reported: !/\byour\b/.test(text),
        clipped: voice === 'notes',
      },
    }));
}

export function readingsOf(moment: Moment, words: readonly Word[], isShort: boolean, previous?: Moment): Reading[] {
  if (WHAT_NOT_TO_DO.test(moment.text)) return [];
  const ruled = moment.directives.map((directive) => placed(directive, moment.text, words));
  const isNarrative =
    moment.role === 'content' &&
    !/^\w+ paragraph /.test(moment.text) &&
    /^\p{Lu}.*\b(?:was|were|had)\b.*\.$/u.test(moment.text);
  // A piece of a sentence about masking or a sanction could carry it past the checks on wording.
  if (namesDeclinedPractice(moment.text)) {
    const others = isShort ? stepsBesideMasking(moment, words) : [];
    return others.length >= FEWEST_IN_A_RUN ? others : ruled.filter(({ first }) => first <= 3);
  }
  if (isNarrative || FOR_SOME_PUPILS.test(moment.text) || moment.label === 'preparation') return ruled;
  if (moment.voice === 'teacher' && THINKS_ALOUD.test(moment.text))
    return ruled.filter(({ directive }) => directive.form === 'question');
  const framed = /^(?:(?:finish|complete) th\w+ sentence|write):/i.test(moment.text) ? frames(moment, words) : [];
  if (framed.length > 0) return framed;
  const clipped = moment.voice === 'notes';
  const isOnePupil = (clipped || isShort) && ONE_PUPIL.test(moment.text);
  const guess =
    (origin: Reading['origin']) =>
    ({ first, last, words: typed }: Phrase): Reading => {
      const known = ruled.find((each) => each.first === first && each.directive.form === 'order')?.directive;
      const reported =
        known?.reported ??
        ((moment.voice !== 'pupil' || /^(?:\w+,? )?they\b/i.test(moment.text)) && !/\byour\b/.test(typed));
      return {
        origin,
        first,
        last,
        directive: {
          certainty: 0,
          ...known,
          form: 'order',
          words: isOnePupil ? typed.replace(/\b(?:his|her)(?= \w)/g, 'your') : typed,
          reported,
          clipped,
        },
      };
    };
  const names = (clipped ? fragments(words) : []).flatMap((fragment) => {
    const isOrder = ruled.some(
      ({ first, directive }) => first === fragment.first && directive.words.startsWith(fragment.words.slice(0, 8)),
    );
    const task = isOrder ? undefined : (namedTask(fragment.words) ?? whileTeacherLeads(fragment.words));
    if (task?.form !== 'order') return [];
    // "Venn diagram: cats / dogs" says what the task is about after its name.
    const last = words.length - 1;
    const detail = words[fragment.last]!.typed.endsWith(':')
      ? [{ ...fragment, last, words: `${task.words}: ${stretch(words, fragment.last + 1, last)}` }]
      : [];
    return [{ ...fragment, words: task.words }, ...detail];
  });
  const carriesOn = previous?.role === 'pupil' && !moment.opensPassage;
  const isAnOrder = moment.label === 'pupils' || moment.opensNumberedItem === true;
  const verbs = verbPhrases(words, { isNotes: clipped, isAnOrder })
    .filter(({ first }) => clipped || moment.role === 'pupil' || !hasAnotherActor(words, first))
    .filter(({ first }) => !isInAnInnerClause(words, first))
    .map(guess('verb'));
  const followsAStep =
    carriesOn ||
    (moment.voice !== 'pupil' && previous?.role !== 'content') ||
    (isShort && (HANDLED.test(moment.text) || /^(?:procedure|method)/i.test(moment.heading ?? '')));
  const sureStarts = ruled.flatMap(({ first, directive }) => (directive.certainty >= SURE ? first : []));
  const isPupilsPart = moment.label === 'pupils' || /^(?:student|pupil|learner) activit/i.test(moment.heading ?? '');
  const whole = isShort && stationsIn(moment);
  const end = whole
    ? Math.max(
        0,
        words.findIndex(({ bare }) => bare === 'then'),
      )
    : words.length;
  const actions = isShort
    ? singleActions(words.slice(0, end), { sureStarts, followsAStep, isOnePupil, isPupilsPart })
    : [];
  if (whole) actions.push({ first: end, last: words.length - 1, words: whole });
  const clauses = actions.map((action) => ({
    ...guess('clause')({ ...action, words: action.words.replace(/(?<=^[^"“'‘]{1,90}) our /, ' the ') }),
    isOneAction: true,
  }));
  if (whole) return clauses;
  return [
    ...ruled,
    ...verbs,
    ...withLead(verbs, words),
    ...passivePhrases(words, followsAStep).map(guess('passive')),
    ...names.map(guess('name')),
    ...questions(words, clipped),
    ...(ruled.length === 0 ? frames(moment, words) : []),
    ...clauses,
  ].sort((a, b) => a.first - b.first);
}
