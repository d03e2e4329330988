// Between an amount of a food and its energy. What the label does not give is null, never guessed.
import type { FoodDetails, Portion, PortionUnit } from '../model/food';
import { roundTo } from '../numbers';

type Label = Pick<FoodDetails, 'kcalPer100g' | 'serving'>;

export function kcalPerUnit({ kcalPer100g, serving }: Label, unit: PortionUnit): number | null {
  if (unit === 'g') return kcalPer100g === null ? null : kcalPer100g / 100;
  return serving?.unit === unit ? serving.kcal : null;
}

/** Before rounding. */
export function kcalIn(food: Label, { amount, unit }: Portion): number | null {
  const perUnit = kcalPerUnit(food, unit);
  return perUnit === null ? null : amount * perUnit;
}

export function gramsIn(food: Label, portion: Portion): number | null {
  if (portion.unit === 'g') return portion.amount;
  const kcal = kcalIn(food, portion);
  return kcal && food.kcalPer100g ? (kcal / food.kcalPer100g) * 100 : null;
}

/** The units that this food can be measured in, the most useful first. */
export function unitsOf(food: Label & Pick<FoodDetails, 'kind'>): [PortionUnit, ...PortionUnit[]] {
  if (!food.serving) return ['g'];
  if (food.kcalPer100g === null) return [food.serving.unit];
  return food.kind === 'main' ? ['g', food.serving.unit] : [food.serving.unit, 'g'];
}

/** The smallest amount of each unit that a person can serve. */
export const SERVABLE_STEP: Record<PortionUnit, number> = {
  g: 1,
  cup: 1 / 8,
  can: 1 / 4,
  pouch: 1 / 4,
  piece: 1 / 2,
};

/** Roughly what an amount in grams is in the food's own cups or cans. */
export function servingsIn(food: Label, portion: Portion): Portion | null {
  const kcal = kcalIn(food, portion);
  if (portion.unit !== 'g' || !kcal || !food.serving?.kcal) return null;
  const { unit } = food.serving;
  const amount = roundTo(kcal / food.serving.kcal, SERVABLE_STEP[unit]);
  return amount > 0 ? { amount, unit } : null;
}
