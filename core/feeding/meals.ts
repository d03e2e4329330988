// The day's planned meals: their names, and which one comes next.
import { clockTimeOf, wholeMonthsBetween } from '../days';
import { servedKcal, type FeedEntry } from '../model/entry';
import type { Day, Instant } from '../model/fields';
import type { PetFile } from '../model/ledger';
import type { Pet } from '../model/pet';
import { sum } from '../numbers';
import type { DayTotals } from './dayTotals';
import { feedingGuide, helpingOf, type Helping, type Ration } from './guide';
import { kcalPerUnit } from './portions';
import { splitNear } from './servable';

export type MealName = 'only' | 'breakfast' | 'lunch' | 'dinner' | 'supper';

/** For one to four meals a day, the time from which each is the meal that is due. */
const SCHEDULES: Partial<Record<MealName, string>>[] = [
  { only: '00:00' },
  { breakfast: '00:00', dinner: '14:00' },
  { breakfast: '00:00', lunch: '11:00', dinner: '16:00' },
  { breakfast: '00:00', lunch: '10:30', dinner: '15:00', supper: '19:30' },
];

export const USUAL_TIMES: Record<MealName, string> = {
  breakfast: '08:00',
  lunch: '12:30',
  dinner: '18:00',
  supper: '21:00',
  only: '18:00',
};

export const mealNames = (mealsPerDay: number) =>
  Object.keys(SCHEDULES[mealsPerDay - 1] ?? {}) as MealName[];

/** A small stomach takes its day's food in more meals. */
export const firstMealsPerDay = ({ birthDate }: Pick<Pet, 'birthDate'>, today: Day) =>
  birthDate && wholeMonthsBetween(birthDate, today) < 6 ? 3 : 2;

export function mealNumberAt(at: Instant, mealsPerDay: number, timeZone: string) {
  const time = clockTimeOf(at, timeZone);
  return Object.values(SCHEDULES[mealsPerDay - 1] ?? {}).filter((from) => from <= time).length;
}

/** A meal logged by hand counts as the one in whose hours it falls. */
export const givenMealNumbers = ({ mealsPerDay }: Pet, dayFeeds: FeedEntry[], timeZone: string) =>
  new Set(
    dayFeeds
      .filter(({ kind }) => kind === 'meal')
      .map((meal) => meal.mealNumber ?? mealNumberAt(meal.at, mealsPerDay, timeZone)),
  );

const LEAST_SHARE_OF_MEAL = 0.2;
/** A trimmed helping may miss by this share of the whole one, to land on a mark that can be served. */
const TRIM_TOLERANCE = 0.15;

/** Drops a set amount from meals once it has been given, so that one can a day stays one can. */
export const lessWhatWasGiven = (rations: Ration[], { feeds }: DayTotals, nextNumber: number) =>
  rations.map((ration) => {
    const { food, unit, perDay, perMeal } = ration;
    if (!food.fixedPerDay) return ration;
    const givenKcal = sum(feeds.filter(({ foodId }) => foodId === food.id).map(servedKcal));
    const left = perDay - givenKcal / (kcalPerUnit(food, unit) ?? Infinity);
    const fits = (meal: number, amount: number) =>
      sum(perMeal.slice(nextNumber - 1, meal)) + amount / 2 <= left;
    return { ...ration, perMeal: perMeal.map((amount, meal) => (fits(meal, amount) ? amount : 0)) };
  });

/** After a larger meal than planned, the next is trimmed: first the food that fills the day. */
function helpingsWithin(roomKcal: number, rations: Ration[], mealNumber: number) {
  return rations.reduceRight<Helping[]>((kept, ration) => {
    const { portion, kcal } = helpingOf(ration, ration.perMeal[mealNumber - 1] ?? 0);
    const share = Math.max(0, roomKcal - sum(kept.map((helping) => helping.kcal))) / kcal;
    const [amount = 0] =
      share < 1
        ? splitNear([portion.amount * share], portion.unit, portion.amount * TRIM_TOLERANCE)
        : [portion.amount];
    const helping = helpingOf(ration, Math.min(amount, portion.amount));
    return helping.kcal > 0 ? [helping, ...kept] : kept;
  }, []);
}

export interface PlannedMeal {
  number: number;
  name: MealName;
  helpings: Helping[];
}

/** Null with no food or budget, and once all of the day's food is given. */
function plannedMeal({ pet, foods }: PetFile, day: DayTotals, number: number): PlannedMeal | null {
  const name = mealNames(pet.mealsPerDay)[number - 1];
  const guide = name && day.budgetKcal && feedingGuide(day.budgetKcal, foods, pet.mealsPerDay);
  if (!guide) return null;

  const roomKcal = guide.mealsKcal - day.servedMealsKcal;
  const whole = helpingsWithin(Infinity, guide.rations, number);
  if (roomKcal < LEAST_SHARE_OF_MEAL * sum(whole.map(({ kcal }) => kcal))) return null;
  const helpings = helpingsWithin(roomKcal, lessWhatWasGiven(guide.rations, day, number), number);
  return helpings.length > 0 ? { number, name, helpings } : null;
}

export interface NextMeal extends PlannedMeal {
  /** False while an earlier meal's hours still run. */
  isDue: boolean;
}

export function nextMeal(
  file: PetFile,
  today: DayTotals,
  now: Instant,
  timeZone: string,
): NextMeal | null {
  const { mealsPerDay } = file.pet;
  const due = mealNumberAt(now, mealsPerDay, timeZone);
  const given = givenMealNumbers(file.pet, today.feeds, timeZone);
  const following = Math.max(due, Math.max(0, ...given) + 1);
  // With every meal logged, food that is left was not given. Otherwise it may just not be logged.
  const meal = plannedMeal(file, today, given.size >= mealsPerDay ? mealsPerDay : following);
  return meal && { ...meal, isDue: following === due };
}

/** The first of a day's meals whose hours have passed with nothing logged. */
export function unloggedMeal(file: PetFile, day: DayTotals, now: Instant, timeZone: string) {
  const { mealsPerDay } = file.pet;
  const given = givenMealNumbers(file.pet, day.feeds, timeZone);
  const passed = now < day.bounds.end ? mealNumberAt(now, mealsPerDay, timeZone) - 1 : mealsPerDay;
  const number = Array.from({ length: passed }, (_, index) => index + 1).find(
    (each) => !given.has(each),
  );
  return number ? plannedMeal(file, day, number) : null;
}
