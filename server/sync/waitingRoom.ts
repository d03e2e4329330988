// Where this process's pulls wait for news, holding no database connection.
import { EventEmitter } from 'node:events';
import type { ServerResponse } from 'node:http';

/** The reply being waited on, which closes if the device hangs up. */
export type Connection = Pick<ServerResponse, 'once' | 'off' | 'closed'>;

interface Wait<Found> {
  householdId: string;
  look: () => Promise<Found>;
  until: (found: Found) => boolean;
  seconds: number;
  connection: Connection;
}

export class WaitingRoom {
  /** Each event is named by a household's id. */
  private readonly bells = new EventEmitter().setMaxListeners(0);
  private closed = false;

  /** Looks now, on each wake-up and when the time is over, and returns what it last found. */
  async wait<Found>({ householdId, look, until, seconds, connection }: Wait<Found>) {
    const deadline = performance.now() + seconds * 1000;
    for (;;) {
      const msLeft = Math.ceil(deadline - performance.now());
      let wake: () => void = () => undefined;
      const woken = new Promise<void>((resolve) => (wake = resolve));
      const timer = setTimeout(wake, Math.max(0, msLeft) + 1);
      // Listening starts before looking, so news cannot fall between the two.
      this.bells.once(householdId, wake);
      connection.once('close', wake);
      try {
        const found = await look();
        if (until(found) || msLeft <= 0 || this.closed || connection.closed) return found;
        await woken;
      } finally {
        clearTimeout(timer);
        this.bells.off(householdId, wake);
        connection.off('close', wake);
      }
    }
  }

  wake(householdId: string) {
    this.bells.emit(householdId);
  }

  wakeAll() {
    for (const householdId of this.bells.eventNames()) this.bells.emit(householdId);
  }

  /** Ends every wait, now and from now on. */
  close() {
    this.closed = true;
    this.wakeAll();
  }
}
