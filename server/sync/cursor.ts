// A device's place in its household's history, and whether that place still exists.
import { z } from 'zod';
import { RECENT_FEED_DAYS, type SyncPage } from '@core/api/sync';
import { addDays, dayBounds, dayOf } from '@core/days';
import { id, instant, type Instant } from '@core/model/fields';
import type { Caller } from '../auth/caller';

export interface Position {
  revision: number;
  /** Set until a fresh pull has passed what was stored when it began. */
  fresh?: {
    beganAtRevision: number;
    /** Of the feeds stored by then, earlier ones are left out. */
    feedsFrom: Instant;
  };
}

export interface Start extends Position {
  reset: SyncPage['reset'];
}

const SEPARATOR = '~';
const counter = z.coerce.number().int().nonnegative();
const cursorParts = z.union([
  z.tuple([id, z.string(), counter]),
  z.tuple([id, z.string(), counter, counter, instant]),
]);

export function cursorAt({ household, epoch }: Caller, { revision, fresh }: Position): string {
  const parts = [household.id, epoch, revision];
  if (fresh && revision < fresh.beganAtRevision) parts.push(fresh.beganAtRevision, fresh.feedsFrom);
  return parts.join(SEPARATOR);
}

function afresh(reset: Start['reset'], { household, revision }: Caller, now: Instant): Start {
  // The extra day covers a device whose today is not quite the server's.
  const firstDay = addDays(dayOf(now, household.timeZone), -(RECENT_FEED_DAYS + 1));
  const feedsFrom = dayBounds(firstDay, household.timeZone).start;
  return { reset, revision: 0, fresh: { beganAtRevision: revision, feedsFrom } };
}

/** An unreadable cursor counts as none, since refusing it would leave its device stuck. */
export function startFrom(cursor: string | undefined, caller: Caller, now: Instant): Start {
  const parts = cursorParts.safeParse(cursor?.split(SEPARATOR)).data;
  if (!parts) return afresh('first', caller, now);

  const [householdId, epoch, revision, beganAtRevision = 0, feedsFrom] = parts;
  if (householdId !== caller.household.id) return afresh('moved', caller, now);
  if (epoch !== caller.epoch || Math.max(revision, beganAtRevision) > caller.revision) {
    return afresh('restored', caller, now);
  }
  return { reset: null, revision, fresh: feedsFrom ? { beganAtRevision, feedsFrom } : undefined };
}
