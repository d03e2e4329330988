// Trades a proof of identity for a session, making the account if it is new.
import type { Proof, Session, SessionRequest } from '@core/api/auth';
import { refusal } from '@core/api/errors';
import type { Instant } from '@core/model/fields';
import { inTransaction, type Database } from '../db/database';
import type { Services } from '../services';
import { accountOfAddress } from './accounts';
import { spendMailProof } from './mailProof';
import { startSession } from './sessions';
import { countAttempt, type Attempt } from './throttle';

/** The id of the user whom the proof stands for. */
async function provenUser(db: Database, { proof, ...preferences }: SessionRequest, now: Instant) {
  switch (proof.method) {
    case 'link':
    case 'code':
      return accountOfAddress(db, await spendMailProof(db, proof, now), preferences, now);
    case 'apple':
    case 'google':
      throw refusal('bad_proof', 'This server does not take that kind of sign-in');
  }
}

/** Only a code can be guessed. So whoever uses up an address's guesses cannot block its link. */
const guessOf = (proof: Proof, ip: string): Attempt =>
  proof.method === 'code'
    ? { codesFromIp: ip, codesForAddress: proof.email, codesForAddressDaily: proof.email }
    : {};

export async function signIn(
  services: Services,
  request: SessionRequest,
  ip: string,
): Promise<Session> {
  const now = services.now();
  const guess = await countAttempt(services, guessOf(request.proof, ip));
  return inTransaction(services.pool, async (db) => {
    const session = await startSession(db, await provenUser(db, request, now), now);
    await guess.takeBack(db);
    return session;
  });
}
