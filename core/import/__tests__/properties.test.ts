import fc from 'fast-check';
import { expect, it } from 'vitest';
import { textOf } from '../../export/__tests__/textOf';
import { weightsCsv } from '../../export/tables';
import { weightEntry } from '../../model/entry';
import { text } from '../../model/fields';
import { fixture, MISO, NOW, petOf, read, TOFU } from './reading';

const seed = 20270108;
const AWKWARD = [...',;|"\'=+-@\t\r\n 4.', '\r\n', '35', 'kg', 'Date', 'Miso', '2024-10-13', '🐈'];
const typed = (max) =>
  fc
    .string({
      unit: fc.oneof(fc.constantFrom(...AWKWARD), fc.string({ unit: 'binary', maxLength: 1 })),
    })
    .map((any) => text(max).safeParse(any).data ?? null);

const weights = fc.array(
  fc.record({
    at: fc
      .date({ min: new Date('1980-01-02'), max: new Date(NOW), noInvalidDate: true })
      .map((date) => date.toISOString()),
    kg: fc.oneof(
      fc.integer({ min: 1, max: 120 }),
      fc.integer({ min: 300, max: 120_000 }).map((grams) => grams / 1000),
    ),
    note: typed(280),
  }),
  { minLength: 1 },
);

it('gives back every weight, time and note of an export, for the same pet or a new one', () => {
  const household = fc.record({
    name: typed(30).filter(Boolean),
    displayName: typed(30),
    units: fc.constantFrom('kg', 'lb'),
    isNewPet: fc.boolean(),
  });
  const zone = fc.constantFrom('UTC', 'America/New_York', 'Asia/Kathmandu', 'Pacific/Kiritimati');
  const property = fc.property(weights, household, zone, zone, (held, home, from, timeZone) => {
    const { name, displayName, units, isNewPet } = home;
    held.sort((a, b) => a.at.localeCompare(b.at));
    const file = { ...petOf(name), weights: held.map((one) => ({ ...one, userId: 'ann' })) };
    const members = [{ userId: 'ann', displayName }];
    const csv = textOf(
      weightsCsv({ user: { units }, household: { timeZone: from, members }, files: { file } }),
    );

    const options = { open: [petOf(isNewPet ? 'Newcomer' : name)], timeZone };
    const { question } = read(csv, options);
    expect(question?.topic).toBe(isNewPet ? 'pet' : undefined);
    const back = read(csv, { ...options, answers: { [question?.key]: 'Newcomer' } });
    expect([back.weights, back.skipped]).toEqual([held, []]);
  });
  fc.assert(property, { seed, numRuns: 200 });
});

it('meets any text with a reason, a question, or weights that can be saved', () => {
  const names = ['german', 'no-header', 'two-cats', 'plain', 'litter-box', 'scale-app'];
  const scraps = fc.oneof(fc.constantFrom(...AWKWARD, '\0', '\ud800', '99', '/'), fc.string());
  const damaged = fc
    .tuple(fc.constantFrom(...names.map(fixture)), fc.array(fc.tuple(fc.nat(), fc.nat(4), scraps)))
    .map(([whole, edits]) =>
      edits.reduce((before, [where, cut, scrap]) => {
        const at = where % before.length;
        return before.slice(0, at) + scrap + before.slice(at + cut);
      }, whole),
    );
  const anyText = fc.oneof(
    fc.string({ unit: 'binary' }),
    fc.string({ unit: scraps }),
    damaged,
    damaged,
  );
  const saved = weightEntry.pick({ at: true, kg: true, note: true });

  const property = fc.property(anyText, fc.nat(), (any, pick) => {
    const options = { open: [MISO, TOFU], answers: {} };
    let result = read(any, options);
    while (result.question) {
      const { key, options: offered } = result.question;
      expect(options.answers).not.toHaveProperty([key]);
      options.answers[key] = offered[pick % offered.length];
      result = read(any, options);
    }
    if (result.fault) return;
    for (const weight of result.weights) expect(saved.parse(weight)).toEqual(weight);
    const counts = [
      ...result.imports.map((one) => one.readings),
      ...result.skipped.map(({ rows }) => rows.length),
    ];
    expect(counts.reduce((a, b) => a + b, 0)).toBeGreaterThanOrEqual(result.table.rows.length);
  });
  fc.assert(property, { seed, numRuns: 1000 });
});
