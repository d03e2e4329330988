// Sign in with Google, as a web client. Google will not answer to an Android app's own scheme.
import { createRemoteJWKSet } from 'jose';
import type { Provider } from './provider';

export const googleProvider = (clientId: string): Provider => ({
  clientId,
  authorizeUrl: 'https://accounts.google.com/o/oauth2/v2/auth',
  // Without the prompt, Google would answer for a returning person with no tap of theirs.
  authorizeQuery: { response_type: 'id_token', scope: 'openid email', prompt: 'select_account' },
  issuers: ['https://accounts.google.com', 'accounts.google.com'],
  keys: createRemoteJWKSet(new URL('https://www.googleapis.com/oauth2/v3/certs')),
  hostsMailbox: (email, { hd }) => email.endsWith('@gmail.com') || Boolean(hd),
});
