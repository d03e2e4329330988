// A stand-in for Apple and Google on loopback, which signs ID tokens with a key of its own.
import { randomUUID } from 'node:crypto';
import Fastify from 'fastify';
import { createRemoteJWKSet, exportJWK, generateKeyPair, SignJWT, type JWTPayload } from 'jose';
import { z } from 'zod';
import { providerName, type ProviderName } from '@core/api/auth';
import { appleProvider } from '../../server/auth/providers/apple';
import { googleProvider } from '../../server/auth/providers/google';
import { systemClock } from '../../server/clock';
import { apple } from './apple';
import { google } from './google';
import type { AuthorizeRequest } from './imitation';
import { answersPage, type Answer } from './page';

const IMITATIONS = { apple, google };

export async function startIssuer(clock = systemClock) {
  const header = { alg: 'RS256', kid: randomUUID() };
  const { privateKey, publicKey } = await generateKeyPair(header.alg);
  const keySet = { keys: [{ ...(await exportJWK(publicKey)), ...header, use: 'sig' }] };

  function sign(name: ProviderName, claims: JWTPayload) {
    const { issuer, clientId, tokenSeconds } = IMITATIONS[name];
    const iat = Math.floor(clock().getTime() / 1000);
    return new SignJWT({ iss: issuer, aud: clientId, iat, exp: iat + tokenSeconds, ...claims })
      .setProtectedHeader(header)
      .sign(privateKey);
  }

  async function answersTo(name: ProviderName, request: AuthorizeRequest): Promise<Answer[]> {
    const { response_type: wanted, scope, state, nonce } = request;
    const { people, cancelError } = IMITATIONS[name];
    const signIns = people.map(async (person) => {
      const claims = { ...(scope.includes('email') ? person : { sub: person.sub }), nonce };
      const code = wanted.includes('code') ? randomUUID() : undefined;
      const id_token = wanted.includes('id_token') ? await sign(name, claims) : undefined;
      return { label: person.email, fields: { state, code, id_token } };
    });
    const cancel = { label: 'Cancel', fields: { state, error: cancelError } };
    return [...(await Promise.all(signIns)), cancel];
  }

  const app = Fastify({ forceCloseConnections: true });
  app.get('/keys', () => keySet);
  for (const name of providerName.options) {
    app.get(`/${name}`, async ({ query }, reply) => {
      const { title, request } = IMITATIONS[name];
      const { data, error } = request.safeParse(query);
      if (error) return reply.status(400).send(`invalid_request\n${z.prettifyError(error)}`);
      const page = answersPage(title, data.redirect_uri, await answersTo(name, data));
      return reply.type('text/html; charset=utf-8').send(page);
    });
  }
  const url = await app.listen({ host: '127.0.0.1', port: 0 });

  const localEndpoints = (name: ProviderName) => ({
    authorizeUrl: `${url}/${name}`,
    keys: createRemoteJWKSet(new URL('/keys', url)),
  });
  return {
    url,
    /** For `buildServer`: the production providers, with only their two addresses changed. */
    providers: {
      apple: { ...appleProvider(apple.clientId), ...localEndpoints('apple') },
      google: { ...googleProvider(google.clientId), ...localEndpoints('google') },
    },
    /** A token as the provider would issue it, with `claims` laid over its own. */
    sign,
    close: () => app.close(),
  };
}
