import { describe, expect, test } from 'vitest';
import { dogOnADiet, homeWith, refusedWith, thrownBy } from '../../__tests__/home';
import { goalBasis } from '../../rules/plans';
import { courseBackToGoal, driftOf, driftOffer } from '../../alerts/drift';
import { adultScore, goalToReplan, progressOf } from '../standing';

test('a plan with a goal is fixed as the weight moves', () => {
  const home = dogOnADiet();
  const { plan } = home;
  home.weighWeekly(20.2, 19, 18);
  expect(home.plan).toBe(plan);
});

test('progress counts from the start of the diet, through a change of goal', () => {
  const home = dogOnADiet();
  home.weighWeekly(18.5);
  home.setGoal(17);
  expect(progressOf(home.file)).toEqual({ startKg: 20, currentKg: 18.5, goalKg: 17, share: 0.5 });
});

describe('reaching the goal', () => {
  test('after a loss gives the last budget and a tenth', () => {
    const home = dogOnADiet();
    home.weighWeekly(16.1, 16);
    const held = { status: 'reached', direction: 'maintain', goalWeightKg: 16, dailyKcal: 615 };
    expect(home.plan).toMatchObject(held);
  });

  test('after a gain gives the maintenance formula', () => {
    const home = homeWith({ range: [25, 36] }, 20);
    home.score(2);
    home.weighWeekly(25.2);
    expect(home.plan).toMatchObject({ status: 'reached', dailyKcal: 1250 });
  });

  test('an ideal score after a diet brings no jump to the formula', () => {
    const home = dogOnADiet();
    home.weighWeekly(16.5);
    home.score(5);
    expect(home.plan).toMatchObject({ direction: 'maintain', dailyKcal: 615 });
  });

  test('is not judged on a weight dated before the plan', () => {
    const home = dogOnADiet();
    home.log({ kind: 'weight', kg: 15, at: '2025-01-01T09:00:00Z' });
    expect(home.plan.direction).toBe('lose');
  });

  test.each([
    ['corrected', (home, slip) => home.log({ ...slip, kg: 19.9 })],
    ['deleted', (home, slip) => home.remove('weights', slip.id)],
  ])('is undone when the weight behind it is %s', (_, mend) => {
    const home = dogOnADiet();
    mend(home, home.weighWeekly(15.9)[0]);
    expect(home.plan).toMatchObject({ reason: 'correction', direction: 'lose', dailyKcal: 560 });
    expect(progressOf(home.file).startKg).toBe(20);
  });

  test('stands when that weight is deleted but a later one bears it out', () => {
    const home = dogOnADiet();
    home.remove('weights', home.weighWeekly(16, 15.9, 16.2)[0].id);
    expect(home.plan).toMatchObject({ status: 'reached', dailyKcal: 615 });
  });
});

describe('drift', () => {
  test.each([
    [[16.5, 16.6, 16.7], 555],
    [[15.5, 15.4, 15.3], 675],
  ])('readings of %j after the goal offer %s kcal, once', (kgs, dailyKcal) => {
    const home = dogOnADiet();
    home.weighWeekly(16, ...kgs);
    const offer = { type: 'correctDrift', petId: home.petId, planVersion: home.plan.version };
    home.send(offer);
    expect(home.plan).toMatchObject({ reason: 'drift', dailyKcal });
    expect(thrownBy(() => home.send(offer))).toMatchObject(refusedWith('plan_changed'));
  });

  test("the diet's own readings are not taken for regain", () => {
    const home = dogOnADiet();
    home.weighWeekly(19, 18, 17, 16, 16.1, 16, 16.1);
    expect(driftOffer(home.file)).toBeNull();
  });
});

describe('a first weight typed as 65 for 6.5', () => {
  const mistyped = () => {
    const home = homeWith({ species: 'cat', breedId: 'cat-domestic-shorthair' }, 65);
    home.score(8);
    return { home, slip: home.file.weights[0] };
  };
  const rightPlan = { direction: 'lose', goalWeightKg: 5, dailyKcal: 185 };

  test('is mended by correcting it, with no new assessment', () => {
    const { home, slip } = mistyped();
    home.log({ ...slip, kg: 6.5 });
    expect(home.plan).toMatchObject(rightPlan);
    expect(home.ledger.household.assessmentsUsed).toBe(1);
  });

  test('is mended by deleting it and weighing again, in either order', () => {
    const first = mistyped();
    first.home.remove('weights', first.slip.id);
    first.home.weigh(6.5);
    expect(first.home.plan).toMatchObject(rightPlan);

    const second = mistyped();
    second.home.weigh(6.5);
    second.home.remove('weights', second.slip.id);
    expect(second.home.plan).toMatchObject(rightPlan);
  });

  test('stops being fed for as soon as the true weight is logged', () => {
    const { home } = mistyped();
    home.weigh(6.5);
    expect(home.plan.dailyKcal).toBe(340);
  });
});

describe('a wobble of the scale', () => {
  test.each([29.9, 30.1])('to %s kg starts no diet or gain when the goal is saved again', (kg) => {
    const home = homeWith({ range: [25, 36], neutered: false }, 30);
    home.score(5);
    home.weighWeekly(kg);
    home.editPet({ neutered: true });
    home.setGoal(goalToReplan(home.plan, home.file.pet, adultScore(home.file, 'UTC')));
    expect(home.plan).toMatchObject({ direction: 'maintain', dailyKcal: 1435 });
  });

  test('does not end a diet that is nearly there', () => {
    const home = dogOnADiet();
    home.weighWeekly(16.3);
    home.setGoal(16, 1.5);
    expect(home.plan).toMatchObject({ direction: 'lose', dailyKcal: 560 });
  });
});

describe('the weigh-in behind a score', () => {
  test('can be deleted and undone without an old puppy weight taking its place', () => {
    const home = homeWith({ range: [25, 36] }, 39);
    const [scoredAt] = home.file.weights;
    home.log({ kind: 'weight', kg: 12, at: '2025-02-01T09:00:00Z' });
    home.score(7);
    home.remove('weights', scoredAt.id);
    expect(home.plan.direction).not.toBe('lose');
    home.log({ kind: 'weight', kg: 39, at: scoredAt.at });
    expect(home.plan).toMatchObject({ goalWeightKg: 32.5, dailyKcal: 955 });
  });

  test('can be touched up months later without disturbing the plan', () => {
    const home = dogOnADiet();
    home.setGoal(18);
    home.weighWeekly(19, 18, 18.1);
    const { plan } = home;
    home.log({ ...home.file.weights[0], kg: 20.1 });
    expect(home.plan).toBe(plan);
  });

  test('typed as 23 for 32 stops the diet as soon as the true weight is logged', () => {
    const home = homeWith({ range: [25, 36] }, 23);
    home.score(7);
    home.weigh(32);
    expect(home.plan).toMatchObject({ goalWeightKg: null, dailyKcal: 1505 });
  });
});

describe('one wrong reading', () => {
  test('is forgotten once it has its right date', () => {
    const home = dogOnADiet();
    home.setGoal(17);
    home.log({ ...home.weighWeekly(8)[0], at: '2024-06-01T09:00:00Z' });
    expect(home.plan).toMatchObject({ direction: 'lose', goalWeightKg: 17, dailyKcal: 585 });
  });

  test('is forgotten once the next shows it up', () => {
    const home = dogOnADiet();
    home.weighWeekly(15.8, 19.7);
    expect(home.plan).toMatchObject({ direction: 'lose', dailyKcal: 560 });
  });

  test('is no drift', () => {
    const home = dogOnADiet();
    home.weighWeekly(16, 16, 16, 17.6);
    expect(driftOffer(home.file)).toBeNull();
  });
});

test('a pet that overshoots keeps its goal, and is offered more food', () => {
  const home = dogOnADiet();
  home.weighWeekly(13.5, 13.2, 13, 13);
  expect(driftOf(home.file).way).toBe('below');
  home.setGoal(16);
  expect(home.plan).toMatchObject({ direction: 'maintain', goalWeightKg: 16 });
});

test('a short second diet ends without a jump to the formula', () => {
  const home = dogOnADiet();
  home.weighWeekly(16, 16.8);
  home.setGoal(16);
  expect(home.plan.dailyKcal).toBe(560);
  home.weighWeekly(16.2);
  home.score(5);
  expect(home.plan.dailyKcal).toBe(615);
});

test('a corrected breed offers the goal that it gives', () => {
  const home = homeWith({ range: [18, 27] }, 38);
  home.score(7);
  const offered = () => goalToReplan(home.plan, home.file.pet, adultScore(home.file, 'UTC'));
  expect(offered()).toBeNull();
  home.editPet({ customMinKg: 34, customMaxKg: 50 });
  expect(offered()).toBe(34);
});

test('a pet that regains is offered the diet again, though not for one weigh-in', () => {
  const home = dogOnADiet();
  const offered = () => courseBackToGoal(goalBasis(home.file, home.now, 'UTC'), driftOf(home.file));
  home.weighWeekly(16, 16.9, 17.5);
  expect(offered()).toBeNull();
  home.weighWeekly(17.5);
  expect(offered()).toMatchObject({ goalWeightKg: 16, dailyKcal: 560 });
});

test('an imported weight moves no plan at a later edit either', () => {
  const home = dogOnADiet();
  home.pass(150);
  const { petId, now: at, plan } = home;
  const weights = [{ id: petId, at, kg: 16 }];
  home.send({ type: 'importWeights', petId, importId: petId, oneADay: false, weights });
  home.editPet({ name: 'Bix' });
  expect(home.plan).toBe(plan);
  home.weighWeekly(16);
  expect(home.plan.status).toBe('reached');
});
