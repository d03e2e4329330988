// The one place where numbers, weights, amounts and dates become text, in the device's locale.
import { asFraction } from '@core/input/fraction';
import type { Day, Instant } from '@core/model/fields';
import type { Portion } from '@core/model/food';
import type { WeightUnit } from '@core/model/household';
import type { Bounds } from '@core/model/limits';
import { floorTo, roundTo } from '@core/numbers';
import { fromKg, shownChange, shownWeight } from '@core/units';
import { locale } from '@/services/locale';
import { t } from './i18n';

export const UNKNOWN = '–';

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

const SPOONS_IN_CUP = 16;

/** A planned amount between a cup's marks takes tablespoons: alone, or on top from half a cup. */
function measured({ amount, unit }: Portion) {
  const isSpooned =
    unit === 'cup' &&
    !Number.isInteger(amount * 8) &&
    Number.isInteger(roundTo(amount * 128, 1e-3));
  if (!isSpooned) return { amount, unit, spoons: 0 };
  const spoonsIn = (cups: number) => roundTo(cups * SPOONS_IN_CUP, 1 / 8);
  if (amount < 1 / 2) return { amount: spoonsIn(amount), unit: 'tbsp', spoons: 0 } as const;
  const cups = floorTo(amount, 1 / 4);
  return { amount: cups, unit, spoons: spoonsIn(amount - cups) };
}

const servings = (amount: number) => asFraction(amount) ?? number(amount);

/** Servings come as the fractions of a kitchen, where they are one. */
export function portionFigure(given: Portion) {
  const { amount, unit } = measured(given);
  return unit === 'g' ? number(amount) : servings(amount);
}

/** All that follows the figure: "cans", or "cup and 1 tbsp". */
export function portionUnit(given: Portion) {
  const { amount, unit, spoons } = measured(given);
  const name = amount > 1 || amount === 0 ? t(`units.many.${unit}`) : t(`units.${unit}`);
  if (spoons === 0) return name;
  return t('units.andMore', { unit: name, more: withUnit(servings(spoons), t('units.tbsp')) });
}

export const portion = (given: Portion) => withUnit(portionFigure(given), portionUnit(given));

/** An amount for a field that counts in the portion's own unit, so that it reads back the same. */
export const typedAmount = ({ amount, unit }: Portion) =>
  (unit === 'g' ? null : asFraction(amount)) ?? typed(amount);

/** A day has no time zone, so it is read and written in UTC. */
function dayFormat(options: Intl.DateTimeFormatOptions) {
  // Each is slow to make, and the first screen uses few of them.
  let formatter: Intl.DateTimeFormat | undefined;
  return (value: Day) => {
    formatter ??= new Intl.DateTimeFormat(locale.tag, { ...options, timeZone: 'UTC' });
    return formatter.format(new Date(value));
  };
}

export const date = dayFormat({ day: 'numeric', month: 'short', year: 'numeric' });
export const dayAndMonth = dayFormat({ day: 'numeric', month: 'short' });
export const longDate = dayFormat({ weekday: 'long', day: 'numeric', month: 'long' });
export const month = dayFormat({ month: 'long', year: 'numeric' });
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
