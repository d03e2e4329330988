// Which of two edits wins when phones disagree about the time.
import { expect, it } from 'vitest';
import { createHome, pass } from './support/home';
import { daysAgo, edit, logMeal } from './support/intents';

const HOUR_MS = 3_600_000;

async function homeWithMeal() {
  const home = await createHome();
  const meal = logMeal(home.petId);
  await home.ben.client.submit(meal);
  await pass(1000);
  return { ...home, entry: meal.entry };
}

it.each([-72, 72])('corrects a clock that is %d hours out, also after a restart', async (hours) => {
  const { ben } = await createHome();
  ben.setClockError(hours * HOUR_MS);
  await pass(60_000);
  ben.goOffline();
  await ben.restart();
  expect(ben.client.now()).toBe(daysAgo(0));
});

it('learns nothing wrong from a reply that waited while the app slept', async () => {
  const { ben } = await createHome();
  const wakeUp = ben.network.holdReplies('pull');
  await pass(HOUR_MS);
  wakeUp();
  await pass();
  expect(ben.client.now()).toBe(daysAgo(0));
});

it('lets the later edit win, though the earlier is from a fast phone and arrives last', async () => {
  const { ana, ben, entry, feedsOn } = await homeWithMeal();
  ben.setClockError(HOUR_MS);
  await ben.client.syncNow();
  ben.goOffline();
  await ben.client.submit(edit(entry, { kcal: 1 }));
  await pass(60_000);
  await ana.client.submit(edit(entry, { kcal: 2 }));
  await pass(60_000);
  ben.goOnline();
  await pass();
  expect([...feedsOn(ana), ...feedsOn(ben)]).toMatchObject([{ kcal: 2 }, { kcal: 2 }]);
});

it('lets an edit replace the version it was made from, on a clock set back offline', async () => {
  const { ana, ben, entry, feedsOn } = await homeWithMeal();
  ben.goOffline();
  ben.setClockError(-HOUR_MS);
  await ben.client.submit(edit(entry, { kcal: 1 }));
  expect(feedsOn(ben)).toMatchObject([{ kcal: 1, at: entry.at }]);
  ben.goOnline();
  await pass();
  expect(feedsOn(ana)).toMatchObject([{ kcal: 1 }]);
});
