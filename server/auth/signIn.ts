// Trades a proof of identity for a session, making the account if it is new.
import type { Proof, Session, SessionRequest } from '@core/api/auth';
import { inTransaction } from '../db/database';
import type { Services } from '../services';
import { accountOfAddress, accountOfIdentity } from './accounts';
import { spendMailProof } from './mailProof';
import { verifyIdToken } from './providers/idToken';
import { spendNonce } from './providers/nonces';
import { startSession } from './sessions';
import { countAttempt, type Attempt } from './throttle';

/** Only a code can be guessed. So whoever uses up an address's guesses cannot block its link. */
const guessOf = (proof: Proof, ip: string): Attempt =>
  proof.method === 'code'
    ? { codesFromIp: ip, codesForAddress: proof.email, codesForAddressDaily: proof.email }
    : {};

export async function signIn(
  services: Services,
  { proof, ...preferences }: SessionRequest,
  ip: string,
): Promise<Session> {
  const now = services.now();

  if ('idToken' in proof) {
    // This may wait on the provider's keys, so it comes before a connection is taken.
    const { identity, nonce } = await verifyIdToken(services, proof);
    return inTransaction(services.pool, async (db) => {
      await spendNonce(db, nonce, proof, now);
      return startSession(db, await accountOfIdentity(db, identity, preferences, now), now);
    });
  }

  const guess = await countAttempt(services, guessOf(proof, ip));
  return inTransaction(services.pool, async (db) => {
    const email = await spendMailProof(db, proof, now);
    const session = await startSession(
      db,
      await accountOfAddress(db, email, preferences, now),
      now,
    );
    await guess.takeBack(db);
    return session;
  });
}
