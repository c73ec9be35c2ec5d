// A cue word can be in a task without naming it: a test tube is not a test, and selling a guitar is not practice.
import { stem, wordSet, wordsOf } from '../../text/words';
import type { PupilTask } from './task';

/** Words that belong to one of our tasks and to many other jobs too. */
const OPEN_WORDS =
  /\b(?:tests?|study|books?|plot|sheet|kit|pack|scratch|code|program|report|slides?|display|behind|missed|model|build|design|sew|paint|draw|clean|feed|mess|everything|exercises?|desk|tray|cage|junk|highlight|practical|argument|apply)\b/g;
/** Uses of those words that leave no doubt. */
const SETTLED =
  /\b(?:(?:test|report|slides) (?:on|about)|test(?:$| (?:tomorrow|today|next|\w+day))|draw an?|model (?:of|due)|pack (?:for|my (?:\w+ )?bag)|(?:pe|swimming|football) kit)\b/;
const OPENING_WORD =
  /^(?:(?:i|we|have|need|got|want|to|gotta|must) )*(\w+) (?:my|our|the|an?|some|new|old|up|out|off)\b/;
/** Openings that leave the rest of the words to say what the task is. */
const NEUTRAL = wordSet(`
  do doing finish finishing start starting make making write writing complete prepare plan create answer learn practise
  practice revise read check edit redo type solve work fill sort have got need its theres is all for on in with about
  of and half to
`);
const NOT_A_NOUN = /^(?:test|book|report) (?:my|our|the|an?)\b|\btest (?:tubes?|drive|match)\b/;

/** The words set a different job, in which the task's cue only comes up. `plain` is respelt. */
export function onlyMentions({ cue, phrases }: PupilTask, plain: string): boolean {
  if (!cue?.test(plain.replace(NOT_A_NOUN, ''))) return true;
  const opening = OPENING_WORD.exec(plain);
  if (!opening || cue.exec(plain)!.index < opening[0].lastIndexOf(' ')) return false;
  const verb = opening[1]!;
  return !NEUTRAL.has(verb) && !phrases.some((phrase) => stem(wordsOf(phrase)[0]!) === stem(verb));
}

export const restsOnAnOpenWord = ({ cue }: PupilTask, plain: string): boolean =>
  !SETTLED.test(plain) && !cue?.test(plain.replace(OPEN_WORDS, 'something'));
