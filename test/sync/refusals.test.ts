// What becomes of a write that the server turns down.
import { expect, it } from 'vitest';
import { WRITES } from '../memoryBackend/faults';
import { ANA, callsTo, createHome, pass, queueKeys } from './support/home';
import {
  addFood,
  addPet,
  logMeal,
  logWeight,
  removeEntry,
  removePet,
  times,
} from './support/intents';

/** Ana adds a pet on a tablet with no network, while her phone takes the one free place. */
async function homeWithRefusedPet(moreAbout = (petId: string) => [addFood(petId)]) {
  const home = await createHome();
  await home.ana.client.submit(removePet(home.petId));
  await pass();
  const tablet = await home.newDevice(ANA);
  tablet.goOffline();
  const tofu = addPet({ name: 'Tofu' });
  const tofuId = tofu.pet.id;
  await tablet.client.submit(tofu, logWeight(tofuId), ...moreAbout(tofuId));
  await tablet.client.submit({ type: 'saveProfile', displayName: 'Ana' });
  await home.ana.client.submit(addPet());
  await pass();
  tablet.goOnline();
  await pass();
  return { ...home, tablet, tofuId, petWriteId: tablet.state.failed[0].write.writeId };
}

it('marks it failed, also after a restart, and sends the rest', async () => {
  const { ana, tablet, tofuId } = await homeWithRefusedPet();
  tablet.network.calls.length = 0;
  await tablet.restart();
  await pass();
  const codes = tablet.state.failed.map(({ problem }) => problem.code);
  expect(codes).toEqual(['pet_limit', 'not_found', 'not_found']);
  expect(callsTo(tablet, ...WRITES)).toEqual([]);
  expect(tablet.state.ledger.files).not.toHaveProperty(tofuId);
  expect(ana.state.ledger.user.displayName).toBe('Ana');
});

it('retries a pet together with what depended on it', async () => {
  const { ana, tablet, tofuId, petWriteId, grantPro } = await homeWithRefusedPet();
  await grantPro();
  await tablet.client.retry(petWriteId);
  await pass();
  expect(ana.state.ledger.files[tofuId]).toMatchObject({ weights: [{}], foods: [{}] });
  expect([...tablet.state.failed, ...queueKeys(tablet)]).toEqual([]);
});

it('discards a pet together with what depended on it, but an entry alone', async () => {
  const { tablet, petWriteId } = await homeWithRefusedPet();
  await tablet.client.discard(tablet.state.failed[1].write.writeId);
  expect(tablet.state.failed).toHaveLength(2);
  await tablet.client.discard(petWriteId);
  expect([...tablet.state.failed, ...queueKeys(tablet)]).toEqual([]);
});

it('does not bring back, on a retry, an entry that was deleted meanwhile', async () => {
  const { ana, tablet, tofuId, petWriteId, grantPro } = await homeWithRefusedPet((petId) => {
    const meal = logMeal(petId);
    return [meal, removeEntry(meal.entry)];
  });
  await grantPro();
  await tablet.client.retry(petWriteId);
  await pass();
  expect(ana.state.ledger.files[tofuId]).toMatchObject({ weights: [{}], feeds: [] });
});

it('skips a queued write that the rules now refuse, and lets the server judge it', async () => {
  const { ana, ben, petId } = await createHome();
  ben.network.setFailure('unreachable', { only: WRITES });
  await ben.client.submit(logMeal(petId), { type: 'saveProfile', displayName: 'Ben' });
  await ana.client.submit(removePet(petId));
  await pass();
  expect(ben.state.ledger.files).toEqual({});
  expect(ben.state).toMatchObject({ ledger: { user: { displayName: 'Ben' } }, failed: [] });
  ben.goOnline();
  await pass();
  expect(ben.state).toMatchObject({ pending: [], failed: [{ problem: { code: 'not_found' } }] });
});

it('halves a batch that is refused whole', async () => {
  const { ana, ben, petId, feedsOn } = await createHome();
  ben.network.setFailure({ code: 'too_large', message: '' }, { only: WRITES, times: 2 });
  await ben.client.submit(...times(8, () => logMeal(petId)));
  await pass();
  expect(callsTo(ben, ...WRITES).map(({ args }) => args[0].length)).toEqual([8, 4, 2, 2, 2, 2]);
  expect(feedsOn(ana)).toHaveLength(8);
});
