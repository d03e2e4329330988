import { expect, test } from 'vitest';
import { estimateKcalPer100g } from '../estimate';

const KIBBLE = { protein: 27, fat: 15, fibre: 3.3, ash: 6.5, moisture: 10 };
const POUCH = { protein: 8.5, fat: 4.5, fibre: 0.5, ash: 2, moisture: 82 };

test.each([
  ['dog', KIBBLE, 372],
  ['cat', KIBBLE, 373],
  ['dog', { ...KIBBLE, ash: null }, 369],
  ['cat', POUCH, 82],
  ['cat', { protein: 12, fat: 7, fibre: 1.5, ash: 3, moisture: 78 }, 106],
])('for a %s, %j is about %s kcal in 100 g', (species, analysis, value) => {
  expect(estimateKcalPer100g(analysis, species, 'main')).toEqual({ value });
});

test.each([
  [{ ...KIBBLE, moisture: 80 }, 'overWhole'],
  [{ ...POUCH, moisture: 8.2 }, 'underWhole'],
  [{ protein: 3, fat: 0.2, fibre: 0.1, ash: 1, moisture: 95 }, 'tooThin'],
])('%j is refused as %s', (analysis, reason) => {
  expect(estimateKcalPer100g(analysis, 'cat', 'main').fault.reason).toBe(reason);
});
