// Reads a number as people type it: 4,5 · 3 800 · 1,250.5 · .5 · 1/4 · 1½.

/** What a value read from text is, or why there is none. */
export type Reading<Value, Fault> = { value: Value; fault?: never } | { fault: Fault };

export type DecimalMark = '.' | ',';

/** How to take `1,250` and `1.250`: by the locale's decimal mark, or as the only sense they can make. */
export type Tiebreak = DecimalMark | 'decimal' | 'thousands';

const ARABIC_DIGITS = /[\u0660-\u0669\u06f0-\u06f9]/g;

/** Lower case, with plain digits, slashes and single spaces. */
export const tidyText = (text: string) =>
  text
    .replace(/[¼-¾⅐-⅞]/g, ' $&')
    .normalize('NFKC')
    .replace(ARABIC_DIGITS, (digit) => String(digit.charCodeAt(0) % 16))
    .replace(/\u066b/g, '.')
    .replace(/\u2044/g, '/')
    .replace(/\s+/g, ' ')
    .trim()
    .toLowerCase();

/** The fractions of a kitchen. Any other, such as 4/5, is likelier a slip for a decimal. */
export const DENOMINATORS = [2, 3, 4, 6, 8, 12, 16];

const FRACTION = /^(?:(\d+) )?(\d+) ?\/ ?(\d+)$/;
const GROUPED = /^([1-9]\d{0,2}([., '’])\d{3}(?:\2\d{3})*)(?:(?!\2)[.,](\d+))?$/;
const DECIMAL = /^(?:\d+[.,]?\d*|[.,]\d+)$/;

/** Null for anything else, signs and exponents included. */
export function readNumber(typed: string, tiebreak: Tiebreak): number | null {
  const text = tidyText(typed);
  const [, units = '0', above, below] = FRACTION.exec(text) ?? [];
  const fraction = Number(above) / Number(below);
  // 11/2 is likelier 1 1/2 with its space missing than five and a half.
  if (above)
    return fraction < 1 && DENOMINATORS.includes(Number(below)) ? Number(units) + fraction : null;

  const asDecimal = DECIMAL.test(text) ? Number(text.replace(',', '.')) : null;
  const [, whole, separator, decimals = '0'] = GROUPED.exec(text) ?? [];
  if (!whole) return asDecimal;
  const prefersDecimal = tiebreak === 'decimal' || tiebreak === separator;
  if (asDecimal !== null && prefersDecimal) return asDecimal;
  return Number(`${whole.replace(/\D/g, '')}.${decimals}`);
}

/** Splits `48 g` into its figure and what follows. */
export function splitFigure(typed: string): [figure: string, rest: string] {
  const text = tidyText(typed);
  const at = text.search(/[a-z]|$/);
  return [text.slice(0, at), text.slice(at).replace(/\.$/, '')];
}
