// Pro as given or taken by whoever runs the server.
import { eq, sql } from 'drizzle-orm';
import type { Instant } from '@core/model/fields';
import type { Database } from '../db/database';
import { households } from '../db/schema/households';
import { NEWS_CHANNEL } from '../sync/announcer';

async function change(db: Database, id: string, columns: Partial<typeof households.$inferInsert>) {
  await db
    .update(households)
    .set({ ...columns, revision: sql`${households.revision} + 1` })
    .where(eq(households.id, id));
  await db.execute(sql`select pg_notify(${NEWS_CHANNEL}, ${id})`);
}

/** With no `proExpiresAt`, it lasts until it is ended. */
export const grantPro = (db: Database, householdId: string, proExpiresAt: Instant | null = null) =>
  change(db, householdId, { proActive: true, proExpiresAt });

/** A purchase that the store still bears out comes back when its owner next opens the app. */
export const endPro = (db: Database, householdId: string) =>
  change(db, householdId, { proActive: false, proExpiresAt: null, purchasedUntil: null });
