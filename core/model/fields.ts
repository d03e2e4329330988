// The small value types that records are made of.
import { IANAZone } from 'luxon';
import { z } from 'zod';

export const id = z.uuid().toLowerCase();

// Most instants arrive like this, and a first pull reads tens of thousands of them.
const IN_UTC_WITH_MS = /:\d\d\.\d{3}Z$/;

/** Always UTC with milliseconds once parsed, so that two instants compare as plain strings. */
export const instant = z.iso
  .datetime({ offset: true, abort: true })
  .overwrite((text) => (IN_UTC_WITH_MS.test(text) ? text : new Date(text).toISOString()))
  .refine((text) => text >= '1980' && text < '2200', 'Must be between 1980 and 2200');
export type Instant = string;

/** A calendar date, `YYYY-MM-DD`, that belongs to no time zone. */
export const day = z.iso
  .date()
  .refine((text) => text >= '1980' && text < '2200', 'Must be between 1980 and 2200');
export type Day = string;

export const timeZone = z
  .string()
  .max(64)
  .refine((zone) => IANAZone.isValidZone(zone), 'Must be an IANA time zone, such as Europe/Berlin');

/** Counts code points, so that an emoji is one character and not two. */
export const characterCount = (text: string) => Array.from(text).length;

// PostgreSQL can store neither NUL nor half of a surrogate pair.
const UNSTORABLE = /[\0\uD800-\uDFFF]/u;

export const withoutUnstorable = (value: string) => value.split(UNSTORABLE).join('');

export const text = (maxCharacters: number) =>
  z
    .string()
    .trim()
    .min(1, 'Must not be empty')
    .refine(
      (value) => characterCount(value) <= maxCharacters,
      `Must be ${maxCharacters} characters or fewer`,
    )
    .refine((value) => !UNSTORABLE.test(value), 'Holds a character that cannot be stored')
    .meta({ maxLength: maxCharacters });
