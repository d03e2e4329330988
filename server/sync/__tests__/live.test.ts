// Pulls that wait on one server for what happens on another.
import { expect, it, onTestFinished, vi } from 'vitest';
import { feedBody } from '../../__tests__/support/bodies';
import { client, idsIn, refused, serverForFile } from '../../__tests__/support/harness';
import { WaitingRoom } from '../waitingRoom';

const { server, person, ownerWithPet, family } = await serverForFile();
const second = await server.startSecond();

const waitElsewhere = ({ token }) => client(second.url, token).startWaiting();
const MOVED = { status: 200, body: { reset: 'moved', changes: [] } };

it('wakes more pulls than the pool has connections', async () => {
  const { owner, member, petId } = await family();
  const waiting = [];
  while (waiting.length < 15) waiting.push(await waitElsewhere(owner));

  const meal = feedBody(petId);
  await member.ok('POST /entries', meal);

  for (const { reply } of waiting) {
    expect(idsIn((await reply).body.changes, 'feeds')).toEqual([meal.entry.id]);
  }
});

it('gives the same cursor back when the wait ends with no news', async () => {
  const ana = await person();
  const { cursor } = await ana.pull();
  expect(await ana.pull(cursor, 0.05)).toMatchObject({ cursor, changes: [], reset: null });
});

it('does not miss news that comes while it is looking', async () => {
  const room = new WaitingRoom();
  let looks = 0;
  const found = await room.wait({
    householdId: 'home',
    look: async () => {
      room.wake('home');
      return ++looks;
    },
    until: (count) => count === 2,
    seconds: 600,
    connection: { once() {}, off() {}, closed: false },
  });
  expect(found).toBe(2);
});

it('stops waiting for a device that hangs up', async () => {
  const ana = await person();
  const { cursor } = await ana.pull();
  const wait = vi.spyOn(WaitingRoom.prototype, 'wait');
  onTestFinished(() => wait.mockRestore());
  const hangUp = new AbortController();
  const request = fetch(`${server.url}/sync?wait=25&since=${cursor}`, {
    headers: { Authorization: `Bearer ${ana.token}` },
    signal: hangUp.signal,
  });
  await vi.waitFor(() => expect(wait).toHaveBeenCalled(), 10_000);

  hangUp.abort();
  await expect(request).rejects.toThrow();
  await vi.waitFor(() => expect(wait).toHaveResolved(), 10_000);
});

it('wakes both sides when someone joins', async () => {
  const [owner, guest] = [await person(), await person()];
  const invite = await owner.ok('POST /invites');
  const [owners, guests] = [await waitElsewhere(owner), await waitElsewhere(guest)];
  await guest.ok('POST /invites/accept', invite);

  expect((await owners.reply).body.household).toMatchObject({
    members: { length: 2 },
    invites: [],
  });
  expect(await guests.reply).toMatchObject(MOVED);
});

it('wakes a removed member, who sees nothing newer', async () => {
  const { owner, member, petId } = await family();
  const { reply } = await waitElsewhere(member);
  await owner.ok(`DELETE /members/${member.id}`);
  await owner.ok('POST /entries', feedBody(petId));
  expect(await reply).toMatchObject(MOVED);
});

it("wakes everyone when the owner's account is deleted", async () => {
  const { owner, member } = await family();
  const [owners, members] = [await waitElsewhere(owner), await waitElsewhere(member)];
  await owner.ok('DELETE /account');

  expect(await owners.reply).toMatchObject(refused('unauthenticated'));
  expect(await members.reply).toMatchObject(MOVED);
});

it('catches up, and listens again, after its database connections are cut', async () => {
  const { owner, petId } = await ownerWithPet();
  const during = await waitElsewhere(owner);
  await server.pool.query(
    `select pg_terminate_backend(pid) from pg_stat_activity
     where datname = current_database() and usename = current_user and pid <> pg_backend_pid()`,
  );
  const meal = feedBody(petId);
  await vi.waitFor(() => owner.ok('POST /entries', meal), 10_000);
  expect((await during.reply).body.changes).toHaveLength(1);

  const after = await waitElsewhere(owner);
  await owner.ok('POST /entries', feedBody(petId));
  expect((await after.reply).body.changes).toHaveLength(1);
});

it('answers waiting pulls when it shuts down', async () => {
  const { reply } = await waitElsewhere(await person());
  await second.restart();

  expect(await reply).toMatchObject({ status: 200, body: { changes: [] } });
  expect((await reply).headers.get('connection')).toBe('close');
});
