// The one place where numbers, weights, amounts and dates become text, in the device's locale.
import type { Day, Instant } from '@core/model/fields';
import type { Portion } from '@core/model/food';
import type { WeightUnit } from '@core/model/household';
import type { Bounds } from '@core/model/limits';
import { roundTo } from '@core/numbers';
import { fromKg, shownChange, shownWeight } from '@core/units';
import { locale } from '@/services/locale';
import { t } from './i18n';

const UNKNOWN = '–';

const figures = new Intl.NumberFormat(locale.tag, { maximumFractionDigits: 2 });

export const number = (value: number | null | undefined) =>
  value === null || value === undefined ? UNKNOWN : figures.format(value);

/** A figure for a field, written so that it reads back the same. */
export const typed = (value: number) => String(value).replace('.', locale.decimalMark);

const withUnit = (figure: string, unit: string) => t('units.figure', { figure, unit });

export const kcal = (value: number | null) => withUnit(number(value), t('units.kcal'));
export const percent = (value: number) => t('units.percent', { figure: number(value) });

export const weight = (kg: number, unit: WeightUnit) =>
  withUnit(number(shownWeight(kg, unit)), t(`units.${unit}`));

const tenths = (kg: number, unit: WeightUnit) => number(roundTo(fromKg(kg, unit), 0.1));

/** For goals and ranges, which are not known to a hundredth. */
export const roughWeight = (kg: number, unit: WeightUnit) =>
  withUnit(tenths(kg, unit), t(`units.${unit}`));

export const weightRange = ({ min, max }: Bounds, unit: WeightUnit) =>
  t('units.range', { from: tenths(min, unit), to: roughWeight(max, unit) });

export function weightChange(beforeKg: number, afterKg: number, unit: WeightUnit) {
  const change = shownChange(beforeKg, afterKg, unit);
  if (change === 0) return t('units.noChange');
  return withUnit(`${change < 0 ? '−' : '+'}${number(Math.abs(change))}`, t(`units.${unit}`));
}

const EIGHTHS = ['', '⅛', '¼', '⅜', '½', '⅝', '¾', '⅞'];

/** A planned amount that falls between a cup's marks is counted in tablespoons. */
function measured({ amount, unit }: Portion) {
  const isSpooned =
    unit === 'cup' && !Number.isInteger(amount * 8) && Number.isInteger(amount * 128);
  return isSpooned ? ({ amount: amount * 16, unit: 'tbsp' } as const) : { amount, unit };
}

/** Servings come as the fractions on a measuring cup, where they are one. */
export function portionFigure(given: Portion) {
  const { amount, unit } = measured(given);
  const fraction = unit !== 'g' && EIGHTHS[(amount % 1) * 8];
  if (!fraction) return number(amount);
  return `${amount >= 1 ? number(Math.floor(amount)) : ''}${fraction}`;
}

export function portionUnit(given: Portion) {
  const { amount, unit } = measured(given);
  return amount > 1 ? t(`units.many.${unit}`) : t(`units.${unit}`);
}

export const portion = (given: Portion) => withUnit(portionFigure(given), portionUnit(given));

/** A day has no time zone, so it is read and written in UTC. */
function dayFormat(options: Intl.DateTimeFormatOptions) {
  const formatter = new Intl.DateTimeFormat(locale.tag, { ...options, timeZone: 'UTC' });
  return (value: Day) => formatter.format(new Date(value));
}

export const date = dayFormat({ day: 'numeric', month: 'short', year: 'numeric' });
export const dayAndMonth = dayFormat({ day: 'numeric', month: 'short' });
export const longDate = dayFormat({ weekday: 'long', day: 'numeric', month: 'long' });
export const year = dayFormat({ year: 'numeric' });
export const weekdayInitial = dayFormat({ weekday: 'narrow' });

const clocks = new Map<string, Intl.DateTimeFormat>();

export function time(at: Instant, timeZone: string) {
  const clock =
    clocks.get(timeZone) ??
    new Intl.DateTimeFormat(locale.tag, {
      hour: 'numeric',
      minute: '2-digit',
      timeZone,
      ...(locale.uses24hourClock && { hourCycle: 'h23' }),
    });
  clocks.set(timeZone, clock);
  return clock.format(new Date(at));
}
