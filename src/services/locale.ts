// What the device says about where and how its owner lives.
import { getCalendars, getLocales } from 'expo-localization';
import type { DecimalMark } from '@core/input/number';
import type { WeightUnit } from '@core/model/household';

const [{ languageTag, regionCode }] = getLocales();
const [{ firstWeekday, uses24hourClock }] = getCalendars();
const isAmerican = regionCode === 'US';

// Taken from how numbers are shown, so that a figure typed back as shown is read the same.
const decimalMark: DecimalMark = (1.5).toLocaleString(languageTag).includes(',') ? ',' : '.';
const weightUnit: WeightUnit = isAmerican ? 'lb' : 'kg';
/** Expo counts from Sunday as 1. */
const fromSunday: number = firstWeekday ?? (isAmerican ? 1 : 2);
const LETTER_REGIONS = 'BZ CA CL CO CR GT MX NI PA PH PR SV US VE'.split(' ');
const paper: 'letter' | 'a4' = LETTER_REGIONS.includes(regionCode ?? '') ? 'letter' : 'a4';

export const locale = {
  tag: languageTag,
  decimalMark,
  weightUnit,
  paper,
  uses24hourClock,
  /** 1 for Monday up to 7 for Sunday. */
  firstWeekday: fromSunday - 1 || 7,
};

export const deviceTimeZone = () => getCalendars()[0].timeZone ?? 'UTC';
