// How fast a weight is really changing. A bathroom scale's step is four weeks of a cat's diet, so
// this is a Kalman filter on the level and slope of log weight, and not the last two readings.
import { daysBetween } from '../days';
import type { WeightEntry } from '../model/entry';
import type { Plan } from '../model/plan';

export type ScaleReading = Pick<WeightEntry, 'at' | 'kg'>;
type Budget = Pick<Plan, 'startsAt' | 'dailyKcal'>;

const KCAL_PER_KG = 7400;

// Variances, in percent squared. A reading is good to about 1.4%, and the true rate wanders by
// about 0.1% a week. Nothing is assumed of the first rate, so two readings give their difference.
const READING_VARIANCE = 2;
const WANDER_PER_WEEK = 0.01;
const UNKNOWN = 1e9;

interface Estimate {
  level: number;
  slope: number;
  levelVariance: number;
  covariance: number;
  slopeVariance: number;
}

const levelOf = (kg: number) => 100 * Math.log(kg);

function after(weeks: number, from: Estimate): Estimate {
  const wander = WANDER_PER_WEEK * weeks;
  return {
    level: from.level + weeks * from.slope,
    slope: from.slope,
    levelVariance:
      from.levelVariance +
      2 * weeks * from.covariance +
      weeks ** 2 * (from.slopeVariance + wander / 3),
    covariance: from.covariance + weeks * (from.slopeVariance + wander / 2),
    slopeVariance: from.slopeVariance + wander,
  };
}

function withReading(expected: Estimate, kg: number): Estimate {
  const { level, slope, levelVariance, covariance, slopeVariance } = expected;
  const miss = levelOf(kg) - level;
  const missVariance = levelVariance + READING_VARIANCE;
  return {
    level: level + (miss * levelVariance) / missVariance,
    slope: slope + (miss * covariance) / missVariance,
    levelVariance: (levelVariance * READING_VARIANCE) / missVariance,
    covariance: (covariance * READING_VARIANCE) / missVariance,
    slopeVariance: slopeVariance - covariance ** 2 / missVariance,
  };
}

/** What to expect at the next reading, given what each change of budget meanwhile does to the rate. */
function expectedAt(next: ScaleReading, last: ScaleReading, from: Estimate, budgets: Budget[]) {
  const expected = after(daysBetween(last.at, next.at) / 7, from);
  budgets.forEach(({ startsAt, dailyKcal }, index) => {
    if (startsAt < last.at || startsAt >= next.at) return;
    const extraKcal = dailyKcal - (budgets[index - 1]?.dailyKcal ?? dailyKcal);
    const shift = (100 * 7 * extraKcal) / (KCAL_PER_KG * last.kg);
    expected.slope += shift;
    expected.level += (shift * daysBetween(startsAt, next.at)) / 7;
  });
  return expected;
}

/**
 * In percent of body weight at the newest reading, and negative for a loss. Both lists run from
 * oldest to newest. Null unless the readings span a day.
 */
export function weeklyChangePct(readings: ScaleReading[], budgets: Budget[]): number | null {
  const [first, ...later] = readings;
  if (!first || daysBetween(first.at, later.at(-1)?.at ?? first.at) < 1) return null;

  const start: Estimate = {
    level: levelOf(first.kg),
    slope: 0,
    levelVariance: READING_VARIANCE,
    covariance: 0,
    slopeVariance: UNKNOWN,
  };
  const { slope } = later.reduce(
    (estimate, reading, index) =>
      withReading(expectedAt(reading, later[index - 1] ?? first, estimate, budgets), reading.kg),
    start,
  );
  return 100 * Math.expm1(slope / 100);
}
