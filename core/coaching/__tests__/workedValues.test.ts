import { describe, expect, test } from 'vitest';
import { dogOnADiet, homeWith, refusedWith, thrownBy } from '../../__tests__/home';
import { bandOf, scoreFromSteps, stepsDisagree } from '../bodyCondition';
import { defaultGoalKg, goalLimitsKg, idealBandKg, isBreedSize } from '../goal';
import { weeksToGoal } from '../pace';

const scored = (weightKg, score, min, max) => ({ weightKg, score, rangeKg: { min, max } });

describe('body condition', () => {
  test('sums of 3 to 9 give their scores', () => {
    const answers = ['111', '112', '122', '222', '223', '332', '333'];
    const scores = answers.map((steps) => scoreFromSteps([...steps].map(Number)));
    expect(scores).toEqual([1, 2, 4, 5, 6, 8, 9]);
  });

  test('1 to 3 is under, 4 and 5 ideal, 6 to 9 over', () => {
    expect([1, 3, 4, 5, 6, 9].map(bandOf).join()).toBe('under,under,ideal,ideal,over,over');
  });

  test('thin beside heavy disagrees', () => {
    expect(stepsDisagree([1, 2, 3])).toBe(true);
    expect(stepsDisagree([3, 3, 2])).toBe(false);
  });
});

describe('goal', () => {
  test.each([
    [20, 8, 16, 18, 16, true],
    [20, 8, 8.2, 13.6, 13.6, true],
    [24, 8, 25, 36, 18.5, false],
    [26.6, 9, 25, 36, 19, false],
    [7.5, 6, 3.5, 5, 6.8, false],
    [20, 2, 25, 36, 25, true],
    [28, 2, 25, 36, 36, false],
    [30, 4, 25, 36, 30, true],
    [40, 5, 25, 36, 40, false],
  ])('%s kg scored %s, range %s to %s: %s kg', (kg, score, min, max, goal, breedSize) => {
    expect(defaultGoalKg(scored(kg, score, min, max))).toBe(goal);
    expect(isBreedSize(scored(kg, score, min, max))).toBe(breedSize);
  });

  test.each([
    ['the range ±10%', scored(20, 8, 16, 18), 20, { min: 14.4, max: 19.8 }],
    ['no gain for a heavy pet', scored(20, 8, 16, 18), 18, { min: 14.4, max: 18 }],
    ['15% past its own ideal', scored(20, 8, 8.2, 13.6), 20, { min: 13.1, max: 14.9 }],
    ['own ideal ±10% for an odd size', scored(24, 8, 25, 36), 24, { min: 16.7, max: 20.3 }],
    ['no loss for a thin pet', scored(20, 2, 25, 36), 23, { min: 23, max: 32.8 }],
  ])('the owner may move it within %s', (_, pet, currentKg, limits) => {
    expect(goalLimitsKg(pet, currentKg)).toEqual(limits);
  });

  test("the chart's band is the range only where that fits the pet", () => {
    expect(idealBandKg(scored(20, 8, 16, 18))).toEqual({ min: 16, max: 18 });
    expect(idealBandKg(scored(26, 8, 25, 36))).toEqual({ min: 18, max: 21 });
    expect(idealBandKg(scored(35.1, 8, 25, 36)).max).toBeCloseTo(28.35);
  });

  test('a wide range is no band for a heavy pet that would enter it far above its goal', () => {
    expect(idealBandKg(scored(37.7, 8, 25, 36)).max).toBeCloseTo(30.45);
    expect(idealBandKg(scored(38.5, 6, 25, 36))).toEqual({ min: 25, max: 36 });
    expect(idealBandKg(scored(20, 2, 25, 36))).toEqual({ min: 25, max: 36 });
  });

  test("saving a goal plans from today's weight and details, and spends no assessment", () => {
    const home = dogOnADiet();
    home.pass(30);
    home.weigh(19);
    home.editPet({ activity: 'high' });
    expect(home.plan.dailyKcal).toBe(560);
    home.setGoal(17, 1.5);
    expect(home.plan).toMatchObject({ reason: 'goal', startWeightKg: 19, dailyKcal: 705 });
    expect(home.ledger.household.assessmentsUsed).toBe(1);
  });

  test('a goal outside the limits is refused', () => {
    const refusal = thrownBy(() => dogOnADiet().setGoal(12));
    expect(refusal).toMatchObject(refusedWith('invalid', 'goalWeightKg'));
  });
});

describe('budget', () => {
  const cat = { species: 'cat', range: [3.5, 4.5] };

  test.each([
    ['a neutered dog losing to 16 kg', {}, 20, 8, 560],
    ['a neutered dog keeping 30 kg', { range: [25, 36] }, 30, 5, 1435],
    [
      'an intact, active cat keeping 4 kg',
      { ...cat, neutered: false, activity: 'high' },
      4,
      5,
      335,
    ],
    ['a neutered dog of 20 kg gaining', { range: [25, 36] }, 20, 2, 1270],
    ['a quiet cat losing to 4.5 kg, on the floor', { ...cat, activity: 'low' }, 6, 8, 175],
    ['a Labrador keeping 30 kg', { breedId: 'dog-labrador-retriever' }, 30, 5, 1365],
  ])('%s', (_, pet, kg, score, dailyKcal) => {
    const home = homeWith(pet, kg);
    home.score(score);
    expect(home.plan.dailyKcal).toBe(dailyKcal);
  });

  test('560 kcal is 144 g of a food with 350 kcal in 100 g', () => {
    const home = dogOnADiet();
    expect(home.plan.gramsPerDay).toBeNull();
    home.saveFood({ kcalPer100g: 350 });
    expect(home.plan).toMatchObject({ gramsPerDay: 144, reason: 'assessment' });
  });

  test('a pet not yet assessed gets the maintenance figure', () => {
    expect(homeWith({}, 30).plan).toMatchObject({ dailyKcal: 1435, goalWeightKg: null });
  });
});

describe('pace', () => {
  test('20 to 16 kg at 1% takes 23 weeks', () => {
    expect(weeksToGoal(20, 16, 1)).toBe(23);
    expect(dogOnADiet().plan).toMatchObject({ weeklyRatePct: 1, goalDate: '2027-06-18' });
  });

  test.each([
    ['cat', 8, undefined, 0.5],
    ['cat', 8, 2, 1],
    ['dog', 8, 0.5, 1],
    ['dog', 8, 3, 2],
    ['dog', 2, undefined, 1],
    ['cat', 2, 5, 2],
  ])('a %s scored %s asking for %s%% gets %s%%', (species, score, asked, given) => {
    const home = homeWith({ species, range: [4, 8] }, 6);
    home.score(score);
    const { goalWeightKg, dailyKcal } = home.plan;
    home.setGoal(goalWeightKg, asked);
    expect(home.plan).toMatchObject({ weeklyRatePct: given, dailyKcal });
  });
});
