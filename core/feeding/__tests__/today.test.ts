import { describe, expect, test } from 'vitest';
import { dogOnADiet, MEMBER, OWNER } from '../../__tests__/home';
import { dayTotals } from '../dayTotals';
import { usualExtra } from '../extras';
import { feedingGuide } from '../guide';
import { EATEN_SHARES, eatenShareOf, splitByShare } from '../leftovers';
import { nextMeal } from '../meals';
import { doubledMeal, dueMeal, lastSitting, mealJustGiven } from '../sittings';
import { treatRoomKcal, whatIsLeft } from '../whatIsLeft';

const STEW = {
  name: 'Stew',
  serving: { unit: 'can', kcal: 140 },
  fixedPerDay: { amount: 1, unit: 'can' },
};

/** At 09:00, on 560 kcal: two meals of 72 g, and 56 kcal for biscuits of 20. */
function kitchen() {
  const home = dogOnADiet();
  const kibble = home.saveFood({ kcalPer100g: 350 });
  const biscuit = home.saveFood({
    name: 'Biscuit',
    kind: 'treat',
    serving: { unit: 'piece', kcal: 20 },
  });
  const totals = () => dayTotals(home.file, home.today, 'UTC');
  const next = () => nextMeal(home.file, totals(), home.now, 'UTC');
  const worded = (left) => left && `${left.portion.amount} ${left.portion.unit}`;
  return {
    home,
    kibble,
    biscuit,
    totals,
    next,
    wait: (hours) => home.pass(hours / 24),
    feed: (who, meal) => home.as(who).log({ kind: 'meal', foodId: kibble.id, kcal: 252, ...meal }),
    doubled: () => doubledMeal(home.file.pet, totals(), 'UTC'),
    left() {
      const { mains, treat } = whatIsLeft(home.file, totals(), next()?.number ?? null);
      return [mains.map(worded).join(' + '), worded(treat)];
    },
  };
}

describe('what is left', () => {
  test.each([
    ['breakfast', [{ mealNumber: 1 }], ['88 g', '2 piece']],
    ['both meals', [{ mealNumber: 1 }, { mealNumber: 2 }], ['16 g', '2 piece']],
    ['large meals', [{ kcal: 530, mealNumber: 2 }], ['8 g', '1 piece']],
    ["the treats' tenth", [{ kind: 'treat', kcal: 50 }], ['145 g', null]],
    ['a supplement that took their room', [{ kind: 'supplement', kcal: 30 }], ['151 g', '1 piece']],
    ['too much', [{ kcal: 600 }], ['', null]],
  ])('after %s', (_, feeds, expected) => {
    const { feed, left } = kitchen();
    for (const given of feeds) feed(OWNER, given);
    expect(left()).toEqual(expected);
  });

  test('keeps the half can that is still to come', () => {
    const { home, feed, left } = kitchen();
    home.saveFood(STEW);
    feed(OWNER, { mealNumber: 1 });
    expect(left()).toEqual(['68 g + 0.5 can', '2 piece']);
  });

  test('leaves treats only what the meals do not need, as the plan does', () => {
    const { home, totals } = kitchen();
    home.saveFood({ ...STEW, serving: { unit: 'can', kcal: 540 } });
    expect(whatIsLeft(home.file, totals(), 1).treatKcal).toBe(20);
    expect(feedingGuide(560, home.file.foods, 2).treatKcal).toBe(20);
  });

  test('says by how much treats have passed their tenth', () => {
    const { feed, totals } = kitchen();
    feed(OWNER, { kind: 'treat', kcal: 80 });
    expect(treatRoomKcal(totals())).toBe(-24);
  });
});

test('a treat is one piece, a dose is as last time, and nothing measured out is guessed', () => {
  const { home, biscuit } = kitchen();
  const oil = home.saveFood({ name: 'Oil', kind: 'supplement', kcalPer100g: 900 });
  expect(usualExtra(home.file, oil)).toBeNull();
  home.log({ kind: 'supplement', foodId: oil.id, portion: { amount: 3, unit: 'g' }, kcal: 27 });
  home.log({ kind: 'treat', foodId: biscuit.id, portion: { amount: 5, unit: 'piece' }, kcal: 100 });
  expect([oil, biscuit].map((food) => usualExtra(home.file, food).kcal)).toEqual([27, 20]);
});

describe('a meal that was partly left', () => {
  test.each(EATEN_SHARES)('reads back as the share chosen: %s', (share) => {
    for (let served = 4; served < 600; served++) {
      const split = splitByShare(served, share);
      expect([eatenShareOf(split), split.kcal + split.uneatenKcal]).toEqual([share, served]);
    }
  });

  test('counts what was eaten, and is not offered again', () => {
    const { feed, totals, next } = kitchen();
    feed(OWNER, { mealNumber: 1 });
    feed(OWNER, { mealNumber: 2, ...splitByShare(252, 0.5) });
    expect([totals().eatenKcal, next()]).toEqual([378, null]);
  });

  test('can be found next morning, with all of its foods', () => {
    const { home, feed, wait } = kitchen();
    feed(OWNER, { mealNumber: 1 });
    wait(10);
    const dinner = [{}, { foodId: null }].map((food) => feed(OWNER, { mealNumber: 2, ...food }));
    wait(12);
    expect(lastSitting(home.file, home.now)).toMatchObject(dinner);
  });
});

describe('two meals', () => {
  const BREAKFAST = { mealNumber: 1 };
  test.each([
    ['breakfast from each of two people, hours apart', BREAKFAST, 3, MEMBER, BREAKFAST, true],
    ["breakfast from one person's two devices", BREAKFAST, 0, OWNER, BREAKFAST, true],
    ['one by hand, an hour after breakfast', BREAKFAST, 1, MEMBER, {}, true],
    ['one by hand, hours after breakfast', BREAKFAST, 3, MEMBER, {}, false],
    ['breakfast and an early dinner', BREAKFAST, 3, MEMBER, { mealNumber: 2 }, false],
    [
      "breakfast and another's dinner, minutes apart",
      BREAKFAST,
      0.2,
      MEMBER,
      { mealNumber: 2 },
      true,
    ],
    ["one person's wet and dry, by hand", {}, 0, OWNER, { foodId: null }, false],
    ['a second try after a refusal', { kcal: 0, uneatenKcal: 252 }, 1, MEMBER, {}, false],
  ])('%s', (_, first, hours, who, second, isFlagged) => {
    const { feed, wait, doubled } = kitchen();
    feed(OWNER, first);
    wait(hours);
    feed(who, second);
    expect(doubled() !== null).toBe(isFlagged);
  });

  test('are not flagged when the second tops up a day that is in budget', () => {
    const { feed, wait, next, doubled } = kitchen();
    feed(OWNER, { mealNumber: 1, kcal: 100 });
    wait(10);
    feed(OWNER, { mealNumber: 2 });
    feed(MEMBER, { mealNumber: next().number, kcal: next().helpings[0].kcal });
    expect(doubled()).toBeNull();
  });

  test("are asked about first, unless it is one person's second food", () => {
    const { home, kibble, feed } = kitchen();
    feed(OWNER, {});
    const isAsked = (userId, foodId) =>
      !!mealJustGiven(home.file, { userId, foodId, at: home.now, mealNumber: null }, 'UTC');
    expect([isAsked(MEMBER, 'wet'), isAsked(OWNER, kibble.id), isAsked(OWNER, 'wet')]).toEqual([
      true,
      true,
      false,
    ]);
  });
});

test('after a large breakfast, dinner keeps its half can and gives up dry food', () => {
  const { home, feed, next } = kitchen();
  home.saveFood(STEW);
  feed(OWNER, { kcal: 322 });
  expect(next().helpings.map(({ portion }) => portion.amount)).toEqual([32, 0.5]);
});

test("a day's whole can, given at breakfast, is not offered again", () => {
  const { home, feed, next, left } = kitchen();
  feed(OWNER, { foodId: home.saveFood(STEW).id, kcal: 140 });
  expect(next().helpings.map(({ food }) => food.name)).toEqual(['Kibble']);
  expect(left()[0]).toBe('120 g');
});

test('dinner is not due for a pet that had a late breakfast', () => {
  const { home, feed, wait } = kitchen();
  wait(4.5);
  feed(OWNER, { mealNumber: 1 });
  wait(1);
  expect(dueMeal(home.file, home.now, 'UTC')).toBeNull();
  wait(2);
  expect(dueMeal(home.file, home.now, 'UTC').name).toBe('dinner');
});

test("dinner in breakfast's hours is questioned after someone else's breakfast", () => {
  const { home, feed, wait, kibble } = kitchen();
  feed(OWNER, { mealNumber: 1 });
  const asks = (userId) =>
    !!mealJustGiven(home.file, { userId, foodId: kibble.id, at: home.now, mealNumber: 2 }, 'UTC');
  wait(2.5);
  expect([asks(MEMBER), asks(OWNER)]).toEqual([true, false]);
  wait(3);
  expect(asks(MEMBER)).toBe(false);
});
