import type { Draft } from '../../compose/plan';
import { shareOut } from '../../task/minutes';
import { uncapitalise, withoutFullStop } from '../../text/words';
import { RUN } from './estimate';
import type { Block } from './schedule';

const BREAKS = [
  'Take a break: stand, stretch or move.',
  'Take a break: have a drink and look away from the work.',
  'Take a break: walk about, fidget or rest somewhere quiet.',
];
const NUMBERED_RUN = new RegExp(String.raw`(${RUN}) \d+ ?(?:-|–|to) ?\d+`, 'i');
const SPARE = 'Use this spare time for any step that ran over. If none did, you have finished early.';

function workText({ step, part, parts }: Extract<Block, { type: 'work' }>): string {
  const words =
    (parts > 1 || !step.own) &&
    step.words &&
    `about ${shareOut(step.words / 10, Array(parts).fill(1))[part]! * 10} words`;
  const asides = [parts > 1 && `part ${part + 1} of ${parts}`, words].filter(Boolean).join(', ');
  if (!asides) return step.text;
  const { from = 0, to = 0 } = step.run ?? {};
  if (to - from + 1 >= parts * 2) {
    const counts = shareOut(to - from + 1, Array(parts).fill(1));
    const first = counts.slice(0, part).reduce((next, count) => next + count, from);
    return step.text.replace(NUMBERED_RUN, `$1 ${first} to ${first + counts[part]! - 1}`);
  }
  const action = withoutFullStop(step.text);
  return `${part === 0 ? action : `Continue to ${uncapitalise(action)}`} (${asides}).`;
}

/** Every line is fixed: dropping one would break the sum. */
export function timeline(blocks: readonly Block[]): Draft[] {
  let breaks = 0;
  return blocks.map((block) => ({
    text: block.type === 'work' ? workText(block) : block.type === 'spare' ? SPARE : BREAKS[breaks++ % BREAKS.length]!,
    minutes: block.minutes,
    fixed: true,
  }));
}
