import { describe, expect, test } from 'vitest';
import { dogOnADiet, homeWith } from '../../__tests__/home';
import { reviewAdvice } from '../dynamicPlan';
import { progressOf } from '../standing';

const proDog = () => dogOnADiet({ pro: true });
const adviceOf = (home) => reviewAdvice(home.file, 'UTC');
const repeated = (kg, weeks) => Array(weeks).fill(kg);

function proCat() {
  const home = homeWith({ species: 'cat', range: [3.5, 5] }, 6.5, { pro: true });
  home.score(8);
  return home;
}

function thinDog() {
  const home = homeWith({ range: [25, 36] }, 20, { pro: true });
  home.score(2);
  return home;
}

describe('a dog of 20 kg on 560 kcal', () => {
  test.each([
    [20, 530],
    [19.9, 560],
    [19.8, 560],
    [19.6, 560],
    [19.4, 590],
  ])('at %s kg seven days on gets %s kcal', (kg, dailyKcal) => {
    const home = proDog();
    const { version } = home.plan;
    home.weighWeekly(kg);
    expect(home.plan).toMatchObject({ dailyKcal, version: version + Number(dailyKcal !== 560) });
  });

  test.each([
    [6.55, 560],
    [6.7, 530],
  ])('is reviewed by the calendar: %s days after 09:00 gives %s kcal', (days, dailyKcal) => {
    const home = proDog();
    home.pass(days);
    home.weigh(20);
    expect(home.plan.dailyKcal).toBe(dailyKcal);
  });

  test.each([6.7, 7.01, 7.6])('gets 590 kcal at 19.4 kg after %s days', (days) => {
    const home = proDog();
    home.pass(days);
    home.weigh(19.4);
    expect(home.plan.dailyKcal).toBe(590);
  });

  test('keeps its start and goal, and gets a new date and the reason', () => {
    const home = proDog();
    const [weight] = home.weighWeekly(19.4);
    expect(home.plan).toMatchObject({
      reason: 'adjustment',
      startWeightKg: 20,
      goalWeightKg: 16,
      goalDate: '2027-06-04',
      review: { weightId: weight.id, weeklyChangePct: -3 },
    });
  });

  test('changes once for two weigh-ins, and again only on firmer evidence', () => {
    const home = proDog();
    home.weighWeekly(20.1);
    home.weigh(20.1);
    expect(home.plan.dailyKcal).toBe(530);
    home.weighWeekly(20.2);
    expect(home.plan.dailyKcal).toBe(530);
    home.weighWeekly(20.2);
    expect(home.plan.dailyKcal).toBe(505);
  });

  test('is not cut for one high reading in a run that is on pace', () => {
    const home = proDog();
    home.weighWeekly(19.8, 19.6, 19.4, 19.2, 19, 19.3);
    expect(home.plan.dailyKcal).toBe(560);
  });

  test('is judged from the start of its diet, not from an older weigh-in', () => {
    const home = homeWith({}, 20, { pro: true });
    home.pass(28);
    home.score(8);
    home.weighWeekly(19.8);
    expect(home.plan.dailyKcal).toBe(560);
  });

  test('holds its goal on the adjusted budget and a tenth', () => {
    const home = proDog();
    home.weighWeekly(20);
    home.pass(140);
    home.weigh(16);
    expect(home.plan).toMatchObject({ status: 'reached', dailyKcal: 585, review: null });
  });
});

describe('no review starts', () => {
  test('on the free tier', () => {
    const home = dogOnADiet();
    home.weighWeekly(20);
    expect(home.plan.dailyKcal).toBe(560);
  });

  test("once Pro's date has passed", () => {
    const home = proDog();
    home.changeHousehold({ proExpiresAt: '2027-01-16T00:00:00.000Z' });
    home.weighWeekly(20.1, 20.2, 20.3);
    expect(home.plan.dailyKcal).toBe(530);
  });

  test('for a back-dated weight, even the newest', () => {
    const home = proDog();
    home.pass(10);
    home.log({ kind: 'weight', kg: 20.2, at: '2027-01-16T09:00:00Z' });
    expect(home.plan.dailyKcal).toBe(560);
  });

  test('nor is one undone, when an old weight is filled in', () => {
    const home = proDog();
    home.weighWeekly(20);
    home.log({ kind: 'weight', kg: 20.6, at: '2027-01-09T09:00:00Z' });
    expect(home.plan.dailyKcal).toBe(530);
  });
});

test.each([
  [20, 1335],
  [20.2, 1270],
  [20.6, 1205],
])('a gain turns the signs round: %s kg gives %s kcal', (kg, dailyKcal) => {
  const home = thinDog();
  home.weighWeekly(kg);
  expect(home.plan.dailyKcal).toBe(dailyKcal);
});

test('one step of the scale changes nothing for a cat, and a real slide does', () => {
  const home = proCat();
  home.weighWeekly(6.4);
  expect(home.plan.dailyKcal).toBe(185);
  home.weighWeekly(6.2);
  expect(home.plan.dailyKcal).toBe(195);
});

describe('with meals logged on two days of the week', () => {
  function slowOn(kcal) {
    const home = proDog();
    for (const days of [2, 3]) {
      home.pass(days - 1);
      home.log({ kind: 'supplement', kcal: 0 });
      home.pass(1);
      home.log({ kind: 'meal', kcal });
    }
    home.pass(2);
    home.weigh(20);
    return home;
  }

  test('eating well over budget is said, and nothing is cut', () => {
    const home = slowOn(700);
    expect(home.plan.dailyKcal).toBe(560);
    expect(adviceOf(home)).toMatchObject({ outcome: 'overfed', eatenKcal: 700 });
  });

  test('a little over is cut as usual', () => {
    expect(slowOn(590).plan.dailyKcal).toBe(530);
  });
});

describe('the floor', () => {
  test('stops a run of cuts', () => {
    const home = proDog();
    home.weighWeekly(...repeated(20, 30));
    expect(home.plan.dailyKcal).toBe(450);
    expect(adviceOf(home).outcome).toBe('stalled');
  });

  test('is given as the reason that a cat stays as it is, and after eight weeks the vet is', () => {
    const home = proCat();
    const { plan } = home;
    home.weighWeekly(6.6, 6.6, 6.7);
    expect(adviceOf(home).outcome).toBe('atFloor');
    home.weighWeekly(...repeated(6.7, 5));
    expect(adviceOf(home).outcome).toBe('stalled');
    expect(home.plan).toBe(plan);
  });
});

test('three raises with no effect call for the vet, and raises do not run on for ever', () => {
  const home = thinDog();
  home.weighWeekly(19.9, 19.8, 19.7, 19.7);
  expect(home.plan.dailyKcal).toBe(1470);
  expect(adviceOf(home)).toBeNull();
  home.weighWeekly(19.6);
  expect(adviceOf(home).outcome).toBe('raisesFutile');
  home.weighWeekly(...repeated(19.6, 40));
  expect(home.plan.dailyKcal).toBeLessThanOrEqual(1270 * 1.5);
  expect(adviceOf(home).outcome).toBe('raisesFutile');
});

describe('the weigh-in behind an adjustment', () => {
  test.each([
    ['deleted', 560, (home, slip) => home.remove('weights', slip.id)],
    ['put right', 560, (home, slip) => home.log({ ...slip, kg: 19.8 })],
    ['put right the other way', 590, (home, slip) => home.log({ ...slip, kg: 19.4 })],
    ['touched up', 530, (home, slip) => home.log({ ...slip, kg: 20.3 })],
  ])('when %s gives %s kcal', (_, dailyKcal, mend) => {
    const home = proDog();
    mend(home, home.weighWeekly(20.8)[0]);
    expect(home.plan.dailyKcal).toBe(dailyKcal);
    expect(progressOf(home.file).startKg).toBe(20);
  });

  test('changes nothing while it is too far off to believe', () => {
    const home = proDog();
    home.weighWeekly(19.8, 22.6);
    expect(home.plan.dailyKcal).toBe(560);
    home.weigh(22.5);
    expect(home.plan.dailyKcal).toBe(530);
  });

  test('is forgotten when weighing again shows it up', () => {
    const home = proDog();
    home.weighWeekly(19.8, 21.3);
    expect(home.plan.dailyKcal).toBe(530);
    home.weigh(19.6);
    expect(home.plan.dailyKcal).toBe(560);
  });

  test('that arrives days late leaves those days their budget', () => {
    const home = proDog();
    home.pass(11);
    const at = '2027-01-15T09:00:00.000Z';
    const entry = { id: home.petId, petId: home.petId, kind: 'weight', kg: 20, at };
    home.send({ type: 'saveEntry', editedAt: at, entry });
    expect(home.plan).toMatchObject({ dailyKcal: 530, startsAt: home.now });
  });

  test('can be logged again at once, and undone after Pro has ended', () => {
    const home = proDog();
    home.remove('weights', home.weighWeekly(20)[0].id);
    const again = home.weigh(20);
    expect(home.plan.dailyKcal).toBe(530);
    home.changeHousehold({ proActive: false });
    home.remove('weights', again.id);
    expect(home.plan).toMatchObject({ reason: 'correction', dailyKcal: 560 });
  });
});

test('an adjustment outlasts a goal that was reached by a slip', () => {
  const home = proDog();
  home.remove('weights', home.weighWeekly(20, 15.9)[1].id);
  expect(home.plan).toMatchObject({ direction: 'lose', dailyKcal: 530 });
});

describe('a pet that is losing too fast', () => {
  test('after a break in which it regained is raised, and not cut for the regain', () => {
    const home = proDog();
    home.weighWeekly(19.8, 19.6, 19.4, 19.2);
    home.pass(200);
    home.weighWeekly(21, 20.4, 19.8);
    expect(home.file.plans.slice(1).map(({ dailyKcal }) => dailyKcal)).toEqual([560, 590]);
  });

  test('all at once, after months of slow gain, is not cut', () => {
    const home = dogOnADiet();
    home.weighWeekly(...Array.from({ length: 20 }, (_, week) => 20 + week / 10), 21.3);
    home.changeHousehold({ proActive: true });
    home.weighWeekly(20.8);
    expect(home.plan.dailyKcal).toBe(560);
  });

  test('after weeks on pace is raised within three weeks, and told the new pace', () => {
    const home = proDog();
    home.weighWeekly(19.8, 19.6, 19.4, 19.2, 19, 18.8, 18.2, 17.7, 17.1);
    expect(home.plan.dailyKcal).toBe(590);
    expect(home.plan.review.weeklyChangePct).toBeCloseTo(-3, 0);
  });

  test('keeps its raises, and the advice to see a vet, through a new goal', () => {
    const home = proCat();
    home.weighWeekly(6.3, 6.1, 5.9, 5.75, 5.6);
    const { dailyKcal } = home.plan;
    home.setGoal(5.1);
    expect(dailyKcal).toBeGreaterThan(220);
    expect(home.plan).toMatchObject({ goalWeightKg: 5.1, dailyKcal });
    expect(adviceOf(home).outcome).toBe('raisesFutile');
  });
});

test('the household is told what the scale showed, not what the last change should bring', () => {
  const home = thinDog();
  home.weighWeekly(...repeated(20, 6));
  const told = home.file.plans.flatMap(({ review }) => review?.weeklyChangePct ?? []);
  expect(new Set(told)).toEqual(new Set([0]));
  expect(adviceOf(home).outcome).toBe('raisesFutile');
});
