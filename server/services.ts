// What the routes and the code behind them are given to work with.
import type { FastifyBaseLogger } from 'fastify';
import type { Pool } from 'pg';
import type { Instant } from '@core/model/fields';
import type { Providers } from './auth/providers/provider';
import type { Database } from './db/database';
import type { Mailer } from './mail/mailer';
import type { PurchaseVerifier } from './pro/purchases';
import type { ServerSettings } from './settings';
import type { Announcer } from './sync/announcer';
import type { WaitingRoom } from './sync/waitingRoom';

export interface Services {
  pool: Pool;
  /** For single statements, outside any transaction. */
  db: Database;
  mailer: Mailer;
  providers: Providers;
  purchaseVerifier?: PurchaseVerifier;
  now: () => Instant;
  settings: ServerSettings;
  log: FastifyBaseLogger;
  announcer: Announcer;
  waitingRoom: WaitingRoom;
}
