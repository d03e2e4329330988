// Reads a time of day: 8:05 · 08:05:30.123 · 7:45 p.m. · 8am · 8h05 · 09:30+01:00.
import { tidyText } from '../../input/number';

export interface WrittenTime {
  sinceMidnightMs: number;
  /** How far that clock is ahead of UTC. Null for the household's own. */
  offsetMs: number | null;
}

const MINUTE_MS = 60_000;

const OFFSET = /^(?:z|utc|gmt|(?:utc|gmt)? ?([+−-])(0?\d|1[0-4])(?::?([0-5]\d))?)$/;

export function readOffsetMs(cell: string) {
  const [whole, sign = '+', hours = 0, minutes = 0] = OFFSET.exec(cell.toLowerCase()) ?? [];
  if (!whole) return null;
  return (sign === '+' ? 1 : -1) * (Number(hours) * 60 + Number(minutes)) * MINUTE_MS;
}

const CLOCK = /(?:^|[ ,t_])(\d\d?)(?:[:h]([0-5]\d)(?::([0-5]\d(?:\.\d+)?))?|(?= ?[ap]\.? ?m\b))/;
const HALF_OF_DAY = / ?(?:([ap])\.? ?m\b\.?|uhr)?/;
const ZONE = / ?((?:utc|gmt)?[+-]\d\d?(?::?\d\d)?|(?:z|utc|gmt)\b)?/;
const TIME = new RegExp(CLOCK.source + HALF_OF_DAY.source + ZONE.source);

/** Takes the time out of text that has been tidied. */
export function takeTime(text: string): [time: WrittenTime | null, rest: string] {
  const [whole, hoursText, minutes = 0, seconds = 0, half, zone = ''] = TIME.exec(text) ?? [];
  const shown = Number(hoursText);
  if (!whole || shown > (half ? 12 : 23)) return [null, text];
  const hours = half ? (shown % 12) + (half === 'p' ? 12 : 0) : shown;
  const sinceMidnightMs =
    (hours * 60 + Number(minutes)) * MINUTE_MS + Math.round(Number(seconds) * 1000);
  return [{ sinceMidnightMs, offsetMs: readOffsetMs(zone) }, text.replace(whole, ' ').trim()];
}

export function readTime(cell: string) {
  const [time, rest] = takeTime(tidyText(cell));
  return rest ? null : time;
}
