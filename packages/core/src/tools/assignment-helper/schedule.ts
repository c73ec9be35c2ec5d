import { shareOut, sum } from '../../task/minutes';
import type { TimedStep } from './estimate';

export type Block =
  | { type: 'work'; minutes: number; step: TimedStep; part: number; parts: number }
  | { type: 'break' | 'spare'; minutes: number };

export interface Schedule {
  blocks: Block[];
  /** Minutes beyond the time allowed. When it is 0, the blocks add up to exactly that time. */
  over: number;
  /** It fits, but only at well under the usual pace. */
  tight: boolean;
}

const FEW_MINUTES = 6;
const SLACK = 0.08;
const TIGHT_PACE = 0.55;
const PACES = Array.from({ length: 251 }, (_, index) => 5 - index * 0.02);

export const minutesOf = (blocks: readonly Block[]): number => sum(blocks.map((block) => block.minutes));
const breakLength = (session: number) => (session <= 10 ? 2 : session <= 20 ? 3 : 5);

/** Steps at one pace. A step longer than a session is split, and a break comes before work would run over one. */
function layOut(steps: readonly TimedStep[], pace: number, session: number): Block[] {
  const blocks: Block[] = [];
  let worked = 0;
  for (const step of steps) {
    // A break just after getting ready helps nobody, so the step shares that first session.
    const carried = worked < Math.min(FEW_MINUTES, session / 2) ? worked : 0;
    const wanted = Math.min(step.most, Math.max(step.least, Math.round(step.minutes * pace)));
    const trimmed = Math.ceil(wanted / session) * session - carried;
    const total = trimmed >= step.least ? Math.min(wanted, trimmed) : wanted;
    const parts = Math.ceil((total + carried) / session);
    for (const [part, share] of shareOut(total + carried, Array(parts).fill(1)).entries()) {
      const minutes = part === 0 ? share - carried : share;
      if (worked + minutes > session) {
        blocks.push({ type: 'break', minutes: breakLength(session) });
        worked = 0;
      }
      blocks.push({ type: 'work', minutes, step, part, parts });
      worked += minutes;
    }
  }
  return blocks;
}

/** The most generous pace that leaves some slack, or failing that, a plan at a quick pace and its overage. */
export function schedule(steps: readonly TimedStep[], total: number, session: number): Schedule {
  const room = total - Math.max(1, Math.round(total * SLACK));
  const paceWithin = (minutes: number) => PACES.find((each) => minutesOf(layOut(steps, each, session)) <= minutes);
  const pace = paceWithin(room) ?? paceWithin(total) ?? TIGHT_PACE;
  const blocks = layOut(steps, pace, session);
  const spare = total - minutesOf(blocks);
  return {
    blocks: spare > 0 ? [...blocks, { type: 'spare', minutes: spare }] : blocks,
    over: Math.max(0, -spare),
    tight: spare >= 0 && pace < TIGHT_PACE,
  };
}
