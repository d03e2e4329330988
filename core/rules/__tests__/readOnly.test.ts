import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { dogOnADiet, MEMBER, OWNER, refusedWith, thrownBy } from '../../__tests__/home';

/** Biscuit came first and Tofu second, and then Pro's date passed. */
function lapsed() {
  const home = dogOnADiet({ pro: true });
  const tofu = home.editPet({ id: randomUUID(), name: 'Tofu' }).pet;
  const food = home.saveFood({ kcalPer100g: 350 });
  home.changeHousehold({ proExpiresAt: home.now });
  const feed = (petId) => thrownBy(() => home.log({ petId, kind: 'treat', kcal: 5 }));
  const choose = (petId) => home.send({ type: 'setActivePet', petId });
  return { home, tofu, food, feed, choose };
}

test('the first pet stays active until the owner chooses another', () => {
  const { home, tofu, feed, choose } = lapsed();
  expect([feed(home.petId), feed(tofu.id)]).toMatchObject([
    undefined,
    refusedWith('pet_read_only'),
  ]);
  choose(tofu.id);
  expect([feed(home.petId), feed(tofu.id)]).toMatchObject([
    refusedWith('pet_read_only'),
    undefined,
  ]);
  home.changeHousehold({ proExpiresAt: null });
  expect(feed(home.petId)).toBeUndefined();
});

describe('a read-only pet', () => {
  test.each([
    ['a weight', ({ home }) => home.weigh(19)],
    ['a score', ({ home }) => home.score(7)],
    ['a goal', ({ home }) => home.setGoal(17)],
    ['a food', ({ home }) => home.saveFood({ kcalPer100g: 400 })],
    ['new details', ({ home }) => home.editPet({ name: 'Rex' })],
    [
      'new details while being archived',
      ({ home }) => home.editPet({ name: 'Rex', archived: true }),
    ],
    ['the deletion of a weight', ({ home }) => home.remove('weights', home.file.weights[0].id)],
    ['the deletion of a food', ({ home, food }) => home.remove('foods', food.id)],
  ])('refuses %s', (_, write) => {
    const scene = lapsed();
    scene.choose(scene.tofu.id);
    expect(thrownBy(() => write(scene))).toMatchObject(refusedWith('pet_read_only'));
  });

  test('can be archived, which opens nothing, and deleted', () => {
    const { home, tofu, feed, choose } = lapsed();
    choose(tofu.id);
    home.editPet({ archived: true });
    expect(feed(home.petId)).toMatchObject(refusedWith('pet_read_only'));
    expect(thrownBy(() => home.editPet({ archived: false }))).toMatchObject(
      refusedWith('pet_limit'),
    );
    home.remove('pets', home.petId);
    expect(home.file).toBeUndefined();
  });

  test('takes the place of a chosen pet that is archived', () => {
    const { home, tofu, feed, choose } = lapsed();
    choose(tofu.id);
    home.send({ type: 'savePet', pet: { ...tofu, archived: true } });
    expect(feed(home.petId)).toBeUndefined();
  });
});

test('of two members, the later is read-only, and keeps their own settings', () => {
  const { home, feed } = lapsed();
  const later = { userId: randomUUID(), joinedAt: home.now };
  home.changeHousehold({ members: [later, ...home.ledger.household.members] });
  const outcomes = [OWNER, MEMBER, later.userId].map((id) => feed(home.as(id).petId));
  expect(outcomes).toMatchObject([undefined, undefined, refusedWith('member_read_only')]);
  home.send({ type: 'saveProfile', units: 'lb' });
  expect(home.ledger.user.units).toBe('lb');
});
