// Whose queue and cache a device holds, through sign-out, expiry and a second browser tab.
import { describe, expect, it } from 'vitest';
import { CREDENTIALS_KEY } from '@/data/stored';
import { WRITES } from '../memoryBackend/faults';
import { allStored, ANA, BEN, cacheKeys, createHome, pass, queueKeys } from './support/home';
import { addPet, logMeal, removePet } from './support/intents';

it('revokes the token and clears the cache at sign-out', async () => {
  const { backend, ben } = await createHome();
  const { token } = JSON.parse(ben.disk.values.get(CREDENTIALS_KEY));
  await ben.client.signOut();
  await pass();
  expect(ben.state).toMatchObject({ session: 'signedOut', ledger: null });
  expect(allStored(ben)).toBe('');
  await expect(backend.as(token).pull({ wait: 0 })).rejects.toThrow('Sign in again');
});

it("sends writes queued at sign-out when their user returns, never as someone else's", async () => {
  const { ana, ben: phone, petId, signIn, feedsOn } = await createHome();
  const userId = phone.state.ledger.user.id;
  phone.goOffline();
  await phone.client.submit(logMeal(petId));
  await phone.client.signOut();
  phone.goOnline();

  await signIn(phone, ANA);
  await phone.restart();
  await pass(60_000);
  expect([...feedsOn(ana), ...feedsOn(phone), ...phone.state.pending]).toEqual([]);

  await signIn(phone, BEN);
  expect(feedsOn(ana)).toMatchObject([{ userId }]);
  expect(allStored(phone)).not.toContain(ANA);
});

it('returns to sign-in on a 401, and keeps the queue', async () => {
  const { ana, ben, petId, signIn, feedsOn } = await createHome();
  ben.network.setFailure('unauthenticated', { only: WRITES, times: 1 });
  await ben.client.submit(logMeal(petId));
  await pass(60_000);
  expect(ben.state).toMatchObject({ session: 'expired', ledger: null });
  expect([...feedsOn(ana), ...cacheKeys(ben)]).toEqual([]);
  await signIn(ben, BEN);
  expect(feedsOn(ana)).toHaveLength(1);
});

it('returns to sign-in on a 401 to a call that is not queued', async () => {
  const { ana } = await createHome();
  ana.network.setFailure('unauthenticated', { only: ['createInvite'] });
  await expect(ana.client.createInvite()).rejects.toThrow();
  expect(ana.state.session).toBe('expired');
});

it('stores and shows nothing from a reply that arrives after sign-out', async () => {
  const { ana, ben, petId } = await createHome();
  const release = ben.network.holdReplies('pull');
  await ana.client.submit(logMeal(petId));
  await pass();
  await ben.client.signOut();
  release();
  await pass();
  expect(ben.state).toMatchObject({ session: 'signedOut', ledger: null });
  expect(allStored(ben)).toBe('');
});

it('leaves nothing of a deleted account on the device, and never calls it expired', async () => {
  const { ben, petId } = await createHome();
  ben.network.setFailure({ code: 'not_found', message: '' }, { only: WRITES });
  await ben.client.submit(logMeal(petId));
  const release = ben.network.holdReplies('deleteAccount');
  const deleted = ben.client.deleteAccount();
  await pass();
  expect(ben.state.session).toBe('signedIn');
  release();
  await deleted;
  expect(ben.state.session).toBe('signedOut');
  expect(allStored(ben)).toBe('');
});

it('sends the queue before it leaves or joins a household', async () => {
  const { ana, ben, petId, feedsOn } = await createHome();
  ben.network.setFailure('unreachable', { only: WRITES, times: 1 });
  await ben.client.submit(logMeal(petId));
  await pass();
  await ben.client.removeMember(ben.state.ledger.user.id);
  expect(ben.state.ledger.files).toEqual({});

  const own = addPet();
  await ben.client.submit(own);
  await pass();
  ben.network.setFailure('unreachable', { only: WRITES, times: 1 });
  await ben.client.submit(removePet(own.pet.id));
  const { id, code } = await ana.client.createInvite();
  expect(ana.state.ledger.household.invites).toMatchObject([{ id }]);
  await ben.client.acceptInvite(code);
  expect(feedsOn(ben)).toHaveLength(1);
});

describe('two tabs', () => {
  it("keep each other's writes, and one sends what the other left behind", async () => {
    const { ana, ben, petId, newTab, feedsOn } = await createHome();
    const tab = await newTab(ben);
    for (const one of [ben, tab]) one.goOffline();
    await Promise.all([ben, tab].map(({ client }) => client.submit(logMeal(petId))));
    await pass();
    expect([feedsOn(ben).length, feedsOn(tab).length]).toEqual([2, 2]);
    tab.client.stop();
    ben.goOnline();
    await pass();
    expect(feedsOn(ana)).toHaveLength(2);
    expect(queueKeys(ben)).toEqual([]);
  });

  it('agree on what has failed and what was discarded', async () => {
    const { ben, petId, newTab } = await createHome();
    const tab = await newTab(ben);
    tab.goOffline();
    ben.network.setFailure({ code: 'not_found', message: '' }, { only: WRITES });
    await ben.client.submit(logMeal(petId));
    await pass();
    await tab.client.discard(tab.state.failed[0].write.writeId);
    await pass();
    expect([...ben.state.failed, ...ben.state.pending, ...queueKeys(ben)]).toEqual([]);
  });

  it("sign out and in together, and do not send the last user's queue", async () => {
    const { ana, ben, petId, newTab, signIn, feedsOn } = await createHome();
    const benId = ben.state.ledger.user.id;
    const tab = await newTab(ben);
    for (const one of [ben, tab]) one.goOffline();
    await ben.client.submit(logMeal(petId));
    await tab.client.signOut();
    await pass();
    expect(ben.state.session).toBe('signedOut');

    for (const one of [ben, tab]) one.goOnline();
    await signIn(tab, ANA);
    await pass(60_000);
    expect(ben.state.ledger.user.email).toBe(ANA);
    expect(feedsOn(ana)).toEqual([]);
    expect(queueKeys(ben, benId)).toHaveLength(1);
  });

  it('each write as their own user when one has not heard of the change', async () => {
    const { ana, ben, petId, newTab, signIn, feedsOn } = await createHome();
    const userId = ben.state.ledger.user.id;
    const tab = await newTab(ben);
    ben.disk.watchers.clear();
    tab.network.setFailure('unreachable', { only: ['endSession'] });
    await signIn(tab, ANA);
    await ben.client.submit(logMeal(petId));
    await pass();
    expect(feedsOn(ana)).toMatchObject([{ userId }]);

    ben.network.setFailure('unauthenticated', { only: WRITES, times: 1 });
    await ben.client.submit(logMeal(petId));
    await pass(60_000);
    await tab.restart();
    expect([ben, tab].map(({ state }) => state.ledger.user.email)).toEqual([ANA, ANA]);
    expect(feedsOn(ana)).toHaveLength(1);
  });

  it('do not let the slower one put an older cache over a newer', async () => {
    const { ben, petId, newTab, feedsOn } = await createHome();
    const tab = await newTab(ben);
    await pass();
    const release = tab.network.holdReplies('pull');
    for (const meal of [logMeal(petId), logMeal(petId)]) {
      await ben.client.submit(meal);
      await pass();
    }
    for (const one of [ben, tab]) one.goOffline();
    release();
    await pass();
    await ben.restart();
    expect(feedsOn(ben)).toHaveLength(2);
  });

  it('leave a whole cache when both save at once', async () => {
    const { ben, petId, newTab, feedsOn } = await createHome();
    const tabs = [ben, await newTab(ben)];
    for (let lag = 0; lag < 60; lag++) {
      await tabs[0].client.submit(logMeal(petId));
      for (let tick = 0; tick < lag; tick++) await Promise.resolve();
      await tabs[1].client.submit(logMeal(petId));
      await pass();
      const third = await newTab(ben);
      third.client.stop();
      expect(third.network.calls[0].args[0].since).toBeDefined();
      expect(feedsOn(third)).toHaveLength(2 * lag + 2);
    }
    expect(cacheKeys(ben).length).toBeLessThanOrEqual(4);
  });
});
