// The limit on requests a minute, and whom each request is counted against.
import { expect, it, onTestFinished, vi } from 'vitest';
import { feedBody } from '../../__tests__/support/bodies';
import { client, outcomesOf, refused, serverForFile, times } from '../../__tests__/support/harness';

const LIMIT = 5;
const { server, family } = await serverForFile();
const { url } = await server.startSecond({
  requestsPerMinute: LIMIT,
  trustedProxies: ['loopback'],
});

const from = (address, route = 'GET /auth/providers', token?) =>
  client(url, token).send(route, undefined, { 'X-Forwarded-For': address });

it('refuses one person until the minute is over, and no one else at their address', async () => {
  const { owner, member, petId } = await family();
  const hasty = client(url, owner.token);
  const meal = feedBody(petId);
  for (let count = 0; count < LIMIT; count++) await hasty.ok('GET /household');

  const reply = await hasty.send('POST /entries', meal);
  expect(reply).toMatchObject(refused('throttled', { retryAfterSeconds: expect.any(Number) }));
  expect(reply.headers.get('retry-after')).toBe(String(reply.body.error.retryAfterSeconds));
  expect((await owner.catchUp()).files[petId].feeds).toEqual([]);
  await client(url, member.token).ok('GET /household');

  const later = Date.now() + reply.body.error.retryAfterSeconds * 1000;
  vi.useFakeTimers({ toFake: ['Date'], now: later });
  onTestFinished(() => vi.useRealTimers());
  await hasty.ok('POST /entries', meal);
});

it('counts a wrong token against its address, which does not hold up a good one', async () => {
  const { owner } = await family();
  const guesses = times(LIMIT + 1, (index) => from('192.0.2.1', 'GET /pets', `guess${index}`));
  expect(await outcomesOf(guesses)).toEqual([
    'throttled',
    ...times(LIMIT, () => 'unauthenticated'),
  ]);
  expect(await from('192.0.2.1')).toMatchObject(refused('throttled'));
  expect(await from('192.0.2.1', 'GET /pets', owner.token)).toMatchObject({ status: 200 });
  expect(await from('192.0.2.1', 'GET /health')).toMatchObject({ status: 200 });
  expect(await from('192.0.2.2')).toMatchObject({ status: 200 });
});

it('counts an IPv6 network as one address', async () => {
  await Promise.all(times(LIMIT, (index) => from(`2001:db8:0:1::${index}`)));
  expect(await from('2001:db8:0:1:ffff::1')).toMatchObject(refused('throttled'));
  expect(await from('2001:db8:0:2::1')).toMatchObject({ status: 200 });
});
