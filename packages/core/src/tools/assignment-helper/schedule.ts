import { sizeOf } from '../../task/amounts';
import { shareOut, sum } from '../../task/minutes';
import type { Step } from './step';

export interface Sitting {
  type: 'work';
  minutes: number;
  step: Step;
  part: number;
  parts: number;
}

/** `again` is the same daily steps on each of the other days, so it is many short sittings and needs no break. */
export type Block =
  | Sitting
  | { type: 'again'; minutes: number; days: number; steps: number }
  | { type: 'break' | 'spare'; minutes: number };

export interface Schedule {
  blocks: Block[];
  /** Minutes beyond the time allowed. When it is 0, the blocks add up to exactly that time. */
  over: number;
  /** It fits, but only at well under the usual pace. */
  tight: boolean;
}

const FEW_MINUTES = 5;
const WORTH_STRETCHING = 14;
const SLACK = 0.07;
const MOST_SPARE = 0.25;
const BRISK_PACE = 0.75;
const NEARLY_USUAL = 0.9;
const NEARBY_PACES = 10;
const PACES = Array.from({ length: 126 }, (_, index) => 2.5 - index * 0.02);

export const minutesOf = (blocks: readonly Block[]): number => sum(blocks.map((block) => block.minutes));

/** The minute at which each block ends. */
export function endsOf(blocks: readonly Block[]): number[] {
  let soFar = 0;
  return blocks.map(({ minutes }) => (soFar += minutes));
}

const breakLength = (session: number) => (session <= 10 ? 2 : session <= 20 ? 3 : 5);

/** A step's minutes in each sitting. A few counted things are split between them, never in the middle of one. */
function sittings(step: Step, wanted: number, session: number, carried: number, maySplit: boolean): number[] {
  const needed = Math.ceil(
    Math.min(
      wanted,
      maySplit && step.minutes >= WORTH_STRETCHING
        ? Math.max(step.minutes, session * 2)
        : Math.max(step.least, step.minutes * (step.run || step.words ? BRISK_PACE : 0.5)),
    ) / session,
  );
  const total = Math.min(wanted, needed * session);
  const things = step.run ? sizeOf(step.run) : 0;
  if (needed > 1 && things >= needed && things <= Math.min(6, needed + 1) && total / things >= FEW_MINUTES)
    return shareOut(total, Array(things).fill(1));
  // A break just after getting ready helps nobody, so the step shares that first session.
  const shared = total + carried > needed * session ? needed * session - carried : total;
  if (shared < step.least) {
    const isWorthSplitting = carried > 0 && !step.days && total >= FEW_MINUTES * 2;
    return shareOut(total, Array(isWorthSplitting ? needed + 1 : needed).fill(1));
  }
  const [first = 0, ...rest] = shareOut(shared + carried, Array(needed).fill(1));
  return [first - carried, ...rest];
}

/** Steps at one pace. A step longer than a session is split, and a break comes before work would run over one. */
function layOut(steps: readonly Step[], pace: number, session: number, maySplit: boolean): Block[] {
  const blocks: Block[] = [];
  let worked = 0;
  for (const [index, step] of steps.entries()) {
    const carried = worked < Math.min(FEW_MINUTES, session / 2) ? worked : 0;
    const wanted = Math.min(step.most, Math.max(step.least, Math.round(step.minutes * pace)));
    // A step that nearly fits before the break gives up a little, so that no sitting is cut short for it.
    const left = session - worked;
    const nearlyFits = wanted > left && left >= Math.max(step.least, wanted * BRISK_PACE);
    const shares = nearlyFits ? [left] : sittings(step, wanted, session, carried, maySplit);
    for (const [part, minutes] of shares.entries()) {
      if (worked + minutes > session) {
        blocks.push({ type: 'break', minutes: breakLength(session) });
        worked = 0;
      }
      blocks.push({ type: 'work', minutes, step, part, parts: shares.length });
      worked += minutes;
    }
    if (step.days && !steps[index + 1]?.days) {
      const since = blocks.slice(blocks.map(({ type }) => type).lastIndexOf('again') + 1);
      const daily = since.filter((block) => block.type === 'work' && block.step.days);
      blocks.push({
        type: 'again',
        minutes: minutesOf(daily) * (step.days - 1),
        days: step.days - 1,
        steps: daily.length,
      });
      worked = 0;
    }
  }
  return blocks;
}

/** A break with only a minute or two of work after it. */
function endsInAStub(blocks: readonly Block[]): boolean {
  const last = blocks.map(({ type }) => type).lastIndexOf('break');
  return last !== -1 && minutesOf(blocks.slice(last + 1)) < FEW_MINUTES;
}

/** A slightly slower pace can cost a whole extra break. The time that saves goes to steps whose sitting has room. */
function toppedUp(blocks: readonly Block[], room: number, session: number): Block[] {
  const topped = blocks.map((block) => ({ ...block }));
  const sessions: Sitting[][] = [[]];
  for (const block of topped) {
    if (block.type === 'work') sessions.at(-1)!.push(block);
    else sessions.push([]);
  }
  const paceOf = ({ minutes, parts, step }: Sitting) => (minutes * parts) / step.minutes;
  for (let spare = room - minutesOf(blocks); spare > 0; spare--) {
    const [neediest] = sessions
      .filter((each) => minutesOf(each) < session)
      .flat()
      .filter(({ minutes, parts, step }) => !step.days && (minutes + 1) * parts <= step.most)
      .sort((a, b) => paceOf(a) - paceOf(b));
    if (!neediest) break;
    neediest.minutes++;
  }
  return topped;
}

/** Squeezing work that cannot fit anyway would only hide how far over it is. */
const unhurried = (step: Step): Step => ({
  ...step,
  least: Math.max(step.least, Math.round(step.minutes * NEARLY_USUAL)),
});

/** The most generous pace that leaves some slack, or failing that, a plan at the usual pace and its overage. */
export function schedule(steps: readonly Step[], total: number, session: number): Schedule {
  const room = total - Math.max(1, Math.round(total * SLACK));
  const canFit = sum(steps.map(({ least }) => least)) <= total;
  const fitted = (maySplit: boolean) => {
    const at = (pace: number) => layOut(steps, pace, session, maySplit);
    const paceWithin = (minutes: number) => {
      const first = canFit ? PACES.findIndex((each) => minutesOf(at(each)) <= minutes) : -1;
      if (first === -1) return undefined;
      const isTidy = (blocks: Block[]) => minutesOf(blocks) <= minutes && !endsInAStub(blocks);
      return PACES.slice(first, first + NEARBY_PACES).find((each) => isTidy(at(each))) ?? PACES[first];
    };
    const pace = paceWithin(room) ?? paceWithin(total);
    const blocks = pace ? toppedUp(at(pace), room, session) : layOut(steps.map(unhurried), 1, session, false);
    return { blocks, spare: total - minutesOf(blocks) };
  };
  // A step is stretched past one sitting only when much of the time would otherwise go unused.
  const whole = fitted(false);
  const { blocks, spare } = whole.spare > total * MOST_SPARE ? fitted(true) : whole;
  const worked = minutesOf(blocks.filter(({ type }) => type === 'work'));
  return {
    blocks: spare > 0 ? [...blocks, { type: 'spare', minutes: spare }] : blocks,
    over: Math.max(0, -spare),
    tight: spare >= 0 && worked < sum(steps.map(({ minutes }) => minutes)) * BRISK_PACE,
  };
}
