import { describe, expect, test } from 'vitest';
import { dogOnADiet, homeWith } from '../../__tests__/home';
import { intakeOf } from '../intake';
import { quickPeriod } from '../period';
import { vetReport } from '../vetReport';

function reportOf({ file, today }, from, to = today, covers = { from, to }) {
  const intake = { ...intakeOf(file.feeds, covers, 'UTC'), covers };
  return vetReport({ file, period: { from, to }, intake, today, timeZone: 'UTC' });
}

function weighWeekly(home, ...kgs) {
  for (const kg of kgs) {
    home.pass(7);
    home.weigh(kg);
  }
  return home;
}

/** Scored 8 on 8 January and fed Old, then scored 5 by a vet on 5 February and fed New. */
function twoChapters() {
  const home = dogOnADiet();
  home.log({ kind: 'meal', foodName: 'Old', kcal: 500 });
  weighWeekly(home, 19.5, 19, 18.5, 18);
  home.score(5);
  home.saveFood({ name: 'New', kcalPer100g: 350 });
  home.log({ kind: 'meal', foodName: 'New', kcal: 700 });
  return weighWeekly(home, 18.1);
}

test('a past period tells of the plan, score and food of its own time', () => {
  expect(reportOf(twoChapters(), '2027-01-01', '2027-01-31')).toMatchObject({
    endsToday: false,
    weight: { first: { kg: 20 }, last: { kg: 18.5 } },
    chart: { goalKg: 16, weights: { length: 4 } },
    scores: [{ score: 8 }],
    plans: [
      { version: 1, eaten: null },
      { version: 2, dailyKcal: 560, eaten: { kcal: 500 } },
    ],
    plannedKcal: 560,
    guide: null,
    lastFed: [{ name: 'Old' }],
  });
});

test('a period opens with the plan and score that stood then, and each version has its own days', () => {
  const home = twoChapters();
  expect(reportOf(home, '2027-02-01')).toMatchObject({
    weights: [{ kg: 18 }, { kg: 18.1 }],
    chart: { first: 4 },
    scores: [
      { score: 8, day: '2027-01-08' },
      { score: 5, steps: null },
    ],
    plans: [
      { version: 2, eaten: null },
      { version: 3, eaten: { kcal: 700 } },
    ],
    guide: { rations: [{ food: { name: 'New' } }] },
  });
  expect(reportOf(home, '2027-01-01')).toMatchObject({
    eaten: { kcal: 600, dayCount: 2 },
    plannedKcal: Math.round((560 + home.plan.dailyKcal) / 2),
  });
});

test('a period with no weights has no figures, but knows the last one before it', () => {
  const home = twoChapters();
  expect(reportOf(home, '2027-01-09', '2027-01-14')).toMatchObject({
    weight: { first: null, last: null, rate: null },
    weightBefore: { kg: 20 },
    eaten: null,
    plannedKcal: null,
  });
  expect(reportOf(home, '2026-01-01', '2026-12-31')).toMatchObject({
    weightBefore: null,
    scores: [],
    plans: [],
  });
});

test('says when intake covers less than the period', () => {
  const home = twoChapters();
  const held = { from: '2027-02-01', to: home.today };
  expect(reportOf(home, '2027-01-01', home.today, held).lacksIntake).toBe(true);
  expect(reportOf(home, '2027-02-01', home.today, held).lacksIntake).toBe(false);
});

describe('the weekly rate', () => {
  const weightOf = (...kgs) => reportOf(weighWeekly(homeWith({}, 20), ...kgs), '2027-01-01').weight;

  test('leads from the first weight to the last', () => {
    const { rate, recentRate } = weightOf(19, 19.602);
    expect(rate.pct).toBeCloseTo(-1, 3);
    expect(recentRate).toBeNull();
  });

  test('shows a recent loss that the average hides', () => {
    const { rate, recentRate } = weightOf(...Array(16).fill(20), 19.6, 19.2, 18.8, 18.4);
    expect(rate.pct).toBeCloseTo(-0.4, 1);
    expect(recentRate.pct).toBeCloseTo(-2.1, 1);
  });

  test('is unknown within a week', () => {
    const home = homeWith({}, 20);
    home.pass(6);
    home.weigh(19.8);
    expect(reportOf(home, '2027-01-01').weight).toMatchObject({ last: { kg: 19.8 }, rate: null });
  });
});

test('a puppy has no ideal band, and its adult plan shows from the day that it grew up', () => {
  const home = homeWith({ birthDate: '2026-02-01' }, 15);
  home.pass(40);
  expect(reportOf(home, '2027-01-01', '2027-01-31')).toMatchObject({
    chart: { goalKg: null, bandKg: null },
    plans: [{ direction: 'grow' }],
  });
  expect(reportOf(home, '2027-01-01')).toMatchObject({
    chart: { bandKg: { min: 16, max: 18 } },
    plans: [{ direction: 'grow' }, { reason: 'grownUp', day: '2027-02-01' }],
  });
});

test("one day's run of estimates is one row", () => {
  const home = homeWith({}, 20);
  for (const kg of [21, 22, 23]) home.weigh(kg);
  home.score(7);
  expect(reportOf(home, '2027-01-01').plans).toMatchObject([
    { firstVersion: 1, version: 4, startWeightKg: 23 },
    { firstVersion: 5, version: 5 },
  ]);
});

test('All begins at the oldest weight, even one from before the pet was added', () => {
  const home = homeWith({}, 20);
  home.log({ kind: 'weight', kg: 20, at: '2024-05-01T08:00:00.000Z' });
  const fromOf = (quick) => quickPeriod(quick, home.file, home.today, 'UTC').from;
  expect(['3M', 'all'].map(fromOf)).toEqual(['2026-10-08', '2024-05-01']);
});
