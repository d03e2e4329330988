// Reads a weight: 4,5 · 4.5 kg · 4350 g · 10 lb 6 oz. A unit that is typed beats the setting.
import type { WeightUnit } from '../model/household';
import { WEIGHT_KG, within } from '../model/limits';
import { roundTo } from '../numbers';
import { KG_PER } from '../units';
import { readNumber, splitFigure, tidyText, type Reading } from './number';
import { isMass, unitNamed } from './unitWords';

export type WeightFault =
  | { reason: 'empty' | 'unreadable' | 'badOunces' | 'outOfRange' }
  | { reason: 'looksLikeGrams'; likelyKg: number };

const POUNDS_AND_OUNCES = /^([\d.,]*) ?(?:lbs?|pounds?)\.?,? ?([\d.,]*\d) ?(?:oz|ounces?)?\.?$/;

/** Anyone who can hold a pet on a bathroom scale, with the pet or without. */
const PERSON_KG = { min: 20, max: 350 };

function kgIn(typed: string, usualUnit: keyof typeof KG_PER): Reading<number, WeightFault> {
  const text = tidyText(typed);
  if (!text) return { fault: { reason: 'empty' } };
  const [, poundsText, ouncesText] = POUNDS_AND_OUNCES.exec(text) ?? [];
  if (ouncesText) {
    const [pounds, ounces] = [Number(poundsText), readNumber(ouncesText, 'decimal')];
    return Number.isInteger(pounds) && ounces !== null && (ounces < 16 || pounds === 0)
      ? { value: pounds * KG_PER.lb + ounces * KG_PER.oz }
      : { fault: { reason: 'badOunces' } };
  }
  const [figure, word] = splitFigure(text);
  const unit = word ? unitNamed(word) : usualUnit;
  const amount = readNumber(figure, unit === 'g' ? 'thousands' : 'decimal');
  return amount !== null && isMass(unit)
    ? { value: amount * KG_PER[unit] }
    : { fault: { reason: 'unreadable' } };
}

function petKg(exactKg: number) {
  const kg = roundTo(exactKg, KG_PER.g);
  return within(kg, WEIGHT_KG) ? kg : null;
}

export function readWeight(typed: string, unit: WeightUnit): Reading<number, WeightFault> {
  const reading = kgIn(typed, unit);
  if (reading.fault) return reading;
  const kg = petKg(reading.value);
  if (kg) return { value: kg };

  const asGrams = kgIn(typed, 'g');
  const likelyKg = !asGrams.fault && petKg(asGrams.value);
  return { fault: likelyKg ? { reason: 'looksLikeGrams', likelyKg } : { reason: 'outOfRange' } };
}

export function readPersonWeight(typed: string, unit: WeightUnit): Reading<number, WeightFault> {
  const reading = kgIn(typed, unit);
  const isOutOfRange = !reading.fault && !within(reading.value, PERSON_KG);
  return isOutOfRange ? { fault: { reason: 'outOfRange' } } : reading;
}

/** A pet's weight, from a person's with it in their arms and without. */
export function heldWeight(
  togetherKg: number,
  aloneKg: number,
): Reading<number, 'notHeavier' | 'outOfRange'> {
  const kg = petKg(togetherKg - aloneKg);
  return kg ? { value: kg } : { fault: togetherKg > aloneKg ? 'outOfRange' : 'notHeavier' };
}
