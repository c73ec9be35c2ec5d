export interface Row {
  /** The features that are not 0, and their values in the same order. */
  columns: Int32Array;
  values: Float64Array;
  isPositive: boolean;
  /** Its part of the loss, all rows together making 1. By default both classes count equally, whatever their sizes. */
  share?: number;
}

const STEPS = 600;
const RATE = 2;
const MOMENTUM = 0.97;

/** Logistic regression with an L2 penalty, by gradient descent. */
export function fit(rows: readonly Row[], featureCount: number, penalty: number) {
  const positives = rows.filter((row) => row.isPositive).length;
  const biasAt = featureCount;
  const weights = new Float64Array(featureCount + 1);
  const velocity = new Float64Array(featureCount + 1);
  for (let step = 0; step < STEPS; step++) {
    const gradient = weights.map((weight, index) => (index === biasAt ? 0 : (penalty * weight) / rows.length));
    for (const { columns, values, isPositive, share } of rows) {
      let logOdds = weights[biasAt]!;
      for (let i = 0; i < columns.length; i++) logOdds += weights[columns[i]!]! * values[i]!;
      const classSize = isPositive ? positives : rows.length - positives;
      const error = (1 / (1 + Math.exp(-logOdds)) - Number(isPositive)) * (share ?? 1 / (2 * classSize));
      for (let i = 0; i < columns.length; i++) gradient[columns[i]!]! += error * values[i]!;
      gradient[biasAt]! += error;
    }
    gradient.forEach((slope, index) => {
      velocity[index] = MOMENTUM * velocity[index]! - RATE * slope;
      weights[index]! += velocity[index];
    });
  }
  return { weights: [...weights.subarray(0, biasAt)], bias: weights[biasAt]! };
}
