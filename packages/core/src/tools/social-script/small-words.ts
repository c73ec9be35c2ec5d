// The model's one job here: to put back the small words that a note leaves out. It may add nothing else.
import { isEverydayVerb } from '../../account/grammar';
import type { Job } from '../../compose/job';
import type { Kit } from '../../compose/kit';
import { isEasyToRead } from '../../safety/reading';
import { sentencesOf, withFullStop } from '../../text/sentences';
import { capitalise, stem, wordSet, wordsOf } from '../../text/words';
import { isFitForScript } from './screen';
import { hasItsVerb } from './sentences';
import { MONTH, pattern } from './shorthand';

const EXAMPLES = [
  ['Helpers in aprons, some wet paint', 'Helpers will be in aprons. There will be some wet paint.'],
  ['Quiz, puppet show, snack in library', 'There will be a quiz, a puppet show and a snack in the library.'],
  ['Floor is slippery, ramp steep', 'The floor is slippery. The ramp is steep.'],
  ['Sunday at 4pm, village hall', 'It is on Sunday at 4pm, in the village hall.'],
  ['Benches only, no cushions', 'There will be benches only. There will be no cushions.'],
  ['Watering plants, sweeping', 'I will be watering plants and sweeping.'],
  ['Boiler broke', 'The boiler broke.'],
  ['Hang coat up, peg 14', 'I hang my coat up. My peg is 14.'],
  ['Not far, sometimes chilly', 'It is not far. It is sometimes chilly.'],
  ['Balloons, juice after', 'There will be balloons. There will be juice after.'],
] as const;

const PUT_BACK: Job = {
  instruction:
    'Turn the note into whole sentences for a child to read. Keep every word of the note, in order. Add only small words, such as the, a, there, will and be.',
  examples: EXAMPLES.map(([input, answer]) => ({ input, answer: [answer] })),
  minLines: 1,
  maxLines: 1,
  maxLength: 170,
};

/** These may come or go without changing what is said. */
const GRAMMAR = wordSet('a an the and is are am be will has have it there');
const MAY_BE_ADDED = wordSet(`
  i my we our they that in on at of for to with from then also get go take takes last lasts long people called name
  been do does place made taken held leave leaves arrive arrives ring wear wearing need use
`);
const IS_OVER = /\b(?:broke|burst|died|fell|went|was|were|had|got|ago|yesterday|last (?:week|year|time|night))\b/i;
const ABOUT_ONESELF =
  /^(?:\w{3,}ing|in|with|own|then|no)\b|\b(?:I|my)\b|^(?:shoes|coats?|hats?|aprons?|goggles|helmets?)\b/i;

const MONTH_THEN_DAY = pattern(String.raw`\b(${MONTH}) (\d{1,2})\b(?![.:]\d)`, 'gi');
const NUMBERS = 'zero one two three four five six seven eight nine ten eleven twelve'.split(' ');
const SAME_WORD = new Map([...NUMBERS.map((word, at) => [word, String(at)] as const), ['okay', 'ok'], ['not', 'no']]);

const plainWords = (text: string) =>
  wordsOf(text.replace(/\b(?<=take |put )(off|on) my (\w+)/, 'my $2 $1').replace(MONTH_THEN_DAY, '$2 $1')).map(
    (word) => SAME_WORD.get(word) ?? word,
  );

const SHORTENED = wordSet('jan feb mar apr aug sep sept oct nov dec');
const isSameWord = (word: string, noted: string) =>
  stem(word) === stem(noted) || (SHORTENED.has(noted) && word.startsWith(noted));

/** Whether the answer is the note, word for word and in order, with only small words added. */
function keepsToNote(answer: string, note: string): boolean {
  const wanted = plainWords(note).filter((word) => !GRAMMAR.has(word));
  let at = 0;
  for (const word of plainWords(answer)) {
    if (at < wanted.length && isSameWord(word, wanted[at]!)) at++;
    else if (!GRAMMAR.has(word) && !MAY_BE_ADDED.has(word)) return false;
  }
  return at === wanted.length && !(IS_OVER.test(note) && /\bwill\b/.test(answer) && !/\bwill\b/i.test(note));
}

/** `isOwn` is false where a note with no subject may be about someone else. */
export async function withSmallWordsBack(kit: Kit, note: string, isOwn: boolean): Promise<string | undefined> {
  const [answer] = await kit.ask(PUT_BACK, capitalise(note));
  if (!answer || !keepsToNote(answer, note) || !isFitForScript(answer) || !isEasyToRead(answer)) return undefined;
  const maySayI = /\bI\b/.test(note) || (isOwn && (ABOUT_ONESELF.test(note) || isEverydayVerb(note.split(' ')[0]!)));
  const isWhole = sentencesOf(answer).every(hasItsVerb);
  return isWhole && (maySayI || !/\bI\b/.test(answer)) ? withFullStop(answer) : undefined;
}
