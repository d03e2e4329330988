// What can be read outside sync: the pets with their plans, and the feeds of some past days.
import { and, eq, gte, lt } from 'drizzle-orm';
import type { FeedHistory, FeedSpan } from '@core/api/sync';
import { planOn } from '@core/coaching/planHistory';
import { dayBounds, dayOf } from '@core/days';
import { readAs, type Caller } from '../auth/caller';
import { feeds, pets } from '../db/schema/records';
import type { Services } from '../services';
import { collections } from './collections';
import { loadLedger } from './load';

export const readPets = (services: Services, seen: Caller) =>
  readAs(services, seen, async (db, caller) => {
    const { id, timeZone } = caller.household;
    const all = await db.select({ id: pets.id }).from(pets).where(eq(pets.householdId, id));
    const { ledger } = await loadLedger(db, caller, { plannedPetIds: all.map((pet) => pet.id) });
    const today = dayOf(services.now(), timeZone);
    return Object.values(ledger.files).map((file) => ({
      ...file.pet,
      plan: planOn(file, today, timeZone),
    }));
  });

export function readFeedHistory(services: Services, seen: Caller, { from, to }: FeedSpan) {
  return readAs(services, seen, async (db, { household, revision }): Promise<FeedHistory> => {
    const { start } = dayBounds(from, household.timeZone);
    const { end } = dayBounds(to, household.timeZone);
    const rows = await db
      .select()
      .from(feeds)
      .where(and(eq(feeds.householdId, household.id), gte(feeds.at, start), lt(feeds.at, end)))
      .orderBy(feeds.at, feeds.id);
    return { revision, feeds: rows.map(collections.feeds.recordOf) };
  });
}
