// Tells every server process which households have news. NOTIFY takes a database-wide lock at
// commit, so it is sent after the writes' own transactions, for many of them at a time.
import { setTimeout as sleep } from 'node:timers/promises';
import type { FastifyBaseLogger } from 'fastify';
import type { Pool } from 'pg';

/** Each notification's payload is a household's id. */
export const NEWS_CHANNEL = 'household_news';

const GATHER_MS = 10;
const RETRY_MS = 500;

export class Announcer {
  private readonly unsent = new Set<string>();
  private sending: Promise<void> | null = null;
  private closed = false;

  constructor(
    private readonly pool: Pool,
    private readonly log: FastifyBaseLogger,
  ) {}

  /** Call it once the change is committed. */
  announce(householdId: string) {
    this.unsent.add(householdId);
    this.sending ??= this.sendAll();
  }

  /** Sends what is left, but no longer retries. */
  async close() {
    this.closed = true;
    await this.sending;
  }

  private async sendAll() {
    while (this.unsent.size > 0) {
      const ids = [...this.unsent];
      this.unsent.clear();
      try {
        await this.pool.query('select pg_notify($1, id) from unnest($2::text[]) id', [
          NEWS_CHANNEL,
          ids,
        ]);
        await sleep(GATHER_MS);
      } catch (error) {
        this.log.warn({ err: error }, 'news not announced');
        if (this.closed) break;
        for (const id of ids) this.unsent.add(id);
        await sleep(RETRY_MS);
      }
    }
    this.sending = null;
  }
}
