// Core's readers of typed text, with each fault put into words.
import { readAmount, type AmountUnit } from '@core/input/amount';
import type { Reading } from '@core/input/number';
import { readWeight } from '@core/input/weight';
import { characterCount, text } from '@core/model/fields';
import type { WeightUnit } from '@core/model/household';
import { WEIGHT_KG } from '@core/model/limits';
import { shownWeight } from '@core/units';
import { locale } from '@/services/locale';
import * as format from '@/text/format';
import { t } from '@/text/i18n';
import type { ZodType } from 'zod';

export type Worded<Value> = Reading<Value, string>;

export const required = <Value>(value: Value | null, fault: string): Worded<Value> =>
  value === null ? { fault } : { value };

export const matching = <Value>(schema: ZodType<Value>, typed: string, fault: string) =>
  required(schema.safeParse(typed).data ?? null, fault);

export function textIn(typed: string, max: number, whenEmpty: string): Worded<string> {
  const length = characterCount(typed.trim());
  if (length === 0) return { fault: whenEmpty };
  return matching(
    text(max),
    typed,
    length > max ? t('fields.tooLong', { max, length }) : t('fields.badCharacter'),
  );
}

export const typedWeight = (kg: number | null | undefined, unit: WeightUnit) =>
  kg ? format.typed(shownWeight(kg, unit)) : '';

/** A weight left as it was shown stays `storedKg` to the gram, in whatever unit it was shown. */
export function weightIn(
  typed: string,
  unit: WeightUnit,
  storedKg?: number | null,
): Worded<number> {
  if (storedKg && typed === typedWeight(storedKg, unit)) return { value: storedKg };
  const reading = readWeight(typed, unit);
  if (!reading.fault) return reading;
  const range = format.weightRange(WEIGHT_KG, unit);
  const example = format.typed(unit === 'kg' ? 4.5 : 11.5);
  return { fault: t(`fields.weight.${reading.fault.reason}`, { range, example }) };
}

export function amountIn(typed: string, unit: AmountUnit): Worded<number> {
  const reading = readAmount(typed, unit, locale.decimalMark);
  const { fault } = reading;
  if (!fault) return reading;
  const words = { unit: t(`units.many.${unit}`) };
  if (fault.reason !== 'outOfRange') return { fault: t(`fields.amount.${fault.reason}`, words) };
  const { min, max } = fault.bounds;
  return {
    fault: t('fields.amount.outOfRange', {
      ...words,
      min: format.number(min),
      max: format.number(max),
    }),
  };
}
