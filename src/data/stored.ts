// The keys of all that the device stores, and the one way that a stored value is read back.
import type { z } from 'zod';

export const CREDENTIALS_KEY = 'tuckwell.credentials';
export const CLOCK_OFFSET_KEY = 'tuckwell.clockOffsetMs';
export const APPEARANCE_KEY = 'tuckwell.appearance';
export const ALL_CACHES_PREFIX = 'tuckwell.cache/';
export const cachePrefix = (userId: string) => `${ALL_CACHES_PREFIX}${userId}/`;
export const queuePrefix = (userId: string) => `tuckwell.queue/${userId}/`;
export const remindersKey = (userId: string) => `tuckwell.reminders/${userId}`;

/** Null if the text is missing, is not JSON or does not fit the schema. */
export function parseJson<Value>(schema: z.ZodType<Value>, text: string | null | undefined) {
  if (!text) return null;
  try {
    return schema.parse(JSON.parse(text));
  } catch {
    return null;
  }
}
