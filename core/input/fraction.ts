// Writes an amount as the fraction that `readNumber` reads back: ⅓ · 1½ · 7/12.
import { DENOMINATORS } from './number';

const GLYPHS = new Map(
  Array.from('½⅓⅔¼¾⅙⅚⅛⅜⅝⅞', (glyph) => [glyph.normalize('NFKC').replace('\u2044', '/'), glyph]),
);

/** A third may have been stored as 0.333333. */
const isWhole = (value: number) => Math.abs(value - Math.round(value)) < 1e-4;

/** Null for a whole number, and for one that is no fraction of a kitchen. */
export function asFraction(amount: number): string | null {
  const below = DENOMINATORS.find((parts) => isWhole(amount * parts));
  if (!below || isWhole(amount)) return null;
  const whole = Math.floor(amount) || '';
  const plain = `${Math.round((amount % 1) * below)}/${below}`;
  return `${whole}${GLYPHS.get(plain) ?? ` ${plain}`}`.trim();
}
