import { expect, test } from 'vitest';
import { readAge } from '../age';

test.each([
  ['', 'years', 0],
  ['1,5', 'years', 18],
  ['3', 'months', 3],
  ['13 weeks', 'months', 3],
  ['13 Weeks old', 'years', 3],
  ['2 yrs', 'months', 24],
  ['4mo', 'years', 4],
  ['9 days', 'months', null],
  ['two', 'years', null],
  ['-1', 'years', null],
])('%j typed under %s is %s months', (typed, field, months) => {
  expect(readAge(typed, field)).toBe(months);
});
