// `npm run pro`: the operator's way to show, grant or end a household's Pro.
import { systemClock } from '../clock';
import { createPool, databaseOn } from '../db/database';
import { runEntry } from '../entry';
import { readDatabaseUrl } from '../settings';
import { runProCommand } from './command';

runEntry('Pro was left as it is.', async () => {
  const pool = createPool(readDatabaseUrl(process.env));
  const now = systemClock().toISOString();
  console.log(await runProCommand(databaseOn(pool), process.argv.slice(2), now));
  await pool.end();
});
