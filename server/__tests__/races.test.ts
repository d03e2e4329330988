// Requests that meet in PostgreSQL.
import { expect, it, vi } from 'vitest';
import { feedBody, petBody } from './support/bodies';
import { client, idsIn, outcomesOf, serverForFile, times } from './support/harness';

const { server, person, ownerWithPet, family, rowsHolding } = await serverForFile({
  syncPageSize: 7,
});
const second = await server.startSecond();

async function countBlocked() {
  const { rowCount } = await server.pool.query(
    "select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'",
  );
  return rowCount;
}

/** Holds the household's lock until every request has queued for it, so that they truly overlap. */
async function race({ householdId }, requests) {
  const holder = await server.pool.connect();
  const replies = [];
  try {
    await holder.query('begin');
    await holder.query('select from households where id = $1 for update', [householdId]);
    for (const request of requests) {
      replies.push(request());
      await vi.waitUntil(async () => (await countBlocked()) === replies.length, 10_000);
    }
  } finally {
    holder.release(true);
  }
  return outcomesOf(replies);
}

const accepting = (someone, invite) => () => someone.send('POST /invites/accept', invite);
const countMembers = async (owner) => (await owner.ok('GET /household')).members.length - 1;

it('gives the last seat to one of two people', async () => {
  const [owner, ana, ben] = await Promise.all(times(3, () => person()));
  await server.grantPro(owner.householdId);
  const [forAna, forBen] = await Promise.all(times(2, () => owner.ok('POST /invites')));
  await server.endPro(owner.householdId);

  const outcomes = await race(owner, [accepting(ana, forAna), accepting(ben, forBen)]);
  expect(outcomes).toEqual(['member_limit', 'ok']);
  expect(await countMembers(owner)).toBe(1);
});

it('gives the last seat to one of two invites', async () => {
  const owner = await person();
  const invite = () => owner.send('POST /invites');
  expect(await race(owner, [invite, invite])).toEqual(['member_limit', 'ok']);
});

it('accepts one code once', async () => {
  const [owner, ana, ben] = await Promise.all(times(3, () => person()));
  await server.grantPro(owner.householdId);
  const invite = await owner.ok('POST /invites');

  const outcomes = await race(owner, [accepting(ana, invite), accepting(ben, invite)]);
  expect(outcomes).toEqual(['bad_invite', 'ok']);
  expect(await countMembers(owner)).toBe(1);
});

it('adds one of two pets at the limit', async () => {
  const owner = await person();
  const add = () => owner.send('POST /pets', petBody());
  expect(await race(owner, [add, add])).toEqual(['ok', 'pet_limit']);
  expect((await owner.ok('GET /pets')).pets).toHaveLength(1);
});

it("does not deadlock when two people accept each other's invites", async () => {
  const [ana, ben] = [await person(), await person()];
  const [anas, bens] = [await ana.ok('POST /invites'), await ben.ok('POST /invites')];
  const outcomes = await race(ana, [accepting(ana, bens), accepting(ben, anas)]);
  expect(outcomes).toEqual(['bad_invite', 'ok']);
});

it('refuses a write that was let in just before its author was removed', async () => {
  const { owner, member, petId } = await family();
  const meal = feedBody(petId);
  const outcomes = await race(owner, [
    () => owner.send(`DELETE /members/${member.id}`),
    () => member.send('POST /entries', meal),
  ]);
  expect(outcomes).toEqual(['not_found', 'ok']);
  expect(await rowsHolding(meal.entry.id)).toEqual([]);
});

it("takes the author off a first entry that lands as the author's account is deleted", async () => {
  const { owner, member, petId } = await family();
  const outcomes = await race(owner, [
    () => member.send('POST /entries', feedBody(petId)),
    () => member.send('DELETE /account'),
  ]);
  expect(outcomes).toEqual(['ok', 'ok']);
  expect((await owner.catchUp()).files[petId].feeds).toMatchObject([{ userId: null }]);
});

it('sends a pulling device each entry of 50 writers once', async () => {
  const { owner, petId } = await ownerWithPet();
  const backlogs = times(50, () => times(4, () => feedBody(petId)));
  let device = await owner.catchUp();

  let isWriting = true;
  const writing = Promise.all(
    backlogs.map(async (backlog, index) => {
      const writer = client([server, second][index % 2].url, owner.token);
      for (const body of backlog) await writer.ok('POST /entries', body);
    }),
  ).finally(() => (isWriting = false));
  while (isWriting) device = await owner.catchUp(device);
  await writing;

  const { changes } = await owner.catchUp(device);
  const sent = backlogs.flat().map(({ entry }) => entry.id);
  expect(idsIn(changes, 'feeds').sort()).toEqual(sent.sort());
});
