// An import on its way through a device's queue and cache.
import { expect, it } from 'vitest';
import { pastImports } from '@core/import/pastImports';
import { restOf } from '@core/import/rounds';
import { saveImport } from '@/data/saveImport';
import { Unreachable } from '@/data/backend';
import { cacheKeys, callsTo, createHome, pass, queueKeys } from './support/home';
import { batchOf, history, roundsFor, undo } from './support/imports';
import { edit, removePet } from './support/intents';

const weightsOn = ({ state }, petId) => state.ledger.files[petId].weights;

async function save({ client }, rounds, onProgress = () => {}) {
  const outcome = saveImport(client, rounds, onProgress).catch((error) => error);
  await pass(1000);
  return outcome;
}

it('goes in batches of 500, with one round in the queue at a time', async () => {
  const { ana, ben, petId } = await createHome();
  const queued = [];
  await save(ana, roundsFor(petId, history(12_000)), () => queued.push(queueKeys(ana).length));
  expect(Math.max(...queued)).toBe(11);
  const sizes = callsTo(ana, 'write').map(({ args }) => args[0].weights.length);
  expect(Math.max(...sizes)).toBe(500);
  expect(weightsOn(ben, petId)).toHaveLength(12_000);
  expect(queueKeys(ana)).toEqual([]);
});

it('is saved and undone with no network, and both reach the others later', async () => {
  const { ana, ben, petId } = await createHome();
  ana.network.setFailure('unreachable');
  const mistake = roundsFor(petId, history(600, { kg: 9 }));
  await save(ana, mistake);
  await ana.client.submit(undo(mistake[0][0]));
  await save(ana, roundsFor(petId, history(700)));
  expect(weightsOn(ana, petId)).toMatchObject(history(700));

  ana.network.setFailure(null);
  await pass(60_000);
  expect(weightsOn(ben, petId)).toEqual(weightsOn(ana, petId));
  expect(pastImports([ben.state.ledger.files[petId]])).toMatchObject([{ count: 700 }]);
});

it('stops after the first round with no network, and can be carried on', async () => {
  const { ana, petId } = await createHome();
  ana.network.setFailure('unreachable');
  expect(await save(ana, roundsFor(petId, history(6000)))).toBeInstanceOf(Unreachable);
  const [rest] = restOf([{ weights: history(6000) }], weightsOn(ana, petId).length);
  expect(await save(ana, roundsFor(petId, rest.weights))).toBeInstanceOf(Unreachable);
  expect([weightsOn(ana, petId).length, rest.weights.length]).toEqual([5218, 782]);

  ana.network.setFailure(null);
  await save(ana, roundsFor(petId, rest.weights));
  expect(weightsOn(ana, petId)).toMatchObject(history(6000));
});

it('shows, and is discarded, as one write if it is refused', async () => {
  const { ana, ben, petId } = await createHome();
  ben.network.setFailure('unreachable');
  await save(ben, roundsFor(petId, history(1200)));
  await ana.client.submit(removePet(petId));
  await pass();
  ben.network.setFailure(null);
  await pass(60_000);
  expect(ben.state.failed).toMatchObject([{ problem: { code: 'not_found' } }]);
  await ben.client.discard(ben.state.failed[0].write.writeId);
  expect(queueKeys(ben)).toEqual([]);
});

it('leaves later years’ chunks of the cache as they are', async () => {
  const { ana, petId } = await createHome();
  await save(ana, roundsFor(petId, history(730)));
  const before = cacheKeys(ana);
  await save(ana, roundsFor(petId, history(800)));
  expect(cacheKeys(ana)).toEqual(expect.arrayContaining(before));
  expect(cacheKeys(ana)).toHaveLength(before.length + 1);
});

it('comes back as an import after the server is restored, and starts no plan', async () => {
  const { backend, ana, ben, petId } = await createHome();
  await ben.client.submit(batchOf(petId, history(2)));
  await pass(1000);
  const backup = backend.backUp();
  await save(ben, roundsFor(petId, history(700)));
  const before = weightsOn(ana, petId);

  backend.restore(backup);
  await pass(1000);
  expect(ana.state.ledger.files[petId]).toMatchObject({ weights: before, plans: [] });

  await ben.client.submit(edit(before[0], { kg: 4 }), edit(before.at(-1), { kg: 4 }));
  await pass(1000);
  const edited = weightsOn(ana, petId);
  backend.restore(backup);
  await pass(1000);
  expect(weightsOn(ana, petId)).toEqual(edited);
});
