import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { dogOnADiet } from '../../__tests__/home';
import { sum } from '../../numbers';
import { dayTotals } from '../dayTotals';
import { feedingGuide, gramsPerDay } from '../guide';
import { nextMeal } from '../meals';
import { gramsIn, kcalIn } from '../portions';
import { byCup, main } from './foods';

describe('the guide', () => {
  test('145 g in two meals is 73 and 72', () => {
    const [ration] = feedingGuide(565, [main({ kcalPer100g: 350 })], 2).rations;
    expect(ration).toMatchObject({ perDay: 145, perMeal: [73, 72] });
  });

  test('a food known only by the cup is served in cups, with no grams made up', () => {
    const [ration] = feedingGuide(560, [byCup(300)], 2).rations;
    expect(ration).toMatchObject({ unit: 'cup', perDay: 1.75, perMeal: [1, 0.75] });
    expect(gramsPerDay(560, [byCup(300)])).toBeNull();
  });

  test('treats get a tenth, or less where the meals were rounded up', () => {
    expect(feedingGuide(560, [main({ kcalPer100g: 350 })], 2).treatKcal).toBe(56);
    expect(feedingGuide(560, [byCup(346)], 2).treatKcal).toBe(40);
  });

  test('a quarter cup at 3,800 kcal a kg and 418 a cup is 27.5 g and 104.5 kcal', () => {
    const food = { ...byCup(418), kcalPer100g: 380 };
    expect(gramsIn(food, { amount: 0.25, unit: 'cup' })).toBeCloseTo(27.5);
    expect(kcalIn(food, { amount: 0.25, unit: 'cup' })).toBe(104.5);
  });

  test.each([
    [1, 29, 0],
    [3, 0, 30],
  ])('%s fixed cans leave %s g of dry food and are %s kcal over', (amount, dry, overKcal) => {
    const wet = main({ serving: { unit: 'can', kcal: 70 }, fixedPerDay: { amount, unit: 'can' } });
    expect(feedingGuide(200, [wet, main({ kcalPer100g: 380 })], 2)).toMatchObject({
      rations: [{ perDay: dry }, { perDay: amount }],
      overKcal,
    });
  });

  test('meals add up to the day, and the day to within 5% of nine tenths of the budget', () => {
    const food = fc.oneof(
      fc.integer({ min: 50, max: 900 }).map((kcalPer100g) => main({ kcalPer100g })),
      fc.integer({ min: 100, max: 600 }).map(byCup),
    );
    const budget = fc.integer({ min: 80, max: 5000 });
    const property = fc.property(
      budget,
      food,
      fc.integer({ min: 1, max: 4 }),
      (kcal, label, meals) => {
        const [{ perDay, perMeal, unit }] = feedingGuide(kcal, [label], meals).rations;
        expect(sum(perMeal)).toBeCloseTo(perDay, 9);
        expect(Math.min(...perMeal)).toBeGreaterThan(0);
        expect(Math.abs(kcalIn(label, { amount: perDay, unit }) / (kcal * 0.9) - 1)).toBeLessThan(
          0.0501,
        );
      },
    );
    fc.assert(property, { seed: 20270108, numRuns: 2000 });
  });
});

describe('the next meal', () => {
  function fedDog() {
    const home = dogOnADiet();
    home.saveFood({ kcalPer100g: 350 });
    const next = () =>
      nextMeal(home.file, dayTotals(home.file, home.today, 'UTC'), home.now, 'UTC');
    return { home, next };
  }

  test('runs from breakfast to dinner to none', () => {
    const { home, next } = fedDog();
    const helpings = [{ portion: { amount: 72, unit: 'g' }, kcal: 252 }];
    expect(next()).toMatchObject({ name: 'breakfast', isDue: true, helpings });
    home.log({ kind: 'meal', kcal: 252, mealNumber: 1 });
    home.log({ kind: 'treat', kcal: 90 });
    expect(next()).toMatchObject({ name: 'dinner', isDue: false, helpings });
    home.log({ kind: 'meal', kcal: 252, mealNumber: 2 });
    expect(next()).toBeNull();
  });

  test('is dinner in the evening, though no breakfast was logged', () => {
    const { home, next } = fedDog();
    home.pass(0.4);
    expect(next()).toMatchObject({ name: 'dinner', helpings: [{ kcal: 252 }] });
    home.log({ kind: 'meal', kcal: 252, mealNumber: 2 });
    expect(next()).toBeNull();
  });

  test('is still offered when four meals become two at midday', () => {
    const { home, next } = fedDog();
    for (const mealNumber of [1, 2]) home.log({ kind: 'meal', kcal: 126, mealNumber });
    expect(next()).toMatchObject({ name: 'dinner', helpings: [{ kcal: 252 }] });
  });

  test("is what remains of the day's food after a large meal", () => {
    const { home, next } = fedDog();
    const meal = home.log({ kind: 'meal', kcal: 420 });
    expect(next().helpings[0].portion.amount).toBe(24);
    home.log({ ...meal, kcal: 600 });
    expect(next()).toBeNull();
  });
});
