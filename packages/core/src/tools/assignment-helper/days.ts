// Work that is done again on several days.
import { DAILY, daysOf } from '../../task/amounts';
import { sum } from '../../task/minutes';
import { isOneOf } from './part';
import type { Step } from './step';

const SCHOOL_NIGHTS = 5;
const FEWEST_NIGHTS = 3;
const ON_SEVERAL_DAYS = /\b(?:on|for) \w+ (?:different |separate )?(?:mornings|nights|evenings|days)\b/i;

const isDaily = ({ part }: Step) =>
  !!part &&
  isOneOf(
    part,
    'observe',
    'read',
    'instrument',
    'spellings',
    'facts',
    'online',
    'log',
    'rehearse',
    'memorise',
    'experiment',
    'unknown',
  ) &&
  (DAILY.test(part.words) || ON_SEVERAL_DAYS.test(part.words));

const goesWithTheDay = ({ part }: Step) =>
  !!part && (isOneOf(part, 'observe', 'log') || /\beach (?:time|day|night|morning)\b/i.test(part.words));

/** In "go out for 5 minutes each night and draw the moon", the drawing is done in those minutes. */
function withWhatFillsTheTime(steps: readonly Step[]): Step[] {
  const kept: Step[] = [];
  for (const step of steps) {
    const last = kept.at(-1);
    const isDoneThen = last?.part?.label === 'observe' && isDaily(last) && step.part?.sentence === last.part.sentence;
    if (
      isDoneThen &&
      !step.part!.joint.includes('then') &&
      isOneOf(step.part!, 'observe', 'drawing', 'unknown', 'list', 'photo')
    )
      kept.splice(-1, 1, { ...last, text: `${last.text} ${step.text}` });
    else kept.push(step);
  }
  return kept;
}

/** "20 minutes every night" is for a school week, if the time allowed holds that. */
export function overTheDays(steps: readonly Step[], total: number): Step[] {
  let days = 1;
  return withWhatFillsTheTime(steps).map((step) => {
    if (isDaily(step)) {
      const room = (total - sum(steps.filter((other) => other !== step).map(({ least }) => least))) / step.minutes;
      const nights = Math.min(SCHOOL_NIGHTS, Math.max(Math.floor(room), SCHOOL_NIGHTS - 1));
      days = daysOf(step.part!.words) ?? (days > 1 ? days : step.isTimed && room >= FEWEST_NIGHTS ? nights : 1);
    } else if (!goesWithTheDay(step)) days = 1;
    if (days <= 1) return step;
    return step.isTimed ? { ...step, days } : { ...step, minutes: 4, least: 2, most: 7, run: undefined, days };
  });
}
