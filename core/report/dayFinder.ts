// `dayOf` for thousands of instants, where asking the time zone about each is most of the work.
import { IANAZone } from 'luxon';
import { DAY_MS, dayOf } from '../days';
import type { Day, Instant } from '../model/fields';

/** No zone has changed its clocks and changed them back within this long. */
const STRETCH_MS = 6 * DAY_MS;

export function dayFinder(timeZone: string) {
  const zone = IANAZone.create(timeZone);
  const offsets = new Map<number, number>();

  function offsetMsAt(stretch: number) {
    const offsetMs = offsets.get(stretch) ?? zone.offset(stretch * STRETCH_MS) * 60_000;
    offsets.set(stretch, offsetMs);
    return offsetMs;
  }

  return (at: Instant): Day => {
    const ms = Date.parse(at);
    const stretch = Math.floor(ms / STRETCH_MS);
    const offsetMs = offsetMsAt(stretch);
    if (offsetMs !== offsetMsAt(stretch + 1)) return dayOf(at, timeZone);
    return new Date(ms + offsetMs).toISOString().slice(0, 10);
  };
}
