// Random histories on three devices all end the same, with nothing lost, doubled or undeleted.
import fc from 'fast-check';
import { expect, it, onTestFinished } from 'vitest';
import { queuePrefix } from '@/data/stored';
import { servers } from '../contract/servers';
import type { Device } from '../support/device';
import { history, play } from './histories/play';
import { memoryWorld, realWorld } from './histories/worlds';

const numRuns = Number(process.env.SYNC_HISTORIES ?? 150);
const seed = Number(process.env.SYNC_SEED ?? 1);
const backend = process.env.SYNC_BACKEND ?? 'memory';
const timeout = 60_000 + numRuns * 5000;

it(`${numRuns} histories converge on the ${backend} backend`, { timeout }, async () => {
  expect(Object.keys(servers)).toContain(backend);
  const server = backend === 'real' ? await servers.real() : null;
  onTestFinished(() => server?.close());

  const converges = fc.asyncProperty(history, async (steps) => {
    const devices: Device[] = [];
    try {
      expect(await play(server ? realWorld(server) : memoryWorld(), steps, devices)).toEqual([]);
      for (const { state, disk, errors } of devices) {
        expect(state.ledger.files).toEqual(devices[0].state.ledger.files);
        const queued = disk.keys(queuePrefix(state.ledger.user.id));
        expect([...state.pending, ...state.failed, ...queued, ...errors]).toEqual([]);
      }
    } finally {
      for (const { client } of devices) client.stop();
    }
  });
  // Real timing does not repeat, so a failure on the real server cannot be shrunk.
  await fc.assert(converges, { numRuns, seed, endOnFailure: !!server });
});
