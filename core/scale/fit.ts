// What a pet really weighs and how fast that is changing. A bathroom scale's step is four weeks of a
// cat's diet, so this is a Kalman filter on level and slope, and not the last two readings.
import { daysBetween } from '../days';
import type { Plan } from '../model/plan';
import { kgOf, type Reading, type Series } from './series';

type Budget = Pick<Plan, 'startsAt' | 'dailyKcal'>;

const KCAL_PER_KG = 7400;
/** A body's needs go with its weight to this power, so any loss or gain slows as it goes on. */
const METABOLIC_POWER = 0.75;
/** The variance that the true rate gains in a week. A sudden change is for a shorter fit to find. */
const WANDER = 0.002;
/** Nothing is assumed of the first rate, so two readings give their difference. */
const UNKNOWN = 1e9;

export interface Trend {
  level: number;
  /** The level's change in a week. */
  slope: number;
}

interface Estimate extends Trend {
  levelVariance: number;
  covariance: number;
  slopeVariance: number;
  /** How badly the readings were foreseen, as a sum of squared standard errors. */
  misfit: number;
}

export interface Fit extends Estimate {
  first: Reading;
  last: Reading;
  count: number;
  /** Whether it allows for what the pet was fed, or is a plain line. */
  knowsBudget: boolean;
}

/** What this much more a day adds to the slope. */
export const slopeFrom = (dailyKcal: number, { level }: Trend) =>
  (100 * 7 * dailyKcal) / (KCAL_PER_KG * kgOf(level));

/** The share of its slope that a pet on this budget loses in a week. */
function slowingOf(trend: Trend, dailyKcal: number | undefined) {
  const needs = dailyKcal ? slopeFrom(dailyKcal, trend) - trend.slope : 0;
  return (METABOLIC_POWER * Math.max(0, needs)) / 100;
}

/** How much of the slope is kept after some weeks, and how many weeks' worth of it is gone through. */
function carry(weeks: number, trend: Trend, dailyKcal: number | undefined) {
  const kept = Math.exp(-slowingOf(trend, dailyKcal) * weeks);
  return { kept, run: (weeks * (1 + kept)) / 2 };
}

/** With no budget, the trend is a straight line. */
export function trendAfter(weeks: number, trend: Trend, dailyKcal?: number): Trend {
  const { kept, run } = carry(weeks, trend, dailyKcal);
  return { level: trend.level + run * trend.slope, slope: kept * trend.slope };
}

function expectedAt(next: Reading, last: Reading, from: Estimate, budgets: Budget[]): Estimate {
  const weeks = next.week - last.week;
  const fed = budgets.findLast(({ startsAt }) => startsAt < next.at);
  const { kept, run } = carry(weeks, from, fed?.dailyKcal);
  const wander = WANDER * weeks;
  let [level, slope] = [from.level + run * from.slope, kept * from.slope];
  budgets.forEach(({ startsAt, dailyKcal }, index) => {
    if (startsAt < last.at || startsAt >= next.at) return;
    const shift = slopeFrom(dailyKcal - (budgets[index - 1]?.dailyKcal ?? dailyKcal), from);
    slope += shift;
    level += (shift * daysBetween(startsAt, next.at)) / 7;
  });
  return {
    level,
    slope,
    levelVariance:
      from.levelVariance + 2 * run * from.covariance + run ** 2 * (from.slopeVariance + wander / 3),
    covariance: kept * (from.covariance + run * (from.slopeVariance + wander / 2)),
    slopeVariance: kept ** 2 * from.slopeVariance + wander,
    misfit: from.misfit,
  };
}

function withReading(expected: Estimate, reading: Reading, noiseVariance: number): Estimate {
  const { level, slope, levelVariance, covariance, slopeVariance, misfit } = expected;
  const miss = reading.level - level;
  const missVariance = levelVariance + noiseVariance;
  return {
    level: level + (miss * levelVariance) / missVariance,
    slope: slope + (miss * covariance) / missVariance,
    levelVariance: (levelVariance * noiseVariance) / missVariance,
    covariance: (covariance * noiseVariance) / missVariance,
    slopeVariance: slopeVariance - covariance ** 2 / missVariance,
    misfit: misfit + miss ** 2 / missVariance,
  };
}

/** As of the newest reading. Null unless the readings span a day. */
export function fitOf(series: Series | null, budgets: Budget[] = []): Fit | null {
  const [first, ...later] = series?.readings ?? [];
  const last = later.at(-1);
  if (!series || !first || !last || daysBetween(first.at, last.at) < 1) return null;

  const { noiseVariance } = series;
  const start: Estimate = {
    level: first.level,
    slope: 0,
    levelVariance: noiseVariance,
    covariance: 0,
    slopeVariance: UNKNOWN,
    misfit: 0,
  };
  const estimate = later.reduce((known, reading, index) => {
    const expected = expectedAt(reading, later[index - 1] ?? first, known, budgets);
    return withReading(expected, reading, noiseVariance);
  }, start);
  return { ...estimate, first, last, count: later.length + 1, knowsBudget: budgets.length > 0 };
}

/** In percent of body weight, and negative for a loss. */
export const weeklyChangePct = ({ slope }: Trend) => 100 * Math.expm1(slope / 100);

/** The standard error of the weekly change. */
export const errorOf = ({ slopeVariance }: Fit) => Math.sqrt(slopeVariance);
