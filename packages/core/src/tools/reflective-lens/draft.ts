import { quotedAtLength } from '../../account/clauses';
import { bothEnds } from '../../account/sorters';
import type { Drafter, Slot } from '../../compose/plan';
import { GENERAL_PATTERN } from '../../practice/patterns/general';
import { SEE_TO_THE_OTHER_CHILD } from '../../practice/reflection/loose-ends';
import { ignoringMachineLines } from '../../task/machine-lines';
import { uncapitalise } from '../../text/words';
import type { reflectiveLens } from './form';
import { readMoment, type Moment } from './moment';
import { questions } from './questions';
import { assumedIn } from './sort';

const MOST = { seen: 8, assumed: 4, quoted: 2, undone: 3, looseEnds: 3 };
const GENERAL_NOTE =
  'Some of this is general, because the moment is not one that the library knows. Add what each person did and said for closer questions.';
const NOTHING_SEEN =
  'Your account is mostly how it seemed and felt. Write one line on what a camera would have recorded: who did or said what.';
const ANY_ASSUMPTION = 'that the moment looked the same to the student as it did to you';
const ANY_READING =
  'You saw what the student did, and not why. From where they stood it may have made good sense, or been all that they could manage.';
const ANY_APOLOGY =
  'I’m sorry that I didn’t understand what was going on for you. I’d like to hear your side, and we can start fresh.';
const OPEN_QUESTION = 'What was that like for you, and what would have helped?';

const fixed = (text: string) => ({ text, fixed: true });

function whatISaw({ account: { seen } }: Moment): Slot[] {
  if (seen.length === 0) return [NOTHING_SEEN];
  return [...new Set(bothEnds(seen, MOST.seen))].map((words) => fixed(quotedAtLength(words)));
}

function whatIAssumed({ account, other, cause, responses: [response] }: Moment, felt: string): Slot[] {
  const assumed = [...account.assumed, ...assumedIn(felt)];
  const stated = [...new Set(assumed.map(({ otherwise }) => otherwise))].slice(0, MOST.assumed).map((reading) => {
    const words = assumed.filter(({ otherwise }) => otherwise === reading).slice(0, MOST.quoted);
    return fixed(`${words.map((each) => quotedAtLength(each.words)).join(' and ')}. ${reading}`);
  });
  if (other) return [...stated, other.reading];
  const unstated = `At the time, you may have been taking it for granted ${response?.assumes ?? ANY_ASSUMPTION}.`;
  const reading = (response?.decisive ? undefined : cause?.framing) ?? response?.reading ?? ANY_READING;
  return [
    ...stated,
    ...(stated.length === 0 || response?.decisive ? [unstated] : []),
    { label: 'Another reading', text: reading },
  ];
}

function apology({ responses: [first, second] }: Moment): string {
  if (!first) return ANY_APOLOGY;
  return `I’m sorry that I ${first.did}. ${first.adding}${second ? ` I’m also sorry that I ${second.did}.` : ''}`;
}

function amends({ cause, reactions, responses, looseEnds }: Moment): string[] {
  const forOthers = [cause, ...reactions].flatMap((each) => each?.amends ?? []);
  const isHeardAlready = reactions.some(({ urgent, amends }) => urgent && amends);
  return [
    ...responses.flatMap(({ undo }) => undo ?? []).slice(0, MOST.undone),
    ...forOthers,
    // A welfare step is kept even when the adult's own part is the thing to try.
    ...(cause?.cue && !cause.amends && responses[0]?.decisive ? [cause.next] : []),
    ...looseEnds.slice(0, MOST.looseEnds).map((each) => each.amends),
  ].filter((line) => !isHeardAlready || line !== SEE_TO_THE_OTHER_CHILD);
}

function repair(moment: Moment): Slot[] {
  const { other, concern, danger, isClass, responses, duties, requests } = moment;
  const health = danger && { ...fixed(danger.framing), label: 'The student’s health' };
  const safety = [...[...(concern ? [concern.framing] : []), ...duties].map(fixed), ...(health ? [health] : [])];
  const answers = requests.map(({ answer }) => ({ label: 'What you asked for', text: answer }));
  if (other) return [...safety, ...other.repairs, ...answers];
  const when = isClass ? 'At the start of your next lesson together' : 'At a quiet moment, in private';
  return [
    ...safety,
    ...(concern && responses.length === 0 ? [] : [`${when}, say: “${apology(moment)}”`]),
    // An open question cannot lead the student towards a wrong guess.
    concern
      ? `Leave room for them to tell you more, without pressing: “${concern.ask}”`
      : `Then ask: “${OPEN_QUESTION}” Let them answer by talking, writing or drawing, now or later.`,
    ...amends(moment),
    ...answers,
  ];
}

/** A change to what set it off does more than a better reaction, unless the reaction was the harm. */
const oneThing = ({ other, cause, reactions, concern, responses: [response], looseEnds }: Moment): string[] =>
  [
    concern,
    other,
    response?.decisive ? response : undefined,
    cause,
    ...looseEnds,
    response,
    ...reactions,
    GENERAL_PATTERN,
  ].flatMap((each) => each?.next ?? []);

const plan: Drafter<typeof reflectiveLens> = async ({ happened, felt, before }, kit) => {
  const moment = await readMoment(kit, happened, before);
  const { other, concern, cause, responses } = moment;
  const pattern = concern ?? (responses[0]?.decisive ? undefined : cause);
  return {
    title: other?.title ?? (pattern ? `Looking back: ${uncapitalise(pattern.title)}` : 'Looking back at a hard moment'),
    notes: other || pattern || responses.length > 0 ? [] : [GENERAL_NOTE],
    sections: [
      { heading: 'What I saw', shape: 'list', slots: whatISaw(moment) },
      { heading: 'What I assumed', shape: 'list', slots: whatIAssumed(moment, felt) },
      { heading: 'Questions', shape: 'questions', slots: await questions(kit, moment, felt, before) },
      { heading: 'Repair', shape: 'list', slots: repair(moment) },
      { heading: 'One thing to try', shape: 'paragraph', slots: [oneThing(moment)] },
    ],
  };
};

export const draft = ignoringMachineLines('happened', plan);
