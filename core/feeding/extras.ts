// Treats and supplements: how much of each is usual.
import type { Food, Portion } from '../model/food';
import type { PetFile } from '../model/ledger';
import { roundTo } from '../numbers';
import type { Helping } from './guide';
import { kcalIn, unitsOf } from './portions';

export const lastPortionOf = ({ feeds }: PetFile, { id }: Food) =>
  feeds.findLast(({ foodId }) => foodId === id)?.portion;

function usualPortion(file: PetFile, food: Food): Portion | null {
  const [unit] = unitsOf(food);
  const one = unit === 'g' || unit === 'cup' ? null : { amount: 1, unit };
  // A dose is the same each day. A handful of biscuits is not.
  if (food.kind === 'treat' && unit === 'piece') return one;
  const last = lastPortionOf(file, food);
  return last && kcalIn(food, last) !== null ? last : one;
}

/** One piece, or as much as last time. Null for a food that is measured out and was never given. */
export function usualExtra(file: PetFile, food: Food): Helping | null {
  const portion = usualPortion(file, food);
  return portion && { food, portion, kcal: roundTo(kcalIn(food, portion) ?? 0, 1) };
}
