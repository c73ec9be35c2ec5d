// The steps of an assignment: its own orders where it gives them, with big pieces of work broken down.
import { countOf, DAILY, daysOf, statedMinutes } from '../../task/amounts';
import { OPENS_A_CHOICE } from '../../task/items/sentence';
import { sum } from '../../task/minutes';
import { namedIn } from '../../task/named-work';
import { workNamedIn } from '../../task/naming';
import { checksFor } from './checks';
import { stepFor } from './estimate';
import { HEADINGS } from './form';
import { pieceSteps } from './piece-steps';
import { about, type Step } from './step';
import type { Work } from './work';

const SCHOOL_NIGHTS = 5;
const FEWEST_NIGHTS = 3;
const A_CHOSEN_TASK = 30;
const ORDINALS = ['first', 'second', 'third'];
const OFFERS_WORK = /: (?:make|write|build|create|design|draw|cook|bake|paint|research|learn)/i;
const GOES_WITH_THE_DAY =
  /^(?:record|log|draw|measure|observe|note|photograph|write (?:down|the|it)|take (?:a photo|the))\b(?!.*\b(?:graph|chart|conclusion)\b)/i;

const offersWork = (text: string): boolean =>
  OPENS_A_CHOICE.test(text) &&
  (OFFERS_WORK.test(text) || (text.split(': ')[1] ?? '').split(/, | or /).filter(namedIn).length >= 2);

/** A choice between pieces of work is followed by doing them. */
function choiceSteps({ text }: Work): Step[] {
  const lead = text.split(': ')[0]!;
  const count = Math.min(ORDINALS.length, countOf(`${lead} x`, '\\w+') ?? 1);
  const names =
    count === 1 ? ['the task that you chose'] : ORDINALS.slice(0, count).map((nth) => `the ${nth} task that you chose`);
  return [
    about(`${lead}. The options are under “${HEADINGS.done}”.`, 'choose', 3),
    ...names.flatMap((name) => [
      about(`Collect what you need for ${name}.`, 'gather', 4),
      about(`Do ${name}.`, undefined, A_CHOSEN_TASK),
    ]),
  ];
}

/** Something to be designed or built is easier to start from a rough idea. */
function sketching({ action }: Work, others: readonly Work[]): Step[] {
  const name =
    /^(?:design|build|decorate|invent|construct) an? (?!.*\b(?:budget|experiment|survey|test|investigation)\b)/i.test(
      action,
    ) && workNamedIn(action);
  return name && !others.some((other) => /^(?:sketch|plan)/i.test(other.action))
    ? [
        about(
          `Sketch or jot down a rough idea for your ${action.includes(`${name} of `) ? 'design' : name}.`,
          'plan',
          4,
        ),
      ]
    : [];
}

/** Work that is handed in as slides has to be put on them first. */
const packaging = ({ action }: Work, all: readonly Work[]): Step[] => {
  const slides =
    /^(?:submit|hand|turn|present)\b.* (?:as|on|in) (?:[\d–-]+ )?slides/i.test(action) &&
    !all.some(({ piece }) => piece?.entry.form === 'slides');
  return slides ? [about('Put your work on the slides.', 'slides', (countOf(action, 'slides') ?? 5) * 4)] : [];
};

/** "20 minutes every night" is for a school week, if the time allowed holds that. */
function overTheDays(steps: readonly Step[], assignment: string, total: number): Step[] {
  const nightly = steps.find(({ text }) => DAILY.test(text) && statedMinutes(text));
  const room = nightly
    ? Math.floor((total - sum(steps.filter((step) => step !== nightly).map(({ least }) => least))) / nightly.minutes)
    : 0;
  const days =
    daysOf(assignment) ?? (room >= FEWEST_NIGHTS ? Math.min(SCHOOL_NIGHTS, Math.max(room, SCHOOL_NIGHTS - 1)) : 1);
  let wasDaily = false;
  return steps.map((step) => {
    wasDaily = days > 1 && (DAILY.test(step.text) || (wasDaily && GOES_WITH_THE_DAY.test(step.text)));
    if (!wasDaily) return step;
    return statedMinutes(step.text)
      ? { ...step, days }
      : { ...step, minutes: 4, least: 2, most: 6, run: undefined, days };
  });
}

export function stepsOf(works: readonly Work[], assignment: string, pace: number, total: number): Step[] {
  const steps = works.flatMap((work, at) => {
    const others = works.filter(
      (other) => other !== work && !/^(?:hand|submit|bring|upload|turn|return)/i.test(other.action),
    );
    const made = work.piece
      ? pieceSteps(work, { text: assignment, others, pace }, at === 0)
      : offersWork(work.text)
        ? choiceSteps(work)
        : [
            ...(at === 0 ? sketching(work, others) : []),
            ...packaging(work, works),
            stepFor(work, pace, works[at - 1]?.action),
            ...checksFor(work.features),
          ];
    return made.map((step) => ({ ...step, work }));
  });
  return overTheDays(steps, assignment, total);
}
