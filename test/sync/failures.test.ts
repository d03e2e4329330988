// Which failed calls are reported, and how seldom.
import { expect, it, onTestFinished, vi } from 'vitest';
import { reportingFailures } from '@/data/sync/failures';
import { createHttpBackend } from '@/services/httpBackend';
import { WRITES } from '../memoryBackend/faults';
import { callsTo, createHome, pass } from './support/home';
import { logMeal, removePet, times } from './support/intents';

it('reports a day offline once for each call, and the next outage afresh', async () => {
  const { ben, petId } = await createHome();
  ben.goOffline();
  await pass(60_000);
  await ben.client.submit(logMeal(petId));
  await pass(24 * 3_600_000);
  expect(ben.syncFailures).toEqual([
    { call: 'pull', reason: 'no_answer' },
    { call: 'saveEntry', reason: 'no_answer' },
  ]);
  ben.goOnline();
  await pass();
  ben.goOffline();
  await pass(60_000);
  expect(ben.syncFailures).toHaveLength(3);
});

it('says nothing of a brief gap, a pull that was called off, or the end of a session', async () => {
  const { ben } = await createHome();
  for (let gap = 0; gap < 5; gap++) {
    ben.network.setFailure('unreachable', { times: 2 });
    await pass(60_000);
    await ben.client.syncNow();
  }
  ben.network.setFailure('unauthenticated');
  await pass(60_000);
  expect(ben.state.session).toBe('expired');
  expect(ben.syncFailures).toEqual([]);
});

it('reports a refusal that is retried once, by its code', async () => {
  const { ben, petId } = await createHome();
  ben.network.setFailure({ code: 'throttled', message: '' }, { only: WRITES });
  await ben.client.submit(logMeal(petId));
  await pass(600_000);
  expect(callsTo(ben, 'write').length).toBeGreaterThan(20);
  expect(ben.syncFailures).toEqual([{ call: 'saveEntry', reason: 'throttled' }]);
});

it('reports a refused write with its field, and without the message', async () => {
  const { ben, petId } = await createHome();
  const problem = { code: 'invalid', field: 'entry.note', message: 'Not "Tofu was sick"' } as const;
  ben.network.setFailure(problem, { only: WRITES });
  await ben.client.submit(logMeal(petId));
  await pass();
  expect(ben.syncFailures).toEqual([{ call: 'saveEntry', reason: 'invalid', field: 'entry.note' }]);
});

it('makes one report of the entries that a batch has refused alike', async () => {
  const { ana, ben, petId } = await createHome();
  ben.goOffline();
  await ben.client.submit(...times(30, () => logMeal(petId)));
  await ana.client.submit(removePet(petId));
  await pass();
  ben.goOnline();
  await pass();
  expect(ben.state.failed).toHaveLength(30);
  expect(ben.syncFailures).toEqual([{ call: 'saveEntry', reason: 'not_found' }]);
});

it.each([
  [500, '{"error":{"code":"server_error","message":"Tofu"}}', { reason: 'status_500' }],
  [502, '<html>Bad gateway</html>', { reason: 'status_502' }],
  [503, '', { reason: 'status_503' }],
  [200, '<html>Tofu</html>', { reason: 'unreadable' }],
  [200, '{"revision":1,"feeds":"Tofu"}', { reason: 'unreadable', field: 'feeds' }],
])('tells what was wrong with a %d of %j', async (status, body, cause) => {
  const fetch = vi.spyOn(globalThis, 'fetch').mockResolvedValue(new Response(body, { status }));
  onTestFinished(() => fetch.mockRestore());
  const report = vi.fn();
  const backend = reportingFailures(createHttpBackend('').as('token'), report);
  await expect(backend.feedHistory({})).rejects.toThrow();
  expect(report.mock.calls).toEqual([[{ call: 'feedHistory', ...cause }]]);
});
