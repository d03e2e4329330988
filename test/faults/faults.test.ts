// A small run of what `npm run faults` does at full size.
import { expect, it } from 'vitest';
import { runFaults } from './scenario';

it(
  'loses and doubles nothing, and resumes, when the server is killed or cut off from its database',
  { timeout: 180_000 },
  async () => {
    const run = await runFaults({
      households: 8,
      faultsOfEachKind: 2,
      writeEveryMs: 300,
      seed: 1,
    });
    expect(Object.entries(run.problems).filter(([, count]) => count !== 0)).toEqual([]);
    expect(run.faults.map(({ kind }) => kind)).toEqual(['kill', 'cut', 'kill', 'cut']);
    expect(run.storedUnanswered).toBeGreaterThan(0);
    expect(run.deletes).toBeGreaterThan(0);
  },
);
