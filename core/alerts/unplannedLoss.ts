// 5% lost within six months by a pet that is on no diet, which is often the first sign of illness.
import { isBreeding } from '../coaching/health';
import type { WeightEntry } from '../model/entry';
import type { Instant } from '../model/fields';
import type { PetFile } from '../model/ledger';
import { spansWeeks, type Series } from '../scale/series';
import { TREND_WINDOW, trendKgAt } from '../weights/trend';
import { newestLogged, watchedSeries } from './watched';

const WORRYING_PCT = 5;
/** In standard errors. The more readings there are, the more chances noise has to look like a loss. */
const sureAmong = (count: number) => 3.2 + 0.4 * Math.log(count);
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

/** From the trend at any earlier time to the mean of the newest `count` readings. */
function fallsTo(count: number, { readings, noiseVariance }: Series, trendKgs: number[]): Fall[] {
  const toKg = trendKgAt(readings.slice(-count), count - 1);
  const higherOfLastTwo = Math.max(...readings.slice(-Math.min(count, 2)).map(({ kg }) => kg));
  return readings.slice(0, -count).flatMap(({ at }, index) => {
    const fromKg = trendKgs[index] ?? toKg;
    const lostPct = 100 * (1 - toKg / fromKg);
    if (lostPct < WORRYING_PCT) return [];
    const error = Math.sqrt(noiseVariance * (1 / count + 1 / Math.min(index + 1, TREND_WINDOW)));
    const isBorneOut = 100 * (1 - higherOfLastTwo / fromKg) >= WORRYING_PCT / 2;
    return lostPct >= sureAmong(readings.length) * error && isBorneOut
      ? { fromKg, toKg, lostPct, since: at }
      : [];
  });
}

function greatestFall(series: Series) {
  const { readings } = series;
  const [before, newest] = readings.slice(-2);
  if (!before || !newest) return undefined;
  const trendKgs = readings.map((_, index) => trendKgAt(readings, index));
  return [1, 2, 3, 5, TREND_WINDOW]
    .filter((count) => count > 1 || spansWeeks(SELDOM_WEEKS, before, newest))
    .flatMap((count) => fallsTo(count, series, trendKgs))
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
  if (!weighIn || conditions.some(isBreeding)) return null;
  const watchedFrom = lossExplainedAt && lossExplainedAt > from ? lossExplainedAt : from;
  const fall = greatestFall(watchedSeries(file, weighIn, watchedFrom));
  return fall ? { ...fall, weighIn } : null;
}
