export const sum = (numbers: readonly number[]): number => numbers.reduce((total, each) => total + each, 0);

/** Whole numbers in proportion to the weights, which add up to exactly `total`. */
export function shareOut(total: number, weights: readonly number[]): number[] {
  const whole = sum(weights) || 1;
  let soFar = 0;
  const upTo = weights.map((weight) => Math.round((total * (soFar += weight)) / whole));
  return upTo.map((reached, index) => reached - (upTo[index - 1] ?? 0));
}

export const inMinutes = (count: number): string => `${count} ${count === 1 ? 'minute' : 'minutes'}`;
