// A nonce ties an ID token to one sign-in, on the one device that holds its secret.
import { and, eq, gt } from 'drizzle-orm';
import type { ProviderName, ProviderProof } from '@core/api/auth';
import { refusal } from '@core/api/errors';
import type { Instant } from '@core/model/fields';
import { later, MINUTE_MS } from '../../clock';
import type { Database } from '../../db/database';
import { signInNonces } from '../../db/schema/auth';
import { hashOf, randomToken } from '../secrets';

const NONCE_MS = 10 * MINUTE_MS;

export async function issueNonce(
  db: Database,
  provider: ProviderName,
  deviceSecretHash: string,
  now: Instant,
) {
  const nonce = randomToken();
  const expiresAt = later(now, NONCE_MS);
  await db
    .insert(signInNonces)
    .values({ nonceHash: hashOf(nonce), provider, deviceSecretHash, expiresAt });
  return nonce;
}

/** A wrong secret spends nothing, so whoever catches a token cannot spoil it either. */
export async function spendNonce(db: Database, nonce: string, proof: ProviderProof, now: Instant) {
  const { rowCount } = await db
    .delete(signInNonces)
    .where(
      and(
        eq(signInNonces.nonceHash, hashOf(nonce)),
        eq(signInNonces.provider, proof.method),
        eq(signInNonces.deviceSecretHash, hashOf(proof.deviceSecret)),
        gt(signInNonces.expiresAt, now),
      ),
    );
  if (!rowCount) throw refusal('bad_proof', "The nonce is used, too old or not this device's");
}
