import type { Draft } from '../../compose/plan';
import { effortOf } from '../../practice/assignments/efforts';
import { inMinutes } from '../../task/minutes';
import { endsOf, type Block } from './schedule';
import { nameOf } from './timeline';

const SOONEST = 4;
const DAILY_CHECK_IN = 'Tell someone how the first day went. Set a reminder for the next one.';
const ANY_CHECK_IN = 'Show someone what you have done so far. Ask: “Is this what was meant?”';

/** After the first real step, past halfway, and at the end. */
export function checkIns(blocks: readonly Block[]): Draft[] {
  const times = endsOf(blocks);
  const ends = blocks.flatMap((block, index) => (block.type === 'work' ? [{ ...block, at: times[index]! }] : []));
  const last = ends.at(-1)!;
  const worth = ends.filter(
    ({ step, at }) => step.part && step.effort !== 'brief' && at >= Math.min(SOONEST, last.at / 4) && at < last.at,
  );
  const asks = worth
    .map((end) => ({ ...end, text: end.step.days ? DAILY_CHECK_IN : effortOf(end.step.effort).checkIn }))
    .filter(({ text }) => text);
  const early =
    asks[0] && asks[0].at <= last.at * 0.7
      ? asks[0]
      : worth[0] && { ...worth[0], text: asks.find(({ at }) => at === worth[0]!.at)?.text };
  const [middle] = asks
    .filter(({ at, text }) => early && at > early.at + SOONEST && last.at - at > SOONEST && text !== early.text)
    .sort((a, b) => Math.abs(a.at - last.at * 0.65) - Math.abs(b.at - last.at * 0.65));
  const along = [early, middle].flatMap((end) =>
    end
      ? [
          {
            label: `At ${inMinutes(end.at)}, ${end.part < end.parts - 1 && !end.step.run?.range ? 'part-way through' : 'after'} ${nameOf(end)}`,
            text: end.text ?? ANY_CHECK_IN,
          },
        ]
      : [],
  );
  return [
    ...along,
    {
      label: `At ${inMinutes(last.at)}, when the steps are done`,
      text: 'Show your ticked list to an adult. Point to anything you are unsure about.',
    },
  ];
}
