// The separate things that the teacher did.
import { wordsOf } from '../../text/words';

const DID = String.raw`(?:\w{2,}ed|said|told|took|made|gave|sent|kept|put|held|left|let|read|threw|shut|lost|set|wrote|stood|cut|swept|tore|drew|brought|spoke|rang|hid|broke|blew|chose|caught|woke|sat)`;
const ADVERBS = String.raw`(?:(?:still|just|then|also|finally|eventually|really|immediately|quietly|firmly) )*`;
const NEXT_ACTION = new RegExp(
  String.raw`,? (?:and then|and|then|so|but) (?=${ADVERBS}${DID}\b)|, (?=${DID}\b)|,? (?:and|but|so) (?=(?:\w+ ){0,3}(?:I|s?he|they|kids|class|others|everyone) ${DID}\b)`,
  'i',
);
const AN_ACTION = new RegExp(String.raw`^(?:.*?\bI(?:['’]d| had)? )?${ADVERBS}(${DID}\b.*)`, 'i');
const ONLY_THOUGHT =
  /^(?:tried|assumed|reali[sz]ed|noticed|wanted|needed|hoped|expected|decided|started|ended|looked|watched|learned|figured|worried|panicked|waited|stopped$|turned|walked|used)\b/i;
const AIMED_AT_THEM =
  /^(?:said|told|asked|snapped|shouted|yelled)\b(?! (?:the class|everyone|them))|\b(?:him|her|his)\b/i;
const MOST_SAID_BACK = 10;
const NOT_FOR_AN_APOLOGY = /[.(]|\b(?:one|y(?:ear |r)?\d+|grader|autistic|adhd|well)\b/i;
const THE_OFFENCE = / for (?:not )?\w+(?:ing|ness)\b.*/i;

/** Each thing done in one of the writer's clauses, without its "I". */
export const actionsIn = (clause: string): string[] =>
  clause
    .split(NEXT_ACTION)
    .flatMap((piece) => AN_ACTION.exec(piece)?.[1]?.replace(THE_OFFENCE, '') ?? [])
    .filter((action) => !ONLY_THOUGHT.test(action));

export const isAimedAtPupil = (action: string): boolean => AIMED_AT_THEM.test(action);

/** A long quotation repeats the hurt, and shorthand for the pupil cannot be said to their face. */
export const isFitToSayBack = (action: string): boolean =>
  wordsOf(action).length <= MOST_SAID_BACK && !NOT_FOR_AN_APOLOGY.test(action);
