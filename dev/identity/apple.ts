// The local issuer as Apple.
import { z } from 'zod';
import { authorizeRequest, words, type Imitation } from './imitation';

const clientId = 'test.tuckwell.web';

export const apple: Imitation = {
  title: 'Apple',
  issuer: 'https://appleid.apple.com',
  clientId,
  tokenSeconds: 600,
  request: authorizeRequest(clientId).extend({
    response_type: z.enum(['code', 'code id_token']),
    scope: words.pipe(z.array(z.enum(['name', 'email']))).default([]),
  }),
  cancelError: 'user_cancelled_authorize',
  people: [
    { sub: '000101.alex.0101', email: 'alex.tuckwell@icloud.com', email_verified: true },
    {
      sub: '000102.hidden.0102',
      email: 'tuckwell-hidden@privaterelay.appleid.com',
      email_verified: 'true',
      is_private_email: 'true',
    },
    { sub: '000103.robin.0103', email: 'robin@example.com', email_verified: 'true' },
  ],
};
