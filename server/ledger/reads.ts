// What can be read outside sync: the pets with their plans, and the feeding of past days.
import { and, eq, gte, lt } from 'drizzle-orm';
import { refusal } from '@core/api/errors';
import type { Intake, Period } from '@core/api/intake';
import type { FeedHistory, FeedSpan } from '@core/api/sync';
import { planOn } from '@core/coaching/planHistory';
import { dayOf } from '@core/days';
import type { Household } from '@core/model/household';
import { intakeOf } from '@core/report/intake';
import { periodBounds } from '@core/report/period';
import { requireFeature } from '@core/rules/access';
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

function fedDuring(period: Period, { id, timeZone }: Household) {
  const { start, end } = periodBounds(period, timeZone);
  return and(eq(feeds.householdId, id), gte(feeds.at, start), lt(feeds.at, end));
}

export function readFeedHistory(services: Services, seen: Caller, span: FeedSpan) {
  return readAs(services, seen, async (db, { household, revision }): Promise<FeedHistory> => {
    const rows = await db
      .select()
      .from(feeds)
      .where(fedDuring(span, household))
      .orderBy(feeds.at, feeds.id);
    return { revision, feeds: rows.map(collections.feeds.recordOf) };
  });
}

export function readIntake(services: Services, seen: Caller, petId: string, period: Period) {
  return readAs(services, seen, async (db, { household }): Promise<Intake> => {
    requireFeature(household, 'reports', services.now());
    const isThePet = and(eq(pets.householdId, household.id), eq(pets.id, petId));
    if ((await db.$count(pets, isThePet)) === 0) throw refusal('not_found', 'No such pet');
    // Not grouped by day in SQL: PostgreSQL does not know every time zone that a device does.
    const rows = await db
      .select({ at: feeds.at, kind: feeds.kind, foodName: feeds.foodName, kcal: feeds.kcal })
      .from(feeds)
      .where(and(fedDuring(period, household), eq(feeds.petId, petId)))
      .orderBy(feeds.at);
    return intakeOf(rows, period, household.timeZone);
  });
}
