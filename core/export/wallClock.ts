// What the household's clock read at an instant, with the offset that leads back to that instant.
import { FixedOffsetZone } from 'luxon';
import { householdClock } from '../householdClock';
import type { Instant } from '../model/fields';

/** Makes a function that gives the date, the time and the offset, as `UTC-05:00`. */
export function wallClock(timeZone: string) {
  const { offsetMsAt } = householdClock(timeZone);
  return (at: Instant) => {
    const ms = Date.parse(at);
    const minutes = offsetMsAt(ms) / 60_000;
    const local = new Date(ms + minutes * 60_000).toISOString();
    return [
      local.slice(0, 10),
      local.slice(11, ms % 1000 === 0 ? 19 : 23),
      `UTC${FixedOffsetZone.instance(minutes).formatOffset(ms, 'short')}`,
    ];
  };
}
