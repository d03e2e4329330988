import fc from 'fast-check';
import { expect, test } from 'vitest';
import { homeWith } from '../../__tests__/home';
import { Refusal } from '../../api/errors';
import { BREEDS } from '../../breeds/breeds';
import { addDays } from '../../days';
import { plan as planSchema } from '../../model/plan';
import { floorKcal, restingKcal } from '../budget';
import { defaultGoalKg, goalLimitsKg } from '../goal';
import { isGrowing } from '../growth';
import { needsVet } from '../health';
import { heldMilestones } from '../milestones';
import { adultScore } from '../standing';

const kg = fc.integer({ min: 300, max: 120_000 }).map((grams) => grams / 1000);
const score = fc.integer({ min: 1, max: 9 });
const pet = fc
  .record({
    breed: fc.constantFrom(...BREEDS),
    neutered: fc.boolean(),
    activity: fc.constantFrom('low', 'normal', 'high'),
    birthDate: fc.option(fc.nat(1500).map((days) => addDays('2027-01-08', -days))),
  })
  .map(({ breed, ...rest }) => ({ ...rest, species: breed.species, breedId: breed.id }));

const near = (home, percent) =>
  Math.min(120, Math.max(0.3, ((home.file.weights.at(-1)?.kg ?? 10) * percent) / 100));
const percent = fc.integer({ min: 60, max: 140 });
const anyWeight = (home, index) => home.file.weights[index % home.file.weights.length];

const step = fc.oneof(
  score.map((given) => (home) => home.score(given)),
  percent.map((share) => (home) => home.weigh(near(home, share))),
  fc.tuple(percent, score).map(
    ([share, rate]) =>
      (home) =>
        home.setGoal(near(home, share), rate / 3),
  ),
  fc.tuple(fc.nat(), percent).map(
    ([index, share]) =>
      (home) =>
        home.log({ kind: 'weight', ...anyWeight(home, index), kg: near(home, share) }),
  ),
  fc
    .nat()
    .map(
      (index) => (home) =>
        anyWeight(home, index) && home.remove('weights', anyWeight(home, index).id),
    ),
  fc.integer({ min: 95, max: 104 }).map((share) => (home) => home.weighWeekly(near(home, share))),
  fc.nat(200).map((days) => (home) => home.pass(days)),
  fc.constantFrom(
    (home) => home.pause(),
    (home) => home.resume(),
    (home) => home.setHealth() && home.resume(),
    (home) => home.setHealth('ill'),
    (home) => home.setHealth('pregnant', 'unexplainedLoss'),
    (home) => (home.vetKcal = home.setVetKcal(Math.round(restingKcal(near(home, 100)))).dailyKcal),
  ),
);

function expectSafe(home) {
  const { plan, file } = home;
  if (!plan) return expect(file.plans.at(-1).status).toBe('paused');
  expect(planSchema.safeParse(plan).error).toBeUndefined();
  if (plan.working.method === 'vet') return expect(plan.dailyKcal).toBe(home.vetKcal);
  expect(needsVet(file)).toBe(false);
  const { baseKcal, factor, activityFactor, breedFactor, basisKg } = plan.working;
  const floor = floorKcal(plan.goalWeightKg ?? basisKg);
  const unrounded = Math.max(floor, baseKcal * factor * activityFactor * breedFactor);
  expect(Math.abs(plan.dailyKcal - unrounded)).toBeLessThanOrEqual(plan.review ? 5 : 2.5001);
  if (plan.review) expect(plan.dailyKcal).toBeGreaterThanOrEqual(floor);

  const given = adultScore(file, 'UTC')?.score;
  if (given >= 6) expect(plan.direction).not.toBe('gain');
  if (given <= 3) expect(plan.direction).not.toBe('lose');
  if (isGrowing(file.pet, home.today)) expect(plan.direction).toBe('grow');
  if (plan.direction === 'lose') {
    expect(plan.goalWeightKg).toBeLessThan(plan.startWeightKg);
    expect(plan.weeklyRatePct).toBeLessThanOrEqual(file.pet.species === 'cat' ? 1 : 2);
  }
  if (plan.direction === 'gain') expect(plan.goalWeightKg).toBeGreaterThan(plan.startWeightKg);
  const weightIds = file.weights.map(({ id }) => id);
  for (const { weightId } of heldMilestones(file)) expect(weightIds).toContain(weightId);
}

test('no history tells a heavy pet to gain or a thin one to lose, or goes under the floor', () => {
  const property = fc.property(pet, kg, score, fc.array(step), (details, startKg, first, steps) => {
    const home = homeWith(details, startKg, { pro: true });
    for (const take of [() => home.score(first), ...steps]) {
      try {
        take(home);
      } catch (error) {
        if (!(error instanceof Refusal)) throw error;
      }
      expectSafe(home);
    }
    // Once settled, a plan must not make a new version of itself at every write.
    home.editPet({});
    const { length } = home.file.plans;
    home.editPet({});
    expect(home.file.plans).toHaveLength(length);
  });
  fc.assert(property, { seed: 20270108, numRuns: 1000 });
});

test('no goal on offer is more than 15% past own ideal, but for rounding to 0.1 kg', () => {
  const property = fc.property(kg, score, fc.constantFrom(...BREEDS), (weightKg, given, breed) => {
    const rangeKg = { min: breed.idealMinKg, max: breed.idealMaxKg };
    const scored = { weightKg, score: given, rangeKg };
    const idealKg = weightKg / (1 + 0.1 * (given - 5));
    const { min, max } = goalLimitsKg(scored, weightKg);
    expect(min).toBeLessThanOrEqual(defaultGoalKg(scored));
    expect(max).toBeGreaterThanOrEqual(defaultGoalKg(scored));
    if (given > 3) expect(min).toBeGreaterThanOrEqual(idealKg * 0.85 - 0.051);
    if (given < 6) expect(max).toBeLessThanOrEqual(idealKg * 1.15 + 0.051);
  });
  fc.assert(property, { seed: 20270108, numRuns: 5000 });
});
