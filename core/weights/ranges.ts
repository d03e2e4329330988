// The spans of time that the chart can show.
import { addMonths, dayBounds } from '../days';
import type { WeightEntry } from '../model/entry';
import type { Day } from '../model/fields';

export const CHART_RANGES = ['1M', '3M', '1Y', 'all'] as const;
export type ChartRange = (typeof CHART_RANGES)[number];

const CHART_MONTHS = { '1M': 1, '3M': 3, '1Y': 12, all: null };

/** The index of the oldest weight in the range, or past the end if it has none. */
export function firstInRange(
  weights: WeightEntry[],
  range: ChartRange,
  today: Day,
  timeZone: string,
) {
  const months = CHART_MONTHS[range];
  if (months === null) return 0;
  const { start } = dayBounds(addMonths(today, -months), timeZone);
  return weights.findLastIndex(({ at }) => at < start) + 1;
}

/** Three months, or as much more as it takes to hold a trend. */
export const openingRange = (weights: WeightEntry[], today: Day, timeZone: string): ChartRange =>
  CHART_RANGES.slice(1).find(
    (range) => weights.length - firstInRange(weights, range, today, timeZone) >= 2,
  ) ?? '3M';
