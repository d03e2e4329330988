// Column types that several tables use.
import { bigint, customType } from 'drizzle-orm/pg-core';
import type { Instant } from '@core/model/fields';

export const INSTANT_TYPE = 'timestamp (3) with time zone';

/** Reads back in the one form that core compares as plain strings. */
export const instant = customType<{ data: Instant; driverData: string }>({
  dataType: () => INSTANT_TYPE,
  fromDriver: (stored) => new Date(stored).toISOString(),
});

/** A value of a household's counter. */
export const revision = () => bigint({ mode: 'number' }).notNull();
