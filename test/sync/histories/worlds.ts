// Where a history is played: in memory, where a seed decides everything, or on the real server.
import { randomUUID } from 'node:crypto';
import { setImmediate, setTimeout } from 'node:timers/promises';
import { systemClock, type Clock } from '@/data/ports';
import { PAGE_SIZE, type TestServer } from '../../contract/servers';
import { createMemoryBackend } from '../../memoryBackend';

export interface World {
  server: Omit<TestServer, 'close'>;
  clock: Clock;
  newId: () => string;
  /** Whether steps are so far apart that corrected stamps must fall in their order. */
  hasExactTime: boolean;
  /** Lets the devices get on by some small steps, which may leave them in the middle of a job. */
  run(ticks: number): Promise<void>;
  /** Lets the devices finish with their disks. */
  rest(): Promise<void>;
}

const STEP_MS = 700;

export function memoryWorld(): World {
  const timers = new Set<{ dueMs: number; callback: () => void }>();
  let nowMs = Date.parse('2027-01-08T12:00:00Z');
  let idCount = 0;
  const clock: Clock = {
    nowMs: () => nowMs,
    after(ms, callback) {
      const timer = { dueMs: nowMs + ms, callback };
      timers.add(timer);
      return () => timers.delete(timer);
    },
  };
  // Scrambled, so that nothing can lean on ids sorting in the order that they were made.
  const scrambled = () => (Math.imul(++idCount, 2654435761) >>> 0).toString(16);
  const newId = () => `00000000-0000-4000-8000-${scrambled().padStart(12, '0')}`;

  return {
    server: createMemoryBackend({ clock, newId, pageSize: PAGE_SIZE }),
    clock,
    newId,
    hasExactTime: true,
    async run(ticks) {
      for (let tick = 0; tick < ticks; tick++) await Promise.resolve();
      nowMs += STEP_MS;
      for (const timer of [...timers]) {
        if (timer.dueMs <= nowMs && timers.delete(timer)) timer.callback();
      }
    },
    rest: () => setImmediate(),
  };
}

export const realWorld = (server: TestServer): World => ({
  server,
  clock: systemClock,
  newId: () => randomUUID(),
  hasExactTime: false,
  run: (ticks) => setTimeout(ticks / 8),
  rest: () => setImmediate(),
});
