// What the teacher did, as they would say it to the student: "I took his pencil" becomes "took your pencil".
import { AFTER_OBJECT } from '../../account/first-person';
import { plainVerb } from '../../account/grammar';
import { wordsOf } from '../../text/words';

const MOST_WORDS = 16;
const DID = String.raw`(?:\w{2,}ed|said|told|took|made|gave|sent|kept|put|held|left|let|read|threw|shut|lost|set|wrote|stood|cut)`;
const ADVERBS = String.raw`(?:(?:still|just|then|also|finally|eventually|really|immediately|quietly|firmly) )*`;
const NEXT_ACTION = new RegExp(
  String.raw`,? (?:and then|and|then|so|but) (?=${ADVERBS}${DID}\b)|, (?=${DID}\b)|,? (?:and|but|so) (?=(?:\w+ ){0,3}(?:I|s?he|they|kids|class|others|everyone) ${DID}\b)`,
  'i',
);
const AN_ACTION = new RegExp(String.raw`^(?:.*?\bI )?${ADVERBS}(${DID}\b.*)`, 'i');
const ONLY_THOUGHT =
  /^(?:tried|assumed|reali[sz]ed|noticed|wanted|needed|hoped|expected|decided|started|ended|looked|watched|learned|figured|worried|panicked|waited|turned|walked|used)\b/i;
const THE_PUPIL =
  /\b(?:an?|the|one|my) (?:(?:\d+[- ]year[- ]old|year \d+) )?(?:pupil|student|boy|girl|child|kid|lad)\b(['’]s)?/gi;
const AIMED_AT_THEM =
  /^(?:said|told|asked|snapped|shouted|yelled)\b(?! (?:the class|everyone|them))|\b(?:him|her|his)\b/i;

/** Each thing done in one of the writer's clauses, without its "I". */
export const actionsIn = (clause: string): string[] =>
  clause
    .split(NEXT_ACTION)
    .flatMap((piece) => AN_ACTION.exec(piece)?.[1] ?? [])
    .filter((action) => !ONLY_THOUGHT.test(action));

export const isAimedAtPupil = (action: string): boolean => AIMED_AT_THEM.test(action);

const agree = (verb: string) =>
  ({ was: 'were', is: 'are', "wasn't": "weren't", "isn't": "aren't" })[verb.replace('’', "'")] ?? plainVerb(verb);

/** Undefined when the words are too long, or could be about someone else. */
export function toThePupil(action: string): string | undefined {
  const [, spoken = '', rest = ''] =
    /^([^"“]*)(.*)$/.exec(action.replace(/ (?:because|as (?=I\b|s?he\b)|since|which)\b.*/, '')) ?? [];
  const words = spoken
    .replace(THE_PUPIL, (_, owns?: string) => (owns ? 'your' : 'you'))
    .replace(/\bs?he(['’](?:d|ll)\b)/gi, 'you$1')
    .replace(/\bs?he['’]s\b/gi, 'you’re')
    .replace(/\bs?he ([\w'’]+)/gi, (_, verb: string) => `you ${agree(verb)}`)
    .replace(/\b(?:him|her)self\b/gi, 'yourself')
    .replace(/\bhim\b/gi, 'you')
    .replace(/\bhis\b/gi, 'your')
    .replace(/\bher\b/gi, (word, at: number, all: string) =>
      AFTER_OBJECT.test(all.slice(at + word.length)) ? 'you' : 'your',
    )
    .replace(
      /^(\w+ (?:at )?)\p{Lu}\p{Ll}+\b(['’]s)?/u,
      (_, verb: string, owns?: string) => `${verb}${owns ? 'your' : 'you'}`,
    )
    .replace(/\bi\b/g, 'I');
  const isUnclear =
    /^said [^"“]*,|\b(?:they|them|their|another|other|something like)\b/i.test(words) ||
    /\b(?:s?he|him|his|her)\b/i.test(rest) ||
    (rest.match(/["“”]/g) ?? []).length % 2 === 1;
  const said = `${words}${rest.replace(/["“]([^"”]*?)[.,]?["”]/g, '‘$1’')}`.trim();
  return isUnclear || wordsOf(said).length > MOST_WORDS
    ? undefined
    : said.replace(/^\p{Lu}/u, (letter) => letter.toLowerCase());
}
