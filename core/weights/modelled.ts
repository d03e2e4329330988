// What the chart shows beyond the readings: the way to the goal, or a youngster's to adulthood.
import type { Forecast } from '../coaching/forecast';
import { isGrowing } from '../coaching/growth';
import { growthCurveOf } from '../coaching/growthCurve';
import { addDays, addMonths, instantAt, wholeMonthsBetween } from '../days';
import type { Day } from '../model/fields';
import type { PetFile } from '../model/ledger';
import type { Modelled } from './chart';
import type { ChartRange } from './ranges';

/** The shortest range is for a close look at the readings. */
const GLIMPSE_DAYS = 14;
/** How far a path is drawn that does not arrive. */
const OPEN_ENDED_DAYS = 91;

interface View {
  range: ChartRange;
  today: Day;
  timeZone: string;
}

export function modelledOf(
  { pet, plans }: PetFile,
  forecast: Forecast | null,
  { range, today, timeZone }: View,
): Modelled | null {
  const noonOn = (day: Day) => instantAt(day, '12:00', timeZone);
  const glimpse = range === '1M' && noonOn(addDays(today, GLIMPSE_DAYS));
  const curve = isGrowing(pet, today) && growthCurveOf(pet);
  if (curve) {
    const { bornOn, grownOn, typicalKgAt } = curve;
    const ages = Array.from({ length: wholeMonthsBetween(bornOn, grownOn) + 1 }, (_, months) => ({
      months,
      at: noonOn(addMonths(bornOn, months)),
    }));
    return { until: glimpse || noonOn(grownOn), growth: { typicalKgAt, ages } };
  }

  const goalDate = plans.at(-1)?.goalDate;
  if (!forecast || !goalDate) return null;
  const plannedAt = noonOn(goalDate);
  const pathEnd = forecast.arrivesAt ?? noonOn(addDays(today, OPEN_ENDED_DAYS));
  const until = glimpse || (pathEnd > plannedAt ? pathEnd : plannedAt);
  return { until, likely: forecast.path, plannedAt };
}
