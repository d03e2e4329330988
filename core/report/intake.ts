// Sums a pet's feeds by day and by food. The server and the device each do so for their own days.
import type { Intake, IntakeDay, LoggedFood, Period } from '../api/intake';
import { during } from '../feeding/dayTotals';
import { areTogether } from '../feeding/sittings';
import type { FeedEntry } from '../model/entry';
import { roundTo, sum } from '../numbers';
import { householdClock } from '../householdClock';
import { periodBounds } from './period';

type Eaten = Pick<FeedEntry, 'at' | 'kind' | 'foodName' | 'kcal'>;

export const NO_INTAKE: Intake = { days: [], foods: [] };

/** `more` is no older than what is already there. */
function addFood(foods: Map<string, LoggedFood>, more: LoggedFood) {
  const key = `${more.kind} ${more.name ?? ''}`;
  const known = foods.get(key);
  if (!known) return void foods.set(key, { ...more });
  known.kcal += more.kcal;
  if (known.lastDay !== more.lastDay) known.dayCount += more.dayCount;
  known.lastDay = more.lastDay;
}

/** `feeds` run from oldest to newest. */
export function intakeOf(feeds: Eaten[], period: Period, timeZone: string): Intake {
  const { dayOf } = householdClock(timeZone);
  const days = new Map<string, IntakeDay>();
  let lastMealAt = '';
  const foods = new Map<string, LoggedFood>();
  for (const { at, kind, foodName, kcal } of during(feeds, periodBounds(period, timeZone))) {
    const day = dayOf(at);
    const totals = days.get(day) ?? { day, kcal: 0, treatKcal: 0, mealCount: 0 };
    days.set(day, totals);
    totals.kcal += kcal;
    if (kind === 'treat') totals.treatKcal += kcal;
    if (kind === 'meal') {
      if (totals.mealCount === 0 || !areTogether(lastMealAt, at)) totals.mealCount += 1;
      lastMealAt = at;
    }
    addFood(foods, { kind, name: foodName, kcal, dayCount: 1, lastDay: day });
  }
  return {
    days: [...days.values()].filter(({ mealCount }) => mealCount > 0),
    foods: [...foods.values()],
  };
}

export function joinIntakes(earlier: Intake, later: Intake): Intake {
  const foods = new Map<string, LoggedFood>();
  for (const food of [...earlier.foods, ...later.foods]) addFood(foods, food);
  return { days: [...earlier.days, ...later.days], foods: [...foods.values()] };
}

/** Null with no days. */
export function meanIntake(days: IntakeDay[]) {
  if (days.length === 0) return null;
  const kcal = sum(days.map((day) => day.kcal));
  const treatKcal = sum(days.map((day) => day.treatKcal));
  return {
    kcal: roundTo(kcal / days.length, 1),
    treatKcal: roundTo(treatKcal / days.length, 1),
    /** Null if nothing at all was eaten. */
    treatPct: kcal > 0 ? roundTo((100 * treatKcal) / kcal, 1) : null,
    dayCount: days.length,
  };
}
