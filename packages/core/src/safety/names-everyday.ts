// Names that are also everyday words, and the signs that one is being used as a name.
import { wordSet } from '../text/words';

/** Far commoner as words, so even a capital at the start of a sentence says nothing. */
const LITTLE_WORDS = wordSet(`
  an and as at be by can do go he her him his i if in is it me my no of on one or our she so ten than that the them then
  to too two up us we you say see man men ran run sang sat hang hung long song son tin ton win won young little small
  short best good read still al bin de del der di du el la le van von
`);

const EVERYDAY_WORDS = wordSet(`
  will may mark bill rose art hope grace faith joy max pat sue rob drew chase sky summer autumn winter spring april june
  august dawn daisy lily poppy ivy holly willow amber ruby pearl jade river brook rain storm star sunny ray robin wren
  hunter page reed miles grant frank cliff wade penny guy sum sun moon angel buddy clay heath mason roman harmony melody
  destiny chance justice liberty honor honour patience precious blessing gift promise favour favor goodness genesis
  prince princess king queen major noble royal legend journey story trinity ocean meadow forest fern hazel olive violet
  iris heather blossom flora crystal coral honey cherry peach berry sage basil ginger ash rowan dean don nick jack bob
  chip skip dash pierce lance miller baker cook potter carter turner walker fisher foster gardener farmer porter singer
  green brown white black grey gray gold silver hill wood woods stone park field fields bell west north south east lane
  hall ward day night price rice cross wall waters banks book ball bird fox wolf lamb swift sharp strong rich power
  english french frost snow flowers street house church castle lake marsh moss rivers chin tan pan pen sing ping
`);

export const isEverydayWord = (word: string): boolean => LITTLE_WORDS.has(word) || EVERYDAY_WORDS.has(word);

const anyOf = (words: string) => `(?:${words.trim().split(/\s+/).join('|')})`;
const endsIn = (words: string) => new RegExp(`(?:^|[^a-z])${anyOf(words)} $`, 'i');
const startsWith = (words: string) => new RegExp(`^ ${anyOf(words)}(?![a-z])`, 'i');

const OFTEN = '(?:(?:always|never|often|usually|sometimes|also|then|still|just|really|only).)?';
const SUBJECTS = 'i we you they he she it pupils students children learners class everyone';
const DETERMINERS = 'the a an your their its our my each every this these those some any';

// "Hides" and "pushed", but not "discuss" or "need". No helper verb comes before one.
const INFLECTED = '(?!always|perhaps|sometimes|afterwards)[a-z]+(?:[b-hj-rtv-z]s|[a-df-z]ed)';

const A_PERSON_DOES = startsWith(`
  ${OFTEN}(?:is|was|has|had|does|did|will|can|cannot|could|would|should|must|(?:is|was|has|does|did|wo|ca)n['’]?t)
  ${OFTEN}(?:need|sit|work|use|find|like|love|hate|get|want|keep|say|tell|call|ask|take|make|hit|kick|push|read|write)s
  ${OFTEN}(?:go|push|cr[iy]|tri|refus|struggl)es ${OFTEN}(?:said|told|took|kept|sat|got|went|threw|made|ran|felt|left)
  ${OFTEN}(?:push|kick|call|ask|punch|shout|laugh|refus|cri|tri|want|start|stopp|walk|ignor|grabb|help)ed and.(?:i|me)
  ${OFTEN}${INFLECTED}.(?:me|my|us|him|her|at) bit lied
`);
const A_FULL_VERB = startsWith(INFLECTED);
const ASKS_ABOUT_A_PERSON = endsIn(`is was does did didn['’]?t doesn['’]?t`);
const A_PERSON_MAY_DO = startsWith('hit hurt put cut let read to');
const DONE_TO_A_PERSON = endsIn(`
  with for next.to beside near by asks? asked gives? gave helps? helped tells? told reminds? lets? sit seat pair
  support friend called me.and like hate hit pushed kicked saw upset at about
`);
const OPENS_A_PHRASE = startsWith(`
  ${SUBJECTS} ${DETERMINERS} them there that all both where what which how out off up down be not have need
  work books homework answers term lessons? holidays? club room
`);
const AFTER_A_SUBJECT = endsIn(`(?:${anyOf(SUBJECTS)}|what|how|who|which|why|where|when)`);
const AFTER_AN_ARTICLE = endsIn('the a an');
const AFTER_A_DETERMINER = endsIn(`${DETERMINERS} of in`);
const AFTER_A_NOUN = endsIn(`${anyOf(DETERMINERS)}.(?:pair|friend|support|help|seat)`);
const HELPER_VERBS = wordSet('will may can do');
const MONTHS = wordSet('april may june august');
const BEFORE_A_MONTH = endsIn(
  String.raw`in since until during early late last next \d+(?:st|nd|rd|th)?(?:.of)? end.of`,
);
const AFTER_A_MONTH = /^ (?:\d{4}|\d\d?(?:st|nd|rd|th)|half.term)\b/i;

export interface Use {
  /** In lower case, without accents. */
  word: string;
  /** False in text that is all capitals, where one says nothing. */
  hasCapital: boolean;
  /** Surnames are seldom used alone, so they need more evidence. */
  isFirstName: boolean;
  before: string;
  after: string;
}

/** A doubtful case counts as a name: a needless swap is undone in the result, and a missed one cannot be. */
export function isUsedAsName({ word, hasCapital, isFirstName, before, after }: Use): boolean {
  if (word.length < 2 || /^['’]t\b/i.test(after) || AFTER_AN_ARTICLE.test(before)) return false;
  const isLittle = LITTLE_WORDS.has(word);
  const isPossessive = /^['’]s\b/i.test(after) && !/^(?:he|she|it|that)$/.test(word);
  if (MONTHS.has(word) && !isPossessive && (BEFORE_A_MONTH.test(before) || AFTER_A_MONTH.test(after))) return false;
  const acts = isPossessive || A_PERSON_DOES.test(after);
  const opensSentence = /(?:^|[.!?:)\n•*“"-])[ \t]*$/.test(before);
  const opensPhrase = OPENS_A_PHRASE.test(after);
  const isHelperBeforeFullVerb = HELPER_VERBS.has(word) && !isLittle && !opensPhrase && A_FULL_VERB.test(after);

  if (hasCapital) {
    if (acts || /^ (?:out of (?!\d|ten)|off task)/.test(after)) return true;
    if (opensSentence && HELPER_VERBS.has(word) && /^ [^.!,\n]*\?/.test(after)) return false;
    if (opensSentence) return !opensPhrase && (!isLittle || /^\s*(?:$|[,:(\n–-]|and )/.test(after));
    if (DONE_TO_A_PERSON.test(before) || isHelperBeforeFullVerb) return true;
    // Headings have capitals too: "What Will We Learn?"
    return !((isLittle || HELPER_VERBS.has(word)) && (AFTER_A_SUBJECT.test(before) || /^ \p{Lu}\p{Ll}/u.test(after)));
  }
  if (isLittle || !isFirstName || AFTER_A_DETERMINER.test(before)) return false;
  if (acts) return true;
  if (opensSentence) return A_PERSON_MAY_DO.test(after) || /^[ .]*(?:$|\n)/.test(after);
  if (isHelperBeforeFullVerb || (ASKS_ABOUT_A_PERSON.test(before) && !opensPhrase)) return true;
  if (HELPER_VERBS.has(word) && AFTER_A_NOUN.test(before)) return false;
  const takesAnObject = /\b(?:gives?|gave|tells?|told) $/i.test(before);
  return DONE_TO_A_PERSON.test(before) && (takesAnObject || !opensPhrase);
}
