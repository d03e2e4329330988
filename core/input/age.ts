// An age as people type it: a figure in the field's own unit, or with another after it.
import { readNumber, splitFigure } from './number';

const MONTHS_IN = { years: 12, months: 1, weeks: 12 / 52 };
const UNIT_WORDS = {
  years: /^(y|yrs?|years?)$/,
  months: /^(m|mos?|mths?|months?)$/,
  weeks: /^(w|wks?|weeks?)$/,
};
const UNITS = ['years', 'months', 'weeks'] as const;

/** In months. An empty field is 0, and one that cannot be read is null. */
export function readAge(typed: string, fieldUnit: 'years' | 'months'): number | null {
  const [figure, rest] = splitFigure(typed.trim() || '0');
  const word = rest.toLowerCase().replace(/\s*old$/, '');
  const unit = word ? UNITS.find((name) => UNIT_WORDS[name].test(word)) : fieldUnit;
  const count = readNumber(figure, 'decimal');
  return unit && count !== null ? count * MONTHS_IN[unit] : null;
}
