// Which account an identity opens.
import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';
import { client, times } from '../../../__tests__/support/harness';
import { serverWithIssuer } from './flow';

const { server, person, proofFrom, present, rowsHolding } = await serverWithIssuer();

const someoneAt = (domain) => ({
  sub: randomUUID(),
  email: `${randomUUID()}@${domain}`,
  email_verified: true,
});
const signIn = async (name, claims) => (await present(await proofFrom(name, claims))).body;

it.each([
  ['google', 'gmail.com', {}],
  ['google', 'GMail.com', { email_verified: 'true' }],
  ['google', 'example.org', { hd: 'example.org' }],
  ['apple', 'icloud.com', {}],
  ['apple', 'me.com', { email_verified: 'true' }],
  ['apple', 'privaterelay.appleid.com', { email_verified: 'true' }],
])('lets %s open the account of an address at %s, given %o', async (name, domain, claims) => {
  const someone = { ...someoneAt(domain), ...claims };
  const { id, email } = await person(someone.email.toLowerCase());
  expect((await signIn(name, someone)).user).toMatchObject({ id, email });
});

it.each([
  ['google', 'example.org', {}],
  ['google', 'icloud.com', {}],
  ['google', 'notgmail.com', {}],
  ['google', 'gmail.com', { email_verified: undefined }],
  ['google', 'example.org', { hd: 'example.org', email_verified: false }],
  ['apple', 'gmail.com', {}],
  ['apple', 'acme.com', { hd: 'acme.com' }],
  ['apple', 'icloud.com', { email_verified: 'false' }],
])('neither matches nor stores what %s says of %s, given %o', async (name, domain, claims) => {
  const someone = { ...someoneAt(domain), ...claims };
  const { id } = await person(someone.email);
  const { user } = await signIn(name, someone);
  expect(user.id).not.toBe(id);
  expect(user.email).toBeNull();
  expect(await rowsHolding(someone.email)).toHaveLength(1);
});

it('lets a mail open the account that a provider made', async () => {
  const someone = someoneAt('gmail.com');
  const { user } = await signIn('google', someone);
  expect(await person(someone.email)).toMatchObject(user);
});

it('knows a person by provider and subject, whatever their address becomes', async () => {
  const someone = someoneAt('icloud.com');
  const { user } = await signIn('apple', someone);
  const { email } = await person(someoneAt('icloud.com').email);

  expect((await signIn('apple', { ...someone, email })).user).toEqual(user);
  expect((await signIn('apple', { sub: someone.sub })).user).toEqual(user);
  expect((await signIn('google', { sub: someone.sub })).user.id).not.toBe(user.id);
});

it.each(['gmail.com', 'example.org'])(
  'makes one account of eight first sign-ins at once from %s',
  async (domain) => {
    const someone = someoneAt(domain);
    const proofs = await Promise.all(times(8, () => proofFrom('google', someone)));
    const replies = await Promise.all(proofs.map((proof) => present(proof)));
    expect(new Set(replies.map(({ body }) => body.user.id)).size).toBe(1);
  },
);

it('leaves no identity of a deleted account', async () => {
  const someone = someoneAt('gmail.com');
  const { token, user } = await signIn('google', someone);
  expect(await rowsHolding(someone.sub)).toHaveLength(1);

  await client(server.url, token).ok('DELETE /account');

  expect(await rowsHolding(someone.sub, someone.email, user.id)).toEqual([]);
  expect((await signIn('google', someone)).user.id).not.toBe(user.id);
});
