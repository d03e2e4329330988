// Reads how big one cup, can, pouch or piece is, and completes a label with it.
import type { Label } from '../feeding/portions';
import type { FoodKind, ServingUnit } from '../model/food';
import { KG_PER } from '../units';
import { FLUID_OUNCES_IN_CUP } from './calorieLine';
import { checkedWhole, withServingWeight, type EnergyFault } from './energy';
import { readNumber, splitFigure, type DecimalMark, type Reading } from './number';
import { unitNamed } from './unitWords';

export type SizeUnit = 'g' | 'oz' | 'kcal';

/** A serving whose kcal are known can only be weighed. */
export const sizeUnits = (isKcalKnown: boolean): SizeUnit[] =>
  isKcalKnown ? ['g', 'oz'] : ['g', 'oz', 'kcal'];

export type SizeFault = EnergyFault | { reason: 'noSize' | 'cupIsVolume' };

export interface SizeChoices {
  kind: FoodKind;
  label: Label;
  of: ServingUnit;
  unit: SizeUnit;
}

/** What a conversion table says a cup is. Taken as kibble's weight, it would double each meal. */
const CUP_VOLUMES = { oz: [FLUID_OUNCES_IN_CUP], g: [227, 236, 237, 240, 250] };

export const isCupVolume = (size: number, unit: 'g' | 'oz') => CUP_VOLUMES[unit].includes(size);

export function readServingSize(
  typed: string,
  { kind, label, of, unit: chosen }: SizeChoices,
  decimalMark: DecimalMark,
): Reading<Label, SizeFault> {
  const [figure, word] = splitFigure(typed);
  const named = word ? unitNamed(word) : chosen;
  const unit = sizeUnits(label.serving !== null).find((each) => each === named);
  const size = readNumber(figure, decimalMark);
  if (!size || !unit) return { fault: { reason: 'noSize' } };
  if (unit === 'kcal') return checkedWhole({ ...label, serving: { unit: of, kcal: size } }, kind);
  if (of === 'cup' && isCupVolume(size, unit)) return { fault: { reason: 'cupIsVolume' } };
  return checkedWhole(withServingWeight(label, of, (size * KG_PER[unit]) / KG_PER.g), kind);
}
