// The days that a report covers.
import type { Period } from '../api/intake';
import { addDays, addMonths, dayBounds, dayOf, daysBetween, type DayBounds } from '../days';
import type { Day } from '../model/fields';
import type { PetFile } from '../model/ledger';

export const QUICK_PERIODS = ['1M', '3M', '6M', '1Y', 'all'] as const;
export type QuickPeriod = (typeof QUICK_PERIODS)[number];

const MONTHS = { '1M': 1, '3M': 3, '6M': 6, '1Y': 12 };

export function quickPeriod(quick: QuickPeriod, file: PetFile, today: Day, timeZone: string) {
  if (quick !== 'all') return { from: addMonths(today, -MONTHS[quick]), to: today };
  const firstDays = [file.pet.createdAt, file.weights[0]?.at, file.feeds[0]?.at].map((at) =>
    at ? dayOf(at, timeZone) : today,
  );
  return { from: firstDays.reduce((a, b) => (a < b ? a : b), today), to: today };
}

export const dayCount = ({ from, to }: Period) => daysBetween(from, to) + 1;

export const periodBounds = ({ from, to }: Period, timeZone: string): DayBounds => ({
  start: dayBounds(from, timeZone).start,
  end: dayBounds(to, timeZone).end,
});

/** The days before `day`, and those from it onward. A side with none is null. */
export const splitAt = ({ from, to }: Period, day: Day) => ({
  before: from < day ? { from, to: to < day ? to : addDays(day, -1) } : null,
  onward: to >= day ? { from: from > day ? from : day, to } : null,
});
