// The demo household, as a device sees it on the real server.
import { randomUUID } from 'node:crypto';
import { expect, onTestFinished, test } from 'vitest';
import { dayOf, instantAt } from '@core/days';
import type { FeedEntry } from '@core/model/entry';
import { startRealServer } from '../../../test/support/realServer';
import { DEMO_PEOPLE } from '../people';
import { seedDemoHousehold } from '../seed';

async function openDemo(day: string, time: string, timeZone: string) {
  let now = new Date(instantAt(day, time, timeZone));
  const server = await startRealServer({ clock: () => now });
  onTestFinished(server.close);
  const { pets } = await seedDemoHousehold(server.pool, { timeZone, now });
  const { token } = await server.signIn(DEMO_PEOPLE.owner.email);

  async function call(method: string, path: string, body?: object) {
    const response = await fetch(server.url + path, {
      method,
      headers: {
        Authorization: `Bearer ${token}`,
        ...(body && { 'Content-Type': 'application/json' }),
      },
      body: body && JSON.stringify({ writeId: randomUUID(), editedAt: now, ...body }),
    });
    expect(response.status).toBeLessThan(300);
    return response.json();
  }
  return {
    pets,
    call,
    now: () => now.toISOString(),
    feeds: async (from: string, to = from): Promise<FeedEntry[]> =>
      (await call('GET', `/entries?from=${from}&to=${to}`)).feeds,
    openAgain(laterDay: string) {
      now = new Date(instantAt(laterDay, time, timeZone));
      return seedDemoHousehold(server.pool, { now });
    },
  };
}

test.each([
  ['00:05', 'Pacific/Auckland'],
  ['23:50', 'America/Los_Angeles'],
])('opens at %s in %s with plans under way and a meal left to give', async (time, timeZone) => {
  const demo = await openDemo('2027-03-15', time, timeZone);

  expect((await demo.call('GET', '/pets')).pets).toMatchObject([
    { name: 'Barley', plan: { direction: 'lose', status: 'active' } },
    { name: 'Olive', plan: { direction: 'lose', status: 'active' } },
    { name: 'Pip', plan: { direction: 'grow' } },
  ]);
  const { changes } = await demo.call('GET', '/sync');
  expect(changes.map(({ record }) => record.reason)).toContain('adjustment');
  const feeds = await demo.feeds('2027-03-08', '2027-03-15');
  expect(new Set(feeds.map(({ userId }) => userId)).size).toBe(2);
  expect(feeds.filter(({ at }) => at > demo.now())).toEqual([]);
  expect(await demo.feeds('2027-03-15')).not.toContainEqual(
    expect.objectContaining({ petId: demo.pets[0]?.id, mealNumber: 2 }),
  );
});

test('tops up days later, around what was entered and deleted', async () => {
  const demo = await openDemo('2027-03-15', '15:00', 'Europe/Berlin');
  const [dog, cat] = demo.pets.map(({ id }) => id);
  const dogMeals = async (to: string) =>
    (await demo.feeds('2027-03-15', to)).filter(
      ({ petId, kind }) => petId === dog && kind === 'meal',
    );
  const [breakfast] = await dogMeals('2027-03-15');
  const dinner = {
    id: randomUUID(),
    petId: dog,
    at: demo.now(),
    kind: 'meal',
    kcal: 400,
    mealNumber: 2,
  };
  await demo.call('POST', '/entries', { entry: dinner });
  await demo.call('DELETE', `/pets/${dog}/feeds/${breakfast?.id}`);
  await demo.call('DELETE', `/pets/${cat}`);

  await demo.openAgain('2027-03-25');

  expect(await dogMeals('2027-03-15')).toMatchObject([dinner]);
  const meals = await dogMeals('2027-03-25');
  expect(new Set(meals.map(({ at }) => dayOf(at, 'Europe/Berlin'))).size).toBe(11);
  expect((await demo.call('GET', '/pets')).pets).toHaveLength(2);
  await demo.openAgain('2027-03-25');
  expect(await dogMeals('2027-03-25')).toEqual(meals);
});

test('is made once when two devices open it together', async () => {
  const server = await startRealServer();
  onTestFinished(server.close);
  const [first, second] = await Promise.all([
    seedDemoHousehold(server.pool),
    seedDemoHousehold(server.pool),
  ]);
  expect(second).toEqual(first);
  expect((await server.signIn(DEMO_PEOPLE.member.email)).user.householdId).toBe(first.householdId);
});
