// Turns a day's budget into amounts of the pet's own foods, meal by meal.
import type { Food, FoodDetails, Portion, PortionUnit } from '../model/food';
import { clamp } from '../model/limits';
import { roundTo, sum } from '../numbers';
import { gramsIn, kcalIn, kcalPerUnit, SERVABLE_STEP, unitsOf } from './portions';

const TREAT_SHARE = 0.1;
/** Rounding to a servable amount may move a day's food by no more than this share. */
const ROUNDING_TOLERANCE = 0.05;
const FINEST_STEP = 1 / 128;

export const isServed = ({ kind, onMenu }: FoodDetails) => kind === 'main' && onMenu;

export const fillsTheRest = (food: FoodDetails) => isServed(food) && !food.fixedPerDay;

export interface Ration {
  food: Food;
  unit: PortionUnit;
  perDay: number;
  /** These add up to `perDay`, with any odd step in the earlier meals. */
  perMeal: number[];
}

function rationOf(food: Food, unit: PortionUnit, exact: number, meals: number): Ration {
  // An eighth of a cup is a quarter of a small cat's day, so small amounts take finer steps.
  const isFineEnough = (candidate: number) =>
    exact >= candidate * meals &&
    Math.abs(roundTo(exact, candidate) - exact) <= exact * ROUNDING_TOLERANCE;
  let step = SERVABLE_STEP[unit];
  while (exact > 0 && step > FINEST_STEP && !isFineEnough(step)) step /= 2;
  const steps = roundTo(exact / step, 1);
  const perMeal = Array.from({ length: meals }, (_, index) =>
    roundTo(Math.ceil((steps - index) / meals) * step, step),
  );
  return { food, unit, perDay: roundTo(exact, step), perMeal };
}

export interface Helping {
  food: Food;
  portion: Portion;
  kcal: number;
}

export function helpingOf({ food, unit }: Ration, amount: number): Helping {
  const portion = { amount, unit };
  return { food, portion, kcal: roundTo(kcalIn(food, portion) ?? 0, 1) };
}

export interface FeedingGuide {
  rations: Ration[];
  mealsKcal: number;
  /** A tenth of the budget, less whatever rounding the meals took, so that the day adds up. */
  treatKcal: number;
  /** By how much the fixed foods alone pass what the budget leaves for meals. */
  overKcal: number;
}

/** Null until the pet has a main food. */
export function feedingGuide(dailyKcal: number, foods: Food[], meals: number): FeedingGuide | null {
  const rations: Ration[] = [];
  let leftKcal = dailyKcal * (1 - TREAT_SHARE);
  for (const food of foods.filter(isServed)) {
    if (!food.fixedPerDay) continue;
    const { unit, amount } = food.fixedPerDay;
    rations.push(rationOf(food, unit, amount, meals));
    leftKcal -= amount * (kcalPerUnit(food, unit) ?? 0);
  }

  const filler = foods.find(fillsTheRest);
  if (filler) {
    const [unit] = unitsOf(filler);
    const perUnit = kcalPerUnit(filler, unit);
    if (perUnit) rations.unshift(rationOf(filler, unit, Math.max(0, leftKcal) / perUnit, meals));
  }
  if (rations.length === 0) return null;

  const mealsKcal = sum(
    rations.flatMap((ration) => ration.perMeal.map((amount) => helpingOf(ration, amount).kcal)),
  );
  return {
    rations,
    mealsKcal,
    treatKcal: clamp(dailyKcal - mealsKcal, { min: 0, max: roundTo(dailyKcal * TREAT_SHARE, 1) }),
    overKcal: Math.max(0, roundTo(-leftKcal, 1)),
  };
}

/** Null unless every food on the menu is known by weight. */
export function gramsPerDay(dailyKcal: number, foods: Food[]): number | null {
  const grams = feedingGuide(dailyKcal, foods, 1)?.rations.map(({ food, unit, perDay }) =>
    gramsIn(food, { amount: perDay, unit }),
  );
  return grams?.every((amount) => amount !== null) ? roundTo(sum(grams), 1) : null;
}
