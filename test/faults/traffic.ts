// Watches the calls that phones make, without changing any.
import { MAX_WAIT_SECONDS } from '@core/api/sync';
import type { Write } from '@core/api/writes';
import type { Backend } from '@/data/backend';

export type Traffic = ReturnType<typeof watchTraffic>;

export function watchTraffic(inner: Backend) {
  const inFlight = { writes: 0, pulls: 0 };
  /** When the try that the server answered was begun, by the write's id. */
  const acknowledged = new Map<string, number>();
  /** Saves followed in their batch by an edit. The server stores only the entry's last form. */
  const overtaken = new Set<string>();
  const counts = { pullsNeverWoken: 0 };

  async function send<Reply>(writes: Write[], reply: Promise<Reply>) {
    const sentAtMs = Date.now();
    inFlight.writes++;
    const receipt = await reply.finally(() => inFlight.writes--);
    for (const { writeId } of writes) acknowledged.set(writeId, sentAtMs);
    return receipt;
  }

  const backend: Backend = {
    ...inner,
    as(token) {
      const signedIn = inner.as(token);
      return {
        ...signedIn,
        write: (write) => send([write], signedIn.write(write)),
        writeEntries(writes) {
          const lastForms = new Map(writes.map((write) => [write.entry.id, write]));
          for (const write of writes) {
            if (lastForms.get(write.entry.id) !== write) overtaken.add(write.writeId);
          }
          return send(writes, signedIn.writeEntries(writes));
        },
        async pull(query, signal) {
          const deadlineMs = Date.now() + MAX_WAIT_SECONDS * 1000;
          inFlight.pulls++;
          const page = await signedIn.pull(query, signal).finally(() => inFlight.pulls--);
          // News also comes when a pull's wait runs out, but that is not a live update.
          const ranOut = query.wait > 0 && Date.now() >= deadlineMs;
          if (ranOut && page.changes.length > 0) counts.pullsNeverWoken++;
          return page;
        },
      };
    },
  };
  return { backend, inFlight, acknowledged, overtaken, counts };
}
