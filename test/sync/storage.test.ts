// What a device keeps on disk, and what it does when it dies in the middle of a change.
import { describe, expect, it, vi } from 'vitest';
import { MAX_CACHE_BYTES } from '@/data/cache/format';
import { ALL_CACHES_PREFIX } from '@/data/stored';
import { ANA, createHome, pass, queueKeys, restartOffline } from './support/home';
import { addFood, daysAgo, logMeal, logWeight, times } from './support/intents';
import { fillHousehold } from './support/largeHousehold';

it('starts offline with the ledger that it had', async () => {
  const { ana, petId } = await createHome();
  const meals = times(2, () => logMeal(petId, { portion: { amount: 30, unit: 'g' }, note: '🐈' }));
  await ana.client.submit(addFood(petId), logWeight(petId), logMeal(petId), ...meals);
  await ana.client.submit({ type: 'assess', petId, steps: [3, 3, 2] });
  await pass();
  const { ledger } = ana.state;
  await restartOffline(ana);
  expect(queueKeys(ana)).toEqual([]);
  expect(ana.state.ledger).toEqual(ledger);
});

it('keeps an acknowledged write, shown and on disk, until a pull has brought it', async () => {
  const { ben, petId, feedsOn } = await createHome();
  ben.network.setFailure('unreachable', { only: ['pull'] });
  await ben.client.submit(logMeal(petId));
  await pass();
  expect(ben.state.pending).toEqual([]);
  expect(feedsOn(ben)).toHaveLength(1);
  await restartOffline(ben);
  expect(feedsOn(ben)).toHaveLength(1);
});

it('keeps a pulled write on disk for as long as the cache cannot be saved', async () => {
  const { ben, petId, feedsOn } = await createHome();
  ben.disk.allows = (key, value) => !value || !key.startsWith(ALL_CACHES_PREFIX);
  await ben.client.submit(logMeal(petId));
  await pass();
  expect(ben.errors).not.toEqual([]);
  await restartOffline(ben);
  expect(feedsOn(ben)).toHaveLength(1);

  ben.disk.allows = () => true;
  ben.goOnline();
  await pass();
  expect(queueKeys(ben)).toEqual([]);
});

it.each([1, 2, 3, 4, 5])('loses nothing if it dies after change %d to the disk', async (count) => {
  const { ben, petId, feedsOn } = await createHome();
  await ben.client.submit(logMeal(petId));
  await pass();
  let left = count;
  ben.disk.allows = () => left-- > 0;
  await ben.client.submit(logMeal(petId));
  await pass();
  await restartOffline(ben);
  expect(feedsOn(ben)).toHaveLength(2);
});

it('keeps every weight but only recent feeding', async () => {
  const { ana, petId, feedsOn } = await createHome();
  const at = daysAgo(30);
  await ana.client.submit(logMeal(petId, { at }), logWeight(petId, { at }));
  await pass();
  vi.setSystemTime(daysAgo(-10));
  await ana.restart();
  await ana.client.submit(logMeal(petId, { kcal: 5 }));
  await pass();
  await restartOffline(ana);
  expect(ana.state.ledger.files[petId].weights).toHaveLength(1);
  expect(feedsOn(ana)).toMatchObject([{ kcal: 5 }]);
  expect(ana.state.feedSpans).toMatchObject([{ from: '2026-12-15' }]);
});

describe('with 12,800 entries', { timeout: 120_000 }, () => {
  async function largeHome(note?: string) {
    const home = await createHome();
    for (const { client } of [home.ana, home.ben]) client.stop();
    await fillHousehold(home.backend, ANA, home.petId, note);
    await home.ana.restart();
    await pass();
    return home;
  }

  it("stays inside Android's limits, and rewrites one chunk for one more", async () => {
    const { ana, petId } = await largeHome();
    const written: string[] = [];
    ana.disk.allows = (key, value) => !value || written.push(key) > 0;
    await ana.client.submit(logMeal(petId));
    await pass();
    expect(written).toEqual(
      [/queue/, /\/feeds\//, /head$/].map((key) => expect.stringMatching(key)),
    );
    expect(ana.disk.usedBytes).toBeLessThan(MAX_CACHE_BYTES);

    const { ledger } = ana.state;
    await restartOffline(ana);
    expect(ana.state.ledger).toEqual(ledger);
  });

  it('leaves the oldest out when long notes pass the cap, and fetches them again', async () => {
    const { ana, petId } = await largeHome('猫'.repeat(270));
    const { ledger } = ana.state;
    expect(ana.disk.usedBytes).toBeLessThan(MAX_CACHE_BYTES);

    await restartOffline(ana);
    expect(ana.state.ledger.files[petId].weights.length).toBeLessThan(
      ledger.files[petId].weights.length,
    );
    for (const { pet, weights, plans, feeds } of Object.values(ana.state.ledger.files)) {
      const whole = ledger.files[pet.id];
      expect([weights.at(-1), plans, feeds]).toEqual([
        whole.weights.at(-1),
        whole.plans,
        whole.feeds,
      ]);
    }
    ana.goOnline();
    await pass();
    expect(ana.state.ledger).toEqual(ledger);

    ana.goOffline();
    const petIds = Object.keys(ledger.files);
    await ana.client.submit(...times(5000, (index) => logMeal(petIds[index % petIds.length])));
    expect(ana.errors).toEqual([]);
  });
});

it('sends a queue stored in version 1, as every later release must', async () => {
  const { ana, ben, petId, feedsOn } = await createHome();
  const writeId = '5b0c6f0e-8d0a-4c57-9a53-1f4b1c0d2e01';
  const at = ben.client.now();
  ben.disk.change(
    `tuckwell.queue/${ben.state.ledger.user.id}/${writeId}`,
    `{"version":1,"order":1,"write":{"writeId":"${writeId}","editedAt":"${at}","type":"saveEntry",
      "entry":{"id":"5b0c6f0e-8d0a-4c57-9a53-1f4b1c0d2e02","petId":"${petId}","at":"${at}",
      "note":null,"kind":"meal","foodId":null,"foodName":"Kibble",
      "portion":{"amount":72,"unit":"g"},"kcal":252,"mealNumber":1}}}`,
  );
  await ben.restart();
  await pass();
  expect(feedsOn(ana)).toMatchObject([{ foodName: 'Kibble', portion: { amount: 72 }, kcal: 252 }]);
});
