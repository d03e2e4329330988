// Limits on mails and guesses, with the attempts sent at once to two servers.
import { beforeEach, expect, it } from 'vitest';
import { advance } from '../../__tests__/support/clock';
import {
  client,
  newAddress,
  outcomesOf,
  refused,
  serverForFile,
  times,
} from '../../__tests__/support/harness';
import { LIMITS } from '../throttle';

const { server, stranger, person } = await serverForFile();
const proxied = await server.startSecond({ trustedProxies: ['loopback'] });

beforeEach(() => advance({ days: 1 }));

/** How many of `count` requests, spread over both servers, get past the throttle. */
async function letThrough(count, route, body, token?) {
  const outcomes = await outcomesOf(
    times(count, (index) => client([server, proxied][index % 2].url, token).send(route, body)),
  );
  return outcomes.filter((outcome) => outcome !== 'throttled').length;
}

const guess = (email, code = '000000') => ({ proof: { method: 'code', email, code } });

it('sends an address five mails in ten minutes, and says how long to wait', async () => {
  const email = newAddress();
  expect(await letThrough(12, 'POST /auth/email', { email })).toBe(5);
  expect(server.mails.filter(({ to }) => to === email)).toHaveLength(5);

  advance({ minutes: 4 });
  const reply = await stranger.send('POST /auth/email', { email });
  expect(reply).toMatchObject(refused('throttled', { retryAfterSeconds: 360 }));
  expect(reply.headers.get('retry-after')).toBe('360');
  await stranger.ok('POST /auth/email', { email: newAddress() });

  advance({ minutes: 6 });
  await stranger.ok('POST /auth/email', { email });
});

it('allows five wrong codes, which a new mail does not reset, and still takes the link', async () => {
  const email = newAddress();
  expect(await letThrough(20, 'POST /auth/session', guess(email))).toBe(5);

  await stranger.ok('POST /auth/email', { email });
  const { code, token } = server.smtp.lastMailTo(email);
  const reply = await stranger.send('POST /auth/session', guess(email, code));
  expect(reply).toMatchObject(refused('throttled'));
  await stranger.ok('POST /auth/session', { proof: { method: 'link', token } });
});

it('allows twenty wrong codes a day, however they are spaced', async () => {
  const body = guess(newAddress());
  for (const allowed of [5, 5, 5, 5, 0]) {
    expect(await letThrough(6, 'POST /auth/session', body)).toBe(allowed);
    advance({ minutes: 15 });
  }
});

it('does not count a right code', async () => {
  const email = newAddress();
  await stranger.ok('POST /auth/email', { email });
  await stranger.ok('POST /auth/session', guess(email, server.smtp.lastMailTo(email).code));
  expect(await letThrough(6, 'POST /auth/session', guess(email))).toBe(5);
});

it('allows a person ten wrong invite codes an hour', async () => {
  const { token } = await person();
  expect(await letThrough(15, 'POST /invites/accept', { code: 'AAAA-AAAA' }, token)).toBe(10);
});

it('counts by the forwarded address only behind a trusted proxy', async () => {
  const askFrom = ({ url }, ip) =>
    client(url).send('POST /auth/email', { email: newAddress() }, { 'X-Forwarded-For': ip });
  await askFrom(server, '192.0.2.1');
  await askFrom(proxied, '192.0.2.1');
  await server.pool.query("update throttles set attempts = $1 where name = 'mailsFromIp'", [
    LIMITS.mailsFromIp.attempts,
  ]);

  expect(await askFrom(server, '192.0.2.2')).toMatchObject(refused('throttled'));
  expect(await askFrom(proxied, '192.0.2.1')).toMatchObject(refused('throttled'));
  expect(await askFrom(proxied, '192.0.2.2')).toMatchObject({ status: 204 });
});
