import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { dogOnADiet, homeWith, MEMBER, OWNER, refusedWith, thrownBy } from '../../__tests__/home';

describe('entries', () => {
  test('the later edit wins, whichever arrives first', () => {
    const home = dogOnADiet();
    const entry = home.log({ kind: 'treat', kcal: 10 });
    const editedAt = home.now;
    home.log({ ...entry, kcal: 30 });
    home.send({ type: 'saveEntry', editedAt, entry: { ...entry, kcal: 20 } });
    expect(home.file.feeds).toMatchObject([{ kcal: 30 }]);
  });

  test('a stamp from the future does not beat later edits', () => {
    const home = dogOnADiet();
    const entry = home.log({ kind: 'treat', kcal: 10 });
    home.send({ type: 'saveEntry', editedAt: '2030-01-01T00:00:00Z', entry });
    home.log({ ...entry, kcal: 30 });
    expect(home.file.feeds).toMatchObject([{ kcal: 30 }]);
  });

  test('an entry logged on a clock that is years fast is kept, at the present', () => {
    const home = dogOnADiet();
    const at = '2030-01-01T00:00:00Z';
    const entry = { id: randomUUID(), petId: home.petId, kind: 'treat', kcal: 10, at };
    home.send({ type: 'saveEntry', editedAt: at, entry });
    expect(home.file.feeds).toMatchObject([{ at: home.now }]);
  });

  test('a deleted entry stays deleted', () => {
    const home = dogOnADiet();
    const entry = home.log({ kind: 'treat', kcal: 10 });
    home.remove('feeds', entry.id);
    home.log(entry);
    expect(home.file.feeds).toEqual([]);
  });

  test('an entry keeps its kcal when its food is changed or deleted', () => {
    const home = dogOnADiet();
    const food = home.saveFood({ kcalPer100g: 350 });
    home.log({ kind: 'meal', foodId: food.id, foodName: food.name, kcal: 175 });
    home.saveFood({ ...food, kcalPer100g: 400 });
    expect(home.plan.gramsPerDay).toBe(126);
    home.remove('foods', food.id);
    expect(home.file.feeds).toMatchObject([{ kcal: 175, foodName: 'Kibble' }]);
  });

  test('an entry that the owner edits keeps its author', () => {
    const home = dogOnADiet();
    const entry = home.as(MEMBER).log({ kind: 'treat', kcal: 10 });
    home.as(OWNER).log({ ...entry, kcal: 20 });
    expect(home.file.feeds).toMatchObject([{ kcal: 20, userId: MEMBER }]);
  });
});

test('a new main food takes the place of the old one on the menu', () => {
  const home = dogOnADiet();
  home.saveFood({ name: 'Adult', kcalPer100g: 400 });
  home.saveFood({ name: 'Light', kcalPer100g: 350 });
  expect(home.file.foods.map(({ onMenu }) => onMenu)).toEqual([false, true]);
  expect(home.plan.gramsPerDay).toBe(144);
});

test('replaying a score or a goal changes nothing', () => {
  const home = homeWith({}, 20);
  const sent = [home.score(8), home.setGoal(17)];
  const { ledger } = home;
  sent.forEach(home.send);
  expect(home.ledger).toBe(ledger);
});

test('an archived pet frees its place, and needs one to come back', () => {
  const home = dogOnADiet();
  home.editPet({ archived: true });
  home.editPet({ id: randomUUID(), archived: false });
  expect(thrownBy(() => home.editPet({ archived: false }))).toMatchObject(refusedWith('pet_limit'));
});

test.each([
  ['pet_limit', undefined, (home) => home.editPet({ id: randomUUID() })],
  ['assessment_limit', undefined, (home) => [home.score(7), home.score(6)]],
  [
    'plan_changed',
    undefined,
    (home) =>
      home.send({
        type: 'setGoal',
        petId: home.petId,
        goalWeightKg: 17,
        editedAt: '2027-01-07T09:00:00Z',
      }),
  ],
  ['needs_weight', undefined, (home) => [home.pass(31), home.score(7)]],
  ['owner_only', undefined, (home) => home.as(MEMBER).setGoal(17)],
  ['owner_only', undefined, (home) => home.as(MEMBER).remove('pets', home.petId)],
  ['not_your_entry', undefined, (home) => home.as(MEMBER).log(home.file.weights[0])],
  ['not_found', undefined, (home) => [home.remove('pets', home.petId), home.weigh(20)]],
  ['invalid', 'pet.breedId', (home) => home.editPet({ breedId: 'cat-siamese' })],
  ['invalid', 'pet.customMaxKg', (home) => home.editPet({ customMaxKg: 10 })],
  ['invalid', 'pet.species', (home) => home.editPet({ species: 'cat' })],
  ['invalid', 'pet.birthDate', (home) => home.editPet({ birthDate: '2027-02-01' })],
  ['invalid', 'food.kcalPer100g', (home) => home.saveFood({})],
  ['invalid', 'food.kcalPer100g', (home) => home.saveFood({ kcalPer100g: 35 })],
  [
    'invalid',
    'food.serving.kcal',
    (home) => home.saveFood({ serving: { unit: 'cup', kcal: 3800 } }),
  ],
  [
    'invalid',
    'entry.at',
    (home) => home.log({ kind: 'meal', kcal: 1, at: '2072-01-08T09:00:00Z' }),
  ],
  ['invalid', 'steps', (home) => home.send({ type: 'assess', petId: home.petId })],
])('refusal %#: %s %s', (code, field, act) => {
  expect(thrownBy(() => act(dogOnADiet()))).toMatchObject(refusedWith(code, field));
});
