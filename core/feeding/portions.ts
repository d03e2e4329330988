// Between an amount of a food and its energy. What the label does not give is null, never guessed.
import type { FoodDetails, Portion, PortionUnit } from '../model/food';
import { floorTo, roundTo } from '../numbers';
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

/** The most of this food that fits. It is 0 if none does, and null if the food has no energy. */
export function mostOf(food: Served, allowedKcal: number, unit = unitsOf(food)[0]): Portion | null {
  const perUnit = kcalPerUnit(food, unit);
  if (!perUnit) return null;
  const exact = Math.max(0, allowedKcal) / perUnit;
  // Nobody breaks a biscuit for the sake of a last half.
  const step = unit === 'piece' && exact >= 1 ? 1 : SERVABLE_STEP[unit];
  return { amount: floorTo(exact, step), unit };
}

/** Every mark of a kitchen, from a third of a can to a quarter of a spoon, is some of these parts. */
const FINEST_PARTS = 192;

/** Roughly what an amount in grams is in the food's own cups or cans, if it can be measured so. */
export function servingsIn(food: Label, portion: Portion): Portion | null {
  const kcal = kcalIn(food, portion);
  if (portion.unit !== 'g' || !kcal || !food.serving?.kcal) return null;
  const { unit } = food.serving;
  const exact = kcal / food.serving.kcal;
  const [amount] = splitNear([exact], unit, exact * ROUNDING_TOLERANCE);
  return amount && Number.isInteger(roundTo(amount * FINEST_PARTS, 1e-3)) ? { amount, unit } : null;
}
