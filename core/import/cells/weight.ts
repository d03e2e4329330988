// Reads a weight as far as one cell can tell, which may not be as far as its unit.
import { readNumber, splitFigure } from '../../input/number';
import { isMass, unitNamed, type MassUnit } from '../../input/unitWords';
import { readWeight } from '../../input/weight';
import { WEIGHT_KG, within } from '../../model/limits';
import { roundTo } from '../../numbers';
import { KG_PER } from '../../units';
import { unitAmong, wordsOf } from './words';

export interface WrittenWeight {
  /** `4,350` is both 4.35 and 4350. In any one unit, a pet can weigh only one of them. */
  amounts: number[];
  unit: MassUnit | null;
  remark?: string;
}

const LONGEST_WEIGHT = 40;
const WITH_EXPONENT = /^\d([.,]\d+)?e[+-]?\d+$/i;
/** `4.4 (vet)`, `9.6 lb (4.35 kg)` and `9.6 lb / 4.35 kg`. */
const WITH_ASIDE = /^(.+?) ?\((.+)\)$|^(.+[a-z]) ?\/ ?(\d.*[a-z])$/i;

const plainly = (text: string) =>
  text
    .replace(/^~|[*,]$/g, '')
    .replace('#', ' lb ')
    .replace(/^(\d+) ?kg ?(\d{3}) ?g?$/i, '$1.$2 kg');

function readFigure(cell: string): WrittenWeight | null {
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

export function readWeightCell(cell: string): WrittenWeight | null {
  if (cell.length > LONGEST_WEIGHT) return null;
  const [figure = cell, aside] = WITH_ASIDE.exec(cell)?.slice(1).filter(Boolean) ?? [];
  const weight = readFigure(plainly(figure));
  if (!weight || !aside || readFigure(aside)?.unit) return weight;
  // `2024 (kg)` is a heading.
  return unitAmong(wordsOf(aside)) ? null : { ...weight, remark: aside };
}

/** To the gram. Null if no pet weighs that. */
export const kgOf = ({ amounts, unit }: WrittenWeight, usualUnit: MassUnit) =>
  amounts
    .map((amount) => roundTo(amount * KG_PER[unit ?? usualUnit], KG_PER.g))
    .find((kg) => within(kg, WEIGHT_KG)) ?? null;
