// The articles that a note leaves out. Only listed nouns get one, since a wrong article reads worse than a missing one.
import { isEverydayVerb, plainVerb } from '../../account/grammar';
import { fold, wordSet } from '../../text/words';
import { articleOf } from './nouns';

export const DETERMINERS = wordSet(`
  a an the my his her their our your its this that these those some any no each every another both all either one two
  three four five six seven eight nine ten lots most many few several which what whose next last more
`);
export const PREPOSITIONS = wordSet(`
  in at on to into onto from of by near beside behind under with without for after before during outside inside until
  till across down up through around round past over opposite along about per between
`);
const JOINERS = wordSet('and or but so then if when because while as than first again too afterwards');
export const AUXILIARIES = wordSet(`
  is are was were am be been will won't has have had can can't cannot could may might must should would do does did
  isn't aren't wasn't doesn't don't didn't hasn't haven't
`);
export const PRONOUNS = wordSet('i we you he she they it there me us him them who not');
const DESCRIBERS = wordSet(`
  main top big small little new old same other whole school sports lunch dinner dining picnic quiet calm sensory medical
  changing leisure car front back side shallow deep red blue green yellow orange purple black white water sun swim
  swimming spare sleeping reading fire book clear pencil tennis netball basketball staff music science art resource
  waiting far upper left right bright loud short long usual normal different separate accessible disabled assembly exam
  group break toilet help class bus town village parish community hi-vis name seat life lift rest junior senior infant support
`);
const HAS_ONE = /^(?:bring|wear|get|need|ha(?:s|ve|ving)|carr|choos|pick|mak|buy|do(?:es)?$|sing|giv|pack|with$|as$)/;
const OPENING_VERB =
  /^(?:bring|wear|get|need|has|have|carry|choose|pick|take|use|put|wash|scan|show|hold|find|follow|leave|open|raise|join|collect|scrape|cover|wipe|tell|ask|keep|give|grab)(?:s|ing)?$/;
const SET_PHRASE =
  /^(?:by (?:bus|coach|train|taxi|van|minibus|ferry|phone|hand|name|number|table|row|group)|in (?:line|front|bed|case|pen|pencil|turn|hospital)|on (?:stage|top|time|board)|to (?:bed|church|start|end|park|line|queue|back|head|phone|talk|film|race|dress|drink|pass|test|register|hand|face|name|book|exit|shop|tour|comb|spray|guide|tie)|(?:go|goes|get|gets|come|comes|walk|walks|be|bring|brings|put|puts) back|at church|\w+ (?:start|end)(?<!(?:at|from|until|near) \w+))$/;
const MOST_DESCRIBERS = 2;

export const keyOf = (word = ''): string =>
  fold(word)
    .replace('’', "'")
    .replace(/^\W+|[^\w']+$/g, '');

const endsThePhrase = (word: string, next?: string) =>
  next === undefined ||
  /[,)]$/.test(word) ||
  /^[(\d]|day$|^(?:next|every|each)$/.test(next) ||
  PREPOSITIONS.has(keyOf(next)) ||
  JOINERS.has(keyOf(next));

/** The article for the phrase that ends at `end`, and where it goes. */
function missingAt(words: readonly string[], end: number): { at: number; article: string } | undefined {
  const [noun, next] = [words[end]!, words[end + 1]];
  const kind = articleOf(keyOf(noun));
  const isNumbered =
    /^(?:room|row|seat|table|group|bus|number|lesson|block|gate)$/.test(noun) && /^[A-Z]?\d+$/.test(next ?? '');
  if (!kind || /^\p{Lu}\p{Ll}/u.test(noun) || isNumbered || !endsThePhrase(noun, next)) return undefined;
  let at = end;
  while (at > 1 && end - at < MOST_DESCRIBERS && DESCRIBERS.has(words[at - 1]!)) at--;
  const before = words[at - 1]?.toLowerCase() ?? '';
  // "Sign in" and "swim hat" open with a word that could be a verb.
  const isVerbHere =
    at === 1
      ? OPENING_VERB.test(before)
      : before !== plainVerb(before) || /^(?:I|we|to|can|will|they|and|then)$/i.test(words[at - 2] ?? '');
  const followsVerb =
    isVerbHere &&
    !DESCRIBERS.has(before) &&
    (isEverydayVerb(plainVerb(before)) || /^(?:ha(?:s|ve)|locks?|rattles?)$/.test(before));
  if (!(PREPOSITIONS.has(before) && before !== 'per') && !followsVerb) return undefined;
  const isSet = at === end && SET_PHRASE.test(`${before} ${keyOf(noun)}`) && !(noun === 'end' && next === 'of');
  if (isSet || (/^(?:of|up)$/.test(before) && kind === 'a')) return undefined;
  const article = kind === 'the' && followsVerb && HAS_ONE.test(before) ? 'a' : kind;
  const isOnlyOne = /^(?:same|other|whole|usual|normal|main)$/.test(words[at]!);
  return { at, article: isOnlyOne ? 'the' : article === 'a' && /^[aeio]/i.test(words[at]!) ? 'an' : article };
}

/** "Wait at main gate" as "Wait at the main gate". */
export function withArticles(note: string): string {
  const words = note.split(' ');
  const missing = new Map(
    words.flatMap((_, end) => missingAt(words, end) ?? []).map(({ at, article }) => [at, article]),
  );
  return words.map((word, at) => (missing.has(at) ? `${missing.get(at)} ${word}` : word)).join(' ');
}
