import { expect, test } from 'vitest';
import { dogOnADiet, MEMBER, OWNER } from '../../__tests__/home';

function fedDog() {
  const home = dogOnADiet();
  const food = home.saveFood({ kcalPer100g: 350, serving: { unit: 'cup', kcal: 350 } });
  const portion = { amount: 50, unit: 'g' };
  return {
    home,
    food,
    feed: (more?) => home.log({ kind: 'meal', foodId: food.id, portion, kcal: 175, ...more }),
    save: (label, correctsPast?) =>
      home.as(OWNER).send({ type: 'saveFood', food: { ...food, ...label }, correctsPast }),
    kcals: () => home.file.feeds.map(({ kcal }) => kcal),
  };
}

test('50 g at 350 stays 175 kcal when the food changes to 400, or is deleted', () => {
  const { home, food, feed, save, kcals } = fedDog();
  feed();
  save({ kcalPer100g: 400 });
  home.remove('foods', food.id);
  expect(kcals()).toEqual([175]);
});

test('it becomes 200 when 350 was a slip, with its author and stamp as they were', () => {
  const { home, feed, save } = fedDog();
  home.as(MEMBER);
  feed();
  const [logged] = home.file.feeds;
  save({ kcalPer100g: 400 }, true);
  expect(home.file.feeds).toEqual([{ ...logged, kcal: 200 }]);
});

test('the share left in the bowl is kept', () => {
  const { home, feed, save } = fedDog();
  feed({ kcal: 131, uneatenKcal: 44 });
  feed({ kcal: 0, uneatenKcal: 175 });
  save({ kcalPer100g: 400 }, true);
  expect(home.file.feeds).toMatchObject([
    { kcal: 150, uneatenKcal: 50 },
    { kcal: 0, uneatenKcal: 200 },
  ]);
});

test('entries by an earlier label, of another food, or with no amount are left alone', () => {
  const { home, feed, save, kcals } = fedDog();
  feed({ kcal: 160 });
  feed({ foodId: home.saveFood({ kcalPer100g: 350 }).id });
  feed({ portion: null });
  save({ kcalPer100g: 400 }, true);
  expect(kcals()).toEqual([160, 175, 175]);
});

test('each entry is corrected in its own unit, if the food still has it', () => {
  const { feed, save, kcals } = fedDog();
  feed();
  feed({ portion: { amount: 0.333333, unit: 'cup' }, kcal: 117 });
  save({ serving: { unit: 'cup', kcal: 420 } }, true);
  expect(kcals()).toEqual([175, 140]);
  save({ kcalPer100g: 400, serving: null }, true);
  expect(kcals()).toEqual([200, 140]);
});
