// Turns a day's budget into amounts of the pet's own foods, meal by meal.
import type { Food, FoodDetails, Portion, PortionUnit } from '../model/food';
import { clamp } from '../model/limits';
import { mean, roundTo, sum } from '../numbers';
import { gramsIn, kcalIn, SERVABLE_STEP, unitsOf } from './portions';
import { ROUNDING_TOLERANCE, splitFixed, splitNear } from './servable';

export const TREAT_SHARE = 0.1;
/** Fixed foods that leave more than this share of the meals unfilled are too little to live on. */
const SHORTFALL_TOLERANCE = 0.1;

export const isServed = ({ kind, onMenu }: FoodDetails) => kind === 'main' && onMenu;

export const fillsTheRest = (food: FoodDetails) => isServed(food) && !food.fixedPerDay;

export interface Ration {
  food: Food;
  unit: PortionUnit;
  perDay: number;
  /** These add up to `perDay`. One is 0 where the other foods make up that meal. */
  perMeal: number[];
}

const rationOf = (food: Food, unit: PortionUnit, perMeal: number[]): Ration => ({
  food,
  unit,
  perDay: roundTo(sum(perMeal), 1e-12),
  perMeal,
});

const kcalOf = (food: Food, amount: number, unit: PortionUnit) =>
  kcalIn(food, { amount, unit }) ?? 0;

const kcalByMeal = (rations: Ration[], meals: number) =>
  Array.from({ length: meals }, (_, meal) =>
    sum(rations.map(({ food, unit, perMeal }) => kcalOf(food, perMeal[meal] ?? 0, unit))),
  );

/** Nobody can judge less than a quarter of a can, so such meals are weighed where they can be. */
function weighedIfTiny(food: Food, daily: Portion, meals: number): Portion {
  const { amount, unit } = daily;
  const isTiny = amount * (1 + ROUNDING_TOLERANCE) < SERVABLE_STEP[unit] * meals;
  const grams = isTiny && unit !== 'cup' && unit !== 'g' && gramsIn(food, daily);
  return grams ? { amount: roundTo(grams, 1), unit: 'g' } : daily;
}

/** Shares `kcal` among meals that already hold `held`, so that they come out as level as can be. */
function topUps(held: number[], kcal: number) {
  const rising = [...held].sort((a, b) => a - b);
  const level = Math.min(
    ...rising.map((_, index) => (kcal + sum(rising.slice(0, index + 1))) / (index + 1)),
  );
  return held.map((each) => Math.max(0, level - each));
}

function fillingRation(food: Food, fixedKcal: number[], allowedKcal: number): Ration {
  const leftKcal = Math.max(0, allowedKcal - sum(fixedKcal));
  const [usual] = unitsOf(food);
  const daily = { amount: leftKcal / kcalOf(food, 1, usual), unit: usual };
  const { unit } = leftKcal > 0 ? weighedIfTiny(food, daily, fixedKcal.length) : daily;
  const amountOf = (kcal: number) => kcal / kcalOf(food, 1, unit);
  const wanted = topUps(fixedKcal, leftKcal).map(amountOf);
  return rationOf(food, unit, splitNear(wanted, unit, amountOf(allowedKcal * ROUNDING_TOLERANCE)));
}

function rationsFor(allowedKcal: number, foods: Food[], meals: number, maySkipMeals: boolean) {
  const fixed = foods.filter(isServed).flatMap((food) => {
    if (!food.fixedPerDay) return [];
    const daily = maySkipMeals ? food.fixedPerDay : weighedIfTiny(food, food.fixedPerDay, meals);
    return rationOf(food, daily.unit, splitFixed(daily, meals, maySkipMeals));
  });
  const filler = foods.find(fillsTheRest);
  return filler ? [fillingRation(filler, kcalByMeal(fixed, meals), allowedKcal), ...fixed] : fixed;
}

export interface Helping {
  food: Food;
  portion: Portion;
  kcal: number;
}

export function helpingOf({ food, unit }: Ration, amount: number): Helping {
  return { food, portion: { amount, unit }, kcal: roundTo(kcalOf(food, amount, unit), 1) };
}

export interface FeedingGuide {
  rations: Ration[];
  mealsKcal: number;
  /** A tenth of the budget, less whatever rounding the meals took, so that the day adds up. */
  treatKcal: number;
  /** By how much the fixed foods alone pass what the budget leaves for meals. */
  overKcal: number;
  /** By how much they fall short of it, if that is by much and no food fills the rest. */
  shortKcal: number;
}

/** Null until the pet has a main food. */
export function feedingGuide(dailyKcal: number, foods: Food[], meals: number): FeedingGuide | null {
  if (!foods.some(isServed)) return null;
  const allowedKcal = dailyKcal * (1 - TREAT_SHARE);
  // Half a can goes into two meals of four, unless that leaves the other two next to empty.
  const easiest = rationsFor(allowedKcal, foods, meals, true);
  const sizes = kcalByMeal(easiest, meals);
  const isLopsided = Math.min(...sizes) < mean(sizes) / 2;
  const rations = isLopsided ? rationsFor(allowedKcal, foods, meals, false) : easiest;

  const fixed = rations.filter(({ food }) => food.fixedPerDay);
  const leftKcal = allowedKcal - sum(kcalByMeal(fixed, meals));
  const isShort = !foods.some(fillsTheRest) && leftKcal > allowedKcal * SHORTFALL_TOLERANCE;
  const mealsKcal = sum(
    rations.flatMap((ration) => ration.perMeal.map((amount) => helpingOf(ration, amount).kcal)),
  );
  return {
    rations,
    mealsKcal,
    treatKcal: clamp(dailyKcal - mealsKcal, { min: 0, max: roundTo(dailyKcal * TREAT_SHARE, 1) }),
    overKcal: Math.max(0, roundTo(-leftKcal, 1)),
    shortKcal: isShort ? roundTo(leftKcal, 1) : 0,
  };
}

/** Null unless every food on the menu is known by weight. */
export function gramsPerDay(dailyKcal: number, foods: Food[]): number | null {
  const grams = feedingGuide(dailyKcal, foods, 1)?.rations.map(({ food, unit, perDay }) =>
    gramsIn(food, { amount: perDay, unit }),
  );
  return grams?.every((amount) => amount !== null) ? roundTo(sum(grams), 1) : null;
}
