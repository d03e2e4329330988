import { expect, test } from 'vitest';
import { notificationOf } from '../reminderContent';

const bodyFor = (names) =>
  notificationOf({
    kind: 'meal',
    meal: 'dinner',
    at: '2027-03-09T18:00:00.000Z',
    pets: names.map((name) => ({ name })),
  }).content.body;

test.each([
  [['Biscuit', 'Zoë 🐈'], 'Biscuit and Zoë 🐈'],
  [['A', 'B', 'C', 'D'], 'A, B, C and D'],
  [['A', 'B', 'C', 'D', 'E'], 'A, B, C and 2 others'],
  [['<b>$&', '$t(common.save)'], '<b>$& and $t(common.save)'],
])('a reminder for %j names %s', (names, said) => {
  expect(bodyFor(names)).toBe(`Has anyone fed ${said}? Tap to check first.`);
});
