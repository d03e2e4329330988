import fc from 'fast-check';
import { expect, test } from 'vitest';
import { dogOnADiet, homeWith } from '../../__tests__/home';
import { kcalIn, mostOf } from '../../feeding/portions';
import { missingFood, petDiet, withoutAScale } from '../feedingSheet';

const treat = (kcal, unit = 'piece') =>
  unit === 'g'
    ? { kind: 'treat', kcalPer100g: kcal, serving: null }
    : { kind: 'treat', kcalPer100g: null, serving: { unit, kcal } };
const dietOf = ({ file, today }) => petDiet(file, today, 'UTC');

test.each([
  [15, 'piece', 3],
  [5.6, 'piece', 10],
  [56, 'piece', 1],
  [57, 'piece', 0.5],
  [113, 'piece', 0],
  [410, 'g', 13],
  [70, 'pouch', 0.75],
])('of a treat with %s kcal by the %s, %s fit 56 kcal', (kcal, unit, amount) => {
  expect(mostOf(treat(kcal, unit), 56)).toEqual({ amount, unit });
});

test('a treat with no energy has no limit', () => {
  expect(mostOf(treat(0), 56)).toBeNull();
});

test('no amount of a treat passes the allowance', () => {
  const unit = fc.constantFrom('g', 'piece', 'cup', 'can');
  fc.assert(
    fc.property(fc.integer({ min: 1, max: 9000 }), unit, fc.nat(400), (tenths, by, allowed) => {
      const food = treat(tenths / 10, by);
      expect(kcalIn(food, mostOf(food, allowed))).toBeLessThan(allowed + 1e-6);
    }),
    { seed: 12 },
  );
});

test('weighed meals are given in cups too, unless one falls between the marks', () => {
  const food = { kcalPer100g: 350, serving: { unit: 'cup', kcal: 300 } };
  const cups = (...perMeal) =>
    withoutAScale({ food, unit: 'g', perMeal }).map((meal) => meal?.amount);
  expect(cups(43, 0, 29)).toEqual([1 / 2, undefined, 1 / 3]);
  expect(cups(43, 10)).toEqual([]);
});

test('treats are counted only once there are meals for them to fit beside', () => {
  expect(dietOf(homeWith({}))).toMatchObject({ plan: null, guide: null });
  const home = dogOnADiet();
  home.saveFood({ name: 'Chew', ...treat(15) });
  home.saveFood({ name: 'Oil', kind: 'supplement', kcalPer100g: 880 });
  expect(dietOf(home)).toMatchObject({ guide: null, treats: [], supplements: [{ name: 'Oil' }] });
  expect(missingFood(dietOf(home))).toBe('main');
  home.saveFood({ kcalPer100g: 350 });
  expect(dietOf(home).treats).toMatchObject([{ food: { name: 'Chew' }, most: { amount: 3 } }]);
  expect(missingFood(dietOf(home))).toBeNull();
});

test("a puppy's amounts are in doubt once its weight is old", () => {
  const home = homeWith({ birthDate: '2026-10-01' }, 6);
  expect(dietOf(home).isOutgrown).toBe(false);
  home.pass(16);
  expect(dietOf(home).isOutgrown).toBe(true);
});
