// What the household's clock read at an instant, with the offset that leads back to that instant.
import { FixedOffsetZone, IANAZone } from 'luxon';
import { DAY_MS } from '../days';
import type { Instant } from '../model/fields';

/** Makes a function that gives the date, the time and the offset, as `UTC-05:00`. */
export function wallClock(timeZone: string) {
  const zone = IANAZone.create(timeZone);
  // Asking a time zone is slow, so only a day on which the clocks change is asked about each time.
  const offsetByDay = new Map<number, number | null>();

  function offsetMinutesAt(ms: number) {
    const start = ms - (ms % DAY_MS);
    if (!offsetByDay.has(start)) {
      const minutes = zone.offset(start);
      offsetByDay.set(start, minutes === zone.offset(start + DAY_MS) ? minutes : null);
    }
    return offsetByDay.get(start) ?? zone.offset(ms);
  }

  return (at: Instant) => {
    const ms = Date.parse(at);
    const minutes = offsetMinutesAt(ms);
    const local = new Date(ms + minutes * 60_000).toISOString();
    return [
      local.slice(0, 10),
      local.slice(11, ms % 1000 === 0 ? 19 : 23),
      `UTC${FixedOffsetZone.instance(minutes).formatOffset(ms, 'short')}`,
    ];
  };
}
