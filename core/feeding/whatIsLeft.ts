// What remains of a day's budget, in the pet's own foods. Amounts are rounded down.
import type { Food, PortionUnit } from '../model/food';
import type { PetFile } from '../model/ledger';
import { roundTo, sum } from '../numbers';
import type { DayTotals } from './dayTotals';
import { feedingGuide, fillsTheRest, TREAT_SHARE, type Helping } from './guide';
import { lessWhatWasGiven } from './meals';
import { kcalPerUnit, mostOf } from './portions';

export type Amount = Pick<Helping, 'food' | 'portion'>;

/** Negative once treats have passed their tenth of the budget. */
export const treatRoomKcal = ({ budgetKcal, kcalByKind }: DayTotals) =>
  budgetKcal === null ? null : roundTo(budgetKcal * TREAT_SHARE, 1) - kcalByKind.treat;

function amountWithin(kcal: number, food: Food, unit?: PortionUnit): Amount | null {
  const portion = mostOf(food, kcal, unit);
  return portion?.amount ? { food, portion } : null;
}

/** The treat given last, or else the first that there is room for. */
function treatWithin(kcal: number, { foods, feeds }: PetFile) {
  const lastId = feeds.findLast(({ kind, foodId }) => kind === 'treat' && foodId)?.foodId;
  const fitting = foods.flatMap(
    (food) => (food.kind === 'treat' && amountWithin(kcal, food)) || [],
  );
  return fitting.find(({ food }) => food.id === lastId) ?? fitting[0] ?? null;
}

export interface WhatIsLeft {
  /** Together these use all of it. */
  mains: Amount[];
  /** What the meals to come leave over, in the food that fills the day. */
  spare: Amount | null;
  /** The treats' tenth, less the treats given and whatever the meals need beyond their share. */
  treatKcal: number;
  /** What fits within that. */
  treat: Amount | null;
}

/** `nextMealNumber` is null once no more meals are to come. */
export function whatIsLeft(
  file: PetFile,
  totals: DayTotals,
  nextMealNumber: number | null,
): WhatIsLeft {
  const { budgetKcal, servedMealsKcal } = totals;
  const leftKcal = totals.leftKcal ?? 0;
  const guide = budgetKcal ? feedingGuide(budgetKcal, file.foods, file.pet.mealsPerDay) : null;
  const toCome = lessWhatWasGiven(guide?.rations ?? [], totals, nextMealNumber ?? 1).map(
    ({ food, unit, perMeal }) => {
      const amount = nextMealNumber ? sum(perMeal.slice(nextMealNumber - 1)) : 0;
      return { food, portion: { amount, unit }, kcal: amount * (kcalPerUnit(food, unit) ?? 0) };
    },
  );

  // The food that fills the day takes up the slack. With none, the last on the menu does.
  const filler = toCome.find(({ food }) => fillsTheRest(food)) ?? toCome.at(-1);
  const fixed = toCome.filter((helping) => helping !== filler && helping.kcal > 0);
  const fixedKcal = sum(fixed.map(({ kcal }) => kcal));
  const [kept, slackKcal] = fixedKcal <= leftKcal ? [fixed, leftKcal - fixedKcal] : [[], leftKcal];
  const rest = filler && amountWithin(slackKcal, filler.food, filler.portion.unit);

  const unserved = Math.max(0, (guide?.mealsKcal ?? 0) - servedMealsKcal);
  const toComeKcal = sum(toCome.map(({ kcal }) => kcal));
  const mealsKcal = Math.min(unserved, toComeKcal);
  const treatKcal = Math.floor(Math.min(treatRoomKcal(totals) ?? 0, leftKcal - mealsKcal));
  return {
    mains: rest ? [rest, ...kept] : kept,
    spare:
      filler && toComeKcal < leftKcal
        ? amountWithin(leftKcal - toComeKcal, filler.food, filler.portion.unit)
        : null,
    treatKcal,
    treat: treatWithin(treatKcal, file),
  };
}
