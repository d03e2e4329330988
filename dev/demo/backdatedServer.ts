// The server's own write path, run at whatever moment the demo's story has reached.
import Fastify from 'fastify';
import type { Pool } from 'pg';
import type { z } from 'zod';
import { write } from '@core/api/writes';
import type { Instant } from '@core/model/fields';
import type { Caller } from '../../server/auth/caller';
import { databaseOn } from '../../server/db/database';
import { commitWrites } from '../../server/ledger/commit';
import type { Services } from '../../server/services';
import { Announcer } from '../../server/sync/announcer';
import { WaitingRoom } from '../../server/sync/waitingRoom';
import { idOf } from './seeded';

/** A write as a device would send it. */
export type SentWrite = z.input<typeof write>;

/** The server applies a write id once, so an event told again undoes no edit and no delete. */
export const stamp = (key: string, editedAt: Instant) => ({ writeId: idOf(key), editedAt });

export type BackdatedServer = ReturnType<typeof backdatedServer>;

export function backdatedServer(pool: Pool) {
  const db = databaseOn(pool);
  const { log } = Fastify();
  const announcer = new Announcer(pool, log);
  const at = (moment: Instant): Services => ({
    pool,
    db,
    log,
    announcer,
    now: () => moment,
    waitingRoom: new WaitingRoom(),
    mailer: { send: () => Promise.reject(new Error('The demo sends no mail')) },
    providers: {},
    settings: { appUrl: 'http://localhost' },
  });

  async function commit(moment: Instant, caller: Caller, sent: SentWrite[]) {
    const { refused } = await commitWrites(at(moment), caller, write.array().parse(sent));
    if (refused[0]) throw new Error(`A demo write was refused: ${refused[0].error.message}`);
  }

  return { pool, db, at, commit, close: () => announcer.close() };
}
