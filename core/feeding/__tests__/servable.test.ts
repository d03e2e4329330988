// Portions as someone with a measuring cup and a can would judge them.
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { portion } from '../../model/food';
import { sum } from '../../numbers';
import { feedingGuide, helpingOf } from '../guide';
import { kcalIn, servingsIn, unitsOf } from '../portions';
import { byCan, byCup, cansADay, dry, main } from './foods';

const mealsOf = (kcal, foods, meals) =>
  feedingGuide(kcal, foods, meals).rations.map(({ perMeal }) => perMeal);

describe('a set amount', () => {
  test.each([
    [1, 2, [1 / 2, 1 / 2]],
    [1, 3, [1 / 3, 1 / 3, 1 / 3]],
    [2, 3, [2 / 3, 2 / 3, 2 / 3]],
    [1 / 2, 4, [1 / 4, 0, 1 / 4, 0]],
    [3 / 4, 2, [1 / 2, 1 / 4]],
    [0.67, 2, [1 / 3, 1 / 3]],
    [0.4, 2, [0.2, 0.2]],
  ])('of %s cans in %s meals is %j', (amount, meals, expected) => {
    expect(mealsOf(250, [cansADay(amount), dry], meals)[1]).toEqual(expected);
  });

  test('is made up with more dry food in the meals that have none of it', () => {
    expect(mealsOf(200, [cansADay(1 / 2), dry], 4)[0]).toEqual([8, 11, 8, 11]);
  });

  test('leaves no meal empty when it is all there is', () => {
    const weighed = cansADay(1 / 2, 400, { kcalPer100g: 100 });
    const [ration] = feedingGuide(220, [weighed], 4).rations;
    expect(ration).toMatchObject({ unit: 'g', perMeal: [50, 50, 50, 50] });
    expect(mealsOf(220, [cansADay(1 / 2, 400)], 4)).toEqual([[1 / 8, 1 / 8, 1 / 8, 1 / 8]]);
  });

  test.each([
    [[cansADay(1)], 110],
    [[cansADay(2.5)], 0],
    [[cansADay(1), dry], 0],
    [[cansADay(1), { ...dry, onMenu: false }], 110],
  ])('says when it falls well short (%#)', (foods, shortKcal) => {
    expect(feedingGuide(200, foods, 2).shortKcal).toBe(shortKcal);
  });

  test('of one 70 kcal can shared by two cats, with 10 g each at 380, is 73 kcal each', () => {
    const [kibble, wet] = feedingGuide(200, [cansADay(1 / 2), dry], 1).rations;
    expect(helpingOf(wet, wet.perDay).kcal + helpingOf(kibble, 10).kcal).toBe(73);
  });
});

describe('the food that fills the day', () => {
  test.each([
    [530, byCup(360), 2, [2 / 3, 2 / 3]],
    [400, byCup(360), 3, [1 / 3, 1 / 3, 1 / 3]],
    [185, byCup(440), 2, [1 / 4, 1 / 8]],
    [200, byCan(180), 3, [1 / 3, 1 / 3, 1 / 3]],
    [170, byCan(180), 2, [1 / 2, 1 / 3]],
    [235, byCan(70), 2, [1.5, 1.5]],
  ])('comes in the marks of a kitchen (%#)', (kcal, food, meals, expected) => {
    expect(mealsOf(kcal, [food], meals)).toEqual([expected]);
  });

  test.each([
    [byCan(77, { kcalPer100g: 94 }), 'can'],
    [byCan(77, { kcalPer100g: 94, serveIn: 'g' }), 'g'],
    [byCup(418, { kcalPer100g: 380 }), 'g'],
    [byCup(418, { kcalPer100g: 380, serveIn: 'cup' }), 'cup'],
  ])('is served in its usual unit, or the one chosen (%#)', (food, unit) => {
    expect(unitsOf(food)[0]).toBe(unit);
    expect(feedingGuide(250, [food], 2).rations[0].unit).toBe(unit);
  });

  test('is also told in cups when it is weighed', () => {
    const food = byCup(418, { kcalPer100g: 380 });
    expect(servingsIn(food, { amount: 37, unit: 'g' })).toEqual({ amount: 1 / 3, unit: 'cup' });
  });
});

describe('any menu', () => {
  const filler = fc.oneof(
    fc.integer({ min: 50, max: 650 }).map((kcalPer100g) => main({ kcalPer100g })),
    fc.integer({ min: 200, max: 600 }).map((kcal) => byCup(kcal)),
    fc.integer({ min: 40, max: 500 }).map((kcal) => byCan(kcal)),
    fc.integer({ min: 40, max: 500 }).map((kcal) => byCan(kcal, { kcalPer100g: 95 })),
  );
  const wet = fc
    .tuple(fc.constantFrom(1 / 4, 1 / 3, 1 / 2, 1, 1.5, 2), fc.integer({ min: 40, max: 400 }))
    .map(([amount, kcal]) => cansADay(amount, kcal));
  const menus = fc.record({
    kcal: fc.oneof(fc.integer({ min: 100, max: 400 }), fc.integer({ min: 100, max: 3000 })),
    foods: fc.tuple(filler, fc.array(wet, { maxLength: 2 })).map((foods) => foods.flat()),
    meals: fc.integer({ min: 1, max: 4 }),
  });
  const holds = (check) => fc.assert(fc.property(menus, check), { seed: 20270108, numRuns: 2000 });
  const dayKcal = ({ rations }) =>
    sum(rations.map(({ food, unit, perDay }) => kcalIn(food, { amount: perDay, unit })));

  test('keeps set amounts, fills every meal, and comes within 5% unless it says it is over', () => {
    holds(({ kcal, foods, meals }) => {
      const guide = feedingGuide(kcal, foods, meals);
      for (const { food, perDay, perMeal } of guide.rations) {
        expect(sum(perMeal)).toBeCloseTo(food.fixedPerDay?.amount ?? perDay, 9);
        expect(Math.min(...perMeal)).toBeGreaterThanOrEqual(0);
      }
      for (let meal = 0; meal < meals; meal++) {
        expect(guide.rations.some(({ perMeal }) => perMeal[meal] > 0)).toBe(true);
      }
      if (guide.overKcal > 0) expect(guide.rations[0].perDay).toBe(0);
      else expect(Math.abs(dayKcal(guide) / (kcal * 0.9) - 1)).toBeLessThan(0.0501);
    });
  });

  test('never gives more food on a budget that is 5% smaller', () => {
    holds(({ kcal, foods, meals }) => {
      const [less, more] = [kcal * 0.95, kcal].map((each) => feedingGuide(each, foods, meals));
      expect(dayKcal(less)).toBeLessThanOrEqual(dayKcal(more) + 1e-6);
    });
  });

  test('gives only amounts that can be logged', () => {
    holds(({ kcal, foods, meals }) => {
      for (const { unit, perMeal } of feedingGuide(kcal, foods, meals).rations) {
        for (const amount of perMeal.filter(Boolean)) {
          expect(portion.safeParse({ amount, unit }).error).toBeUndefined();
        }
      }
    });
  });
});
