// Calls that arrive in one turn share statements, and must still each get their own answer.
import { Client } from 'pg';
import { afterAll, expect, it, onTestFinished, vi } from 'vitest';
import { write } from '@core/api/writes';
import { backdatedServer } from '../../../dev/demo/backdatedServer';
import { feedBody, petBody, stamp } from '../../__tests__/support/bodies';
import { now } from '../../__tests__/support/clock';
import { idsIn, serverForFile, times } from '../../__tests__/support/harness';
import { resumeSession } from '../../auth/sessions';
import { commitWrites } from '../commit';

const { server, ownerWithPet, family } = await serverForFile();
const direct = backdatedServer(server.pool);
afterAll(direct.close);
const services = direct.at(now());

const callerOf = ({ token }) => resumeSession(services, token);
const commit = (caller, type, body) =>
  commitWrites(services, caller, [write.parse({ type, ...body })]);
const feedIdsOf = async (someone) => idsIn((await someone.catchUp()).changes, 'feeds');

it("stores many households' meals in the round trips of one", async () => {
  const homes = await Promise.all(times(5, () => ownerWithPet()));
  const meals = homes.map(({ petId }) => feedBody(petId));
  const query = vi.spyOn(Client.prototype, 'query');
  onTestFinished(() => query.mockRestore());

  const receipts = await Promise.all(
    homes.map(async ({ owner }, index) => commit(await callerOf(owner), 'saveEntry', meals[index])),
  );

  expect(query.mock.calls.filter(([statement]) => statement.name)).toHaveLength(3);
  for (const [index, { owner }] of homes.entries()) {
    expect(receipts[index]).toEqual({ householdId: owner.householdId, revision: 2, refused: [] });
    expect(await feedIdsOf(owner)).toEqual([meals[index].entry.id]);
  }
});

it("lends no one another's session or pet", async () => {
  const [ana, ben, gone] = await Promise.all(times(3, () => ownerWithPet()));
  await gone.owner.ok('DELETE /auth/session');

  const outcomes = await Promise.allSettled(
    [gone, ben, ana].map(async ({ owner }) =>
      commit(await callerOf(owner), 'saveEntry', feedBody(ana.petId)),
    ),
  );

  expect(outcomes).toMatchObject([
    { reason: { problem: { code: 'unauthenticated' } } },
    { value: { refused: [{ error: { code: 'not_found' } }] } },
    { value: { householdId: ana.owner.householdId, refused: [] } },
  ]);
});

it('gives two meals of one household a revision each', async () => {
  const { owner, member, petId } = await family();
  const callers = await Promise.all([owner, member].map(callerOf));

  const receipts = await Promise.all(
    callers.map((caller) => commit(caller, 'saveEntry', feedBody(petId))),
  );

  expect(receipts.map(({ revision }) => revision - callers[0].revision)).toEqual([1, 2]);
  expect(await feedIdsOf(owner)).toHaveLength(2);
});

it('lets a locked household hold up no other', async () => {
  const homes = await Promise.all(times(2, () => ownerWithPet()));
  const [busy, free] = homes.map(({ owner }) => owner);
  const holder = await server.pool.connect();
  await holder.query('begin');
  await holder.query('select from households where id = $1 for update', [busy.householdId]);

  const [busys, frees] = homes.map(async ({ owner, petId }) =>
    commit(await callerOf(owner), 'saveEntry', feedBody(petId)),
  );
  await frees;
  expect([await feedIdsOf(busy), await feedIdsOf(free)]).toMatchObject([[], { length: 1 }]);

  holder.release(true);
  await busys;
  expect(await feedIdsOf(busy)).toHaveLength(1);
});

it('stores nothing of a write whose household has moved on, and judges it afresh', async () => {
  const { owner, member, petId } = await family();
  const meal = feedBody(petId);
  await member.ok('POST /entries', meal);
  const beforeRemoval = await callerOf(member);
  await owner.ok(`DELETE /members/${member.id}`);

  const ref = { collection: 'feeds', petId, id: meal.entry.id };
  await commit(beforeRemoval, 'remove', { ...stamp(), ref });
  const late = await commit(beforeRemoval, 'saveEntry', feedBody(petId));

  expect(late.refused).toMatchObject([{ error: { code: 'not_found' } }]);
  expect(await feedIdsOf(owner)).toEqual([meal.entry.id]);
});

it('takes back a refusal that rested on an old view of the household', async () => {
  const { owner } = await ownerWithPet();
  const onFree = await callerOf(owner);
  await server.grantPro(owner.householdId);

  expect((await commit(onFree, 'savePet', petBody())).refused).toEqual([]);
});
