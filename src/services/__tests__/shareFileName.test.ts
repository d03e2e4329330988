import fc from 'fast-check';
import { expect, test } from 'vitest';
import { safeFileName } from '../shareFileName';

test.each([
  ['Biscuit 2026-03-01', 'Biscuit 2026-03-01.png'],
  ['../Zoë 🐈/<b>', 'Zoë 🐈 b.png'],
  ["Mr. O'Malley [100%] | #1?", "Mr O'Malley 100 1.png"],
  ['たま\n\\C:', 'たま C.png'],
  ['Rex\u202efdp', 'Rexfdp.png'],
  ['../..', 'Tuckwell.png'],
])('%j is shared as %j', (name, shared) => {
  expect(safeFileName(name, 'png')).toBe(shared);
});

test('any text gives one short, visible file name', () => {
  const text = fc.oneof(
    fc.string({ unit: 'binary-ascii' }),
    fc.string({ unit: 'binary', minLength: 80 }),
  );
  fc.assert(
    fc.property(text, (name) => {
      const safe = safeFileName(name, 'pdf');
      expect(safe).toMatch(/^[^./\\:*?"<>|[\]^%#\p{Cc}\p{Cs}]+\.pdf$/u);
      expect(new TextEncoder().encode(safe).length).toBeLessThanOrEqual(255);
    }),
    { seed: 1 },
  );
});
