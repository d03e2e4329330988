// Reads a weight as far as one cell can tell, which may not be as far as its unit.
import { readNumber, splitFigure } from '../../input/number';
import { isMass, unitNamed, type MassUnit } from '../../input/unitWords';
import { readWeight } from '../../input/weight';
import { WEIGHT_KG, within } from '../../model/limits';
import { roundTo } from '../../numbers';
import { KG_PER } from '../../units';

export interface WrittenWeight {
  /** `4,350` is both 4.35 and 4350. In any one unit, a pet can weigh only one of them. */
  amounts: number[];
  unit: MassUnit | null;
}

const LONGEST_WEIGHT = 40;
const WITH_EXPONENT = /^\d([.,]\d+)?e[+-]?\d+$/i;

export function readWeightCell(cell: string): WrittenWeight | null {
  if (cell.length > LONGEST_WEIGHT) return null;
  if (WITH_EXPONENT.test(cell)) return { amounts: [Number(cell.replace(',', '.'))], unit: null };
  const [figure, word] = splitFigure(cell);
  if (/\d/.test(word)) {
    const poundsAndOunces = readWeight(cell, 'lb');
    return poundsAndOunces.fault
      ? null
      : { amounts: [poundsAndOunces.value / KG_PER.lb], unit: 'lb' };
  }
  const unit = word ? unitNamed(word) : null;
  const [decimal, whole] = [readNumber(figure, 'decimal'), readNumber(figure, 'thousands')];
  if (decimal === null || whole === null || (unit !== null && !isMass(unit))) return null;
  return { amounts: [decimal, whole], unit };
}

/** To the gram. Null if no pet weighs that. */
export const kgOf = ({ amounts, unit }: WrittenWeight, usualUnit: MassUnit) =>
  amounts
    .map((amount) => roundTo(amount * KG_PER[unit ?? usualUnit], KG_PER.g))
    .find((kg) => within(kg, WEIGHT_KG)) ?? null;
