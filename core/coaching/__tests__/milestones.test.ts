import { describe, expect, test } from 'vitest';
import { dogOnADiet, homeWith, MEMBER } from '../../__tests__/home';
import { cameTooFast, heldMilestones, marksAhead, uncelebratedBy } from '../milestones';

const held = (home) => heldMilestones(home.file).map(({ type }) => type);
const see = (home, ...types) => home.send({ type: 'seeMilestones', petId: home.petId, types });
const unseenCounts = (home) =>
  home.ledger.household.members.map((member) => uncelebratedBy(home.file, member).length);

test('a diet from 20 to 16 kg passes each milestone once, on the free tier', () => {
  const home = dogOnADiet();
  const counts = [19.1, 19, 19.3, 18.9, 18, 18.2, 17, 16.04].map((kg) => {
    home.weighWeekly(kg);
    return held(home).length;
  });
  expect(counts).toEqual([0, 1, 1, 1, 3, 3, 3, 4]);
  expect(held(home)).toEqual(['first5pct', 'halfway', 'idealBand', 'goal']);
  expect(heldMilestones(home.file)[0].reachedAt).toBe(home.file.weights[2].at);
});

test('those ahead are listed with their weights', () => {
  const home = dogOnADiet();
  home.weighWeekly(19);
  home.setGoal(18.2);
  expect(marksAhead(home.file, 'UTC')).toEqual([
    { type: 'halfway', markKg: 19.1 },
    { type: 'goal', markKg: 18.2 },
  ]);
});

test("only a change in the plan's direction counts", () => {
  const [dieting, thin, steady] = [
    dogOnADiet(),
    homeWith({ range: [25, 36] }, 20),
    homeWith({}, 17),
  ];
  thin.score(2);
  steady.score(5);
  dieting.weighWeekly(21.5);
  thin.weighWeekly(18.9);
  steady.weighWeekly(16);
  expect([dieting, thin, steady].flatMap(held)).toEqual([]);
  thin.weighWeekly(20, 21);
  expect(held(thin)).toEqual(['first5pct']);
});

test('the ideal band does not count for a pet that began inside it', () => {
  const home = homeWith({ range: [16, 20] }, 19);
  home.score(5);
  home.setGoal(17);
  home.weighWeekly(18, 17);
  expect(held(home)).toEqual(['first5pct', 'halfway', 'goal']);
});

test.each([
  [0, true],
  [7, true],
  [28, false],
])('5%% lost in %s days is too fast: %s', (days, isTooFast) => {
  const home = dogOnADiet();
  home.pass(days);
  home.weigh(19);
  expect(cameTooFast(home.file, 'UTC')).toBe(isTooFast);
});

test('a weight that is not the newest earns none', () => {
  const home = dogOnADiet();
  home.weighWeekly(19.5);
  home.log({ kind: 'weight', kg: 18.9, at: '2027-01-10T09:00:00Z' });
  expect(held(home)).toEqual([]);
});

test('a new goal or score does not start them over, and a second diet does', () => {
  const home = dogOnADiet({ pro: true });
  home.weighWeekly(19);
  home.setGoal(16.5);
  home.score(7);
  home.weighWeekly(18, 17, 16);
  expect(held(home)).toHaveLength(4);
  home.weighWeekly(17.5);
  home.setGoal(16);
  home.weighWeekly(16.6);
  expect(held(home).slice(4)).toEqual(['first5pct', 'halfway']);
});

describe('a milestone is withdrawn', () => {
  test.each([
    ['its weight is corrected', (home, slip) => home.log({ ...slip, kg: 19.9 })],
    ['its weight is deleted', (home, slip) => home.remove('weights', slip.id)],
    ['the next weight shows it up', (home) => home.weighWeekly(19.7)],
  ])('when %s', (_, mend) => {
    const home = dogOnADiet();
    const [slip] = home.weighWeekly(15.9);
    expect(held(home)).toContain('goal');
    mend(home, slip);
    expect(held(home)).toEqual([]);
  });

  test('when the starting weight was the slip', () => {
    const home = dogOnADiet();
    home.weighWeekly(18.5);
    home.log({ ...home.file.weights[0], kg: 18.6 });
    expect(held(home)).toEqual([]);
  });

  test('unless a later weigh-in bears it out', () => {
    const home = dogOnADiet();
    const [first, second] = home.weighWeekly(19, 18.9, 19.1);
    home.remove('weights', first.id);
    expect(heldMilestones(home.file)).toMatchObject([{ reachedAt: second.at }]);
  });

  test('without taking earlier ones with it, or having them celebrated again', () => {
    const home = dogOnADiet();
    home.weighWeekly(19);
    see(home, 'first5pct');
    home.remove('weights', home.weighWeekly(15.9)[0].id);
    home.weigh(18.8);
    expect(held(home)).toEqual(['first5pct']);
    expect(unseenCounts(home)).toEqual([0, 1]);
  });
});

describe('a celebration', () => {
  test('waits while a sudden fall may be a slip', () => {
    const home = dogOnADiet();
    home.pass(3);
    home.weigh(15);
    expect(held(home)).toContain('goal');
    expect(unseenCounts(home)).toEqual([0, 0]);
  });

  test('is seen once by each person, but not by one who joined later', () => {
    const home = dogOnADiet();
    home.weighWeekly(19);
    expect(unseenCounts(home)).toEqual([1, 1]);
    see(home.as(MEMBER), 'first5pct');
    expect(unseenCounts(home)).toEqual([1, 0]);
    expect(uncelebratedBy(home.file, { userId: 'new', joinedAt: home.now })).toEqual([]);
  });

  test('is not repeated by Undo, and is for a milestone truly reached after a false one', () => {
    const home = dogOnADiet();
    const [weight] = home.weighWeekly(19);
    see(home, 'first5pct');
    home.remove('weights', weight.id);
    const undone = home.log({ kind: 'weight', kg: 19, at: weight.at });
    expect(unseenCounts(home)).toEqual([0, 1]);
    home.remove('weights', undone.id);
    home.weighWeekly(19);
    expect(unseenCounts(home)).toEqual([1, 1]);
  });
});

test('touching up the weight behind a later score does not start the diet over', () => {
  const home = dogOnADiet();
  const [, weight] = home.weighWeekly(19.4, 18.7);
  home.score(7);
  home.log({ ...weight, kg: 18.6 });
  home.weighWeekly(17.6);
  expect(held(home)).toEqual(['first5pct', 'halfway', 'idealBand']);
});

test('deleting the first weigh-in and undoing that brings them all back', () => {
  const home = dogOnADiet();
  home.weighWeekly(18.9, 17.9);
  const [before, { id, ...start }] = [home.file.milestones, home.file.weights[0]];
  home.remove('weights', id);
  home.log(start);
  expect(home.file.milestones).toEqual(before);
  expect(marksAhead(home.file, 'UTC')).toEqual([{ type: 'goal', markKg: 16 }]);
});

test('the goal counts when the weigh-in that reached it arrives after a newer one', () => {
  const home = dogOnADiet();
  home.weighWeekly(18.5, 17, 16.1);
  home.log({ kind: 'weight', kg: 16, at: '2027-01-28T09:00:00Z' });
  expect(held(home)).toContain('goal');
});
