// Between an amount of a food and its energy. What the label does not give is null, never guessed.
import type { FoodDetails, Portion, PortionUnit } from '../model/food';
import { ROUNDING_TOLERANCE, splitNear } from './servable';

export type Label = Pick<FoodDetails, 'kcalPer100g' | 'serving'>;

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
  return kcal !== null && food.kcalPer100g ? (kcal / food.kcalPer100g) * 100 : null;
}

type Served = Label &
  Pick<FoodDetails, 'kind'> &
  Partial<Pick<FoodDetails, 'serveIn' | 'fixedPerDay'>>;

export const isContainer = (unit: PortionUnit | undefined) => unit === 'can' || unit === 'pouch';

/** The units that this food can be measured in, with the one to serve it in first. */
export function unitsOf(food: Served): [PortionUnit, ...PortionUnit[]] {
  if (!food.serving) return ['g'];
  const { unit } = food.serving;
  if (food.kcalPer100g === null) return [unit];
  // A can holds what its label says. A cup holds what the person scooping makes of it.
  const usual = food.kind === 'main' && !isContainer(unit) ? 'g' : unit;
  return (food.fixedPerDay?.unit ?? food.serveIn ?? usual) === 'g' ? ['g', unit] : [unit, 'g'];
}

/** The smallest amount of each unit that a person can serve with ease. */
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
  const exact = kcal / food.serving.kcal;
  const [amount] = splitNear([exact], unit, exact * ROUNDING_TOLERANCE);
  return amount ? { amount, unit } : null;
}
