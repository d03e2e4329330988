// Checks a provider's ID token, and reads whom it stands for.
import { errors, jwtVerify, type JWTPayload, type JWTVerifyGetKey } from 'jose';
import { z } from 'zod';
import { emailAddress, type ProviderProof } from '@core/api/auth';
import { refusal } from '@core/api/errors';
import type { Services } from '../../services';
import type { Identity, Provider } from './provider';

const CLOCK_TOLERANCE_SECONDS = 30;

const subjectAndNonce = z.object({ sub: z.string().min(1).max(255), nonce: z.string() });

// Apple sends this flag as either a boolean or a string.
const verifiedAddress = z.object({
  email: emailAddress,
  email_verified: z.literal([true, 'true']),
});

const badToken = () => refusal('bad_proof', 'The ID token is wrong or too old');

function trustedAddress(provider: Provider, claims: JWTPayload) {
  const email = verifiedAddress.safeParse(claims).data?.email;
  return email && provider.hostsMailbox(email, claims) ? email : null;
}

/** Tells keys that cannot be fetched from a token that does not name one of them. */
function keysOf(provider: Provider, log: Services['log']): JWTVerifyGetKey {
  return async (header, token) => {
    try {
      return await provider.keys(header, token);
    } catch (error) {
      if (error instanceof errors.JWKSNoMatchingKey) throw error;
      if (error instanceof errors.JWKSMultipleMatchingKeys) throw error;
      log.error({ err: error }, "provider's keys not fetched");
      throw refusal('provider_unavailable', "The provider's keys could not be fetched");
    }
  };
}

/** The caller must still spend the nonce. */
export async function verifyIdToken(
  { providers, now, log }: Services,
  { method, idToken }: ProviderProof,
): Promise<{ identity: Identity; nonce: string }> {
  const provider = providers[method];
  if (!provider) throw refusal('provider_unavailable', 'That provider is not configured');

  const { payload } = await jwtVerify(idToken, keysOf(provider, log), {
    algorithms: ['RS256'],
    issuer: provider.issuers,
    audience: provider.clientId,
    requiredClaims: ['exp'],
    currentDate: new Date(now()),
    clockTolerance: CLOCK_TOLERANCE_SECONDS,
  }).catch((error: unknown) => {
    throw error instanceof errors.JOSEError ? badToken() : error;
  });

  const claims = subjectAndNonce.safeParse(payload).data;
  if (!claims) throw badToken();
  return {
    identity: { provider: method, subject: claims.sub, email: trustedAddress(provider, payload) },
    nonce: claims.nonce,
  };
}
