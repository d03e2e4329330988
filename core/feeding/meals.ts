// The day's planned meals: their names, and which one comes next.
import { clockTimeOf, daysBetween } from '../days';
import type { Instant } from '../model/fields';
import type { PetFile } from '../model/ledger';
import { floorTo, sum } from '../numbers';
import type { DayTotals } from './dayTotals';
import { feedingGuide, helpingOf, type Helping, type Ration } from './guide';
import { SERVABLE_STEP } from './portions';

export type MealName = 'only' | 'breakfast' | 'lunch' | 'dinner' | 'supper';

/** For one to four meals a day, the time from which each is the meal that is due. */
const SCHEDULES: Partial<Record<MealName, string>>[] = [
  { only: '00:00' },
  { breakfast: '00:00', dinner: '14:00' },
  { breakfast: '00:00', lunch: '11:00', dinner: '16:00' },
  { breakfast: '00:00', lunch: '10:30', dinner: '15:00', supper: '19:30' },
];

export const mealNames = (mealsPerDay: number) =>
  Object.keys(SCHEDULES[mealsPerDay - 1] ?? {}) as MealName[];

function mealNumberAt(at: Instant, mealsPerDay: number, timeZone: string) {
  const time = clockTimeOf(at, timeZone);
  return Object.values(SCHEDULES[mealsPerDay - 1] ?? {}).filter((from) => from <= time).length;
}

const kcalOf = (helpings: Helping[]) => sum(helpings.map(({ kcal }) => kcal));

export interface NextMeal {
  number: number;
  name: MealName;
  helpings: Helping[];
  /** False while an earlier meal's hours still run. */
  isDue: boolean;
}

/** Null with no food or budget, and once the day's meals, or all of their food, are given. */
export function nextMeal(
  { pet, foods }: PetFile,
  today: DayTotals,
  now: Instant,
  timeZone: string,
): NextMeal | null {
  const guide = today.budgetKcal && feedingGuide(today.budgetKcal, foods, pet.mealsPerDay);
  const due = mealNumberAt(now, pet.mealsPerDay, timeZone);
  const given = today.feeds
    .filter(({ kind }) => kind === 'meal')
    .map((meal) => meal.mealNumber ?? mealNumberAt(meal.at, pet.mealsPerDay, timeZone));
  const number = Math.max(due, ...given.map((mealNumber) => mealNumber + 1));
  const name = mealNames(pet.mealsPerDay)[number - 1];
  if (!guide || !name) return null;

  const { rations } = guide;
  const plannedAmount = (ration: Ration) => ration.perMeal[number - 1] ?? 0;
  const planned = rations.map((ration) => helpingOf(ration, plannedAmount(ration)));
  const wholeDay = rations.map((ration) => helpingOf(ration, ration.perDay));
  // After a larger meal than planned, the next is what remains of the day's food.
  const share = (kcalOf(wholeDay) - today.kcalByKind.meal) / kcalOf(planned);
  const cut = (ration: Ration) =>
    helpingOf(ration, floorTo(plannedAmount(ration) * share, SERVABLE_STEP[ration.unit]));
  const helpings = (share > 0.9 ? planned : rations.map(cut)).filter(({ kcal }) => kcal > 0);
  return helpings.length > 0 ? { number, name, helpings, isDue: number === due } : null;
}

const JUST_GIVEN_HOURS = 2;

/** The last meal, if it was so recent that another is probably the same one twice. */
export function mealJustGiven({ feeds }: PetFile, now: Instant) {
  const last = feeds.findLast(({ kind }) => kind === 'meal');
  return last && daysBetween(last.at, now) * 24 < JUST_GIVEN_HOURS ? last : null;
}
