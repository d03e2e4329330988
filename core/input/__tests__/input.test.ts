import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { shownChange, shownWeight } from '../../units';
import { readAmount } from '../amount';
import { readWeight } from '../weight';

describe('a weight', () => {
  test.each([
    '4,5',
    '4.5 kg',
    ' 4.50 ',
    '4.5KG',
    '4,500',
    '4½',
    '４．５',
    '٤٫٥',
    '4500 g',
    '4,500g',
    '4.5\u00a0kilos',
  ])('%j is 4.5 kg', (typed) => expect(readWeight(typed, 'kg')).toEqual({ value: 4.5 }));

  test.each([
    '10 lb 6 oz',
    '10lbs 6oz',
    '10 lb. 6 oz.',
    '10 pounds, 6 ounces',
    '10lb6',
    '10.375 lbs.',
  ])('%j is 4.706 kg whatever the setting', (typed) =>
    expect(readWeight(typed, 'kg')).toEqual({ value: 4.706 }),
  );

  test('in pounds comes back as typed', () => {
    for (let hundredths = 67; hundredths <= 26_400; hundredths += 7) {
      const pounds = hundredths / 100;
      expect(shownWeight(readWeight(String(pounds), 'lb').value, 'lb')).toBe(pounds);
    }
    expect(shownWeight(readWeight('11.3', 'lb').value, 'lb')).toBe(11.3);
  });

  test('a change agrees with the two weights as shown', () => {
    expect(shownChange(4.004, 4.016, 'kg')).toBe(0.02);
  });

  test('4350 is refused, offering 4.35 kg', () => {
    expect(readWeight('4350', 'kg').fault).toEqual({ reason: 'looksLikeGrams', likelyKg: 4.35 });
  });

  test.each([
    ['', 'empty'],
    ['abc', 'unreadable'],
    ['-3', 'unreadable'],
    ['1e9', 'unreadable'],
    ['4.5.1', 'unreadable'],
    ['4 5', 'unreadable'],
    ['4/5', 'unreadable'],
    ['2 stone', 'unreadable'],
    ['10 lb 20 oz', 'badOunces'],
    ['0.29', 'outOfRange'],
    ['121', 'outOfRange'],
    ['4350 kg', 'outOfRange'],
  ])('%j is refused as %s', (typed, reason) => {
    expect(readWeight(typed, 'kg')).toEqual({ fault: { reason } });
  });
});

describe('an amount', () => {
  test.each([
    ['48 g', 'g', '.', 48],
    ['12,5', 'g', '.', 12.5],
    ['1,250', 'g', '.', 1250],
    ['1,250', 'g', ',', 1.25],
    ['1.250,5', 'g', '.', 1250.5],
    ['1 1/2 cups', 'cup', '.', 1.5],
    ['1¼', 'cup', '.', 1.25],
    ['1.125', 'cup', ',', 1.125],
    ['200 calories', 'kcal', '.', 200],
  ])('%j in %s with the mark %j is %s', (typed, unit, mark, value) => {
    expect(readAmount(typed, unit, mark)).toEqual({ value });
  });

  test.each([
    ['0', 'outOfRange'],
    ['6,000', 'outOfRange'],
    ['2 cups', 'otherUnit'],
    ['1e3', 'unreadable'],
    ['1/0', 'unreadable'],
    ['11/2', 'unreadable'],
  ])('%j in grams is refused as %s', (typed, reason) => {
    expect(readAmount(typed, 'g', '.').fault.reason).toBe(reason);
  });
});

test('any text gives a value in range or a fault', () => {
  const unit = fc.constantFrom(...'0123456789.,/ -e½', 'kg', 'lb', 'oz', 'g', '🐈');
  const property = fc.property(fc.string({ unit }), (typed) => {
    const { value: kg = 1 } = readWeight(typed, 'lb');
    const { value: grams = 1 } = readAmount(typed, 'g', ',');
    expect(kg >= 0.3 && kg <= 120 && grams >= 0.1 && grams <= 5000).toBe(true);
  });
  fc.assert(property, { seed: 20270108, numRuns: 3000 });
});
