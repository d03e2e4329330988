// What each write stores, and that sending it again or late does no harm.
import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { write } from '@core/api/writes';
import { applyWrite } from '@core/rules/applyWrite';
import {
  editOf,
  feedBody,
  foodBody,
  petBody,
  stamp,
  weightBody,
} from '../../__tests__/support/bodies';
import { advance, fromNow, now } from '../../__tests__/support/clock';
import { refused, serverForFile, times } from '../../__tests__/support/harness';

const { server, person, ownerWithPet, family, rowsHolding } = await serverForFile();

const fileOf = async (someone, petId) => (await someone.catchUp()).files[petId];

it('stores exactly what the rules give on a device', async () => {
  const owner = await person();
  const pet = petBody({ name: 'Zoë 🐈 <b>', birthDate: '2020-02-29' });
  const petId = pet.pet.id;
  const weight = weightBody(petId, { kg: 11.3 * 0.45359237, note: '"=1+1"\n\\' });
  const wet = { serving: { unit: 'can', kcal: 70 }, fixedPerDay: { amount: 1 / 3, unit: 'can' } };
  const meal = { foodId: randomUUID(), foodName: 'Dry', portion: { amount: 27.5, unit: 'g' } };
  const { user, household } = await owner.pull();
  let ledger = { user, household, files: {} };

  for (const [route, type, body] of [
    ['POST /pets', 'savePet', pet],
    ['POST /entries', 'saveEntry', weight],
    ['POST /foods', 'saveFood', foodBody(petId)],
    ['POST /foods', 'saveFood', foodBody(petId, { name: 'Light', kcalPer100g: 320 })],
    ['POST /foods', 'saveFood', foodBody(petId, { name: 'Wet', kcalPer100g: null, ...wet })],
    ['POST /assessments', 'assess', { ...stamp(), petId, steps: [3, 3, 2] }],
    [`PUT /plans/${petId}`, 'setGoal', { ...stamp(), petId, goalWeightKg: 4.5 }],
    ['POST /entries', 'saveEntry', editOf(weight, { kg: 5.4 })],
    ['POST /assessments', 'assess', { ...stamp(), petId, vetScore: 7 }],
    ['POST /entries', 'saveEntry', feedBody(petId, { ...meal, mealNumber: 2 })],
    ['POST /entries', 'saveEntry', feedBody(petId, { kind: 'supplement', kcal: 0 })],
    ['PATCH /account', 'saveProfile', { ...stamp(), displayName: 'Ana', units: 'lb' }],
    ['PATCH /household', 'setTimeZone', { ...stamp(), timeZone: 'Asia/Tokyo' }],
  ]) {
    const receipt = await owner.ok(route, body);
    const context = { now: now(), tombstones: new Set() };
    ({ ledger } = applyWrite(ledger, write.parse({ type, ...body }), context));

    const stored = await owner.catchUp();
    expect({ user: stored.user, household: stored.household, files: stored.files }).toEqual(ledger);
    expect(receipt).toEqual({ householdId: owner.householdId, revision: stored.revision });
  }
});

it('corrects a drift once, and only from the version that was offered', async () => {
  const { owner, petId } = await ownerWithPet();
  await owner.ok('POST /entries', weightBody(petId, { kg: 4.5 }));
  await owner.ok('POST /assessments', { ...stamp(), petId, steps: [2, 2, 2] });
  for (const kg of [4.8, 4.8, 4.9]) {
    advance({ days: 1 });
    await owner.ok('POST /entries', weightBody(petId, { kg }));
  }
  const { version } = (await fileOf(owner, petId)).plans.at(-1);
  const correct = () =>
    owner.send(`POST /plans/${petId}/drift`, { ...stamp(), planVersion: version });

  expect(await correct()).toMatchObject({ status: 200 });
  expect(await correct()).toMatchObject(refused('plan_changed'));
  const { pets } = await owner.ok('GET /pets');
  expect(pets).toMatchObject([{ id: petId, plan: { reason: 'drift', version: version + 1 } }]);
});

describe('a retry', () => {
  it('makes one entry of three sent at once', async () => {
    const { owner, petId } = await ownerWithPet();
    const body = feedBody(petId);
    const receipts = await Promise.all(times(3, () => owner.ok('POST /entries', body)));

    expect(new Set(receipts.map(({ revision }) => revision)).size).toBe(1);
    expect((await fileOf(owner, petId)).feeds).toHaveLength(1);
  });

  it('does not undo a later write with the same stamp, even after a restart', async () => {
    const { owner, petId } = await ownerWithPet();
    const meal = feedBody(petId);
    const name = { ...stamp(), displayName: 'Ana' };
    await owner.ok('POST /entries', meal);
    await owner.ok('PATCH /account', name);
    await owner.ok('POST /entries', editOf(meal, { kcal: 120 }));
    await owner.ok('PATCH /account', { ...stamp(), displayName: 'Ann' });
    const before = await rowsHolding(owner.householdId);

    await server.restart();
    await owner.ok('POST /entries', meal);
    await owner.ok('PATCH /account', name);
    expect(await rowsHolding(owner.householdId)).toEqual(before);
  });

  it('succeeds once the reason for its refusal is gone', async () => {
    const { owner } = await ownerWithPet();
    const second = petBody();
    expect(await owner.send('POST /pets', second)).toMatchObject(refused('pet_limit'));

    await server.grantPro(owner.householdId);
    await owner.ok('POST /pets', second);
    expect((await owner.ok('GET /pets')).pets).toMatchObject([{ plan: null }, { plan: null }]);
  });
});

describe('two edits to an entry', () => {
  it('end as the later one says, whichever arrives last, and keep its author', async () => {
    const { owner, member, petId } = await family();
    const meal = feedBody(petId);
    await member.ok('POST /entries', meal);
    const earlier = editOf(meal, { kcal: 1 });
    advance({ minutes: 1 });
    await owner.ok('POST /entries', editOf(meal, { kcal: 2 }));
    await member.ok('POST /entries', earlier);

    expect((await fileOf(owner, petId)).feeds).toMatchObject([{ kcal: 2, userId: member.id }]);
  });

  it('are not decided by a stamp from the future', async () => {
    const { owner, petId } = await ownerWithPet();
    const meal = { ...feedBody(petId), editedAt: fromNow({ days: 365 }) };
    await owner.ok('POST /entries', meal);
    advance({ minutes: 1 });
    await owner.ok('POST /entries', editOf(meal, { kcal: 2 }));

    expect((await fileOf(owner, petId)).feeds).toMatchObject([{ kcal: 2 }]);
  });
});

describe('a delete', () => {
  it.each([
    ['feeds', 'POST /entries', feedBody],
    ['weights', 'POST /entries', weightBody],
    ['foods', 'POST /foods', foodBody],
  ])('from %s is final, repeatable, and leaves only a tombstone', async (name, route, bodyOf) => {
    const { owner, petId } = await ownerWithPet();
    const id = randomUUID();
    await owner.ok(route, bodyOf(petId, { id }));
    const device = await owner.catchUp();

    const receipt = await owner.ok(`DELETE /pets/${petId}/${name}/${id}`);
    advance({ minutes: 1 });
    expect(await owner.ok(`DELETE /pets/${petId}/${name}/${id}`)).toEqual(receipt);
    expect(await owner.ok(route, bodyOf(petId, { id }))).toEqual(receipt);

    expect((await owner.catchUp(device)).files[petId][name]).toEqual([]);
    const rows = (await rowsHolding(id)).filter((row) => !row.startsWith('plans'));
    expect(rows).toEqual([expect.stringMatching(/^tombstones/)]);
  });

  it('outlasts a save that it overtook', async () => {
    const { owner, petId } = await ownerWithPet();
    const meal = feedBody(petId);
    await owner.ok(`DELETE /pets/${petId}/feeds/${meal.entry.id}`);
    await owner.ok('POST /entries', meal);
    expect((await fileOf(owner, petId)).feeds).toEqual([]);
  });

  it('of a pet takes all of its records', async () => {
    const { owner, petId } = await ownerWithPet();
    await owner.ok('POST /entries/batch', { writes: [weightBody(petId), feedBody(petId)] });
    await owner.ok('POST /foods', foodBody(petId));
    await owner.ok('POST /assessments', { ...stamp(), petId, vetScore: 7 });
    await owner.ok(`DELETE /pets/${petId}/feeds/${randomUUID()}`);
    const device = await owner.catchUp();

    await owner.ok(`DELETE /pets/${petId}`);
    await owner.ok('POST /pets', petBody({ id: petId }));

    expect(await owner.send('POST /entries', feedBody(petId))).toMatchObject(refused('not_found'));
    expect((await owner.catchUp(device)).files).toEqual({});
    expect(await rowsHolding(petId)).toEqual([expect.stringMatching(/^tombstones/)]);
  });

  it('of a pet that has just grown up leaves no adult plan behind', async () => {
    const owner = await person();
    const kitten = petBody({ birthDate: fromNow({ days: -355 }).slice(0, 10) });
    const petId = kitten.pet.id;
    await owner.ok('POST /pets', kitten);
    await owner.ok('POST /entries', weightBody(petId, { kg: 4 }));
    advance({ days: 20 });

    await owner.ok(`DELETE /pets/${petId}`);

    expect(await rowsHolding(petId)).toEqual([expect.stringMatching(/^tombstones/)]);
  });
});
