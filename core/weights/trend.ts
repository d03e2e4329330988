// The chart's trend line.
import type { WeightEntry } from '../model/entry';
import { mean } from '../numbers';

export const TREND_WINDOW = 7;

/** The average of the reading at `index` and the six before it, or as many as there are. */
export const trendKgAt = (weights: readonly Pick<WeightEntry, 'kg'>[], index: number) =>
  mean(weights.slice(Math.max(0, index - TREND_WINDOW + 1), index + 1).map(({ kg }) => kg));
