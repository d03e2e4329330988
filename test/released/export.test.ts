// A file that release 0.3 exported. It must always import whole.
import { readFileSync } from 'node:fs';
import { expect, it } from 'vitest';
import { petOf, read } from '@core/import/__tests__/reading';

it('imports every weight, time and note', () => {
  const { weights, skipped } = read(readFileSync('test/released/weights-0.3.csv', 'utf8'), {
    open: [petOf('Biscuit', 20, { species: 'dog' })],
    now: '2027-04-01T12:00:00.000Z',
  });
  expect(skipped).toEqual([]);
  expect(weights).toEqual([
    {
      at: '2026-07-01T23:30:00.000Z',
      kg: 21.345,
      note: 'Tierärztin said "fine", mostly;\nback in May 🐕',
    },
    { at: '2026-07-02T08:15:30.250Z', kg: 21, note: '=1+1' },
    { at: '2026-12-24T18:00:00.000Z', kg: 20.6, note: '1/2' },
    { at: '2027-03-09T08:00:00.445Z', kg: 20, note: null },
  ]);
});
