import { describe, expect, test } from 'vitest';
import { dogOnADiet, homeWith, refusedWith, thrownBy } from '../../__tests__/home';
import { storyOf } from '../../card/story';
import { chartBandKg } from '../../coaching/standing';
import { addDays } from '../../days';
import { moreFoodOffer } from '../rapidLoss';
import { isWeighInOverdue, nextWeighInDay } from '../weighIns';
import { weightAlerts } from '../weightAlerts';

const NONE = { rapidLoss: null, unplannedLoss: null, drift: null, isFallUnconfirmed: false };
const alertsOf = (home) => weightAlerts(home.file, home.now);
const cat = (kg = 5) => homeWith({ species: 'cat', range: [3.5, 5.5] }, kg);
const feedMore = (home) =>
  home.send({ type: 'slowLoss', petId: home.petId, planVersion: home.file.plans.length });

function weighEvery(days, home, ...kgs) {
  for (const kg of kgs) {
    home.pass(days);
    home.weigh(kg);
  }
}

describe('a loss of 3% a week', () => {
  function wasting(home = dogOnADiet()) {
    home.weighWeekly(19.4, 18.8, 18.2);
    return home;
  }

  test('is flagged once it has lasted, on the free tier, and not after one week', () => {
    const home = dogOnADiet();
    home.weighWeekly(19.4);
    expect(alertsOf(home)).toEqual(NONE);
    home.weighWeekly(18.8, 18.2);
    expect(alertsOf(home).rapidLoss.weeklyChangePct).toBeCloseTo(-3.1, 1);
  });

  test('offers 10% more once, and again only if it goes on for two weeks', () => {
    const home = wasting();
    feedMore(home);
    expect(home.plan).toMatchObject({ reason: 'tooFast', dailyKcal: 615, goalWeightKg: 16 });
    home.weighWeekly(17.7);
    expect(thrownBy(() => feedMore(home))).toMatchObject(refusedWith('plan_changed'));
    home.weighWeekly(17.2);
    expect(moreFoodOffer(home.file).dailyKcal).toBe(675);
  });

  test('is over once the weight has steadied', () => {
    const home = wasting();
    home.weighWeekly(17.6, 17.1, 16.6, 16.6, 16.6, 16.6);
    expect(alertsOf(home)).toEqual(NONE);
  });

  test('keeps its raise through a steeper fall, and once the vet knows', () => {
    const home = homeWith({ species: 'cat', range: [3.5, 5] }, 7);
    home.score(9);
    weighEvery(21, home, 6.3);
    feedMore(home);
    const [, last] = home.weighWeekly(5.7, 5.6);
    home.send({ type: 'explainLoss', petId: home.petId });
    home.log({ ...last, note: 'At the vet' });
    expect(home.plan.reason).toBe('tooFast');
  });

  test('loses its raise if the weight behind it is put right', () => {
    const home = wasting();
    feedMore(home);
    home.log({ ...home.file.weights.at(-1), kg: 19.2 });
    expect(home.plan.dailyKcal).toBe(560);
  });

  test('keeps its raise in a plan that otherwise follows the weight down', () => {
    const home = wasting(homeWith({}, 20));
    feedMore(home);
    home.weighWeekly(18);
    expect(home.plan).toMatchObject({ reason: 'tooFast', dailyKcal: 1085 });
  });

  test("is flagged under a vet's figure, which no offer changes", () => {
    const home = dogOnADiet();
    home.setVetKcal(500);
    expect(alertsOf(wasting(home)).rapidLoss).not.toBeNull();
    expect(moreFoodOffer(home.file)).toBeNull();
  });
});

describe('a loss with no diet', () => {
  function fading() {
    const home = cat();
    weighEvery(30, home, 4.9, 4.8, 4.7, 4.6);
    return home;
  }

  test('is flagged at 5% within six months, and is no achievement', () => {
    const home = fading();
    expect(alertsOf(home).unplannedLoss).toMatchObject({ fromKg: 5, toKg: 4.6 });
    expect(storyOf(home.file, 'UTC').kind).toBe('record');
    expect(home.file.milestones).toEqual([]);
  });

  test('is flagged no later than the 7-entry trend shows it', () => {
    const home = cat();
    home.weighWeekly(5.1, 4.9, 5, 5, 5.1, 4.9, 4.8, 4.7, 4.8, 4.7, 4.8, 4.7, 4.7);
    expect(alertsOf(home).unplannedLoss).not.toBeNull();
  });

  test('is flagged by the trend of a pet that is weighed monthly', () => {
    const home = homeWith({}, 20);
    weighEvery(28, home, ...Array.from({ length: 14 }, (_, month) => 19.8 * 0.991 ** month));
    expect(alertsOf(home).unplannedLoss).not.toBeNull();
  });

  test('is not flagged when it took years, or rests on one reading', () => {
    const [slow, once] = [cat(), cat()];
    weighEvery(90, slow, 4.9, 4.8, 4.7, 4.6);
    once.weighWeekly(5, 5, 5, 4.65);
    expect([alertsOf(slow), alertsOf(once)]).toEqual([NONE, NONE]);
  });

  test('is not what a diet took off', () => {
    const home = dogOnADiet();
    weighEvery(28, home, 19.2, 18.4, 17.6, 16.8, 16, 16, 15.9);
    expect(alertsOf(home)).toEqual(NONE);
  });

  test('is neither hidden nor celebrated by a diet that starts afterwards', () => {
    const home = fading();
    home.score(7);
    weighEvery(28, home, 4.5, 4.4, 4.3);
    expect(home.plan.direction).toBe('lose');
    expect(home.file.milestones).toEqual([]);
    expect(alertsOf(home).unplannedLoss).not.toBeNull();
  });

  test('is closed once explained, and comes back if more is lost', () => {
    const home = fading();
    home.send({ type: 'explainLoss', petId: home.petId });
    expect(alertsOf(home)).toEqual(NONE);
    weighEvery(30, home, 4.6, 4.4, 4.2);
    expect(alertsOf(home).unplannedLoss.fromKg).toBe(4.6);
  });

  test('is not the weight that went with a birth', () => {
    const home = cat();
    home.setHealth('pregnant');
    home.weighWeekly(5.3, 5.6);
    home.setHealth('nursing');
    home.weighWeekly(4.8, 4.7);
    expect(alertsOf(home)).toEqual(NONE);
    home.setHealth();
    home.weighWeekly(4.7, 4.7);
    expect(alertsOf(home)).toEqual(NONE);
  });

  test('is flagged in a pregnancy', () => {
    const home = cat();
    home.setHealth('pregnant');
    home.weighWeekly(4.8, 4.6, 4.4);
    expect(alertsOf(home).unplannedLoss).not.toBeNull();
  });

  test('in one leap asks for a second weight, unless the pet is seldom weighed', () => {
    const [often, seldom] = [7, 30].map((days) => {
      const home = cat();
      weighEvery(days, home, 5, 5, 4.1);
      return home;
    });
    expect(alertsOf(often)).toEqual({ ...NONE, isFallUnconfirmed: true });
    often.weigh(4.1);
    for (const home of [often, seldom]) expect(alertsOf(home).unplannedLoss.toKg).toBe(4.1);
  });

  test("is counted from a puppy's peak, and takes none of its food", () => {
    const home = homeWith({ birthDate: '2026-11-10', range: [25, 36] }, 6);
    home.weighWeekly(7, 8, 9);
    const { dailyKcal } = home.plan;
    home.weighWeekly(8.4, 8.1, 7.8);
    expect(alertsOf(home).unplannedLoss.fromKg).toBe(9);
    expect(home.plan.dailyKcal).toBe(dailyKcal);
  });

  test.each([null, 7])('that an import shows waits for the next weigh-in, at score %s', (score) => {
    const home = cat(4.5);
    home.pass(1);
    const history = [-120, -110, -100].map((days) => ({
      ...home.file.weights[0],
      at: `${addDays(home.today, days)}T09:00:00.000Z`,
      kg: 5,
      importId: home.petId,
      editedAt: home.now,
    }));
    home.file.weights.unshift(...history);
    if (score) home.score(score);
    expect(alertsOf(home)).toEqual(NONE);
    home.weighWeekly(4.5);
    expect(alertsOf(home).unplannedLoss).toMatchObject({ fromKg: 5, toKg: 4.5 });
  });
});

describe('regain after the goal', () => {
  test('is told at 3%', () => {
    const home = dogOnADiet();
    weighEvery(200, home, 16);
    home.weighWeekly(16.5, 16.6, 16.7);
    expect(alertsOf(home).drift).toMatchObject({ way: 'above', goalKg: 16 });
  });

  test('is told no later for a new body check at the goal', () => {
    const home = dogOnADiet();
    weighEvery(200, home, 16);
    home.score(5);
    weighEvery(14, home, 16, 16.1, 16.3, 16.5, 16.6, 16.7, 16.7);
    expect(alertsOf(home).drift).toMatchObject({ way: 'above', goalKg: 16 });
  });

  test('is told as soon as two monthly weigh-ins agree on a large gain', () => {
    const home = homeWith({ species: 'cat', range: [3, 5] }, 4.3);
    home.score(5);
    weighEvery(28, home, 4.3, 4.3, 4.3, 4.3, 4.3, 4.7);
    expect(alertsOf(home).drift).toBeNull();
    home.weighWeekly(4.7);
    expect(alertsOf(home).drift).toEqual({ way: 'above', trendKg: 4.7, goalKg: 4.3 });
  });

  test('is not cut for again within four weeks, nor while the weight heads back', () => {
    const home = dogOnADiet();
    weighEvery(200, home, 16);
    home.weighWeekly(17, 17, 17);
    home.send({ type: 'correctDrift', petId: home.petId, planVersion: home.plan.version });
    home.weighWeekly(17, 17, 17);
    expect(alertsOf(home)).toEqual(NONE);
    home.weighWeekly(17);
    expect(alertsOf(home).drift.way).toBe('above');
    home.weighWeekly(16.9, 16.8);
    expect(alertsOf(home)).toEqual(NONE);
  });

  test('is not a thin dog filling out to its own ideal', () => {
    const home = homeWith({ range: [18, 30] }, 14);
    home.score(2);
    weighEvery(200, home, 18);
    expect(home.plan).toMatchObject({ direction: 'maintain', goalWeightKg: 18 });
    weighEvery(28, home, 19.2, 19.4, 19.6);
    expect(alertsOf(home)).toEqual(NONE);
    weighEvery(28, home, 20.5, 21.5, 22, 22.5, 22.5, 22.5);
    expect(alertsOf(home).drift.way).toBe('above');
  });

  test('is not one filling out after a second, ideal score either', () => {
    const home = homeWith({ range: [10, 25] }, 13.2);
    home.score(2);
    weighEvery(100, home, 15.9);
    home.score(4);
    weighEvery(14, home, 16.4, 16.9, 17.3, 17.4, 17.4);
    expect(alertsOf(home)).toEqual(NONE);
    expect(chartBandKg(home.file, home.today, 'UTC').min).toBeCloseTo(15.9);
  });

  test("is not one step of a small cat's scale", () => {
    const home = homeWith({ species: 'cat', range: [3, 4] }, 3.2);
    home.score(5);
    home.weighWeekly(3.3, 3.3, 3.2);
    expect(alertsOf(home)).toEqual(NONE);
  });
});

test.each([
  ['on a diet', dogOnADiet, 7],
  ['that is growing', () => homeWith({ birthDate: '2026-10-08' }, 6), 7],
  ['with no goal', cat, 28],
])('a pet %s has its own weigh-in day, and is overdue a week later', (_, make, days) => {
  const home = make();
  expect(nextWeighInDay(home.file, home.plan, 'UTC')).toBe(addDays(home.today, days));
  home.pass(days + 6.9);
  expect(isWeighInOverdue(home.file, home.plan, home.now)).toBe(false);
  home.pass(0.2);
  expect(isWeighInOverdue(home.file, home.plan, home.now)).toBe(true);
});
