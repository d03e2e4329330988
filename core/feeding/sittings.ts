// A sitting is one meal as it was given: the foods that one person logged together.
import { isPaused } from '../coaching/planHistory';
import { dayOf, daysBetween } from '../days';
import type { FeedEntry } from '../model/entry';
import type { Instant } from '../model/fields';
import type { PetFile } from '../model/ledger';
import type { Pet } from '../model/pet';
import { roundTo } from '../numbers';
import { dayTotals, type DayTotals } from './dayTotals';
import type { Helping } from './guide';
import { givenMealNumbers, mealNumberAt, nextMeal } from './meals';
import { kcalIn } from './portions';

export type Sitting = [FeedEntry, ...FeedEntry[]];

const TOGETHER_HOURS = 0.25;
const JUST_GIVEN_HOURS = 2;
const SAME_MEAL_HOURS = 6;
/** Last night's bowl is found in the morning. */
const BOWL_STANDS_HOURS = 24;
const REPEATABLE_HOURS = 48;

const hoursApart = (a: Instant, b: Instant) => Math.abs(daysBetween(a, b)) * 24;

export const areTogether = (a: Instant, b: Instant) => hoursApart(a, b) < TOGETHER_HOURS;

type Meal = Pick<FeedEntry, 'userId' | 'at' | 'foodId' | 'mealNumber'>;

const belongsTo = (sitting: Sitting, meal: Meal) =>
  sitting.every(
    ({ userId, at, foodId, mealNumber }) =>
      userId === meal.userId &&
      areTogether(at, meal.at) &&
      (foodId === null || foodId !== meal.foodId) &&
      (mealNumber === null || (meal.mealNumber ?? mealNumber) === mealNumber),
  );

function sittingsOf(feeds: FeedEntry[]) {
  const sittings: Sitting[] = [];
  for (const meal of feeds.filter(({ kind }) => kind === 'meal')) {
    const sitting = sittings.findLast((candidate) => belongsTo(candidate, meal));
    if (sitting) sitting.push(meal);
    else sittings.push([meal]);
  }
  return sittings;
}

function sittingsAround(at: Instant, hours: number, { feeds }: PetFile) {
  const before = feeds.findLastIndex((feed) => daysBetween(feed.at, at) * 24 >= hours);
  return sittingsOf(feeds.slice(before + 1).filter((feed) => hoursApart(feed.at, at) < hours));
}

/** The meal of which some may still be in the bowl. */
export const lastSitting = (file: PetFile, now: Instant) =>
  sittingsAround(now, BOWL_STANDS_HOURS, file).at(-1);

/**
 * A meal that this one probably repeats: one close to it, or one that someone else gave in the
 * hours that still run, as when a late riser is offered dinner at breakfast time.
 */
export function mealJustGiven(file: PetFile, meal: Meal, timeZone: string) {
  const slotAt = (at: Instant) => mealNumberAt(at, file.pet.mealsPerDay, timeZone);
  const isEarly = (meal.mealNumber ?? 0) > slotAt(meal.at);
  const isRepeated = (other: Sitting) => {
    const [{ at, userId }] = other;
    if (hoursApart(at, meal.at) < JUST_GIVEN_HOURS) return !belongsTo(other, meal);
    return userId !== meal.userId && slotAt(at) === slotAt(meal.at);
  };
  return sittingsAround(meal.at, isEarly ? SAME_MEAL_HOURS : JUST_GIVEN_HOURS, file).findLast(
    isRepeated,
  )?.[0];
}

/** The next meal, if its hours have come and the pet has not just eaten. */
export function dueMeal(file: PetFile, now: Instant, timeZone: string) {
  const meal = nextMeal(file, dayTotals(file, dayOf(now, timeZone), timeZone), now, timeZone);
  return meal?.isDue && sittingsAround(now, JUST_GIVEN_HOURS, file).length === 0 ? meal : null;
}

/** Two sittings that look like one meal given twice, as when one feeder was offline. */
export function doubledMeal(pet: Pet, { feeds, leftKcal }: DayTotals, timeZone: string) {
  // With every meal given and the day in budget, a second helping only made up for a small one.
  const addsUp =
    givenMealNumbers(pet, feeds, timeZone).size >= pet.mealsPerDay && (leftKcal ?? 0) >= 0;
  const areOneMeal = ([a]: Sitting, [b]: Sitting) =>
    a.mealNumber && a.mealNumber === b.mealNumber
      ? !addsUp
      : a.userId !== b.userId && hoursApart(a.at, b.at) < JUST_GIVEN_HOURS;
  const eaten = sittingsOf(feeds).filter((sitting) => sitting.some(({ kcal }) => kcal > 0));
  for (const [index, first] of eaten.entries()) {
    const second = eaten.slice(index + 1).find((later) => areOneMeal(first, later));
    if (second) return [first, second];
  }
  return null;
}

/** With no budget to go by, the last meal again. One from before the pause may have been a diet's. */
export function mealToRepeat(file: PetFile, now: Instant): Helping[] {
  const pausedAt = isPaused(file) && file.plans.at(-1)?.startsAt;
  const sitting = pausedAt && sittingsAround(now, REPEATABLE_HOURS, file).at(-1);
  if (!sitting || sitting[0].at < pausedAt) return [];
  const helpings = sitting.flatMap(({ foodId, portion }) => {
    const food = file.foods.find(({ id }) => id === foodId);
    const kcal = food && portion && kcalIn(food, portion);
    return kcal ? { food, portion, kcal: roundTo(kcal, 1) } : [];
  });
  return helpings.length === sitting.length ? helpings : [];
}
