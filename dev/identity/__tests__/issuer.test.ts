// The local issuer turns down what the provider that it plays would.
import { afterAll, expect, it } from 'vitest';
import { startIssuer } from '../issuer';

const issuer = await startIssuer();
afterAll(issuer.close);

async function statusOf(name, changes = {}) {
  const { authorizeUrl, authorizeQuery, clientId } = issuer.providers[name];
  const query = Object.entries({
    ...authorizeQuery,
    client_id: clientId,
    redirect_uri: 'http://localhost:4000/auth/callback',
    response_mode: 'form_post',
    nonce: 'once',
    ...changes,
  }).filter(([, value]) => value);
  return (await fetch(`${authorizeUrl}?${new URLSearchParams(query)}`)).status;
}

it.each([
  ['apple', { client_id: 'another.app' }],
  ['apple', { redirect_uri: 'tuckwell://signed-in' }],
  ['apple', { response_type: 'id_token' }],
  ['apple', { response_mode: 'fragment' }],
  ['apple', { scope: 'profile' }],
  ['google', { redirect_uri: 'tuckwell://signed-in' }],
  ['google', { response_mode: 'query' }],
  ['google', { nonce: undefined }],
  ['google', { code_challenge_method: 'S256' }],
])('as %s, refuses %o', async (name, changes) => {
  expect([await statusOf(name), await statusOf(name, changes)]).toEqual([200, 400]);
});
