import { describe, expect, it } from 'vitest';
import { dogOnADiet, homeWith, MEMBER, refusedWith, thrownBy } from '../../__tests__/home';
import { driftOffer } from '../../alerts/drift';
import { addDays } from '../../days';
import { dayTotals } from '../../feeding/dayTotals';
import { heldMilestones } from '../milestones';
import { progressOf } from '../standing';

const newest = (home) => home.file.plans.at(-1);

describe('health answers', () => {
  it.each(['pregnant', 'nursing', 'diabetic', 'ill'])('pause the diet of a %s pet', (condition) => {
    const home = dogOnADiet();
    home.pass(1);
    home.setHealth(condition);
    expect(newest(home)).toMatchObject({ status: 'paused', reason: 'health', gramsPerDay: null });
    home.log({ kind: 'meal', kcal: 900 });
    const totals = (days) => dayTotals(home.file, addDays(home.today, days), 'UTC');
    expect(totals(0)).toMatchObject({ budgetKcal: null, eatenKcal: 900 });
    expect(totals(-1)).toMatchObject({ budgetKcal: 560 });
  });

  it('give no plan at all when they come before the first weight', () => {
    const home = homeWith({}, null);
    home.setHealth('pregnant');
    home.weigh(20);
    expect(home.file.plans).toMatchObject([{ status: 'paused' }]);
  });

  it('keep it paused through edits, scores and weigh-ins, and celebrate nothing', () => {
    const home = dogOnADiet({ pro: true });
    home.setHealth('ill');
    home.editPet({ name: 'Bix', conditions: [] });
    home.score(7);
    home.weighWeekly(19, 18, 17, 16);
    expect(home.plan).toBeNull();
    expect(home.file).toMatchObject({ pet: { conditions: ['ill'] }, milestones: [] });
    expect(thrownBy(() => home.setGoal(17))).toMatchObject(refusedWith('plan_paused'));
    expect(thrownBy(home.resume)).toMatchObject(refusedWith('needs_vet'));
  });

  it("pause a puppy's plan, which then does not turn adult by itself", () => {
    const home = homeWith({ birthDate: '2026-02-01' }, 15);
    home.setHealth('ill');
    home.pass(40);
    expect(home.plan).toBeNull();
  });

  it('hold the plan for an unexplained loss only at a score of 1 or 2', () => {
    const [thin, veryThin] = [3, 2].map((score) => {
      const home = homeWith({}, 12);
      home.setHealth('unexplainedLoss');
      home.score(score);
      return home;
    });
    expect(thin.plan).toMatchObject({ direction: 'gain' });
    expect(veryThin.plan).toBeNull();
    expect(veryThin.file.plans.map(({ direction }) => direction)).not.toContain('gain');
  });

  it('are not cleared by an older answer from an offline phone', () => {
    const home = dogOnADiet();
    const { editedAt } = home.setHealth('ill');
    home.setHealth('pregnant');
    home.send({ type: 'setHealth', petId: home.petId, conditions: [], editedAt });
    expect(home.file.pet.conditions).toEqual(['pregnant']);
  });

  it('start no diet by being cleared', () => {
    const home = dogOnADiet();
    home.setHealth('nursing');
    home.setHealth();
    expect(home.plan).toBeNull();
    home.resume();
    expect(home.plan).toMatchObject({ direction: 'lose', dailyKcal: 560 });
  });
});

describe('resuming', () => {
  it('picks up the same goal, pace, adjusted budget, progress and milestones', () => {
    const home = dogOnADiet({ pro: true });
    home.setGoal(17, 1.5);
    home.weighWeekly(20, 19.7, 19.4, 19.2, 18.9);
    const { dailyKcal, working } = home.plan;
    expect(working.method).toBe('adjusted');
    home.pause();
    home.weighWeekly(19.1, 19.2);
    home.resume();
    expect(home.plan).toMatchObject({ dailyKcal, goalWeightKg: 17, weeklyRatePct: 1.5 });
    expect(home.plan.goalDate).toBe(addDays(home.today, 63));
    expect(progressOf(home.file).startKg).toBe(20);

    // The weeks off are no plateau to cut for.
    home.weighWeekly(18.9);
    expect(home.plan.reason).toBe('resumed');
    expect(heldMilestones(home.file)).toMatchObject([{ type: 'first5pct' }]);
  });

  it('celebrates none of the weight that an illness took', () => {
    const home = dogOnADiet();
    home.setHealth('ill');
    home.weighWeekly(19, 17.8);
    home.setHealth();
    home.resume();
    home.weighWeekly(17.6);
    expect(progressOf(home.file).startKg).toBe(17.8);
    expect(home.file.milestones).toEqual([]);
  });

  it('feeds a pet that fell below its goal by the full formula', () => {
    const home = dogOnADiet();
    home.pause();
    home.weighWeekly(18, 16, 14.5);
    home.resume();
    expect(home.plan).toMatchObject({ direction: 'maintain', status: 'active', dailyKcal: 895 });
  });

  it('starts no diet for a pet that was holding its weight', () => {
    const home = dogOnADiet();
    home.weighWeekly(18.5, 17, 16);
    home.pause();
    home.weighWeekly(17);
    home.resume();
    expect(home.plan).toMatchObject({ direction: 'maintain', goalWeightKg: 16, dailyKcal: 615 });
  });

  it('follows a score given meanwhile', () => {
    const home = dogOnADiet();
    home.pause();
    home.score(5);
    home.resume();
    expect(home.plan).toMatchObject({ direction: 'maintain', goalWeightKg: 20, dailyKcal: 1060 });
  });

  it('gives a puppy its growth plan again', () => {
    const home = homeWith({ birthDate: '2026-10-08', range: [28, 32] }, 10);
    home.pause();
    home.resume();
    expect(home.plan).toMatchObject({ direction: 'grow', dailyKcal: 1180 });
  });

  it('needs a recent weight, and the owner', () => {
    const home = dogOnADiet();
    home.pause();
    home.pass(31);
    expect(thrownBy(home.resume)).toMatchObject(refusedWith('needs_weight'));
    expect(thrownBy(home.as(MEMBER).resume)).toMatchObject(refusedWith('owner_only'));
  });

  it("does not undo a vet's figure that was typed later on another phone", () => {
    const home = dogOnADiet();
    const { editedAt } = home.pause();
    home.setVetKcal(480);
    const late = { type: 'setPlanStatus', petId: home.petId, status: 'active', editedAt };
    expect(thrownBy(() => home.send(late))).toMatchObject(refusedWith('plan_changed'));
  });
});

describe("the vet's figure", () => {
  it('is kept to the kcal, from 0.6 × resting energy up to what a pet can eat', () => {
    const home = dogOnADiet();
    home.setHealth('diabetic');
    for (const kcal of [335, 5600]) {
      const refused = thrownBy(() => home.setVetKcal(kcal));
      expect(refused).toMatchObject(refusedWith('invalid', 'dailyKcal'));
    }
    home.setVetKcal(336);
    expect(home.plan).toMatchObject({ dailyKcal: 336, reason: 'vet', goalWeightKg: null });
  });

  it("keeps a healthy pet's goal, and outlasts reviews, goals, scores and reaching the goal", () => {
    const home = dogOnADiet({ pro: true });
    home.setVetKcal(487);
    home.weighWeekly(20, 20, 20);
    home.setGoal(16.5);
    home.score(8);
    home.weighWeekly(19, 18, 17, 16, 17, 17, 17);
    expect(home.file.plans.slice(2).map(({ dailyKcal }) => dailyKcal)).toEqual([
      487, 487, 487, 487,
    ]);
    expect(home.plan.status).toBe('reached');
    expect(driftOffer(home.file)).toBeNull();
    home.resume();
    expect(home.plan).toMatchObject({ direction: 'maintain', dailyKcal: 535 });
  });

  it("does not follow a puppy's growth or a mistyped weight", () => {
    const home = homeWith({ birthDate: '2026-10-08' }, 10);
    home.setVetKcal(1000);
    home.weighWeekly(11, 1.2);
    home.pass(400);
    expect(home.plan).toMatchObject({ dailyKcal: 1000, version: 2 });
  });

  it('stays when an illness is added, but not for a pregnancy', () => {
    const home = homeWith({}, 17);
    home.score(5);
    home.setVetKcal(900);
    home.setHealth('diabetic');
    expect(home.plan).toMatchObject({ dailyKcal: 900, goalWeightKg: null });
    home.setHealth('diabetic', 'pregnant');
    expect(home.plan).toBeNull();
  });

  it.each([
    ['falls ill', (home) => home.setHealth('ill')],
    ['turns out to be a puppy', (home) => home.editPet({ birthDate: '2026-06-01' })],
  ])('for slimming is paused when the pet %s', (_, change) => {
    const home = dogOnADiet();
    home.setVetKcal(500);
    change(home);
    expect(home.plan).toBeNull();
  });
});
