// Brings the database's tables up to date.
import { join } from 'node:path';
import { migrate as runMigrations } from 'drizzle-orm/node-postgres/migrator';
import type { Pool } from 'pg';
import { databaseOn } from './database';

export async function migrate(pool: Pool): Promise<void> {
  const client = await pool.connect();
  try {
    // Processes that start together take turns. Closing the connection frees the lock.
    await client.query("select pg_advisory_lock(hashtext('tuckwell migrations'))");
    // The pool's planner settings suit requests, and a migration may rewrite whole tables.
    await client.query('reset all');
    await runMigrations(databaseOn(client), { migrationsFolder: join(__dirname, 'migrations') });
  } finally {
    client.release(true);
  }
}
