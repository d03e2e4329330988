// How news, a move, a restored server and old feeding reach the ledger.
import { describe, expect, it, vi } from 'vitest';
import { WRITES } from '../memoryBackend/faults';
import { allStored, ANA, callsTo, createHome, pass } from './support/home';
import {
  addFood,
  addPet,
  daysAgo,
  edit,
  logMeal,
  logWeight,
  removeEntry,
  removePet,
  times,
} from './support/intents';

it('sets no state and writes nothing for pulls with no news', async () => {
  const { ana } = await createHome();
  const onChange = vi.fn(() => true);
  ana.client.store.subscribe(onChange);
  ana.disk.allows = onChange;
  await pass(100_000);
  expect(callsTo(ana, 'pull')).toHaveLength(4);
  expect(onChange).not.toHaveBeenCalled();
});

it('keeps the identity of all that the news did not touch, queued writes included', async () => {
  const { ana, ben, petId, grantPro } = await createHome();
  await grantPro();
  const { pet: tofu } = addPet();
  await ana.client.submit({ type: 'savePet', pet: tofu });
  await pass();
  ana.network.setFailure('unreachable', { only: WRITES });
  await ana.client.submit(logWeight(tofu.id), { type: 'saveProfile', displayName: 'Ana' });
  const untouched = ({ ledger, pending, failed, feedSpans }) => [
    ...[ledger.user, ledger.household, ledger.files[tofu.id], ledger.files[petId].weights],
    ...[pending, failed, feedSpans],
  ];
  const before = untouched(ana.state);

  await ben.client.submit(logMeal(petId));
  await pass(5000);
  expect(ana.state.ledger.files[petId].feeds).toHaveLength(1);
  untouched(ana.state).forEach((part, index) => expect(part).toBe(before[index]));
});

it('shows no ledger until its last page has come', async () => {
  const { ana, petId, newDevice, signIn } = await createHome({ pageSize: 3 });
  await ana.client.submit(...times(10, () => logMeal(petId)));
  await pass();
  const tablet = await newDevice(null);
  const counts = new Set();
  tablet.client.store.subscribe(({ ledger }) => counts.add(ledger?.files[petId].feeds.length));
  await signIn(tablet, ANA);
  expect([...counts]).toEqual([undefined, 10]);
});

it("drops a household's data at the first page that says the user has moved", async () => {
  const { ana, ben, petId, newDevice } = await createHome({ pageSize: 3 });
  const { id, email } = ben.state.ledger.user;
  ben.goOffline();
  await ana.client.removeMember(id);
  const tofu = addPet({ name: 'Tofu' });
  await (await newDevice(email)).client.submit(tofu, ...times(9, () => logMeal(tofu.pet.id)));
  await pass();

  const release = ben.network.holdReplies('pull');
  ben.goOnline();
  await pass();
  ben.goOffline();
  release();
  await pass();
  expect(ben.state.ledger).toBeNull();
  expect(allStored(ben)).not.toContain(petId);

  ben.goOnline();
  await pass();
  expect(Object.values(ben.state.ledger.files)).toMatchObject([
    { pet: tofu.pet, feeds: { length: 9 } },
  ]);
});

describe('after the server is restored from a backup', () => {
  it('each device sends again what it wrote since, and shows it throughout', async () => {
    const { backend, ana, ben, petId, feedsOn } = await createHome({ pageSize: 2 });
    const [kept, edited, lost] = times(3, (kcal) => logMeal(petId, { kcal }));
    await ben.client.submit(kept, edited);
    await pass(1000);
    const backup = backend.backUp();
    await ben.client.submit(lost, edit(edited.entry, { kcal: 7 }));
    await ana.client.submit(logMeal(petId, { kcal: 9 }));
    await pass(1000);
    const before = feedsOn(ana);
    const shown = new Set();
    ben.client.store.subscribe(() =>
      shown.add(feedsOn(ben).some(({ id }) => id === lost.entry.id)),
    );
    ben.network.calls.length = 0;

    backend.restore(backup);
    await pass();
    expect([feedsOn(ana), feedsOn(ben)]).toEqual([before, before]);
    expect([...shown]).toEqual([true]);
    expect(callsTo(ben, ...WRITES).flatMap(({ args }) => args[0])).toHaveLength(2);
  });

  it('a pet that has fallen ill since is not put back on its diet', async () => {
    const { backend, ana, ben, petId } = await createHome();
    const backup = backend.backUp();
    await ana.client.submit({ type: 'setHealth', petId, conditions: ['ill'] });
    await pass(1000);
    backend.restore(backup);
    await pass(1000);
    expect(ben.state.ledger.files[petId].pet.conditions).toEqual(['ill']);
  });

  it('a write that was acknowledged but never pulled is sent again', async () => {
    const { backend, ana, ben, petId, feedsOn } = await createHome();
    const backup = backend.backUp();
    ben.network.setFailure('unreachable', { only: ['pull'] });
    await ben.client.submit(logMeal(petId));
    await pass();
    backend.restore(backup);
    await ana.client.submit(logMeal(petId), logMeal(petId));
    ben.network.setFailure(null);
    await pass(60_000);
    expect(feedsOn(ana)).toHaveLength(3);
  });

  it('a receipt from before the restore that arrives after it is not believed', async () => {
    const { backend, ana, ben, petId, feedsOn } = await createHome();
    const backup = backend.backUp();
    ben.network.setFailure('unreachable', { only: ['pull'] });
    const release = ben.network.holdReplies('write');
    await ben.client.submit(logMeal(petId));
    await pass();
    backend.restore(backup);
    ben.goOnline();
    await pass();
    release();
    await pass();
    expect(feedsOn(ana)).toHaveLength(1);
  });

  it("a lost pet goes back ahead of its entries, and a deleted one's stay away", async () => {
    const { backend, ana, ben, petId } = await createHome();
    await ben.client.submit(logMeal(petId));
    await pass();
    ben.goOffline();
    await ana.client.submit(removePet(petId));
    await pass();
    const backup = backend.backUp();
    const tofu = addPet();
    await ana.client.submit(tofu, addFood(tofu.pet.id), logWeight(tofu.pet.id));
    await pass();

    backend.restore(backup);
    ben.goOnline();
    await pass();
    const files = Object.values(ben.state.ledger.files);
    expect(files).toMatchObject([{ pet: tofu.pet, foods: [{}], weights: [{}] }]);
    expect([...ana.state.failed, ...ben.state.failed]).toEqual([]);
  });
});

describe('old feeding', () => {
  async function tabletWithoutHistory() {
    const home = await createHome();
    const meals = [100, 60, 1].map((days) => logMeal(home.petId, { at: daysAgo(days) }));
    await home.ana.client.submit(...meals);
    await pass();
    return { ...home, meals, tablet: await home.newDevice(ANA) };
  }

  it('is fetched once, in spans that the server allows', async () => {
    const { tablet, feedsOn } = await tabletWithoutHistory();
    expect(tablet.state.feedSpans).toMatchObject([{ from: '2026-12-05' }]);
    expect(feedsOn(tablet)).toHaveLength(1);
    const span = { from: '2026-09-20', to: '2027-01-08' };
    await Promise.all(times(2, () => tablet.client.loadFeeds(span)));
    expect(callsTo(tablet, 'feedHistory').map(({ args }) => args[0])).toEqual([
      { from: '2026-09-20', to: '2026-10-31' },
      { from: '2026-11-01', to: '2026-12-04' },
    ]);
    expect(tablet.state.feedSpans).toMatchObject([{ from: '2026-09-20' }]);
    expect(feedsOn(tablet)).toHaveLength(3);
  });

  it('does not undo an edit or a delete that overtook it', async () => {
    const { ana, tablet, meals, feedsOn } = await tabletWithoutHistory();
    const release = tablet.network.holdReplies('feedHistory');
    const loaded = tablet.client.loadFeeds({ from: '2026-09-30', to: '2026-11-10' });
    await pass(1000);
    await ana.client.submit(removeEntry(meals[0].entry), edit(meals[1].entry, { kcal: 5 }));
    await pass();
    release();
    await loaded;
    expect(feedsOn(tablet).map(({ kcal }) => kcal)).toEqual([5, 100]);
  });
});
