import { describe, expect, it } from 'vitest';
import { createStore } from '../../../dev/billing/store';
import { feedBody, petBody, stamp, weightBody } from '../../__tests__/support/bodies';
import { advance, clock, fromNow } from '../../__tests__/support/clock';
import { outcomesOf, refused, serverForFile, times } from '../../__tests__/support/harness';

const store = createStore(clock);
const { server, person, family, memberOf } = await serverForFile({
  purchaseVerifier: store.verifier,
});
const SEND = 'PUT /household/subscription';

async function buy(owner, plan = 'monthly') {
  const status = await store.billingFor(owner.id).purchase(plan);
  await owner.ok(SEND, status);
  return status;
}

describe('a subscription', () => {
  it('that the store confirms covers the household', async () => {
    const { owner, member } = await family();
    const { reply } = await member.startWaiting();
    const { expiresAt } = await buy(owner, 'yearly');
    const pro = { proActive: true, proExpiresAt: expiresAt, petLimit: 20, memberLimit: 5 };
    expect((await reply).body.household).toMatchObject(pro);
  });

  it("is refused if it is made up, stretched or someone else's", async () => {
    const [buyer, other] = [await person(), await person()];
    const status = await store.billingFor(buyer.id).purchase('monthly');
    const replies = [
      other.send(SEND, status),
      buyer.send(SEND, { ...status, expiresAt: fromNow({ days: 900 }) }),
      buyer.send(SEND, { ...status, expiresAt: null }),
    ];
    expect(await outcomesOf(replies)).toEqual([
      'invalid',
      ...times(2, () => 'purchase_unconfirmed'),
    ]);
    await other.ok('PATCH /household', { ...stamp(), timeZone: 'UTC', proActive: true });
    for (const { ok } of [buyer, other]) expect((await ok('GET /household')).proActive).toBe(false);
  });

  it("ends when the store says so, but leaves an operator's grant alone", async () => {
    const [paying, granted] = [await person(), await person()];
    await server.grantPro(granted.householdId);
    for (const owner of [paying, granted]) {
      await buy(owner);
      store.setOutcome(owner.id, 'expired');
      await owner.ok(SEND, await store.billingFor(owner.id).getStatus());
    }
    expect((await paying.ok('GET /household')).proActive).toBe(false);
    expect(await granted.ok('GET /household')).toMatchObject({
      proActive: true,
      proExpiresAt: null,
    });
  });
});

it('holds Pro to 20 pets and 5 members', async () => {
  const owner = await person();
  await buy(owner);
  const pets = await outcomesOf(times(21, () => owner.send('POST /pets', petBody())));
  expect(pets).toEqual([...times(20, () => 'ok'), 'pet_limit']);
  const invites = await outcomesOf(times(6, () => owner.send('POST /invites')));
  expect(invites).toEqual(['member_limit', ...times(5, () => 'ok')]);
});

it('gives no assessments back for a deleted pet', async () => {
  const owner = await person();
  const outcomes = [];
  for (const body of times(3, () => petBody())) {
    const petId = body.pet.id;
    await owner.ok('POST /pets', body);
    await owner.ok('POST /entries', weightBody(petId));
    outcomes.push(await owner.send('POST /assessments', { ...stamp(), petId, vetScore: 7 }));
    await owner.ok(`DELETE /pets/${petId}`);
  }
  expect(outcomes).toMatchObject([{ status: 200 }, { status: 200 }, refused('assessment_limit')]);
});

it("keeps everything, and closes what is beyond the limits, when Pro's date passes", async () => {
  const { owner, member, petId } = await family();
  await server.grantPro(owner.householdId, fromNow({ days: 1 }));
  advance({ minutes: 1 });
  const [late, second] = [await memberOf(owner), petBody()];
  const meal = feedBody(petId);
  await owner.ok('POST /pets', second);
  await late.ok('POST /entries', meal);
  const before = await owner.catchUp();

  advance({ days: 1 });
  await owner.ok('PUT /household/active-pet', { ...stamp(), petId: second.pet.id });
  const backdated = { ...feedBody(petId), editedAt: meal.editedAt };
  const batch = await owner.ok('POST /entries/batch', { writes: [backdated] });
  expect(batch.refused).toMatchObject([{ error: { code: 'pet_read_only' } }]);
  const replies = [
    late.send('POST /entries', feedBody(second.pet.id)),
    owner.send(`DELETE /pets/${petId}/feeds/${meal.entry.id}`),
  ];
  expect(await outcomesOf(replies)).toEqual(['member_read_only', 'pet_read_only']);
  expect((await late.catchUp()).files).toEqual(before.files);
  await member.ok('POST /entries', feedBody(second.pet.id));
});
