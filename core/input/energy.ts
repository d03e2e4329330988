// Reads the energy figure on a food's label.
import { energyDoubt } from '../feeding/believable';
import { servingUnit, type FoodDetails, type FoodKind } from '../model/food';
import { roundTo } from '../numbers';
import { readNumber, splitFigure, type DecimalMark, type Reading } from './number';
import { unitNamed } from './unitWords';

export const ENERGY_BASES = ['100g', 'kg', ...servingUnit.options] as const;
export type EnergyBasis = (typeof ENERGY_BASES)[number];

export type Energy = Pick<FoodDetails, 'kcalPer100g' | 'serving'>;

export type EnergyFault =
  | { reason: 'empty' | 'unreadable' | 'otherUnit' | 'tooThin' | 'tooRich' | 'weightDisagrees' }
  | { reason: 'looksLikeKilojoules'; likelyKcal: number };

export interface EnergyLine {
  kind: FoodKind;
  basis: EnergyBasis;
  /** What one cup, can, pouch or piece weighs, where that is known. */
  servingGrams: number | null;
}

const KJ_PER_KCAL = 4.184;
/** Above this, a figure is likelier to be kcal per kg. */
const MOST_LIKELY_KJ = 2500;

function energyOf(kcal: number, line: EnergyLine): Reading<Energy, EnergyFault> {
  const { kind, basis, servingGrams } = line;
  const per = basis === 'kg' ? '100g' : basis;
  const kcalPer = basis === 'kg' ? roundTo(kcal / 10, 0.001) : kcal;
  const reason = energyDoubt(kcalPer, per, kind);
  if (reason === 'tooRich' && kcalPer <= MOST_LIKELY_KJ) {
    return { fault: { reason: 'looksLikeKilojoules', likelyKcal: roundTo(kcal / KJ_PER_KCAL, 1) } };
  }
  if (reason) return { fault: { reason } };
  if (per === '100g') return { value: { kcalPer100g: kcalPer, serving: null } };

  const kcalPer100g = servingGrams === null ? null : roundTo((kcal / servingGrams) * 100, 0.001);
  if (kcalPer100g !== null && energyDoubt(kcalPer100g, '100g', kind)) {
    return { fault: { reason: 'weightDisagrees' } };
  }
  return { value: { kcalPer100g, serving: { unit: per, kcal } } };
}

export function readEnergy(
  typed: string,
  line: EnergyLine,
  decimalMark: DecimalMark,
): Reading<Energy, EnergyFault> {
  const [figure, words] = splitFigure(typed);
  if (!figure && !words) return { fault: { reason: 'empty' } };
  const kcal = readNumber(figure, line.basis === 'kg' ? 'thousands' : decimalMark);
  if (kcal === null) return { fault: { reason: 'unreadable' } };

  const [unit = '', per = line.basis, ...more] = words.split(/ ?\/ ?| per /);
  const agrees = unitNamed(unit) === 'kcal' && unitNamed(per) === line.basis && more.length === 0;
  return words && !agrees ? { fault: { reason: 'otherUnit' } } : energyOf(kcal, line);
}
