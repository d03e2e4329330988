// Reads a weight: 4,5 · 4.5 kg · 4350 g · 10 lb 6 oz. A unit that is typed beats the setting.
import type { WeightUnit } from '../model/household';
import { WEIGHT_KG, within } from '../model/limits';
import { roundTo } from '../numbers';
import { KG_PER } from '../units';
import { readNumber, splitFigure, tidyText, type Reading } from './number';
import { unitNamed } from './unitWords';

export type WeightFault =
  | { reason: 'empty' | 'unreadable' | 'outOfRange' }
  | { reason: 'looksLikeGrams'; likelyKg: number };

const POUNDS_AND_OUNCES = /^(\d+) ?(?:lbs?|pounds?)\.?,? ?([\d.,]+) ?(?:oz|ounces?)?\.?$/;

const isMass = (unit: string | undefined): unit is keyof typeof KG_PER =>
  unit !== undefined && unit in KG_PER;

function kgIn(text: string, usualUnit: keyof typeof KG_PER): number | null {
  const [, pounds, ouncesText] = POUNDS_AND_OUNCES.exec(text) ?? [];
  if (ouncesText) {
    const ounces = readNumber(ouncesText, 'decimal');
    if (ounces !== null && ounces < 16) return Number(pounds) * KG_PER.lb + ounces * KG_PER.oz;
  }
  const [figure, word] = splitFigure(text);
  const unit = word ? unitNamed(word) : usualUnit;
  const amount = readNumber(figure, unit === 'g' ? 'thousands' : 'decimal');
  return amount !== null && isMass(unit) ? amount * KG_PER[unit] : null;
}

export function readWeight(typed: string, unit: WeightUnit): Reading<number, WeightFault> {
  const text = tidyText(typed);
  if (!text) return { fault: { reason: 'empty' } };
  const exactKg = kgIn(text, unit);
  if (exactKg === null) return { fault: { reason: 'unreadable' } };
  const kg = roundTo(exactKg, KG_PER.g);
  if (within(kg, WEIGHT_KG)) return { value: kg };

  const likelyKg = roundTo(kgIn(text, 'g') ?? 0, KG_PER.g);
  return within(likelyKg, WEIGHT_KG)
    ? { fault: { reason: 'looksLikeGrams', likelyKg } }
    : { fault: { reason: 'outOfRange' } };
}
