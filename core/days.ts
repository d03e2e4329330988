// Calendar days. They belong to the household's time zone, so every member sees the same totals.
import { DateTime, type DurationLikeObject } from 'luxon';
import type { Day, Instant } from './model/fields';

export const DAY_MS = 86_400_000;

function valid(value: DateTime<true> | DateTime<false>): DateTime<true> {
  if (!value.isValid) throw new RangeError(value.invalidExplanation ?? value.invalidReason);
  return value;
}

const inZone = (iso: string, zone: string) => valid(DateTime.fromISO(iso, { zone }));
const shift = (day: Day, by: DurationLikeObject): Day => inZone(day, 'utc').plus(by).toISODate();

export const dayOf = (instant: Instant, timeZone: string): Day =>
  inZone(instant, timeZone).toISODate();

/** The time on the household's wall clock, `HH:mm`. */
export const clockTimeOf = (instant: Instant, timeZone: string) =>
  inZone(instant, timeZone).toISOTime().slice(0, 5);

export const instantAt = (day: Day, clockTime: string, timeZone: string): Instant =>
  inZone(`${day}T${clockTime}`, timeZone).toUTC().toISO();

export interface DayBounds {
  start: Instant;
  /** The first instant of the next day, 23 to 25 hours on. */
  end: Instant;
}

// Asking a time zone is slow, and every pet asks about the same few days.
const knownBounds = new Map<string, DayBounds>();
const MOST_KNOWN_BOUNDS = 1000;

export function dayBounds(day: Day, timeZone: string): DayBounds {
  const bounds = knownBounds.get(day + timeZone) ?? {
    start: instantAt(day, '00:00', timeZone),
    end: instantAt(addDays(day, 1), '00:00', timeZone),
  };
  if (knownBounds.size >= MOST_KNOWN_BOUNDS) knownBounds.clear();
  knownBounds.set(day + timeZone, bounds);
  return bounds;
}

export const addDays = (day: Day, days: number) => shift(day, { days });
export const addMonths = (day: Day, months: number) => shift(day, { months });

/** Whole days between two days, or with a fraction between two instants. */
export const daysBetween = (from: string, to: string) =>
  (Date.parse(to) - Date.parse(from)) / DAY_MS;

/** How many midnights lie between two instants. */
export const calendarDaysBetween = (from: Instant, to: Instant, timeZone: string) =>
  daysBetween(dayOf(from, timeZone), dayOf(to, timeZone));

export const wholeMonthsBetween = (from: Day, to: Day) =>
  Math.floor(inZone(to, 'utc').diff(inZone(from, 'utc'), 'months').months);

/** The seven days around `day`. `firstWeekday` is 1 for Monday up to 7 for Sunday. */
export function weekAround(day: Day, firstWeekday: number): Day[] {
  const daysIn = (inZone(day, 'utc').weekday - firstWeekday + 7) % 7;
  return Array.from({ length: 7 }, (_, index) => addDays(day, index - daysIn));
}
