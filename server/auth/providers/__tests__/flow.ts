// A server with the local issuer behind it, and a device's steps through a provider sign-in.
import { randomUUID } from 'node:crypto';
import { afterAll } from 'vitest';
import { PHONE_RETURN_URL } from '@core/api/auth';
import { startIssuer } from '../../../../dev/identity/issuer';
import { clock } from '../../../__tests__/support/clock';
import { client, serverForFile } from '../../../__tests__/support/harness';
import { hashOf, randomToken } from '../../secrets';

export async function serverWithIssuer(options = {}) {
  const issuer = await startIssuer(clock);
  afterAll(issuer.close);
  const harness = await serverForFile({ providers: issuer.providers, ...options });

  /** Where the server sends a browser, or else its error. */
  async function visit(path, init = {}, { url } = harness.server) {
    const response = await fetch(url + path, { ...init, redirect: 'manual' });
    return response.status === 303
      ? response.headers.get('location')
      : (await response.json()).error;
  }

  function start(name, given = {}, server?) {
    const usual = { redirect_uri: PHONE_RETURN_URL, state: 'abc', code_challenge: hashOf('') };
    const query = new URLSearchParams({ ...usual, ...given });
    return visit(`/auth/providers/${name}?${query}`, {}, server);
  }

  async function proofFrom(method, claims = {}) {
    const deviceSecret = randomToken();
    const page = new URL(await start(method, { code_challenge: hashOf(deviceSecret) }));
    const nonce = page.searchParams.get('nonce');
    const idToken = await issuer.sign(method, { sub: randomUUID(), nonce, ...claims });
    return { method, idToken, deviceSecret };
  }

  const present = (proof, { url } = harness.server) =>
    client(url).send('POST /auth/session', { proof });

  return {
    ...harness,
    issuer,
    start,
    proofFrom,
    present,
    callBack: (form) =>
      visit('/auth/callback', { method: 'POST', body: new URLSearchParams(form) }),
  };
}
