// Hints on work that the pupil copied in. Each says where to look, and none gives the correction.
import { situationById } from '../../practice/pupil-situations';
import type { Advice } from '../../practice/pupil-situations/situation';
import type { Particulars } from '../../practice/pupil-words/slots';
import { isSpelt, tidy } from '../../practice/pupil-words/tidy';
import { listOf, wordsOf } from '../../text/words';

const CHECK_FOR_SIGN: Readonly<Record<string, string>> = {
  '×': 'situation-check-multiplying',
  '÷': 'situation-check-dividing',
  '+': 'situation-check-adding',
  '−': 'situation-check-subtracting',
};
const PLAIN_SUM = /^[\d,]+ (.) [\d,]+$/;
const BELOW_ZERO = /(?:^|[^\d ]) ?-\d/;

/** One sum with whole numbers is told by its sign. */
export function checkOfSum(told: string, { sum = '' }: Particulars): Advice | undefined {
  const sign = PLAIN_SUM.exec(sum)?.[1];
  const isAlone = (told.match(/\d[\d,.]*/g) ?? []).length <= 3 && !BELOW_ZERO.test(told);
  return sign && isAlone ? situationById(CHECK_FOR_SIGN[sign]!) : undefined;
}

const INTRODUCED = /(?:: |["“]|\bi (?:wrote|put) )(.+)/is;
const TALK_ABOUT_WORK =
  /\b(?:check\w*|right|correct|ok|okay|finished|done|marks?|mistakes?|answers?|teacher|homework|essay|paragraph|how do|sure|know|wrong|enough|wrote|written|writing|work|sheet|hand it in|is it)\b|\d ?[-+x×=/]/i;
const FEWEST_WORDS = 7;
const LONG_SENTENCE = 16;
const MOST_SPELLINGS = 3;
const TOO_OFTEN = 3;
const UNUSUAL_VERB =
  /\b(?:(?:i|we|they|he|she) (?:seen|done|been)|(?:we|they|you) (?:was|is)|(?:he|she|it) (?:don['’]?t|have)|(?:could|should|would) of|goed|runned|catched|buyed|bringed|brang|eated|swimmed|falled|throwed|thinked|drawed|flyed|maked|sleeped|winned)\b/i;

function writingIn(typed: string, isTalk: boolean): string | undefined {
  const writing = INTRODUCED.exec(typed)?.[1] ?? (isTalk ? '' : typed);
  const own = writing
    .replace(/^["“']|["”].*/gs, '')
    .replace(/\b(?:is (?:this|that|it)|can (?:you|u)|does this) .*/is, '');
  return wordsOf(own).length >= FEWEST_WORDS && !TALK_ABOUT_WORK.test(own) ? own.trim() : undefined;
}

function hintsFor(writing: string): string[] {
  const words = wordsOf(writing);
  const runsOn =
    writing.split(/[.!?,;]/).some((part) => wordsOf(part).length >= LONG_SENTENCE) && !/[.!?] /.test(writing);
  const lacksCapitals = /(?:^|[.!?] )\p{Ll}|\bi\b/u.test(writing);
  const verb = UNUSUAL_VERB.exec(writing)?.[0];
  // A word that mending only gives a capital is a name.
  const misspelt = [...new Set(writing.match(/(?<![\p{L}'’])\p{Ll}{4,}(?![\p{L}'’])/gu))]
    .filter((word) => word !== verb && !isSpelt(word) && tidy(word).toLowerCase() !== word)
    .slice(0, MOST_SPELLINGS);
  const repeated = words.find(
    (word) => (word.length > 5 || word === 'then') && words.filter((each) => each === word).length >= TOO_OFTEN,
  );
  const aboutWords = [
    verb && `Look at “${verb}”. Think how a book would put it.`,
    misspelt.length > 0 && `Check the spelling of ${listOf(misspelt.map((word) => `“${word}”`))}.`,
  ].filter(Boolean);
  return [
    runsOn
      ? 'Read it slowly, and find where each idea ends. Check for a full stop there, and a capital letter next.'
      : lacksCapitals && 'Look for missing capital letters. Check the start of each sentence, names and the word “I”.',
    aboutWords.join(' '),
    repeated && `You use “${repeated}” a lot. See if one place could say something new.`,
  ].filter((hint): hint is string => Boolean(hint));
}

/** Nothing when no slip shows. Where the words are talk about the work, only a quoted part is read. */
export function checkOfWriting(typed: string, isTalk: boolean): Advice | undefined {
  const writing = writingIn(typed, isTalk);
  const [first, second] = writing ? hintsFor(writing) : [];
  if (!first) return undefined;
  return {
    why: 'You have your ideas down. Slips are hard to see in your own writing, so here is where to look.',
    options: [first, second ?? 'Read it out slowly. Listen for any word that is missing, or sounds odd.'],
    silent: 'Touch each word as you read it. Put a dot under any that you want to check.',
    words: 'I have checked my writing once. Can you show me one more place to look?',
    who: 'Your teacher, or a classmate who has finished.',
  };
}
