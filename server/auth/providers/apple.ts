// Sign in with Apple, as a website uses it.
import { createRemoteJWKSet } from 'jose';
import type { Provider } from './provider';

export const appleProvider = (servicesId: string): Provider => ({
  clientId: servicesId,
  authorizeUrl: 'https://appleid.apple.com/auth/authorize',
  // Apple gives no ID token without a code, which we have no use for.
  authorizeQuery: { response_type: 'code id_token', scope: 'email' },
  issuers: ['https://appleid.apple.com'],
  keys: createRemoteJWKSet(new URL('https://appleid.apple.com/auth/keys')),
  hostsMailbox: (email) => /[@.](icloud|me|mac|privaterelay\.appleid)\.com$/.test(email),
});
