// What the student needs to say, each in their own voice.
import { plainVerb } from '../../account/grammar';
import type { Kit } from '../../compose/kit';
import type { Draft } from '../../compose/plan';
import { MESSAGES, MESSAGES_IN_A_LIST } from '../../practice/visuals/messages';
import { sentencesOf } from '../../text/sentences';
import { withoutFullStop, wordCount } from '../../text/words';
import { card } from './cards';
import { asLabel, MOST_WORDS, nameLabel } from './labels';

const SENTENCES_READ = 12;
const LONGEST_SENTENCE = 400;
const MOST_MESSAGES = 10;
const TELLING =
  /\b(?:(?:ask(?:s|ing)? (?:\w+ ){0,2}for|request(?:s|ing)?|cards? (?:for|saying|that says?)|meaning|that means)|(?:ask|say|signal|flag|indicate|communicate|show|showing|tell|tells|telling|says)(?: (?:us|me|staff|adults|anyone|someone|(?:an?|the|his|her) (?:\w+ )?(?:teachers?|adult|aide|driver|coach|supervisor|TA|EA|SNA|para)))?|let (?:\w+ ){1,3}know)(?:(?: (?:in|at) (?:the )?\w+)? (?:that|when|if|whether|things like))?(?:: | [-–] | )|^needs:? (?!to\b|a way|something)/gi;
const ALSO_TO_SAY = /\b(?:also|as well|plus)\b.{0,40}\b(?:able to|way (?:to|of)) (?:tell|say|ask|show|signal|let)/i;
const IN_QUOTES = /(?:^| )["“‘'](.{2,60}?)["”’'](?!\w)/g;
const ANY_LEAD = /^|\b(?:are|includes?|needs?|for) /gi;
const BETWEEN = /,? (?:or|and) (?!drink\b(?<=food and drink))|[,;] | ?\/ ?/;
const AFTERWARDS =
  /,? (?:but|because|so|as(?= (?:we|I|s?he|it)\b)|without|instead|rather|during|and (?:then|ends)|(?:and )?just(?= \w+s\b))\b.*| [-–] .*/i;
const RESTATED =
  /^(?:(?:or|and|also|even|just(?! right)|sometimes|often|usually|it['’]s(?= that)|to (?:say|ask|tell \w+|show)|say|tell (?:me|us)|let (?:me|us) know|ask(?: for)?|for|that|when|if|whether) )+/i;
const A_STATE =
  /^(?:too \w+|stuck|finished|done|fine|ok|ready|tired|hot|cold|wet|lost|worried|scared|sad|upset|angry|bored|hungry|thirsty|dizzy|shaky|sore|low|confused|overwhelmed)$/i;
const SAID_OF_THEM =
  /^(?:is|has|needs?|wants?|feels?|would|can['’]?t|cannot|(?:does|did|do)(?:n['’]?t| not)(?! (?:touch|talk|shout|look|ask|follow me))|missed|forgot|lost) /i;
const A_QUESTION =
  /^(?:(?:can|could|may) (?:I|s?he|you|we)|(?:what|where|when|how|who)(?:['’]s| is| are| do| does| long| many)|is it)\b/i;
const HAS_DONE =
  /^['’]s (?=(?:burnt|burned|cut|had|got|forgotten|made|missed|been|run|(?:hurt|lost|wet) (?:h|an?\b|the))\w*)/;
const ONE_OCCASION = /\b(?:was|were|felt|needed|wanted|(?<=he )had|yesterday|last \w+|this morning)\b/i;
const DENIES = /\b(?:not|no|never)\b|n['’]t\b/i;
const WANTS = /^I (?:need|want|would like|have to) (.+)/;
const PARTICULAR_HELP = /^help (?:with|to|\w+ing) /i;
const ONE_THING = /^(?:an?|the|his|her|to) \S+$/i;

const BRIEFER: readonly (readonly [RegExp, string])[] = [
  [/^(?:can|could|may) (?:I|you|we) (?:have )?/i, ''],
  [/^I (?:don['’]?t have|haven['’]?t got) (?:his |her |my |an? |any )?(\w+)$/i, 'My $1 is missing'],
  [/^I don['’]?t want to /i, 'Rather not '],
];

const ALL = [...MESSAGES_IN_A_LIST, ...MESSAGES];

/** "She's finished" as "I am finished". Undefined unless the words are something said by or about the student. */
function inFirstPerson(piece: string): string | undefined {
  if (/^I\b/i.test(piece)) return piece;
  if (A_QUESTION.test(piece)) return `${piece.replace(/\?$/, '')}?`.replace(/\bs?he\b/, 'I');
  if (/^s?he can /i.test(piece)) return `Can I ${piece.replace(/^\w+ can /i, '')}?`;
  if (A_STATE.test(piece)) return /^too /i.test(piece) ? piece : `I am ${piece}`;
  const rest = /^(?:s?he|they)\b(.+)/i.exec(piece)?.[1] ?? (SAID_OF_THEM.test(piece) ? ` ${piece}` : undefined);
  return (
    rest &&
    `I${rest
      .replace(HAS_DONE, ' have ')
      .replace(/^(?:['’](?:s|re)| are) /, ' am ')
      .replace(/^ ([\w'’]+)/, (_, verb: string) => ` ${plainVerb(verb)}`)}`
  );
}

/** The library's wording for the same message, unless the teacher's words deny it. */
const usualFor = (piece: string) =>
  ALL.find(([named]) => named.test(piece) && !DENIES.test(piece.slice(0, piece.search(named))));

/** The teacher's own words where they fit on a card, then the library's, and last the teacher's cut short. */
function wordingOf(piece: string, usual: string | undefined, isInAList: boolean): string | undefined {
  // A card is for now, so an account of one occasion gives only the kind of message.
  if (ONE_OCCASION.test(piece)) return usual;
  const said = inFirstPerson(piece);
  const wanted = said && WANTS.exec(said)?.[1];
  if (said && wordCount(said) <= MOST_WORDS && !(usual && /^\w+ing\b/.test(wanted ?? ''))) return asLabel(said);
  if (usual && !PARTICULAR_HELP.test(wanted ?? piece)) return usual;
  if (wanted?.startsWith('me to ')) return asLabel(`please ${wanted.slice('me to '.length)}`);
  const brief =
    said &&
    BRIEFER.map(([long, short]) => said.replace(/ today$/, '').replace(long, short)).find(
      (words) => wordCount(words) <= MOST_WORDS,
    );
  if (brief) return asLabel(brief);
  if (said) return nameLabel(wanted) ?? asLabel(said.replace(/^I (?:am )?/, ''));
  if (ONE_THING.test(piece)) return asLabel(`I need ${piece}`);
  return isInAList || usual || /^(?:an?|more) /.test(piece) ? asLabel(piece) : undefined;
}

async function messageCard(typed: string, isInAList: boolean, kit: Kit): Promise<Draft[]> {
  const piece = typed
    .replace(/["“”]|^['‘]|['’]$/g, '')
    .trim()
    .replace(RESTATED, '');
  const [, usual, picture] = usualFor(piece) ?? [];
  const text = wordingOf(piece, usual, isInAList);
  return text && wordCount(text) <= MOST_WORDS ? [picture ? { text, picture } : await card(kit, text)] : [];
}

async function listedIn(sentence: string, kit: Kit): Promise<Draft[]> {
  const inQuotes = [...sentence.matchAll(IN_QUOTES)].map(([, words]) => withoutFullStop(words!));
  const listsAfter = (leads: RegExp) =>
    [...sentence.matchAll(leads)].map(({ 0: lead, index }) =>
      withoutFullStop(sentence.slice(index + lead.length))
        .replace(AFTERWARDS, '')
        .split(BETWEEN),
    );
  const isOfMessages = (pieces: string[]) =>
    pieces.length > 2 && pieces.filter((piece) => ALL.some(([named]) => named.test(piece))).length > 1;
  const told = [...listsAfter(TELLING), ...listsAfter(/: | [-–] /g)];
  const lists = inQuotes.length > 1 ? [inQuotes] : told.length > 0 ? told : listsAfter(ANY_LEAD).filter(isOfMessages);
  // Of the leads before one list, the nearest leaves the shortest first item.
  const [pieces = []] = lists
    .filter(([first]) => !first!.match(TELLING))
    .sort((a, b) => b.length - a.length || a[0]!.length - b[0]!.length);
  const withHelp = (piece: string) =>
    /^help with /i.test(pieces[0]!) && ONE_THING.test(piece) && !/^(?:an?|to) /.test(piece)
      ? `help with ${piece}`
      : piece;
  const cards = await Promise.all(
    pieces
      .slice(0, MOST_MESSAGES)
      .map((piece) => messageCard(withHelp(piece), pieces.length > 2 || pieces === inQuotes, kit)),
  );
  return cards.flat();
}

/** "Help, please" and "I need help" are one message. */
const gistOf = ({ text }: Draft) =>
  text.toLowerCase().replace(/^i (?:need|want|am|feel) (?:an? |the )?|,? please$/g, '');

/** Those that the teacher lists, in order, and then any that are named elsewhere in the account. */
export async function messagesIn(text: string, kit: Kit): Promise<Draft[]> {
  const sentences = sentencesOf(text.replace(/:\s*\n\s*(?:[-*•] )?/, ': ').replace(/\n(?:[-*•] )?/g, ', '))
    .filter(({ length }) => length <= LONGEST_SENTENCE)
    .slice(0, SENTENCES_READ);
  const listed = (await Promise.all(sentences.map((sentence) => listedIn(sentence, kit)))).flat();
  const named = MESSAGES.filter(
    ([words, , picture]) => words.test(text) && !listed.some((each) => each.picture === picture),
  );
  return [...listed, ...named.map(([, words, picture]) => ({ text: words, picture }))]
    .filter((each, at, all) => all.findIndex((other) => gistOf(other) === gistOf(each)) === at)
    .slice(0, MOST_MESSAGES);
}

/** What the student has to be able to say as well, beside a board that is for something else. */
export async function furtherMessagesIn(text: string, kit: Kit): Promise<Draft[]> {
  const sentence = sentencesOf(text)
    .slice(0, SENTENCES_READ)
    .find((each) => ALSO_TO_SAY.test(each));
  if (!sentence) return [];
  const [inQuotes] = [...sentence.matchAll(IN_QUOTES)].map(([, words]) => withoutFullStop(words!));
  const cards = inQuotes ? await messageCard(inQuotes, true, kit) : await messagesIn(sentence, kit);
  return cards.map((each) => ({ ...each, label: 'Any time' }));
}
