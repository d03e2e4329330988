// The chart's trend line.
import type { WeightEntry } from '../model/entry';
import { mean } from '../numbers';

export const TREND_WINDOW = 7;

/**
 * The average of the reading at `index` and the six before it, or as many as there are. A puppy's
 * would trail it by weeks, so readings before `firstAdult` stand for themselves.
 */
export function trendKgAt(
  weights: readonly Pick<WeightEntry, 'kg'>[],
  index: number,
  firstAdult = 0,
) {
  const first = Math.max(Math.min(firstAdult, index), index - TREND_WINDOW + 1);
  return mean(weights.slice(first, index + 1).map(({ kg }) => kg));
}
