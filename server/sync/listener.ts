// Keeps one connection listening for announced news, and wakes the pulls that it concerns.
import { once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import type { Services } from '../services';
import { NEWS_CHANNEL } from './announcer';

const RECONNECT_MS = 500;

async function listenUntilCut({ pool, waitingRoom }: Services, signal: AbortSignal) {
  const client = await pool.connect();
  try {
    client.on('notification', ({ payload = '' }) => waitingRoom.wake(payload));
    await client.query(`listen ${NEWS_CHANNEL}`);
    // Whatever was announced while no one listened is lost, so everyone looks again.
    waitingRoom.wakeAll();
    await once(client, 'end', { signal });
  } finally {
    client.release(true);
  }
}

async function keepListening(services: Services, signal: AbortSignal) {
  while (!signal.aborted) {
    await listenUntilCut(services, signal).catch((error: unknown) => {
      if (!signal.aborted) services.log.warn({ err: error }, 'not listening for news');
    });
    await sleep(RECONNECT_MS, undefined, { signal }).catch(() => undefined);
  }
}

/** Returns the function that stops it. */
export function listenForNews(services: Services): () => Promise<void> {
  const stopping = new AbortController();
  const stopped = keepListening(services, stopping.signal);
  return () => {
    stopping.abort();
    return stopped;
  };
}
