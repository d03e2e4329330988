import { expect, test } from 'vitest';
import { heldWeight, readPersonWeight, readWeight } from '../weight';

const held = (unit, ...typed) =>
  heldWeight(...typed.map((text) => readPersonWeight(text, unit).value));

test.each([
  ['kg', '74,6', '70.3', { value: 4.3 }],
  ['kg', '131.2', '126', { value: 5.2 }],
  ['lb', '161.3', '150', { value: 5.126 }],
  ['lb', '160 lb 2 oz', '149 lb 12 oz', { value: 4.706 }],
  ['kg', '70.3', '74.6', { fault: 'notHeavier' }],
  ['kg', '70.4', '70.3', { fault: 'outOfRange' }],
])('in %s, %s less %s', (unit, together, alone, expected) => {
  expect(held(unit, together, alone)).toEqual(expected);
});

test.each(['4.3', '703', '11.4'])('%s kg is nobody who could hold a pet', (typed) => {
  expect(readPersonWeight(typed, 'kg')).toEqual({ fault: { reason: 'outOfRange' } });
});

test.each([
  ['lb 14 oz', { value: 0.397 }],
  ['10.5 lb 6 oz', { fault: { reason: 'badOunces' } }],
  ['10 lb 16', { fault: { reason: 'badOunces' } }],
])('ounces in %s', (typed, expected) => {
  expect(readWeight(typed, 'lb')).toEqual(expected);
});
