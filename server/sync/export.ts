// Pages through all of a household's history by revision. What changes meanwhile takes a later
// revision and comes round again, so the pages add up to the household as the last one saw it.
import { eq } from 'drizzle-orm';
import { collection, type Collection, type ExportPage, type ExportQuery } from '@core/api/export';
import { readAs, type Caller } from '../auth/caller';
import type { Database } from '../db/database';
import * as tables from '../db/schema/records';
import type { Services } from '../services';
import { readChanges } from './changes';
import { cursorAt, startFrom } from './cursor';

async function countRecords(db: Database, householdId: string, names: readonly Collection[]) {
  let total = 0;
  for (const name of names) {
    total += await db.$count(tables[name], eq(tables[name].householdId, householdId));
  }
  return total;
}

export function readExportPage(services: Services, seen: Caller, { since, only }: ExportQuery) {
  return readAs(services, seen, async (db, caller): Promise<ExportPage> => {
    const { user, household } = caller;
    const serverTime = services.now();
    const { reset, ...position } = startFrom(since, caller, serverTime);
    const whole = only ? [only] : collection.options;
    const pageSize = services.settings.syncPageSize;
    const page = await readChanges(db, caller, position, { pageSize, whole });
    return {
      cursor: cursorAt(caller, { ...position, revision: page.revision }),
      reset,
      total: reset && (await countRecords(db, household.id, whole)),
      serverTime,
      user,
      household,
      ...page,
    };
  });
}
