// Finds the rest of a weight that runs over two columns: pounds and ounces, or kilograms and grams.
import { unitNamed } from '../../input/unitWords';
import { KG_PER } from '../../units';
import { readWeightCell } from '../cells/weight';
import type { Column } from '../table/columns';
import { holdsForMost } from '../work';
import type { Decide } from './decisions';

const POUNDS_AND_OUNCES = { whole: 'lb', part: 'oz' } as const;
const PAIRS = [POUNDS_AND_OUNCES, { whole: 'kg', part: 'g' }] as const;
type Pair = (typeof PAIRS)[number];

export type Remainder = Pair & { column: Column };

export const withoutUnit = ({ words }: Column) => words.filter((word) => !unitNamed(word)).join();

const unitOf = ({ unit, example }: Column) => unit ?? readWeightCell(example)?.unit ?? null;

const fits = (weight: Column, next: Column, { whole, part }: Pair) =>
  next.index === weight.index + 1 &&
  (unitOf(weight) ?? whole) === whole &&
  weight.figures.filter(Number.isInteger).length > next.figures.length / 2 &&
  holdsForMost(next.figures, (figure) => figure * KG_PER[part] < KG_PER[whole]);

/** As far as the file says so itself. */
export function statedPair(weight: Column, next: Column) {
  const isBare = !next.subject && !withoutUnit(next);
  const isAlike = next.subject === weight.subject && withoutUnit(next) === withoutUnit(weight);
  if (!(weight.saysWeight || weight.isPetNamed) || !(isBare || isAlike)) return undefined;
  return PAIRS.find((pair) => unitOf(next) === pair.part && fits(weight, next, pair));
}

export function chooseRemainder(
  weight: Column,
  next: Column,
  decide: Decide,
): Remainder | undefined {
  const stated = statedPair(weight, next);
  if (stated) return { ...stated, column: next };
  if (next.heading || unitOf(next) || !fits(weight, next, POUNDS_AND_OUNCES)) return undefined;
  const chosen = decide({
    topic: 'nextColumn',
    about: { key: String(weight.index), name: weight.heading },
    example: next.example,
    options: ['oz', 'other'],
    value: null,
  });
  return chosen === 'oz' ? { ...POUNDS_AND_OUNCES, column: next } : undefined;
}
