// Sorts an account into what a camera would have recorded and what the writer read into it.
import { isAboutWriter } from '../../account/actors';
import { clausesOf, MOTIVE } from '../../account/clauses';
import { cueIn } from '../../account/match';
import { ASSUMPTIONS } from '../../practice/reflection/assumptions';
import { sentencesOf } from '../../text/sentences';
import { oneLine, withoutFullStop, wordsOf } from '../../text/words';

export interface SortedAccount {
  seen: string[];
  assumed: { words: string; otherwise: string }[];
  felt: string[];
}

const FEELING =
  /^(?:now )?I(?:['’]m| am| was| felt| feel| still feel| keep)\b(?! (?!feeling|thinking|replaying)\w+ing\b| (?:on|in|at|about to|told|the|with|off|out)\b)|^(?:felt|feel(?:ing)?)\b/i;
const WONDERING =
  /\?$|^(?:how|what|why|should|can) (?:\w+ ){0,2}I\b|^I (?:just |really )?(?:don['’]?t (?:really )?(?:know|want|need)|wish|should|regret|want|need)\b|^(?:I['’]m |I am )?(?:thinking (?:of|about)|tempted to|planning to)\b|^(?:nothing (?:dramatic|major|big|much|went wrong)|not sure|it went \w+)/i;
const REPORTED_SPEECH = /["“][^"”]{0,300}["”]|\b(?:said|says?|emailed|shouted|told \w+|called \w+|yelled|asked)\b.*/gi;
const OWN_TONE =
  /\b(?:(?:said|I was|made|got|I was being) (?:something |a |a bit |quite |really )?(?:sarcastic|rude)|sarcastically)\b/gi;
const SPEECH_VERB = /\b(?:said|told|snapped|shouted|called|asked|yelled|saying|telling)\b/i;
const LEFT_HANGING =
  /^I (?:know|knew|felt|feel)\b|\b(?:trying|being|just|only|was|is|wanted|(?:did|doing|does) (?:it|this|that))$/i;
const LONGEST_SENTENCE = 160;
const SCENE_SETTING = 5;

function assumptionIn(clause: string) {
  // What the writer said aloud shows what they believed. What the pupil said does not.
  const own = isAboutWriter(clause)
    ? clause.replace(OWN_TONE, '')
    : clause.replace(REPORTED_SPEECH, (speech) => (MOTIVE.test(speech) ? speech : ''));
  return ASSUMPTIONS.find(({ cue }) => cueIn(cue, own));
}

export const isAssumption = (clause: string): boolean => assumptionIn(clause) !== undefined;

const isObservation = (piece: string) =>
  wordsOf(piece).length >= 3 && !isAssumption(piece) && !LEFT_HANGING.test(piece);

/** What a camera would have caught in a clause that also holds an assumption. */
function seenIn(clause: string, cue: RegExp): string[] {
  const spoke = clause.search(SPEECH_VERB);
  if (isAboutWriter(clause) && spoke >= 0 && spoke < clause.search(cue)) {
    // In "I said no as he was only stalling", the reason was thought and not heard.
    const [said, reason] = clause.split(/ (?:as|since) (?=(?:he|she|they|I)\b)/i);
    return [reason && isObservation(said!) ? said! : clause];
  }
  if (MOTIVE.test(clause))
    return clause
      .split(MOTIVE)
      .map((piece) => piece.replace(/^and /, ''))
      .filter(isObservation);
  const pieces = clause.split(/, | and | as (?=I )/);
  // What comes after "I thought" is still the thought.
  const thought = pieces.findIndex((piece) => /\bI (?:\w+ )?(?:thought|think|assumed|knew|figured)\b/i.test(piece));
  return pieces
    .slice(0, thought < 0 ? undefined : thought)
    .filter((piece, index) => isObservation(piece) && (index === 0 || /^(?:I|s?he|they)\b|^\w+ed\b/i.test(piece)));
}

export function sortAccount(account: string): SortedAccount {
  const sorted: SortedAccount = { seen: [], assumed: [], felt: [] };
  for (const sentence of sentencesOf(account).map(oneLine)) {
    const clauses = clausesOf(sentence);
    const seen = clauses.flatMap((clause) => {
      if (WONDERING.test(clause)) return [];
      const assumption = assumptionIn(clause);
      if (assumption) sorted.assumed.push({ words: clause, otherwise: assumption.otherwise });
      else if (FEELING.test(clause)) sorted.felt.push(clause);
      else return clause;
      return assumption ? seenIn(clause, assumption.cue) : [];
    });
    const isWhole = seen.length > 0 && seen.join() === clauses.join() && sentence.length <= LONGEST_SENTENCE;
    sorted.seen.push(...(isWhole ? [withoutFullStop(sentence)] : seen));
  }
  // "Year 8 French" sets the scene for the sentence after it.
  const [scene = '', opening] = sorted.seen;
  const both = `${scene}. ${opening}`;
  if (wordsOf(scene).length <= SCENE_SETTING && both.length <= LONGEST_SENTENCE && oneLine(account).startsWith(both))
    sorted.seen.splice(0, 2, both);
  return sorted;
}
