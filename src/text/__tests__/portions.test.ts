// Amounts as they are shown, and as they are put into a field.
import { expect, test, vi } from 'vitest';
import { readAmount } from '@core/input/amount';
import * as format from '../format';

vi.mock('@/services/locale', () => ({ locale: { tag: 'de-DE', decimalMark: ',' } }));

test.each([
  [1 / 3, 'can', '⅓ can'],
  [0.666667, 'cup', '⅔ cup'],
  [1.5, 'pouch', '1½ pouches'],
  [13 / 12, 'can', '1 1/12 cans'],
  [0, 'cup', '0 cups'],
  [3 / 16, 'cup', '3 tbsp'],
  [3 / 32, 'cup', '1½ tbsp'],
  [17 / 16, 'cup', '1 cup and 1 tbsp'],
  [0.4, 'can', '0,4 can'],
  [27.5, 'g', '27,5 g'],
])('%s %s is shown as %s', (amount, unit, shown) => {
  expect(format.portion({ amount, unit }).replace(/\s/g, ' ')).toBe(shown);
});

test('an amount put into a field reads back the same', () => {
  expect(format.typedAmount({ amount: 0.333333, unit: 'can' })).toBe('⅓');
  for (const unit of ['g', 'cup', 'can']) {
    for (let parts = 40; parts < 1200; parts++) {
      const amount = parts / 384;
      const typed = format.typedAmount({ amount, unit });
      expect(readAmount(typed, unit, ',').value).toBeCloseTo(amount, 9);
    }
  }
});
