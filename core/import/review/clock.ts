// How far a household's clock is ahead of UTC, for the thousands of instants in a file.
import { IANAZone } from 'luxon';
import { DAY_MS } from '../../days';
import { remembering } from '../work';

export function householdClock(timeZone: string) {
  const zone = IANAZone.create(timeZone);
  const exactly = (ms: number) => zone.offset(ms) * 60_000;
  const atStartOf = remembering((day: number) => exactly(day * DAY_MS));

  function offsetMsAt(ms: number) {
    // Asking a zone is slow, and none has changed its clocks and changed them back in six days.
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

  return { dayMsAt, msOf };
}

export type HouseholdClock = ReturnType<typeof householdClock>;
