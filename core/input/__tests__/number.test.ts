import fc from 'fast-check';
import { expect, test } from 'vitest';
import { readNumber } from '../number';
import { readPercent } from '../percent';

const RUNS = { seed: 20270108, numRuns: 3000 };

test('a number reads back as its locale prints it', () => {
  const locales = fc.constantFrom(['en-US', '.'], ['de-DE', ','], ['fr-FR', ','], ['de-CH', '.']);
  const property = fc.property(fc.nat(99_999_999), locales, (thousandths, [locale, mark]) => {
    const value = thousandths / 1000;
    expect(readNumber(value.toLocaleString(locale), mark)).toBe(value);
  });
  fc.assert(property, RUNS);
});

test('any text gives a finite number that is not negative, or none', () => {
  const unit = fc.constantFrom(..."0123456789.,'/ -e½⅓٤");
  const property = fc.property(fc.string({ unit }), fc.constantFrom('.', ','), (typed, mark) => {
    const value = readNumber(typed, mark) ?? 0;
    expect(Number.isFinite(value) && value >= 0).toBe(true);
  });
  fc.assert(property, RUNS);
});

test.each([
  ['27', 27],
  ['3,3 %', 3.3],
  ['0.300', 0.3],
  ['101', null],
  ['%', null],
])('%j as a percentage is %s', (typed, percent) => expect(readPercent(typed)).toBe(percent));
