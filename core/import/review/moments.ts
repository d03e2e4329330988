// Places each written date in time. A date with no offset is on the household's clock.
import { DAY_MS } from '../../days';
import type { Day } from '../../model/fields';
import { dayMsOf, FIRST_YEAR, partsOf, type DateOrder } from '../cells/date';
import { eachOf, type Work } from '../work';
import type { HouseholdClock } from '../../householdClock';
import type { Written } from './series';
import type { Skip, SkipReason } from './skips';

export interface Timed extends Written {
  ms: number;
  /** The household's day, as its midnight in UTC. */
  dayMs: number;
}

export interface Calendar {
  order: DateOrder;
  /** For dates that have none. */
  years: Map<Written, number>;
  clock: HouseholdClock;
  nowMs: number;
  todayMs: number;
}

const FIRST_MS = Date.UTC(FIRST_YEAR, 0);
/** Far from both midnights, so that it stays on its day if the household moves. */
const NOON = { sinceMidnightMs: DAY_MS / 2, offsetMs: null };

function momentOf(written: Written, calendar: Calendar, bornMs: number): Timed | SkipReason {
  const { order, years, clock, nowMs, todayMs } = calendar;
  const parts = partsOf(written.date, order);
  const year = parts.year ?? years.get(written) ?? null;
  const writtenDayMs = dayMsOf({ ...parts, year });
  if (writtenDayMs === null) return 'unreadableDate';
  if (year === null) return 'noYear';

  const { sinceMidnightMs, offsetMs } = written.date.time ?? NOON;
  const clockMs = writtenDayMs + sinceMidnightMs;
  const ms = offsetMs === null ? clock.msOf(clockMs) : clockMs - offsetMs;
  const dayMs = clock.dayMsAt(ms);
  if (ms < FIRST_MS) return 'unreadableDate';
  if (dayMs > todayMs) return 'future';
  return dayMs < bornMs ? 'beforeBirth' : { ...written, ms: Math.min(ms, nowMs), dayMs };
}

/** Oldest first. */
export function* placeInTime(
  all: Written[],
  calendar: Calendar,
  bornOn: Day | null,
  skip: Skip,
): Work<Timed[]> {
  const bornMs = bornOn ? Date.parse(bornOn) : -Infinity;
  const timed: Timed[] = [];
  yield* eachOf(all, (written) => {
    const moment = momentOf(written, calendar, bornMs);
    if (typeof moment === 'string') skip(moment, written);
    else timed.push(moment);
  });
  return timed.sort((a, b) => a.ms - b.ms);
}
