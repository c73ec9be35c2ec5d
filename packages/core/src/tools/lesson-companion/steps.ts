// Moves built round the lesson's own instructions, which hold however unfamiliar the activity is.
import { pupilActions } from '../../lesson/actions';
import type { Moment } from '../../lesson/lesson';
import { firstWord, isTeachingVerb } from '../../lesson/verbs';
import { ASSUMPTIONS } from '../../practice/assumptions';
import { BROAD } from '../../practice/assumptions/broad';
import { ANY_STEP_MOVES, MANNERS, STEP_LIMIT, type Manner } from '../../practice/moves/any-step';
import { THINKING } from '../../practice/moves/families';
import { MOVE_LIMIT } from '../../practice/moves/situation';
import { CHECKLIST_MOVE, LONG_CHECKLIST_MOVE } from '../../practice/moves/tailored';
import type { Lens } from '../../practice/tags';
import { excerpt } from '../../practice/triggers/excerpt';
import { isAffirming } from '../../safety/affirming';
import { fill } from '../../text/template';
import { stem, uncapitalise, wordsOf } from '../../text/words';
import type { Option } from './choose';
import { clarity, UNCLEAR } from './clarity';
import { wordsOfField } from './subject';

const MOST_MOMENTS = 60;
const MOST_STEPS = 12;
const MERIT = { checklist: 3.2, manner: 0.9, anyStep: -0.4, question: -0.5, inMainTask: 0.4 };
const LEAST_FIELD_WORDS = 2;
const TASK = { leastMoments: 3, leastSteps: 4, mostSteps: 14, longestGap: 2 };
const NOT_TO_PRESS =
  /^(?:say|do|eat|drink|taste|bring|wait|hear|get|sit|stand|listen|watch|repeat|finish|try|think|thank|\w+ with)\b| (?:on|to|with|\d)$|\b(?:looks?|eyes?|still|fidget\w*|silen\w+|group|home|if|it|them|they|their|me|my)\b/i;

/** What one moment asks of pupils. */
interface Asked {
  moment: Moment;
  index: number;
  actions: string[];
}

/** Short, whole and plainly the pupils’ own, so that it can be handed back to the teacher as words to say. */
const isSayable = (step: string) =>
  step.length <= STEP_LIMIT &&
  /^[\p{L}\d-]+(?: [\p{L}\d.-]+){2,}$/u.test(step) &&
  !NOT_TO_PRESS.test(step) &&
  !isTeachingVerb(firstWord(step)) &&
  isAffirming(step);

/** A move that repeats an instruction must not repeat one that leaves a pupil out. */
export const mayBeRepeated = ({ text }: Pick<Moment, 'text'>): boolean =>
  ![...ASSUMPTIONS, ...BROAD].some(({ cue, weight }) => weight > 1 && cue.test(text));

export const numbered = (steps: readonly string[]): string =>
  steps.map((step, at) => `(${at + 1}) ${uncapitalise(step)}`).join(', ');

const askedIn = (moments: readonly Moment[]): Asked[] =>
  moments
    .map((moment, index) => ({ moment, index }))
    .filter(({ moment }) => moment.role === 'pupil' && !moment.quote.includes('?'))
    .slice(0, MOST_MOMENTS)
    .map((each) => ({ ...each, actions: pupilActions(each.moment) }))
    .filter(({ actions }) => actions.length > 0);

const actionsOf = (task: readonly Asked[]) => task.flatMap(({ actions }) => actions);

/** The longest run of instructions under one heading, from its first plain step to its last. */
function mainTask(asked: readonly Asked[]): Asked[] {
  const runs: Asked[][] = [];
  asked.forEach((each, at) => {
    const last = asked[at - 1];
    const goesOn = last && last.moment.heading === each.moment.heading && each.index - last.index <= TASK.longestGap;
    if (goesOn) runs[runs.length - 1]!.push(each);
    else runs.push([each]);
  });
  const tasks = runs.flatMap((run) => {
    const plain = run.filter(({ actions }) => actions.some(isSayable));
    const start = run.findIndex((each) => each.moment.listed || each === plain[0]);
    return plain.length >= TASK.leastMoments ? [run.slice(start, run.indexOf(plain.at(-1)!) + 1)] : [];
  });
  return tasks.sort((a, b) => actionsOf(b).length - actionsOf(a).length)[0] ?? [];
}

/** All of the task's steps where they fit, and otherwise where the list starts and ends. */
function taskChecklist(task: readonly Asked[]): Option[] {
  const steps = actionsOf(task);
  const first = task[0];
  if (!first || steps.length < TASK.leastSteps || steps.length > TASK.mostSteps) return [];
  if (
    !steps.every((text) => mayBeRepeated({ text })) ||
    ![first, task.at(-1)!].every(({ moment }) => mayBeRepeated(moment))
  )
    return [];
  const whole = fill(CHECKLIST_MOVE, { steps: numbered(steps) });
  const isUnbroken = task.every(({ index }, at) => index === first.index + at);
  const text =
    isUnbroken && steps.every(isSayable) && whole.length <= MOVE_LIMIT
      ? whole
      : fill(LONG_CHECKLIST_MOVE, { end: steps.filter(isSayable).at(-1) });
  const hit = { trigger: { id: 'checklist' }, index: first.index, quote: excerpt(first.moment.quote) };
  return [{ lens: 'executive function', text, hit, merit: MERIT.checklist + clarity(first.moment, hit.quote) }];
}

const shows = (quote: string, step: string) => quote.toLowerCase().includes(stem(wordsOf(step).at(-1)!.toLowerCase()));

const WHOLE_QUESTION = /^(?:What|Why|How|Which|Who|Where)\b[^?]{15,120}\?$/;

/** A question set for pupils is one whatever it is about. */
const questionOptions = (moments: readonly Moment[], lenses: readonly Lens[]): Option[] =>
  moments.flatMap((moment, index) => {
    const { quote, role } = moment;
    if (role !== 'pupil' || !WHOLE_QUESTION.test(quote) || clarity(moment, quote) < 0 || !mayBeRepeated(moment))
      return [];
    const hit = { trigger: THINKING, index, quote };
    return lenses.map((lens) => ({ lens, text: THINKING.moves[lens], hit, merit: MERIT.question, broad: true }));
  });

export function stepOptions(moments: readonly Moment[], lenses: readonly Lens[]): Option[] {
  const asked = askedIn(moments);
  const task = mainTask(asked);
  const evidence = ({ setting }: Manner) => (setting ? wordsOfField(setting, moments) : LEAST_FIELD_WORDS);
  const manners = MANNERS.filter((each) => evidence(each) >= LEAST_FIELD_WORDS).sort(
    (a, b) => evidence(b) - evidence(a),
  );
  const mannerOf = (step: string) => manners.find(({ verbs }) => verbs.has(firstWord(step).toLowerCase()));
  const steps = [...new Set([...task, ...asked])].flatMap((each) => {
    const quote = excerpt(each.moment.quote);
    const sayable = each.actions.filter((action) => isSayable(action) && shows(quote, action));
    const step = sayable.find(mannerOf) ?? sayable.sort((a, b) => b.length - a.length)[0];
    const plainness = clarity(each.moment, quote);
    const bonus = plainness + (task.includes(each) ? MERIT.inMainTask : 0);
    return step && plainness > UNCLEAR && mayBeRepeated(each.moment) ? [{ step, quote, bonus, index: each.index }] : [];
  });
  const onEach = steps.slice(0, MOST_STEPS).flatMap(({ step, quote, bonus, index }) => {
    const manner = mannerOf(step);
    const ways = [{ id: 'any-step', moves: ANY_STEP_MOVES, merit: MERIT.anyStep }];
    if (manner) ways.push({ ...manner, merit: MERIT.manner });
    return ways.flatMap(({ id, moves, merit }) =>
      lenses.map((lens) => ({
        lens,
        text: fill(moves[lens], { step: `“${step}”` }),
        hit: { trigger: { id }, index, quote },
        merit: merit + bonus,
        ownStep: step,
        broad: true,
      })),
    );
  });
  return [
    ...taskChecklist(task).filter(({ lens }) => lenses.includes(lens)),
    ...onEach,
    ...questionOptions(moments.slice(0, MOST_MOMENTS), lenses),
  ];
}
