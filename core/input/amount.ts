// Reads how much was given: 48 · 48 g · 1½ cups · 200 kcal.
import { portionBounds, type PortionUnit } from '../model/food';
import { ENTRY_KCAL, within, type Bounds } from '../model/limits';
import { readNumber, splitFigure, type DecimalMark, type Reading } from './number';
import { unitNamed } from './unitWords';

export type AmountUnit = PortionUnit | 'kcal';

export type AmountFault =
  { reason: 'empty' | 'unreadable' | 'otherUnit' } | { reason: 'outOfRange'; bounds: Bounds };

export function readAmount(
  typed: string,
  unit: AmountUnit,
  decimalMark: DecimalMark,
): Reading<number, AmountFault> {
  const [figure, word] = splitFigure(typed);
  if (!figure && !word) return { fault: { reason: 'empty' } };
  const value = readNumber(figure, unit === 'g' || unit === 'kcal' ? decimalMark : 'decimal');
  if (value === null || (word && !unitNamed(word))) return { fault: { reason: 'unreadable' } };
  if (word && unitNamed(word) !== unit) return { fault: { reason: 'otherUnit' } };
  const bounds = unit === 'kcal' ? ENTRY_KCAL : portionBounds(unit);
  return within(value, bounds) ? { value } : { fault: { reason: 'outOfRange', bounds } };
}
