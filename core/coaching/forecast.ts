// The path that a course is likely to take from here, week by week.
import { DAY_MS } from '../days';
import type { Instant } from '../model/fields';
import { slopeFrom, trendAfter, weeklyChangePct, type Fit, type Trend } from '../scale/fit';
import { kgOf } from '../scale/series';
import { budgetFor, ceilingKcal } from './dynamicPlan';
import { plainVerdict, type CheckUp } from './measuredPace';

/** Further out, a small error in the pace moves the date by months. */
const MOST_WEEKS = 52;

export interface Forecast {
  /** From the newest weigh-in. */
  path: { at: Instant; kg: number }[];
  /** Null if the goal is over a year off at this pace. */
  arrivesAt: Instant | null;
}

/** `adapts` is whether reviews will go on stepping the budget. */
export function forecastFrom(fit: Fit, checkUp: CheckUp, adapts: boolean): Forecast {
  const { course } = checkUp;
  const { goalKg, direction } = course;
  const path: Forecast['path'] = [];
  let trend: Trend = fit;
  let { dailyKcal } =
    course.versions.findLast(({ startsAt }) => startsAt < fit.last.at) ?? course.last;

  function feed(kcal: number) {
    trend = { level: trend.level, slope: trend.slope + slopeFrom(kcal - dailyKcal, trend) };
    dailyKcal = kcal;
  }

  feed(course.last.dailyKcal);
  while (path.length <= MOST_WEEKS) {
    const at = new Date(Date.parse(fit.last.at) + path.length * 7 * DAY_MS).toISOString();
    const kg = kgOf(trend.level);
    const isThere = path.length > 0 && (direction === 'lose' ? kg <= goalKg : kg >= goalKg);
    path.push({ at, kg: isThere ? goalKg : kg });
    if (isThere) return { path, arrivesAt: at };

    trend = trendAfter(1, trend, fit.knowsBudget ? dailyKcal : undefined);
    const verdict = adapts && plainVerdict(weeklyChangePct(trend), checkUp);
    if (verdict)
      feed(Math.min(budgetFor(verdict, course, dailyKcal).dailyKcal, ceilingKcal(course)));
  }
  return { path, arrivesAt: null };
}
