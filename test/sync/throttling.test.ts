// What each kind of call does when the server, or a proxy in front of it, answers 429.
import { expect, it } from 'vitest';
import { saveImport } from '@/data/saveImport';
import { CREDENTIALS_KEY } from '@/data/stored';
import { WRITES } from '../memoryBackend/faults';
import { callsTo, createHome, pass } from './support/home';
import { history, roundsFor } from './support/imports';
import { daysAgo, logMeal } from './support/intents';

const waitFor = (retryAfterSeconds?: number) =>
  ({ code: 'throttled', message: 'Slow down', retryAfterSeconds }) as const;

/** What a promise has come to, readable while time is passed. */
function watch(promise: Promise<unknown>) {
  const outcome = { status: 'waiting', value: undefined };
  promise.then(
    (value) => Object.assign(outcome, { status: 'done', value }),
    (value) => Object.assign(outcome, { status: 'failed', value }),
  );
  return outcome;
}

it('holds the queue for as long as it was asked to, whatever else happens meanwhile', async () => {
  const { ana, ben, petId, feedsOn } = await createHome();
  ben.network.setFailure(waitFor(90), { only: WRITES, times: 1 });
  await ben.client.submit(logMeal(petId));
  await pass();
  await ben.client.submit(logMeal(petId));
  ben.goOnline();
  await pass(80_000);
  const sync = watch(ben.client.syncNow());
  await pass(10_000);
  expect(callsTo(ben, ...WRITES)).toHaveLength(1);
  expect(ben.state).toMatchObject({ online: true, failed: [], pending: [{}, {}] });
  await pass(1000);
  expect(feedsOn(ana)).toHaveLength(2);
  expect(sync.status).toBe('done');
});

it('tells a button that was pressed during the refused call how long to wait', async () => {
  const { ben, petId } = await createHome();
  ben.network.setDelay(1000);
  ben.network.setFailure(waitFor(90), { only: WRITES, times: 1 });
  await ben.client.submit(logMeal(petId));
  await pass(100);
  const leaving = watch(ben.client.removeMember(ben.state.ledger.user.id));
  await pass(5000);
  expect(leaving).toMatchObject({ status: 'failed', value: { problem: waitFor(90) } });
});

it('holds the pull, and then brings the news by itself', async () => {
  const { ana, ben, petId, feedsOn } = await createHome();
  ben.network.setFailure(waitFor(60), { only: ['pull'], times: 1 });
  await pass(1000);
  await ana.client.submit(logMeal(petId));
  await pass(59_000);
  expect(callsTo(ben, 'pull')).toHaveLength(1);
  await pass(5000);
  expect(feedsOn(ben)).toHaveLength(1);
});

it('stops saying that it is offline when the first answer is a 429', async () => {
  const { ben } = await createHome();
  ben.goOffline();
  await pass();
  expect(ben.state.online).toBe(false);
  ben.network.setFailure(waitFor(60));
  await pass(5000);
  expect(ben.state.online).toBe(true);
});

it.each([
  ['feedHistory', ({ client }) => client.loadFeeds({ from: '2026-10-01', to: '2026-10-31' })],
  [
    'intake',
    ({ client }, petId) => client.fetchIntake(petId, { from: '2026-10-01', to: '2026-10-31' }),
  ],
  ['exportPage', ({ client }) => client.fetchExportPage({}, new AbortController().signal)],
] as const)('asks again for %s after each wait', async (name, ask) => {
  const { ana, petId, grantPro } = await createHome();
  await grantPro();
  await ana.client.submit(logMeal(petId, { at: daysAgo(90) }));
  ana.network.setFailure(waitFor(60), { only: [name], times: 2 });
  const asked = watch(ask(ana, petId));
  await pass(120_000);
  expect([asked.status, callsTo(ana, name).length]).toEqual(['waiting', 2]);
  await pass(3000);
  expect(asked.status).toBe('done');
});

it('backs off when no wait is named, and gives up after ten minutes', async () => {
  const { ana } = await createHome();
  ana.network.setFailure(waitFor(), { only: ['exportPage'] });
  const page = watch(ana.client.fetchExportPage({}, new AbortController().signal));
  await pass(500_000);
  expect(page.status).toBe('waiting');
  await pass(100_000);
  expect(page).toMatchObject({ status: 'failed', value: { problem: { code: 'throttled' } } });
  expect(callsTo(ana, 'exportPage').length).toBeLessThan(40);
});

it.each(['cancelled', 'signed out of'])('asks no more for an export that is %s', async (how) => {
  const { ana } = await createHome();
  const job = new AbortController();
  ana.network.setFailure(waitFor(60), { only: ['exportPage'], times: 1 });
  const page = watch(ana.client.fetchExportPage({}, job.signal));
  await pass(1000);
  if (how === 'cancelled') job.abort();
  else await ana.client.signOut();
  await pass();
  expect(page.status).toBe('failed');
  await pass(120_000);
  expect(callsTo(ana, 'exportPage')).toHaveLength(1);
});

it('carries a long import through', async () => {
  const { ana, ben, petId } = await createHome();
  ana.network.setFailure(waitFor(60), { only: WRITES, times: 3 });
  const saving = watch(saveImport(ana.client, roundsFor(petId, history(6000)), () => {}));
  await pass(200_000);
  expect(saving.status).toBe('done');
  expect(ana.state).toMatchObject({ online: true, failed: [], pending: [] });
  expect(ben.state.ledger.files[petId].weights).toHaveLength(6000);
});

it('makes an invite once after a short wait, and names a long one at once', async () => {
  const { ana, grantPro } = await createHome();
  await grantPro();
  const invitesBefore = ana.state.ledger.household.invites.length;
  ana.network.setFailure(waitFor(3), { only: ['createInvite'], times: 1 });
  const invite = watch(ana.client.createInvite());
  await pass(4000);
  expect(invite.status).toBe('done');
  expect(ana.state.ledger.household.invites).toHaveLength(invitesBefore + 1);

  ana.network.setFailure(waitFor(120), { only: ['createInvite'] });
  await expect(ana.client.createInvite()).rejects.toMatchObject({ problem: waitFor(120) });
  expect(ana.state.online).toBe(true);
});

it('revokes the token of a sign-out once the wait is over', async () => {
  const { backend, ben } = await createHome();
  const { token } = JSON.parse(ben.disk.values.get(CREDENTIALS_KEY));
  ben.network.setFailure(waitFor(60), { only: ['endSession'], times: 1 });
  await ben.client.signOut();
  await pass(61_000);
  await expect(backend.as(token).pull({ wait: 0 })).rejects.toThrow('Sign in again');
});
