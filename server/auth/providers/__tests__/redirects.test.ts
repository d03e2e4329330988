// Where the server sends a browser, on the way to a provider and back.
import { expect, it } from 'vitest';
import { advance } from '../../../__tests__/support/clock';
import { client, refused } from '../../../__tests__/support/harness';
import { LIMITS } from '../../throttle';
import { serverWithIssuer } from './flow';

const { server, stranger, issuer, start, callBack } = await serverWithIssuer({
  appUrl: 'https://app.tuckwell.test',
  apiUrl: 'http://localhost:4000',
  extraOrigins: ['http://localhost:8081'],
});

it.each([
  ['apple', 'tuckwell://signed-in'],
  ['google', 'https://app.tuckwell.test/signed-in'],
  ['google', 'http://localhost:8081/signed-in'],
])('goes to %s, and back to %s with only the token and the state', async (name, redirect_uri) => {
  const page = new URL(await start(name, { redirect_uri }));
  expect(page.origin).toBe(issuer.url);
  expect(page.searchParams.get('redirect_uri')).toBe('http://localhost:4000/auth/callback');
  expect(await (await fetch(page)).text()).toContain('name="id_token"');

  const form = { state: page.searchParams.get('state'), id_token: 'a.b.c', code: 'c', user: '{}' };
  expect(await callBack(form)).toBe(`${redirect_uri}#state=abc&id_token=a.b.c`);
});

it.each([
  ['user_cancelled_authorize', 'cancelled'],
  ['access_denied', 'cancelled'],
  ['server_error', 'provider_unavailable'],
  ['', 'provider_unavailable'],
])('passes the error "%s" on as %s', async (error, passed) => {
  const location = await callBack({ state: '0.abc', error });
  expect(location).toBe(`tuckwell://signed-in#state=abc&error=${passed}`);
});

it.each([
  ['redirect_uri', 'https://elsewhere.test/signed-in'],
  ['redirect_uri', 'https://app.tuckwell.test.elsewhere.test/signed-in'],
  ['redirect_uri', 'https://app.tuckwell.test/signed-in/../join'],
  ['redirect_uri', 'another://signed-in'],
  ['state', 'a&id_token=b'],
  ['code_challenge', ''],
])('will not start with the %s "%s"', async (field, value) => {
  expect(await start('google', { [field]: value })).toMatchObject({ code: 'invalid', field });
});

it.each(['', '3.abc', '-1.abc', 'https://elsewhere.test', '0.a\r\nb'])(
  'sends a callback with the state %j nowhere',
  async (state) => {
    const reply = await callBack({ state, id_token: 'a.b.c' });
    expect(reply).toMatchObject({ code: 'invalid', field: 'state' });
  },
);

it('takes a form at the callback only', async () => {
  const reply = await stranger.send('POST /auth/email', 'email=ana@example.com', {
    'Content-Type': 'application/x-www-form-urlencoded',
  });
  expect(reply).toMatchObject(refused('invalid'));
});

it('offers only the providers that are configured', async () => {
  const second = await server.startSecond({ providers: { google: issuer.providers.google } });
  expect(await stranger.ok('GET /auth/providers')).toEqual({ providers: ['apple', 'google'] });
  expect(await client(second.url).ok('GET /auth/providers')).toEqual({ providers: ['google'] });
  expect(await start('apple', {}, second)).toMatch(/^tuckwell:.*error=provider_unavailable$/);
});

it('limits the nonces of an IP address, and tells the app how long to wait', async () => {
  advance({ days: 1 });
  for (let count = 0; count < LIMITS.noncesFromIp.attempts; count++) {
    expect(await start('apple')).toContain('nonce=');
  }
  advance({ minutes: 58 });
  expect(await start('google')).toMatch(/^tuckwell:.*error=throttled&retryAfterSeconds=120$/);
  advance({ minutes: 2 });
  expect(await start('google')).toContain('nonce=');
});
