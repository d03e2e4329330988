// A household's clock for thousands of instants, where asking its time zone is most of the work.
import { IANAZone } from 'luxon';
import { DAY_MS } from './days';
import type { Day, Instant } from './model/fields';
import { remembering } from './remembering';

export function householdClock(timeZone: string) {
  const zone = IANAZone.create(timeZone);
  const exactly = (ms: number) => zone.offset(ms) * 60_000;
  const atStartOf = remembering((day: number) => exactly(day * DAY_MS));

  function offsetMsAt(ms: number) {
    // No zone has changed its clocks and changed them back in six days.
    const day = Math.floor(ms / DAY_MS / 6) * 6;
    return atStartOf(day) === atStartOf(day + 6) ? atStartOf(day) : exactly(ms);
  }

  /** The household's day, as its midnight in UTC. */
  const dayMsAt = (ms: number) => Math.floor((ms + offsetMsAt(ms)) / DAY_MS) * DAY_MS;

  /** The instant at which the clock reads `clockMs`, or an hour on if it skipped that time. */
  function msOf(clockMs: number) {
    const guessMs = clockMs - offsetMsAt(clockMs - offsetMsAt(clockMs));
    return Math.max(guessMs, clockMs - offsetMsAt(guessMs));
  }

  const dayOf = (at: Instant): Day => new Date(dayMsAt(Date.parse(at))).toISOString().slice(0, 10);

  return { offsetMsAt, dayMsAt, dayOf, msOf };
}

export type HouseholdClock = ReturnType<typeof householdClock>;
