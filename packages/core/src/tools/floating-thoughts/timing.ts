export const FIRST_MINUTES = 2;
const FEWEST_AFTER_FIRST = 2;
const MOST_AFTER_FIRST = 5;
const LONGEST_CHUNK = 20;
const LEAST_SCALE = 0.7;
const MOST_SCALE = 2;
// A quick job stays quick however much time there is.
const STRETCHES_FROM = 5;

const sum = (chunks: readonly { minutes: number }[]) => chunks.reduce((total, { minutes }) => total + minutes, 0);

/**
 * Fits the chunks that follow the first into the time left. Each stretches or shrinks a little;
 * those that still do not fit are left for next time rather than rushed.
 */
export function fitChunks<T extends { minutes: number }>(chunks: readonly T[], available: number) {
  const left = available - FIRST_MINUTES;
  const kept = chunks.slice(0, MOST_AFTER_FIRST);
  while (kept.length > FEWEST_AFTER_FIRST && sum(kept) * LEAST_SCALE > left) kept.pop();
  const scale = Math.min(MOST_SCALE, left / sum(kept));
  const today = kept.map((chunk) => ({
    ...chunk,
    minutes: Math.min(
      LONGEST_CHUNK,
      Math.max(1, Math.floor(chunk.minutes * (chunk.minutes < STRETCHES_FROM ? Math.min(1, scale) : scale))),
    ),
  }));
  // Raising a tiny share to one minute can overspend, which the longest chunk pays for.
  const longest = today.reduce((a, b) => (b.minutes > a.minutes ? b : a));
  longest.minutes -= Math.max(0, sum(today) - left);
  return { today, nextTime: chunks.slice(kept.length) };
}
