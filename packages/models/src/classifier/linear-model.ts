import { ALLERGEN_CODES } from '@menu/food';
import { FEATURE_BUCKET_COUNT } from './word-features';

const CLASS_COUNT = ALLERGEN_CODES.length;

export const WEIGHT_COUNT = FEATURE_BUCKET_COUNT * CLASS_COUNT;

/** A fixed prior, so that a word with no known feature has no allergen. */
const BIAS = -5;

/** Smaller gradients are skipped, which leaves most weights at zero. */
const MIN_GRADIENT = 0.03;

/** One logistic regression per allergen. Returns the logits, in the order of `ALLERGEN_CODES`. */
export function computeLogits(
  weights: ArrayLike<number>,
  buckets: readonly number[],
  weightScale = 1,
): number[] {
  const featureScale = weightScale / Math.sqrt(buckets.length);
  const logits: number[] = [];
  for (let classIndex = 0; classIndex < CLASS_COUNT; classIndex++) {
    let weightSum = 0;
    for (const bucket of buckets) weightSum += weights[bucket * CLASS_COUNT + classIndex] ?? 0;
    logits.push(BIAS + weightSum * featureScale);
  }
  return logits;
}

/** One step of stochastic gradient descent on the log loss. */
export function updateWeights(
  weights: Float32Array,
  buckets: readonly number[],
  labels: readonly string[],
  learningRate: number,
): void {
  computeLogits(weights, buckets).forEach((logit, classIndex) => {
    const target = labels.includes(ALLERGEN_CODES[classIndex] ?? '') ? 1 : 0;
    const gradient = target - 1 / (1 + Math.exp(-logit));
    if (Math.abs(gradient) < MIN_GRADIENT) return;
    const step = (learningRate * gradient) / Math.sqrt(buckets.length);
    for (const bucket of buckets) {
      const index = bucket * CLASS_COUNT + classIndex;
      weights[index] = (weights[index] ?? 0) + step;
    }
  });
}
