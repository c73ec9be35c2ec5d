export const FIRST_MINUTES = 2;
const FEWEST_AFTER_FIRST = 2;
export const MOST_AFTER_FIRST = 5;
const LONGEST_CHUNK = 20;
const LEAST_SCALE = 0.5;
// A short job left half done is worse than one done briskly.
const SHORT_JOB = 14;
const MOST_SCALE = 1.8;
// A quick job stays quick however much time there is.
const STRETCHES_FROM = 5;

const sum = (chunks: readonly { minutes: number }[]) => chunks.reduce((total, { minutes }) => total + minutes, 0);

export interface Timed {
  minutes: number;
  /** More time would not make it take longer: a shower, or "read for 20 minutes". */
  isSetLength?: boolean;
}

/**
 * Fits the chunks that follow the first into the time left. Each stretches or shrinks a little;
 * those that still do not fit are left for next time rather than rushed.
 */
export function fitChunks<T extends Timed>(chunks: readonly T[], available: number) {
  const left = available - FIRST_MINUTES;
  const kept = chunks.slice(0, Math.min(MOST_AFTER_FIRST, left));
  const isRushed = () => sum(kept) * LEAST_SCALE > left && sum(chunks) > SHORT_JOB;
  while (kept.length > FEWEST_AFTER_FIRST && isRushed()) kept.pop();
  const stretches = (chunk: Timed) => chunk.minutes >= STRETCHES_FROM && !chunk.isSetLength;
  const spare = left - sum(kept);
  const scaleOf = (chunk: Timed) =>
    spare < 0 ? left / sum(kept) : stretches(chunk) ? Math.min(MOST_SCALE, 1 + spare / sum(kept.filter(stretches))) : 1;
  const today = kept.map(({ isSetLength, ...chunk }, at) => ({
    ...chunk,
    minutes: Math.min(
      isSetLength ? Infinity : LONGEST_CHUNK,
      Math.max(1, Math.floor(chunk.minutes * scaleOf(kept[at]!))),
    ),
  }));
  // Raising a tiny share to one minute can overspend, which the longest chunks pay for.
  while (sum(today) > left) today.reduce((a, b) => (b.minutes > a.minutes ? b : a)).minutes--;
  return { today, nextTime: chunks.slice(kept.length) };
}
