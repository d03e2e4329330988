// Weights are stored in kilograms, to the gram, and shown in each person's own unit.
import type { WeightUnit } from './model/household';
import { roundTo } from './numbers';

export const KG_PER = { kg: 1, g: 0.001, lb: 0.45359237, oz: 0.45359237 / 16 };

export const fromKg = (kg: number, unit: WeightUnit) => kg / KG_PER[unit];

/** A reading as it is shown. A gram is under a hundredth of a pound, so what was typed comes back. */
export const shownWeight = (kg: number, unit: WeightUnit) => roundTo(fromKg(kg, unit), 0.01);

/** Rounded before subtracting, so that it agrees with the two weights as shown. */
export const shownChange = (beforeKg: number, afterKg: number, unit: WeightUnit) =>
  roundTo(shownWeight(afterKg, unit) - shownWeight(beforeKg, unit), 0.01);
