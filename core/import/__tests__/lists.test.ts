import { describe, expect, it } from 'vitest';
import { MISO, read, TOFU } from './reading';

describe('a list from a notes app', () => {
  it.each([
    '13 Oct 2024 4.366 kg',
    '- Oct 13, 2024 9 lb 10 oz',
    '• 10/13/2024 9lb 10oz',
    '1. 13th October 2024 = 4366g',
    'Sunday, October 13, 2024—4.366',
    '13. Okt 24: 4 366 g',
    '9 5/8 lbs 10/13/2024',
    'Date Time Weight (kg)\n2024-10-13 8:30 4.366',
  ])('is read from %j', (text) => {
    expect(read(text).days).toEqual(['2024-10-13 4.366']);
  });

  it('may change its form from line to line, and keeps whole notes', () => {
    const { weights, skipped } = read(
      [
        '13/10/2024: 4.35kg',
        '20/10/2024 8:30 pm 4.4 kg after 2 days of "diet',
        '27/10/2024 - 4.42 kg - vet, jabs',
        '28/10/2024 4.41 kg, hungry',
      ].join('\n'),
    );
    expect(skipped).toEqual([]);
    expect(weights).toMatchObject([
      { kg: 4.35, note: null },
      { kg: 4.4, note: 'after 2 days of "diet', at: '2024-10-21T00:30:00.000Z' },
      { kg: 4.42, note: 'vet, jabs' },
      { kg: 4.41, note: 'hungry' },
    ]);
  });

  it.each(['Oct 13 10\nOct 20 10 lb', '13. Okt 4,536 kg\n20. Okt 4,536 kg'])(
    'does not take a weight for a year in %j',
    (text) => {
      const { days } = read(text, { answers: { year: 2026 } });
      expect(days).toEqual(['2026-10-13 4.536', '2026-10-20 4.536']);
    },
  );

  it.each(['Tofu weight\n2024-10-13 5 kg', '2024-10-13 Tofu 5 kg', '2024-10-13: Tofu 5 kg'])(
    'goes to the pet that %j names',
    (text) => {
      const { byPet } = read(text, { open: [MISO, TOFU] });
      expect(byPet).toEqual({ Tofu: ['2024-10-13 5'] });
    },
  );
});

it('keeps the start of a very long line', () => {
  const [{ kg, note }] = read(`2024-10-13 4.35 kg ${'and so on '.repeat(500)}`).weights;
  expect([kg, note.length, note.at(-1)]).toEqual([4.35, 280, '…']);
});

it('reads a vet’s printout', () => {
  const { days } = read(`Oak Animal Hospital
Patient: Miso    DOB: 05/01/2015    Weight: 9.9 lbs

Date          Weight              BCS    Staff
----------    ----------------    ---    -----
10/13/2024    9.60 lb (4.35 kg)   5/9    Dr. Lee
11/10/2024    10.00 lb (4.54 kg)  6/9    KM

Page 1 of 1`);
  expect(days).toEqual(['2024-10-13 4.354', '2024-11-10 4.536']);
});
