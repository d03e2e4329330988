// How a write gets from the tap to the server, whatever the network does.
import { expect, it } from 'vitest';
import { StorageFailure } from '@/data/types';
import { Unreachable } from '@/data/backend';
import { WRITES } from '../memoryBackend/faults';
import { callsTo, createHome, pass, queueKeys } from './support/home';
import { addFood, addPet, edit, logMeal, removeEntry, times } from './support/intents';

it('shows a write in the same tick, and on the other phone with no timer in between', async () => {
  const { ana, ben, petId, feedsOn } = await createHome();
  const saved = ben.client.submit(logMeal(petId));
  expect(feedsOn(ben)).toHaveLength(1);
  expect(ben.state.pending).toHaveLength(1);
  await saved;
  await pass();
  expect(feedsOn(ana)).toMatchObject([{ userId: ben.state.ledger.user.id }]);
  expect([...ben.state.pending, ...queueKeys(ben)]).toEqual([]);
});

it('makes one entry of one submitted three times', async () => {
  const { ana, ben, petId, feedsOn } = await createHome();
  const meal = logMeal(petId);
  await Promise.all(times(3, () => ben.client.submit(meal)));
  expect(feedsOn(ben)).toHaveLength(1);
  await pass();
  expect(feedsOn(ana)).toHaveLength(1);
});

it('ends with one synced entry when the reply to a stored write is lost', async () => {
  const { ana, ben, petId, feedsOn } = await createHome();
  ben.network.setFailure('replyLost', { only: WRITES, times: 2 });
  await ben.client.submit(logMeal(petId));
  await pass(10_000);
  expect(callsTo(ben, 'write')).toHaveLength(3);
  expect([feedsOn(ana).length, feedsOn(ben).length]).toEqual([1, 1]);
  expect(ben.state).toMatchObject({ pending: [], failed: [], online: true });
});

it('leaves an entry deleted when a phone that edited it offline reconnects', async () => {
  const { ana, ben, petId, feedsOn } = await createHome();
  const meal = logMeal(petId);
  await ben.client.submit(meal);
  await pass();
  ben.goOffline();
  await ana.client.submit(removeEntry(meal.entry));
  await pass(60_000);
  await ben.client.submit(edit(meal.entry, { kcal: 150 }));

  ben.network.setFailure('unreachable', { only: WRITES });
  await pass(60_000);
  await ben.restart();
  expect(ben.state.pending).toHaveLength(1);
  expect(feedsOn(ben)).toEqual([]);

  ben.goOnline();
  await pass();
  expect([...feedsOn(ana), ...feedsOn(ben), ...ben.state.pending]).toEqual([]);
});

it('starts offline with its queue, and sends it in order, in batches, on reconnecting', async () => {
  const { ana, ben, petId, feedsOn } = await createHome();
  ana.goOffline();
  await ana.client.submit(...times(502, () => logMeal(petId)));
  await ana.client.submit(addFood(petId), logMeal(petId));
  const { pending } = ana.state;
  await ana.restart();
  await pass();
  expect(ana.state).toMatchObject({ session: 'signedIn', online: false, pending });
  expect(feedsOn(ana)).toHaveLength(503);

  ana.network.calls.length = 0;
  ana.goOnline();
  await pass();
  const sent = callsTo(ana, ...WRITES).map(({ args }) => args.flat());
  expect(sent.map(({ length }) => length)).toEqual([500, 2, 1, 1]);
  expect(sent.flat()).toEqual(pending);
  expect(feedsOn(ben)).toHaveLength(503);
});

it.each([
  [0, [500, 1000, 2000, 4000, 8000, 15_000, 15_000]],
  [1, [1000, 2000, 4000, 8000, 16_000, 30_000, 30_000]],
])('backs off with a jitter of %d', async (jitter, waitsMs) => {
  const { ana, petId, newDevice } = await createHome();
  const phone = await newDevice(ana.state.ledger.user.email, { random: () => jitter });
  phone.goOffline();
  await pass();
  await phone.client.submit(logMeal(petId));
  for (const [index, waitMs] of waitsMs.entries()) {
    await pass(waitMs - 1);
    expect(callsTo(phone, 'write')).toHaveLength(index + 1);
    await pass(1);
  }
});

it('never fails a write for a fault of the server', async () => {
  const { ana, ben, petId, feedsOn } = await createHome();
  ben.network.setFailure({ code: 'server_error', message: '' }, { only: WRITES, times: 20 });
  await ben.client.submit(logMeal(petId));
  await pass(600_000);
  expect(feedsOn(ana)).toHaveLength(1);
});

it('changes nothing when a rule or a schema refuses one of several writes', async () => {
  const { ana, petId } = await createHome();
  const before = ana.state;
  const meal = logMeal(petId);
  const negative = { ...meal, entry: { ...meal.entry, kcal: -3 } };
  await expect(ana.client.submit(meal, addPet())).rejects.toHaveProperty(
    'problem.code',
    'pet_limit',
  );
  await expect(ana.client.submit(meal, negative)).rejects.toHaveProperty(
    'problem.field',
    'entry.kcal',
  );
  expect(ana.state).toBe(before);
});

it('takes back, and never sends, writes that the disk took only some of offline', async () => {
  const { ana, petId, feedsOn } = await createHome();
  ana.goOffline();
  await pass();
  let room = 1;
  ana.disk.allows = (_, value) => !value || room-- > 0;
  await expect(ana.client.submit(logMeal(petId), logMeal(petId))).rejects.toThrow(StorageFailure);
  ana.goOnline();
  await pass();
  expect([...feedsOn(ana), ...queueKeys(ana), ...callsTo(ana, ...WRITES)]).toEqual([]);
});

it('says so when asked to sync with no network', async () => {
  const { ana } = await createHome();
  ana.goOffline();
  await expect(ana.client.syncNow()).rejects.toThrow(Unreachable);
});

it('is silent once stopped, and runs one sync however it is stopped and started', async () => {
  const { ana } = await createHome();
  ana.client.stop();
  await pass(60_000);
  expect(ana.network.calls).toEqual([]);

  void ana.client.start();
  ana.client.stop();
  await Promise.all([ana.client.start(), ana.client.start()]);
  await pass();
  expect(callsTo(ana, 'pull').map(({ args }) => args[0].wait)).toEqual([0, 25]);
});
