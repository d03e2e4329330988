// What a device keeps, and says, when its disk is full or will not open.
import { describe, expect, it } from 'vitest';
import { REVIEWED_FEED_DAYS } from '@core/coaching/dynamicPlan';
import { StorageFailure } from '@/data/types';
import { WRITES } from '../memoryBackend/faults';
import { Disk } from '../support/device';
import { ANA, BEN, cacheKeys, createHome, pass, queueKeys, restartOffline } from './support/home';
import { daysAgo, logMeal, logWeight, removePet, times } from './support/intents';

const fill = ({ disk }) => (disk.totalBytes = disk.usedBytes);
const refuseEveryWrite = ({ disk }) => (disk.allows = (_, value) => !value);

describe('with a month of feeding in the cache', () => {
  async function fullHome() {
    const home = await createHome();
    const { ana, ben, petId } = home;
    await ana.client.submit(logWeight(petId, { at: daysAgo(400) }), logWeight(petId));
    await ana.client.submit(...times(90, (index) => logMeal(petId, { at: daysAgo(index / 3) })));
    await pass();
    await ben.restart();
    await pass();
    fill(ben);
    return home;
  }

  it('makes room for a meal offline, and still opens offline with all that coaching reads', async () => {
    const { ana, ben, petId, feedsOn } = await fullHome();
    ben.goOffline();
    await pass();
    await ben.client.submit(logMeal(petId, { kcal: 7 }));
    await pass();
    expect(ben.state).toMatchObject({ storageNews: ['nearlyFull'], unstoredCount: 0 });

    await restartOffline(ben);
    const reviewedOn = (device) =>
      feedsOn(device).filter(({ at }) => at >= daysAgo(REVIEWED_FEED_DAYS + 2));
    expect(reviewedOn(ben)).toHaveLength(reviewedOn(ana).length + 1);
    expect(ben.state.ledger.files[petId].weights).toHaveLength(2);
    expect(ben.state.feedSpans).toMatchObject([{ from: '2026-12-20' }]);

    ben.goOnline();
    await pass();
    expect(feedsOn(ana)).toHaveLength(91);
    expect(feedsOn(ben)).toEqual(feedsOn(ana));
    expect([...ben.state.storageNews, ...queueKeys(ben)]).toEqual([]);
  });

  it('makes room for the news', async () => {
    const { ana, ben, petId, feedsOn } = await fullHome();
    await ana.client.submit(logMeal(petId, { kcal: 7 }));
    await pass();
    expect(ben.state.storageNews).toEqual(['nearlyFull']);
    await restartOffline(ben);
    expect(feedsOn(ben).filter(({ kcal }) => kcal === 7)).toHaveLength(1);
  });

  it('gives up all the cache before it refuses a meal, and loses none that it took', async () => {
    const { ana, ben, petId, feedsOn } = await fullHome();
    ben.goOffline();
    await pass();
    const outcomes = [];
    for (const meal of times(60, () => logMeal(petId))) {
      outcomes.push(await ben.client.submit(meal).catch((error) => error));
      await pass();
    }
    const taken = outcomes.findIndex((outcome) => outcome instanceof StorageFailure);
    expect(taken).toBeGreaterThan(15);
    expect(cacheKeys(ben)).toEqual([]);
    expect(ben.state.storageNews).toEqual(['full']);

    await ben.restart();
    ben.goOnline();
    await pass();
    expect(feedsOn(ana)).toHaveLength(90 + taken);
    expect(queueKeys(ben)).toEqual([]);
  });
});

it('saves a cache that fits only in the place of the old one', async () => {
  const { ana, ben, petId, feedsOn } = await createHome();
  await ana.client.submit(...times(50, () => logMeal(petId)));
  await pass();
  ben.disk.totalBytes = ben.disk.usedBytes + 500;
  await ana.client.submit(logMeal(petId));
  await pass();
  await restartOffline(ben);
  expect(feedsOn(ben)).toHaveLength(51);
});

describe('with no room at all', () => {
  it('sends a meal from memory, and leaves no cache that lacks it', async () => {
    const { ana, ben, petId, feedsOn } = await createHome();
    refuseEveryWrite(ben);
    await ben.client.submit(logMeal(petId));
    await pass();
    expect(feedsOn(ana)).toHaveLength(1);
    expect(ben.state).toMatchObject({ pending: [], unstoredCount: 0, storageNews: ['full'] });
    expect(cacheKeys(ben)).toEqual([]);
  });

  it('says so once', async () => {
    const { ben, petId } = await createHome();
    refuseEveryWrite(ben);
    await ben.client.submit(logMeal(petId));
    await pass();
    ben.client.dismiss('full');
    await ben.client.submit(logMeal(petId));
    await pass(60_000);
    expect(ben.state.storageNews).toEqual([]);
  });

  it('stops saying so, and opens offline again, once there is room', async () => {
    const { ben, petId, feedsOn } = await createHome();
    refuseEveryWrite(ben);
    await ben.client.submit(logMeal(petId));
    await pass();
    ben.disk.allows = () => true;
    await pass(30_000);
    expect(ben.state.storageNews).toEqual([]);
    await restartOffline(ben);
    expect(feedsOn(ben)).toHaveLength(1);
  });

  async function homeWithMealInMemory() {
    const home = await createHome();
    refuseEveryWrite(home.ben);
    home.ben.network.setFailure('unreachable', { only: WRITES });
    await home.ben.client.submit(logMeal(home.petId));
    await pass();
    expect(home.ben.state).toMatchObject({ pending: [{}], unstoredCount: 1 });
    return home;
  }

  it('stores a meal that is still in memory when the person comes back from making room', async () => {
    const { ana, ben, feedsOn } = await homeWithMealInMemory();
    ben.disk.allows = () => true;
    ben.goOffline();
    await pass();
    expect(ben.state.unstoredCount).toBe(0);
    await ben.restart();
    ben.goOnline();
    await pass();
    expect(feedsOn(ana)).toHaveLength(1);
  });

  it('goes on warning of a meal in memory after a sign-out', async () => {
    const { ben } = await homeWithMealInMemory();
    await ben.client.signOut();
    expect(ben.state).toMatchObject({ session: 'signedOut', unstoredCount: 1 });
  });

  it('keeps a meal in memory through a sign-out, for the same person only', async () => {
    const { ana, ben: phone, feedsOn, signIn } = await homeWithMealInMemory();
    const userId = phone.state.ledger.user.id;
    await phone.client.signOut();
    phone.goOnline();
    await signIn(phone, ANA);
    expect(feedsOn(ana)).toEqual([]);
    await signIn(phone, BEN);
    expect(feedsOn(ana)).toMatchObject([{ userId }]);
  });

  it('goes on showing a meal in memory that the server turned down', async () => {
    const { ana, ben, petId } = await homeWithMealInMemory();
    await ana.client.submit(removePet(petId));
    await pass(60_000);
    ben.goOnline();
    await pass();
    ben.goOnline();
    await pass();
    expect(ben.state.failed).toMatchObject([{ problem: { code: 'not_found' } }]);
  });

  it('does not open as the person before when it cannot store a new sign-in', async () => {
    const { ben: phone, signIn } = await createHome();
    refuseEveryWrite(phone);
    await signIn(phone, ANA);
    expect(phone.state).toMatchObject({
      ledger: { user: { email: ANA } },
      storageNews: ['blocked'],
    });
    await phone.restart();
    expect(phone.state.session).toBe('signedOut');
  });
});

it('signs in, logs and deletes an account on a device whose storage will not open', async () => {
  const { ana, petId, feedsOn, newDevice, signIn } = await createHome();
  const phone = await newDevice(null, { disk: Object.assign(new Disk(), { isBlocked: true }) });
  expect(phone.state).toMatchObject({ session: 'signedOut', storageNews: ['blocked'] });
  phone.client.dismiss('blocked');
  await signIn(phone, BEN);
  await phone.client.submit(logMeal(petId));
  await pass();
  expect(feedsOn(ana)).toHaveLength(1);
  expect(phone.state).toMatchObject({ pending: [], storageNews: [] });

  await phone.client.deleteAccount();
  expect(phone.state.session).toBe('signedOut');
});
