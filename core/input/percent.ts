// Reads a share of a food's analysis: 27 · 3,3 % · 10.0%.
import { readNumber } from './number';

/** Null for anything but a figure from 0 to 100. */
export function readPercent(typed: string): number | null {
  const percent = readNumber(typed.replace(/%\s*$/, ''), 'decimal');
  return percent !== null && percent <= 100 ? percent : null;
}
