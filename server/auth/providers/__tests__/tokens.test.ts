// Which ID tokens open a session.
import { randomUUID } from 'node:crypto';
import { decodeJwt, decodeProtectedHeader, generateKeyPair, SignJWT, UnsecuredJWT } from 'jose';
import { describe, expect, it } from 'vitest';
import { startIssuer } from '../../../../dev/identity/issuer';
import { advance, clock, now } from '../../../__tests__/support/clock';
import { client, outcomesOf, refused, times } from '../../../__tests__/support/harness';
import { databaseOn } from '../../../db/database';
import { hashOf } from '../../secrets';
import { sweepExpired } from '../../sweep';
import { serverWithIssuer } from './flow';

let log = '';
const { server, issuer, proofFrom, present, callBack, rowsHolding } = await serverWithIssuer({
  logger: { level: 'trace', stream: { write: (line) => (log += line) } },
});
const { privateKey: otherKey } = await generateKeyPair('RS256');
const { keys } = await (await fetch(`${issuer.url}/keys`)).json();

const signedAgain = (idToken, header, key) =>
  new SignJWT(decodeJwt(idToken))
    .setProtectedHeader({ ...decodeProtectedHeader(idToken), ...header })
    .sign(key);

describe.each([
  ['apple', 'google'],
  ['google', 'apple'],
])('%s', (name, other) => {
  it('takes a good token', async () => {
    const { token, user } = (await present(await proofFrom(name))).body;
    expect(await client(server.url, token).ok('GET /household')).toMatchObject({
      ownerId: user.id,
    });
  });

  it.each([
    ['another audience', () => ({ aud: 'another.app' })],
    ['another issuer', () => ({ iss: issuer.providers[other].issuers[0] })],
    ['an expiry a minute ago', () => ({ exp: clock().getTime() / 1000 - 60 })],
    ['no expiry', () => ({ exp: undefined })],
    ['a nonce that is not ours', () => ({ nonce: randomUUID() })],
    ['no nonce', () => ({ nonce: undefined })],
    ['no subject', () => ({ sub: undefined })],
  ])('refuses a token with %s', async (_, claims) => {
    expect(await present(await proofFrom(name, claims()))).toMatchObject(refused('bad_proof'));
  });

  it.each([
    ['with the algorithm none', (good) => new UnsecuredJWT(decodeJwt(good)).encode()],
    [
      'in HS256, keyed by the public key',
      (good) => signedAgain(good, { alg: 'HS256' }, Buffer.from(JSON.stringify(keys[0]))),
    ],
    ['signed by another key', (good) => signedAgain(good, {}, otherKey)],
    ['that names an unknown key', (good) => signedAgain(good, { kid: 'unknown' }, otherKey)],
    ['that is cut short', (good) => good.slice(0, 40)],
  ])('refuses a token %s', async (_, spoil) => {
    const proof = await proofFrom(name);
    const idToken = await spoil(proof.idToken);
    expect(await present({ ...proof, idToken })).toMatchObject(refused('bad_proof'));
    expect(await present(proof)).toMatchObject({ status: 200 });
  });

  it("refuses a token without its device's secret, and still takes it from the device", async () => {
    const [proof, another] = [await proofFrom(name), await proofFrom(name)];
    for (const deviceSecret of ['', hashOf(proof.deviceSecret), another.deviceSecret]) {
      expect(await present({ ...proof, deviceSecret })).toMatchObject(refused('bad_proof'));
    }
    expect(await present(proof)).toMatchObject({ status: 200 });
  });

  it('takes a nonce once, even when it comes three times at once', async () => {
    const proof = await proofFrom(name);
    const outcomes = await outcomesOf(times(3, () => present(proof)));
    expect(outcomes).toEqual(['bad_proof', 'bad_proof', 'ok']);
  });

  it("refuses the other provider's nonce", async () => {
    const { idToken, deviceSecret } = await proofFrom(other);
    const proof = await proofFrom(name, { nonce: decodeJwt(idToken).nonce });
    expect(await present({ ...proof, deviceSecret })).toMatchObject(refused('bad_proof'));
  });
});

it("takes Google's issuer with no scheme", async () => {
  const proof = await proofFrom('google', { iss: 'accounts.google.com' });
  expect(await present(proof)).toMatchObject({ status: 200 });
});

it('keeps a nonce as a hash for ten minutes, then sweeps it', async () => {
  const [early, late] = [await proofFrom('google'), await proofFrom('google')];
  const { nonce } = decodeJwt(late.idToken);
  expect(await rowsHolding(nonce, late.deviceSecret)).toEqual([]);
  expect(await rowsHolding(hashOf(nonce))).toHaveLength(1);

  advance({ minutes: 9 });
  expect(await present(early)).toMatchObject({ status: 200 });
  advance({ minutes: 1 });
  expect(await present(late)).toMatchObject(refused('bad_proof'));
  await sweepExpired({ db: databaseOn(server.pool), now, log: console });
  expect(await rowsHolding(hashOf(nonce))).toEqual([]);
});

it('says when a provider is down or not configured, and spends nothing', async () => {
  const stopped = await startIssuer();
  const second = await server.startSecond({ providers: { google: stopped.providers.google } });
  await stopped.close();
  for (const proof of [await proofFrom('google'), await proofFrom('apple')]) {
    expect(await present(proof, second)).toMatchObject(refused('provider_unavailable'));
    expect(await present(proof)).toMatchObject({ status: 200 });
  }
});

it('logs no token, secret, nonce, subject or address', async () => {
  const proof = await proofFrom('google', { email: 'logged@gmail.com', email_verified: true });
  const { idToken, deviceSecret } = proof;
  await callBack({ state: '0.abc', id_token: idToken });
  await present({ ...proof, method: 'apple' });
  await present(proof);

  const { nonce, sub, email } = decodeJwt(idToken);
  expect(log).toContain('"route":"/auth/callback"');
  for (const secret of [idToken, deviceSecret, hashOf(deviceSecret), nonce, sub, email]) {
    expect(log).not.toContain(secret);
  }
});
