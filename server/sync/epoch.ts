// A value that changes by itself when the database is restored, and so voids every cursor.
import { sql } from 'drizzle-orm';
import { hashOf } from '../auth/secrets';

/**
 * Loading a dump gives the table a new file; on another cluster, where the file's number could
 * repeat, the system identifier differs; and recovering to a point in time, or promoting a standby,
 * starts a new timeline, which is the first 8 characters of a WAL file's name.
 */
export const epoch = sql`concat_ws(
  ' ',
  pg_relation_filenode('households'),
  (pg_control_system()).system_identifier,
  left(pg_walfile_name(pg_current_wal_lsn()), 8)
)`.mapWith((parts: string) => hashOf(parts).slice(0, 11));
