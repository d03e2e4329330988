// What a device keeps, and says, when something that it stored cannot be read.
import { expect, it } from 'vitest';
import { CLOCK_OFFSET_KEY, CREDENTIALS_KEY } from '@/data/stored';
import { BEN, cacheKeys, createHome, pass, queueKeys, restartOffline } from './support/home';
import { logMeal } from './support/intents';

const damage = ({ disk }, key, change) => disk.change(key, change(disk.values.get(key)));

it.each([
  ['a head cut short', '/head', (text) => text.slice(0, 40)],
  ['an empty head', '/head', () => ''],
  ['a head of another version', '/head', (text) => text.replace('"version":1', '"version":0')],
  ['a head with one digit changed', '/head', (text) => text.replace('Kg":3.5', 'Kg":2.5')],
  ['a chunk with one digit changed', '/feeds/', (text) => text.replace('[100]', '[700]')],
  ['a missing chunk', '/feeds/', () => undefined],
])('fetches again, mends and tells once of a cache with %s', async (_, part, change) => {
  const { ben, petId, feedsOn } = await createHome();
  await ben.client.submit(logMeal(petId));
  await pass();
  ben.goOffline();
  await ben.client.submit(logMeal(petId, { kcal: 50 }));
  damage(
    ben,
    cacheKeys(ben).find((one) => one.includes(part)),
    change,
  );
  await restartOffline(ben);
  expect(ben.state).toMatchObject({
    session: 'signedIn',
    ledger: null,
    pending: [{}],
    storageNews: ['cacheUnreadable'],
  });

  ben.goOnline();
  await pass();
  await restartOffline(ben);
  expect(
    feedsOn(ben)
      .map(({ kcal }) => kcal)
      .sort(),
  ).toEqual([100, 50]);
  expect(ben.state.storageNews).toEqual([]);
});

it.each([
  ['cut short', (text) => text.slice(0, 150), '2027-01-08T12:00:00.000Z'],
  ['emptied', () => '', null],
  ['with one digit changed', (text) => text.replace(':100', ':700'), '2027-01-08T12:00:00.000Z'],
  ['of a later version', () => '{"version":2}', null],
])(
  'keeps a queued write %s until it is discarded, and sends the rest',
  async (_, change, madeAt) => {
    const { ana, ben, petId, feedsOn, signIn } = await createHome();
    ben.goOffline();
    await ben.client.submit(logMeal(petId));
    const [[key], [{ writeId }]] = [queueKeys(ben), ben.state.pending];
    await ben.client.submit(logMeal(petId, { kcal: 50 }));
    damage(ben, key, change);
    await ben.restart();
    ben.goOnline();
    await pass();
    expect(feedsOn(ana)).toMatchObject([{ kcal: 50 }]);

    await ben.client.signOut();
    expect(ben.state.unreadable).toEqual([]);
    await signIn(ben, BEN);
    expect(queueKeys(ben)).toEqual([key]);
    expect(ben.state.unreadable).toEqual([{ writeId, madeAt }]);

    await ben.client.discard(writeId);
    expect([...ben.state.unreadable, ...queueKeys(ben)]).toEqual([]);
  },
);

it('sends a write that it still holds, though its copy on disk is damaged', async () => {
  const { ana, ben, petId, feedsOn } = await createHome();
  ben.goOffline();
  await ben.client.submit(logMeal(petId));
  damage(ben, queueKeys(ben)[0], () => '{');
  ben.goOnline();
  await pass();
  expect(feedsOn(ana)).toHaveLength(1);
  expect([...ben.state.unreadable, ...queueKeys(ben)]).toEqual([]);
});

it.each([
  ['cut short', (text) => text.slice(0, 30)],
  ['with a token that no header could carry', (text) => text.replace('":"', '":"\ufffd')],
])('asks for a sign-in again when it is %s, and keeps the queue', async (_, change) => {
  const { ana, ben, petId, feedsOn, signIn } = await createHome();
  ben.goOffline();
  await ben.client.submit(logMeal(petId));
  damage(ben, CREDENTIALS_KEY, change);
  await ben.restart();
  expect(ben.state).toMatchObject({ session: 'signedOut', storageNews: ['signInUnreadable'] });
  ben.goOnline();
  await signIn(ben, BEN);
  expect(feedsOn(ana)).toHaveLength(1);
  expect(ben.state.storageNews).toEqual([]);
});

it.each(['12x', '9000000000000000'])('goes by its own clock if the offset is %s', async (text) => {
  const { ben } = await createHome();
  ben.disk.change(CLOCK_OFFSET_KEY, text);
  await restartOffline(ben);
  expect(ben.client.now()).toBe(new Date().toISOString());
  expect(ben.state.ledger).not.toBeNull();
});
