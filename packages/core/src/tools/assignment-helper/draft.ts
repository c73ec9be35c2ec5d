import { UnusableInput, type Draft, type Drafter } from '../../compose/plan';
import { ageNamedIn } from '../../task/age';
import { readTask } from '../../task/items/read';
import { withTablesAsLists } from '../../task/items/tables';
import { isForTheTeacher } from '../../task/items/teacher';
import { inMinutes } from '../../task/minutes';
import { shortName } from '../../task/naming';
import { withoutFurniture } from '../../task/sheet';
import { capitalise, shorten, wordCount } from '../../text/words';
import { withoutLongBackground } from './background';
import { checkIns } from './check-ins';
import { checksFor } from './checks';
import { overTheDays } from './days';
import { writingPace } from './estimate';
import { HEADINGS, type assignmentHelper } from './form';
import { ifShort } from './if-short';
import { needsOf } from './needs';
import { isOneOf, isWork, type Part } from './part';
import { piecesIn } from './pieces';
import { readParts } from './read';
import { requirementsOf } from './requirements';
import { minutesOf, schedule, type Schedule } from './schedule';
import { createSort } from './sort';
import { about, brief, type Step } from './step';
import { stepsOf } from './steps';
import { timeline } from './timeline';
import { quoted } from './wording';

const LONGEST_FIRST_STEP = 5;
const LONGEST_PLAN = 3000;
const LONGEST_TITLE = 80;
const A_WHOLE_LESSON = 900;
const MOST_PARTS = 80;
const ONLY_THE_START = 'This is too long to plan at once, so the steps and times cover only its first part.';
const NOT_IN_ONE_DAY = 'This cannot be done in one day. The minutes count the work, and not the waiting.';
const GENERAL_NOTE =
  'This is not a kind of task that the library knows, so the steps are general ones. Type the task as a few instructions for a closer fit.';
const PRESSURE_NOTE =
  'A penalty, restriction or reward is left out, because pressure makes work harder to start. Breaks in this plan are never earned.';
const NOT_WRITTEN_NOTE =
  'This tool does not write the work, since it has to be the pupil’s own. Speaking it to a scribe may help.';
const A_REWARD = /\b(?:(?:sticker|star|reward) chart|earns? (?:his|her|their|a))\b/i;
const A_PENALTY =
  /\b(?:no|los[est]+|miss\w*|until|unless|otherwise|or|detention|demerits?|zero|stays?|away|off|redo|earn\w*|only|anyone|call\w*)\b/i;
const WITHHOLDS_A_NEED =
  /\bno (?:\w+,? (?:or |and )?){0,3}(?:breaks?|snacks?|food|water|toilet|bathroom|restroom)\b[^.]{0,30}\b(?:until|till|unless|before)\b/i;
const NEEDS_NOTE =
  'Breaks, food, drink and the toilet never wait for finished work, so the plan keeps its breaks. Offer them freely.';
const LONGEST_WITHOUT_A_BREAK = 30;
const FOR_THE_PUPIL = /\bwrite (?:it|the \w+(?: \w+)?) (?:for (?:him|her|them)|like|so)\b/i;

const GET_READY = brief(`Set out the things under “${HEADINGS.needs}”.`, 2);
const TICK_OFF = brief(`Tick off each line under “${HEADINGS.done}”.`, 2);
const PACK = brief('Put your work somewhere safe, ready for the day it is due.', 1);

const fixed = (text: string): Draft => ({ text, fixed: true });

/** A pasted rubric has a column of marks, which are no part of the words beside them. */
const withMarksInBrackets = (text: string) =>
  text.replace(/^criteri\w+\t.*$/gim, 'Include:').replace(/^([^\t\n]+)\t\/?(\d+)$/gm, '- $1 ($2 marks)');

/** Steps that any task has, for one that gives none. */
const generalSteps = (part: Part): Step[] =>
  [
    about(
      `List what you have to do for ${quoted(shortName(part.words))}. Ask your teacher if you are not sure.`,
      'planning',
      4,
    ),
    about('Do the first thing on your list.', 'other', 10),
    about('Do the other things on your list, one at a time.', 'other', 15),
  ].map((step) => ({ ...step, part }));

/** Opens with something small, and closes before anything is handed in. */
function framed(steps: readonly Step[], parts: readonly Part[]): Step[] {
  const [first, ...rest] = steps as [Step, ...Step[]];
  const isSmall = first.minutes <= LONGEST_FIRST_STEP && !first.days;
  const opened = isSmall
    ? [{ ...first, most: Math.min(first.most, LONGEST_FIRST_STEP) }, ...rest]
    : [GET_READY, ...steps];
  const isSent = (step: Step, at: number) => at > 0 && step.part?.label === 'upload';
  const isDue = parts.some(({ label, words }) => label === 'due' && !/\b(?:test|quiz|exam)\b/i.test(words));
  const sent = opened.filter(isSent);
  return [...opened.filter((step) => !sent.includes(step)), TICK_OFF, ...(sent.length === 0 && isDue ? [PACK] : sent)];
}

/** A heading as short as "Drama" says too little alone. */
function titleOf([first, second]: readonly Part[]): string {
  const isBare = first!.label === 'heading' && wordCount(first!.words) <= 3 && second;
  return capitalise(
    shorten(isBare ? `${first!.words}: ${shortName(second.words)}` : shortName(first!.words), LONGEST_TITLE),
  );
}

function noteOnFit({ blocks, over, tight }: Schedule, total: number): string[] {
  const timed = minutesOf(
    blocks.filter((block) => block.type === 'again' || (block.type === 'work' && block.step.isTimed)),
  );
  if (over > 0 && timed <= total && timed > total * 0.9) {
    return [
      `The timed work takes ${timed} of the ${total} minutes. With breaks and the other steps the plan needs ${total + over}, which is ${over} more.`,
    ];
  }
  if (over > 0) {
    return [
      `This does not fit. At a usual pace it needs an estimated ${inMinutes(minutesOf(blocks))} with breaks, which is ${over} more than the ${total} allowed. Add time or ask for less.`,
    ];
  }
  return tight
    ? [`This fits ${inMinutes(total)} only at a quick pace. More time or a shorter piece would suit many pupils.`]
    : [];
}

export const draft: Drafter<typeof assignmentHelper> = async ({ assignment, totalMinutes, sessionMinutes }, kit) => {
  const task = readTask(assignment);
  // In a lesson plan, most orders are the teacher's.
  const text =
    task.activity || (task.text.length > A_WHOLE_LESSON && isForTheTeacher(task.text))
      ? task.items.flatMap(({ role, text }) => (role === 'aside' || role === 'shown' ? [] : `- ${text}`)).join('\n')
      : withoutFurniture(withTablesAsLists(withMarksInBrackets(task.text)));
  const typed = withoutLongBackground(await readParts(text, createSort(kit, text)));
  const asked = typed.filter((part) => !isOneOf(part, 'chat', 'threat'));
  if (asked.length === 0)
    throw new UnusableInput('This does not say what pupils are to do or make. Type the task as you would set it.');
  const beyond = asked.filter(isWork)[MOST_PARTS];
  const { parts, pieces } = piecesIn(beyond ? asked.slice(0, asked.indexOf(beyond)) : asked);
  const pace = writingPace(ageNamedIn(assignment) ?? kit.context.age ?? '11-14', text);
  const found = overTheDays(stepsOf(parts, pieces, pace), totalMinutes);
  const isGeneral = found.every(({ effort }) => effort === 'brief');
  const work = isGeneral
    ? [
        ...generalSteps(asked[0]!),
        ...checksFor(parts.filter(({ label }) => label === 'feature')),
        ...found.filter(({ part }) => part !== asked[0]),
      ]
    : found;
  if (work.some((step) => step.least * (step.days ?? 1) > LONGEST_PLAN)) {
    throw new UnusableInput(
      'One part of this would take more than 50 hours. Check its numbers, or plan one stage at a time.',
    );
  }
  const withholds = WITHHOLDS_A_NEED.test(assignment);
  const session = withholds ? Math.min(sessionMinutes, LONGEST_WITHOUT_A_BREAK) : sessionMinutes;
  const plan = schedule(framed(work, parts), totalMinutes, session);
  const requirements = requirementsOf(typed);
  const hasAnExtra = parts.some(({ label }) => label === 'optional');
  const isPressed =
    task.notes.length === 0 &&
    typed.some(
      ({ label, text }) =>
        (label === 'threat' && A_PENALTY.test(text)) || (isOneOf({ label }, 'chat', 'threat') && A_REWARD.test(text)),
    );
  const wantsItDone = typed.some(({ label, text }) => label === 'chat' && FOR_THE_PUPIL.test(text));

  return {
    title: titleOf(asked),
    notes: [
      ...task.notes,
      ...(withholds ? [NEEDS_NOTE] : isPressed ? [PRESSURE_NOTE] : []),
      ...(wantsItDone ? [NOT_WRITTEN_NOTE] : []),
      ...noteOnFit(plan, totalMinutes),
      ...(work.some(({ days, part }) => days || part?.label === 'wait') ? [NOT_IN_ONE_DAY] : []),
      ...(beyond ? [ONLY_THE_START] : []),
      ...(isGeneral ? [GENERAL_NOTE] : []),
      ...(task.activity ? [`This plans one activity in the lesson: “${task.activity}”.`] : []),
    ],
    sections: [
      {
        heading: HEADINGS.done,
        shape: 'steps',
        slots: [
          ...(requirements.length > 0 ? requirements : [`Your task: ${quoted(asked[0]!.words)}.`]).map(fixed),
          // The library says what finished means only where the teacher has said next to nothing.
          ...(requirements.length === 1 && pieces[0]?.members.length === 0 ? [pieces[0].kind.done] : []),
        ],
      },
      { heading: HEADINGS.needs, shape: 'list', slots: needsOf(task.text, typed, work) },
      { heading: HEADINGS.steps, shape: 'timeline', slots: timeline(plan.blocks, hasAnExtra) },
      { heading: HEADINGS.checkIns, shape: 'list', slots: checkIns(plan.blocks) },
      { heading: HEADINGS.short, shape: 'list', slots: ifShort(work, plan, totalMinutes, hasAnExtra).map(fixed) },
    ],
  };
};
