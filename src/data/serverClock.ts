// The device's clock, corrected by the server's, so that edits from two phones compare fairly.
import { z } from 'zod';
import { DAY_MS } from '@core/days';
import type { Instant } from '@core/model/fields';
import { within } from '@core/model/limits';
import type { Ports } from './ports';
import { CLOCK_OFFSET_KEY, parseJson } from './stored';

const CENTURY_MS = 36_525 * DAY_MS;
/** A clock may be reset to 1970. Past that, the figure is damaged, and may make no date at all. */
const storedOffset = z.int().min(-CENTURY_MS).max(CENTURY_MS);

export function createServerClock({ clock, storage, reportError }: Ports) {
  let offsetMs = 0;

  return {
    now: (): Instant => new Date(clock.nowMs() + offsetMs).toISOString(),

    async load() {
      const [text] = await storage.read([CLOCK_OFFSET_KEY]);
      offsetMs = parseJson(storedOffset, text) ?? offsetMs;
    },

    /**
     * The server read its clock at some time between the request and the reply, so a round trip
     * only bounds the offset, and a long poll bounds it loosely. An offset within bounds stays.
     */
    learn(serverTime: Instant, sentAtMs: number) {
      const serverMs = Date.parse(serverTime);
      const bounds = { min: serverMs - clock.nowMs(), max: serverMs - sentAtMs };
      if (within(offsetMs, bounds)) return;
      offsetMs = bounds.min;
      storage.write([[CLOCK_OFFSET_KEY, String(offsetMs)]]).catch(reportError);
    },
  };
}
