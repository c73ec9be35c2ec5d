// Sorts an account into what a camera would have recorded and what the writer read into it.
import { isAboutWriter } from '../../account/actors';
import { clausesOf, MOTIVE } from '../../account/clauses';
import { cueIn } from '../../account/match';
import type { Remarks } from '../../account/remarks';
import { A_READING, ASSUMPTIONS } from '../../practice/reflection/assumptions';
import { oneLine, withoutFullStop, wordsOf } from '../../text/words';

export interface SortedAccount {
  seen: string[];
  assumed: { words: string; otherwise: string }[];
  felt: string[];
}

const FEELING =
  /^(?:now )?I(?:['’]m| am| was| felt| feel| still feel| keep)\b(?! (?!feeling|thinking|replaying)\w+ing\b| (?:an?|his|her|their|on|in|at|about to|told|the|with|off|out)\b)|^(?:felt|feel(?:ing)?)\b/i;
const WONDERING =
  /^(?:how|what|why|should|can) (?:\w+ ){0,2}I\b|^I (?:just |really )?(?:don['’]?t (?:really )?(?:know|want|need)|wish|should|regret|want|need)\b|^(?:I['’]m |I am )?(?:thinking (?:of|about)|tempted to|planning to)\b|^(?:nothing (?:dramatic|major|big|much|went wrong)|not sure|it went \w+)/i;
const REPORTED_SPEECH = /["“][^"”]{0,300}["”]|\b(?:said|says?|emailed|shouted|told \w+|called \w+|yelled|asked)\b.*/gi;
const OWN_TONE =
  /\b(?:(?:said|I was|made|got|I was being) (?:something |a |a bit |quite |really )?(?:sarcastic|rude|unkind|nasty)|sarcastically)\b/gi;
const SPEECH_VERB = /\b(?:said|told|snapped|shouted|called|asked|yelled|saying|telling)\b/i;
const LEFT_HANGING =
  /^I (?:know|knew|felt|feel)\b|\b(?:trying|being|just|only|was|is|wanted|(?:did|doing|does) (?:it|this|that))$/i;
const LONGEST_JOINT = ', because '.length;
const SCENE_SETTING = 5;

function assumptionIn(clause: string) {
  // What the writer said aloud shows what they believed. What the pupil said does not.
  const own = isAboutWriter(clause)
    ? clause.replace(OWN_TONE, '')
    : clause.replace(REPORTED_SPEECH, (speech) => (MOTIVE.test(speech) ? speech : ''));
  return ASSUMPTIONS.find(({ cue }) => cueIn(cue, own));
}

const isAssumption = (clause: string): boolean => assumptionIn(clause) !== undefined;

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
  const [done, offence] = clause.split(/ for (?=being |\w+$)/);
  if (isAboutWriter(clause) && offence && isObservation(done!)) return [done!];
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
    .filter((piece, index) => isObservation(piece) && (index === 0 || /^(?:I|s?he|they|then)\b|^\w+ed\b/i.test(piece)));
}

/** Pieces that stood next to each other, joined again by their own words. */
function rejoined(pieces: string[], sentence: string): string[] {
  const spans: [start: number, end: number][] = [];
  for (const piece of pieces) {
    const last = spans[spans.length - 1];
    const start = sentence.indexOf(piece, last?.[1]);
    if (last && start - last[1] <= LONGEST_JOINT) last[1] = start + piece.length;
    else spans.push([start, start + piece.length]);
  }
  return spans.map((span) => sentence.slice(...span));
}

/** A view of the pupil that the writer gave as a feeling. */
export const assumedIn = (felt: string): SortedAccount['assumed'] =>
  clausesOf(felt).flatMap((words) => {
    const otherwise = /^s?he\b/i.test(words) && assumptionIn(words)?.otherwise;
    return otherwise ? { words, otherwise } : [];
  });

export function sortAccount({ told, judgements }: Remarks): SortedAccount {
  const sorted: SortedAccount = { seen: [], assumed: [], felt: [] };
  for (const sentence of told) {
    const clauses = clausesOf(sentence);
    if (
      judgements.includes(sentence) &&
      clauses.length === 1 &&
      !isAssumption(sentence) &&
      !SPEECH_VERB.test(sentence)
    ) {
      sorted.assumed.push({ words: sentence, otherwise: A_READING });
      continue;
    }
    const seen = clauses.flatMap((clause) => {
      if (WONDERING.test(clause)) return [];
      const assumption = assumptionIn(clause);
      const word = assumption?.isOneWord ? assumption.cue.exec(clause)?.[0] : undefined;
      const part = clause.split(', then ').find((each) => assumption?.cue.test(each));
      if (assumption) sorted.assumed.push({ words: word ?? part ?? clause, otherwise: assumption.otherwise });
      else if (FEELING.test(clause)) sorted.felt.push(clause);
      else return clause;
      return word ? clause : assumption ? seenIn(clause, assumption.cue) : [];
    });
    const isWhole = seen.length > 0 && seen.join() === clauses.join();
    sorted.seen.push(...(isWhole ? [withoutFullStop(oneLine(sentence))] : rejoined(seen, oneLine(sentence))));
  }
  // "Year 8 French" sets the scene for the sentence after it.
  const [scene = '', opening] = sorted.seen;
  const both = `${scene}. ${opening}`;
  if (wordsOf(scene).length <= SCENE_SETTING && oneLine(told.join(' ')).startsWith(both))
    sorted.seen.splice(0, 2, both);
  return sorted;
}
