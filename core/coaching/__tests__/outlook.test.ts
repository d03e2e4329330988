import { describe, expect, test } from 'vitest';
import { dogOnADiet, homeWith } from '../../__tests__/home';
import { chartGeometry } from '../../weights/chart';
import { modelledOf } from '../../weights/modelled';
import { isGrowing } from '../growth';
import { growthCurveOf } from '../growthCurve';
import { outlookOf } from '../outlook';
import { firstAdultIndex, hasOutgrownGain } from '../standing';

const outlookIn = (home, adapts = false) => outlookOf(home.file, home.today, adapts);

function weighed(home, ...kgs) {
  home.weighWeekly(...kgs);
  return home;
}

function catOnADiet() {
  const home = homeWith({ species: 'cat', range: [3.5, 5] }, 6.5);
  home.score(8);
  return home;
}

function chartOf(home, range = 'all') {
  const { file, today } = home;
  return chartGeometry({
    weights: file.weights,
    first: 0,
    firstAdult: firstAdultIndex(file),
    goalKg: home.plan.goalWeightKg,
    bandKg: null,
    modelled: modelledOf(file, outlookIn(home)?.forecast, { range, today, timeZone: 'UTC' }),
    unit: 'kg',
    plot: { left: 0, right: 300, top: 0, bottom: 200 },
  });
}

test.each([
  [[], 'tooEarly'],
  [[20], 'tooEarly'],
  [[20.6], 'tooEarly'],
  [[19.8, 19.6], 'tooEarly'],
  [[19.8, 19.6, 19.4], 'onPace'],
  [[19.9, 19.4, 19.6, 19.1, 19.2, 18.7], 'onPace'],
  [[20, 20, 20], 'tooEarly'],
  [[20, 20, 20, 20], 'stalled'],
  [[20.4, 20.8], 'slow'],
  [[20, 20.1, 20, 20.1, 20], 'slow'],
  [[19.8, 19.6, ...Array(8).fill(19.4)], 'stalled'],
  [[19.4, 18.8, 18.2], 'fast'],
  [[19.8, 19.6, 19.4, 17], 'unconfirmed'],
])('a dog of 20 kg on a diet, after %j, is %s', (kgs, state) => {
  expect(outlookIn(weighed(dogOnADiet(), ...kgs)).state).toBe(state);
});

test("a cat's pace takes longer to show", () => {
  const home = weighed(catOnADiet(), 6.5, 6.4, 6.4, 6.4);
  expect(outlookIn(home).state).toBe('tooEarly');
  expect(outlookIn(weighed(home, 6.3, 6.3)).state).toBe('onPace');
});

test('a pace from weeks ago is not told as news', () => {
  const home = weighed(dogOnADiet(), 19.8, 19.6, 19.4);
  home.pass(40);
  expect(outlookIn(home)).toEqual({ state: 'outOfDate' });
});

test.each([
  [[5, 5.1, 5, 4.9], 'steady'],
  [[5, 5.1, 5, 4.7], 'unconfirmed'],
  [[4.9, 4.9, 4.8, 4.8], undefined],
])('a cat of 5 kg on no diet, after %j, is %s', (kgs, state) => {
  expect(outlookIn(weighed(homeWith({ species: 'cat' }, 5), ...kgs))?.state).toBe(state);
});

describe('the forecast', () => {
  test('of a dog that keeps exactly to its plan is the planned date', () => {
    const home = weighed(dogOnADiet(), ...[1, 2, 3, 4, 5].map((week) => 20 * 0.99 ** week));
    expect(outlookIn(home).forecast.arrivesAt.slice(0, 10)).toBe(home.plan.goalDate);
  });

  test('of a slow dog is later than planned, and less so if its plan adapts', () => {
    const home = weighed(dogOnADiet(), 19.8, 19.8, 19.4, 19.5, 19.2, 19.2, 18.8, 18.9);
    const [fixed, adapting] = [false, true].map((adapts) => outlookIn(home, adapts).forecast);
    expect(adapting.arrivesAt > home.plan.goalDate).toBe(true);
    expect(fixed.arrivesAt > adapting.arrivesAt).toBe(true);

    const { points, likely, plannedX, goalY } = chartOf(home);
    expect(likely[0].x).toBe(points.at(-1).x);
    expect(likely.at(-1)).toEqual({ x: 300, y: goalY });
    expect(plannedX).toBeGreaterThan(likely[0].x);
    expect(chartOf(home, '1M').plannedX).toBeNull();
  });

  test('names no date for a weight that is not moving, and is not drawn too early', () => {
    const home = weighed(dogOnADiet(), 20);
    expect(chartOf(home)).toMatchObject({ likely: [], plannedX: null });
    expect(outlookIn(weighed(home, 20, 20.1, 20, 20)).forecast.arrivesAt).toBeNull();
  });
});

describe('a puppy of three months that will weigh 30 kg', () => {
  const puppy = () => homeWith({ birthDate: '2026-10-08', range: [27, 33] }, 10);

  test('is told how fast it grows, or that it should', () => {
    expect(outlookIn(weighed(puppy(), 11, 12)).weeklyKg).toBeCloseTo(1);
    expect(outlookIn(weighed(puppy(), 10, 9.9))).toEqual({ state: 'notGrowing' });
  });

  test('lies within the typical range, which ends at the adult one', () => {
    const { typicalKgAt } = growthCurveOf(puppy().file.pet);
    expect(typicalKgAt('2027-01-08')).toSatisfy(({ min, max }) => min < 10 && max > 10);
    expect(typicalKgAt('2028-06-01').max).toBeCloseTo(33, 1);
  });

  test('has a chart by age, up to adulthood, whose line does not trail it', () => {
    const { points, ageTicks, goalY } = chartOf(weighed(puppy(), 11, 12, 13));
    expect(points.map(({ trendY }) => trendY)).toEqual(points.map(({ y }) => y));
    expect(ageTicks.map(({ months }) => months)).toEqual([4, 6, 8, 10, 12]);
    expect(goalY).toBeNull();
  });
});

test("a kitten's last months of growth raise no doubt once it is an adult", () => {
  const home = homeWith({ species: 'cat', range: [3.5, 5], birthDate: '2026-04-20' }, 3.7);
  for (const kg of [3.9, 4.1, 4.3]) {
    home.pass(30);
    home.weigh(kg);
  }
  home.pass(14);
  expect(isGrowing(home.file.pet, home.today)).toBe(false);
  expect(outlookIn(home)).toBeNull();
  home.weigh(4.4);
  expect(outlookIn(home)?.state).not.toBe('unconfirmed');
});

test("a gain's fixed budget is outgrown on the way, and saving the goal again mends it", () => {
  const home = homeWith({ range: [10, 25] }, 13.2);
  home.score(2);
  home.pass(60);
  home.weigh(14.3);
  expect(hasOutgrownGain(home.file, home.plan)).toBe(false);
  home.pass(60);
  home.weigh(15.4);
  expect(hasOutgrownGain(home.file, home.plan)).toBe(true);
  home.send({ type: 'setGoal', petId: home.petId, goalWeightKg: home.plan.goalWeightKg });
  expect(hasOutgrownGain(home.file, home.plan)).toBe(false);
});
