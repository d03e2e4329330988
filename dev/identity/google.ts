// The local issuer as Google.
import { z } from 'zod';
import { authorizeRequest, words, type Imitation } from './imitation';

const clientId = 'tuckwell-test.apps.googleusercontent.com';

export const google: Imitation = {
  title: 'Google',
  issuer: 'https://accounts.google.com',
  clientId,
  tokenSeconds: 3600,
  // Google wants a nonce with a request for an ID token, and refuses PKCE on one.
  request: authorizeRequest(clientId).extend({
    response_type: z.literal('id_token'),
    scope: words.pipe(z.tuple([z.literal('openid')], z.enum(['email', 'profile']))),
    nonce: z.string(),
    prompt: z.enum(['consent', 'select_account']).optional(),
    code_challenge_method: z.never().optional(),
  }),
  cancelError: 'access_denied',
  people: [
    { sub: '100000000000000000101', email: 'gale.tuckwell@gmail.com', email_verified: true },
    {
      sub: '100000000000000000102',
      email: 'kim@example.org',
      email_verified: true,
      hd: 'example.org',
    },
    { sub: '100000000000000000103', email: 'robin@example.com', email_verified: true },
  ],
};
