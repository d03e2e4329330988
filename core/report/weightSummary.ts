// What a run of weigh-ins comes to: from what, to what, and how fast.
import { calendarDaysBetween, daysBetween } from '../days';
import type { WeightEntry } from '../model/entry';
import { fitOf, weeklyChangePct } from '../scale/fit';
import { readingOf } from '../scale/series';
import { withoutSpikes } from '../weights/checks';

/** Over fewer days, a weekly rate only magnifies the scale's noise. */
const LEAST_DAYS = 7;
const RECENT_DAYS = 30;
const LEAST_RECENT_READINGS = 3;

export interface WeeklyRate {
  /** In percent of body weight. Negative for a loss. */
  pct: number;
  since: WeightEntry;
}

function rateOver(readings: WeightEntry[], timeZone: string): WeeklyRate | null {
  const [since, last] = [readings[0], readings.at(-1)];
  if (!since || !last || calendarDaysBetween(since.at, last.at, timeZone) < LEAST_DAYS) return null;
  const fit = fitOf({ readings: readings.map(readingOf), noiseVariance: 1 });
  return fit && { pct: weeklyChangePct(fit), since };
}

export function weightSummary(weights: WeightEntry[], timeZone: string) {
  const last = weights.at(-1) ?? null;
  const first = weights.length > 1 ? weights[0] : null;
  if (!first || !last) return { first: null, last, rate: null, recentRate: null };

  // An average over months would hide a loss that has only just begun.
  const isRecent = ({ at }: WeightEntry) => daysBetween(at, last.at) <= RECENT_DAYS;
  const recent = withoutSpikes(weights).filter(isRecent);
  const addsNews = !isRecent(first) && recent.length >= LEAST_RECENT_READINGS;
  return {
    first,
    last,
    rate: rateOver([first, last], timeZone),
    recentRate: addsNews ? rateOver(recent, timeZone) : null,
  };
}
