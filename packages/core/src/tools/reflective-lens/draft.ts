import { quoted } from '../../account/clauses';
import { cueIn } from '../../account/match';
import type { Drafter, Slot } from '../../compose/plan';
import { GENERAL_PATTERN } from '../../practice/patterns/general';
import { ignoringMachineLines } from '../../task/machine-lines';
import { fill } from '../../text/template';
import { listOf, uncapitalise } from '../../text/words';
import type { reflectiveLens } from './form';
import { readMoment, type Moment } from './moment';
import { questions, whatTheyDid } from './questions';

const MOST_SEEN = 8;
const MOST_ASSUMED = 4;
const MOST_UNDONE = 2;
const MOST_LOOSE_ENDS = 3;
const GENERAL_NOTE =
  'Some of this is general, because the moment is not one that the library knows. Add what each person did and said for closer questions.';
const NOTHING_SEEN =
  'Your account is mostly how it seemed and felt. Write one line on what a camera would have recorded: who did or said what.';
const COULD_HAVE_CHOSEN = 'that the student could easily have done differently';
const FEELS_THE_SAME = 'that it would feel to this student as it does to most';
const SORRY_THAT = 'I’m sorry that I {did}. I wish I had asked what was going on for you.';
const SORRY_FOR_THE_EFFECT =
  'I’ve been thinking about when I {did}. I’m sorry that I didn’t see how that would be for you.';
const SORRY_FOR_THE_WAY = 'I’m sorry for the way I handled that. I wish I had asked what was going on for you.';
const EXPLAINED_LATER =
  /\b(?:(?:later|afterwards),? s?he|s?he later) (?:told|said|explained)\b.*\b(?:because|could(?:n['’]?t| not)|did(?:n['’]?t| not)|thought)\b/i;
const OPEN_QUESTION = 'What was that like for you, and what would have helped?';
const RECONNECT = 'I’ve been thinking about what happened, and I’d like to understand it. You’re not in trouble.';

function whatISaw({ account: { seen } }: Moment): Slot[] {
  if (seen.length === 0) return [NOTHING_SEEN];
  // A long account keeps its opening and its ending, where the adult's response usually is.
  const kept = seen.length > MOST_SEEN ? [...seen.slice(0, MOST_SEEN - 4), ...seen.slice(-4)] : seen;
  return [...new Set(kept)].map((words) => ({ text: quoted(words), fixed: true }));
}

function anotherReading(moment: Moment): string | undefined {
  const { did, pattern } = whatTheyDid(moment);
  const messages = pattern?.messages.map(quoted);
  if (messages)
    return `The ${moment.isClass ? 'class' : 'student'} may have been telling you ${listOf(messages, 'or')}.`;
  return (
    did &&
    `${quoted(did)}. You saw the action, and not the reason. From where the student stood, it may have made good sense, or been all that they could manage.`
  );
}

function whatIAssumed(moment: Moment): Slot[] {
  const {
    account: { assumed },
    other,
    act,
    responses: [response],
  } = moment;
  const stated = [...new Set(assumed.map(({ otherwise }) => otherwise))].slice(0, MOST_ASSUMED).map((reading) => {
    const words = assumed.filter(({ otherwise }) => otherwise === reading).slice(0, 2);
    return { text: `${words.map((each) => quoted(each.words)).join(' and ')}. ${reading}`, fixed: true };
  });
  if (other) return [...stated, other.reading];
  const idea = response?.assumes ?? (act && (act.isAimed ? COULD_HAVE_CHOSEN : FEELS_THE_SAME));
  const unstated = idea
    ? `You wrote ${quoted(response?.words ?? act!.words)}. At the time, you may have been taking it for granted ${idea}.`
    : 'You name no motive. Finish the sentence “I took it that the student…”, then check whether anything that you saw shows it.';
  const text = anotherReading(moment);
  return [...(stated.length > 0 ? stated : [unstated]), ...(text ? [{ label: 'Another reading', text }] : [])];
}

/** In the teacher's own words for what they did, and then without, in case those fail a check. */
function owning({ act, responses: [response] }: Moment): string[] {
  const say = response?.say ?? (act?.isAimed ? SORRY_THAT : SORRY_FOR_THE_EFFECT);
  const own = act?.did ? [fill(say, { did: act.did })] : [];
  return [...own, response ? fill(say, { did: response.did }) : act?.isAimed ? SORRY_FOR_THE_WAY : RECONNECT];
}

function repair(moment: Moment): Slot[] {
  const { other, main, reaction, concern, isClass, act, responses, looseEnds } = moment;
  if (other) return [...other.repairs];
  const say = concern && !act ? [] : owning(moment);
  const amends = [
    ...responses.flatMap(({ undo }) => undo ?? []).slice(0, MOST_UNDONE),
    main?.amends,
    reaction?.amends,
    ...looseEnds.slice(0, MOST_LOOSE_ENDS).map((each) => each.amends),
  ];
  // An open question cannot lead the student towards a wrong guess.
  const ask = (concern ?? (isClass ? main : undefined))?.ask ?? OPEN_QUESTION;
  return [
    ...(concern ? [{ text: concern.framing, fixed: true }] : []),
    say.map(
      (words) =>
        `${isClass ? 'At the start of your next lesson together' : 'At a quiet moment, in private'}, say: “${words}”`,
    ),
    concern
      ? `Leave room for them to tell you more, without pressing: “${ask}”`
      : `Then ask: “${ask}” Let them answer by talking, writing or drawing, now or later.`,
    ...amends.filter((each) => each !== undefined),
  ];
}

/** A change to what set it off does more than a better reaction, unless the reaction was the harm. */
function oneThing(moment: Moment): string[] {
  const { other, main, concern, setting, responses, looseEnds, account } = moment;
  const { did } = whatTheyDid(moment);
  const learned = account.seen.find((words) => EXPLAINED_LATER.test(words) && !cueIn(main?.cue, words));
  return [
    other?.next,
    responses.find(({ decisive }) => decisive)?.next,
    concern?.next,
    learned && !main?.urgent
      ? `Start from what you learned: ${quoted(learned)}. Agree one change with the student that answers it, and try it for a week.`
      : undefined,
    main?.reaction ? undefined : main?.next,
    looseEnds.find(({ next }) => next)?.next,
    responses[0]?.next,
    main?.next,
    did &&
      `Next time you notice something like ${quoted(did)}, and everyone is safe, go alongside before you comment. Ask quietly, “What do you need just now?”, and wait ten seconds.`,
    setting?.change,
    GENERAL_PATTERN.next,
  ].filter((each) => each !== undefined);
}

const plan: Drafter<typeof reflectiveLens> = async ({ happened, felt, before }, kit) => {
  const moment = await readMoment(happened, before, kit);
  const { pattern } = whatTheyDid(moment);
  return {
    title:
      moment.other?.title ??
      (pattern ? `Looking back: ${uncapitalise(pattern.title)}` : 'Looking back at a hard moment'),
    notes: moment.other || pattern || moment.responses.length > 0 ? [] : [GENERAL_NOTE],
    sections: [
      { heading: 'What I saw', shape: 'list', slots: whatISaw(moment) },
      { heading: 'What I assumed', shape: 'list', slots: whatIAssumed(moment) },
      { heading: 'Questions', shape: 'questions', slots: questions(moment, felt, before) },
      { heading: 'Repair', shape: 'list', slots: repair(moment) },
      { heading: 'One thing to try', shape: 'paragraph', slots: [oneThing(moment)] },
    ],
  };
};

export const draft = ignoringMachineLines('happened', plan);
