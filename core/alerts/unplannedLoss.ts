// 5% lost within six months by a pet that is on no diet, which is often the first sign of illness.
import { isGrowing } from '../coaching/growth';
import type { WeightEntry } from '../model/entry';
import type { Instant } from '../model/fields';
import type { PetFile } from '../model/ledger';
import { mean } from '../numbers';
import { HALF_YEAR_DAYS, spansWeeks, type Reading, type Series } from '../scale/series';
import { TREND_WINDOW } from '../weights/trend';
import { newestLogged, watchedSeries } from './watched';

const WORRYING_PCT = 5;
/** In standard errors. The more readings there are, the more chances noise has to look like a loss. */
const sureAmong = (count: number) => 3.2 + 0.4 * Math.log(count);
/** It takes less to be sure of a pet that should be gaining. */
const SURE_WHEN_YOUNG = 3;
/** Someone who weighs this seldom would wait too long for a second reading. */
const SELDOM_WEEKS = 3;

interface Fall {
  fromKg: number;
  toKg: number;
  lostPct: number;
  since: Instant;
}

export interface UnplannedLoss extends Fall {
  weighIn: WeightEntry;
}

/** The mean of some readings in a row. */
interface Level {
  kg: number;
  count: number;
  /** Of the middle one. */
  at: Instant;
}

const levelOver = (readings: Reading[]): Level => ({
  kg: mean(readings.map(({ kg }) => kg)),
  count: readings.length,
  at: readings[Math.floor((readings.length - 1) / 2)]?.at ?? '',
});

/** Each earlier level with each way of reading the present one. */
function comparisons(readings: Reading[], newest: Reading, isYoung: boolean) {
  const first = readings.findIndex(({ week }) => (newest.week - week) * 7 <= HALF_YEAR_DAYS);
  const isSeldom = spansWeeks(SELDOM_WEEKS, readings.at(-2) ?? newest, newest);
  const latest = [1, 2, 3, 5]
    .slice(isSeldom ? 0 : 1)
    .map((count) => levelOver(readings.slice(-count)));
  const trend = levelOver(readings.slice(-TREND_WINDOW));

  return readings.slice(first, -1).flatMap((_, offset) => {
    const end = first + offset + 1;
    const trendFrom = (start: number) =>
      levelOver(readings.slice(Math.max(start, end - TREND_WINDOW), end));
    // A youngster's trend trails far below what it weighed.
    const from = trendFrom(isYoung ? end - 1 : first);
    return [
      { from: trendFrom(0), to: trend },
      ...latest.filter(({ count }) => end + count <= readings.length).map((to) => ({ from, to })),
    ];
  });
}

function greatestFall({ readings, noiseVariance }: Series, isYoung: boolean): Fall | undefined {
  const newest = readings.at(-1);
  const kgs = readings.map(({ kg }) => kg);
  if (!newest || newest.kg > Math.max(...kgs) * (1 - WORRYING_PCT / 200)) return undefined;
  const sure = isYoung ? SURE_WHEN_YOUNG : sureAmong(readings.length);
  return comparisons(readings, newest, isYoung)
    .flatMap(({ from, to }) => {
      const lostPctAt = (kg: number) => 100 * (1 - kg / from.kg);
      const lostPct = lostPctAt(to.kg);
      const isClear =
        lostPct >= WORRYING_PCT &&
        lostPct >= sure * Math.sqrt(noiseVariance * (1 / from.count + 1 / to.count)) &&
        readings.slice(-Math.min(to.count, 2)).every(({ kg }) => lostPctAt(kg) >= WORRYING_PCT / 2);
      return isClear ? { since: from.at, fromKg: from.kg, toKg: to.kg, lostPct } : [];
    })
    .sort((a, b) => b.lostPct - a.lostPct)[0];
}

/** The latest spell with no diet. Starting one explains nothing that was lost before it. */
function spellOffDiet({ plans }: PetFile) {
  const last = plans.findLastIndex(({ direction }) => direction !== 'lose');
  const dietBefore = plans.findLastIndex(({ direction }, at) => at < last && direction === 'lose');
  return {
    from: dietBefore < 0 ? '' : (plans[dietBefore + 1]?.startsAt ?? ''),
    until: plans[last + 1]?.startsAt,
  };
}

export function unplannedLoss(file: PetFile): UnplannedLoss | null {
  const { conditions, lossExplainedAt } = file.pet;
  const { from, until } = spellOffDiet(file);
  const weighIn = newestLogged(file, until);
  if (!weighIn || conditions.includes('nursing')) return null;
  const watchedFrom = lossExplainedAt && lossExplainedAt > from ? lossExplainedAt : from;
  const fall = greatestFall(
    watchedSeries(file, weighIn, watchedFrom),
    isGrowing(file.pet, weighIn.at),
  );
  return fall ? { ...fall, weighIn } : null;
}
