// The mailed link and code. Either proves the address once, and spends the other.
import { and, eq, gt, lt } from 'drizzle-orm';
import { MAIL_CODE_LENGTH, MAIL_MINUTES, type MailRequest, type Proof } from '@core/api/auth';
import { refusal } from '@core/api/errors';
import type { Instant } from '@core/model/fields';
import { later, MINUTE_MS } from '../clock';
import { onlyRow, type Database } from '../db/database';
import { signInMails } from '../db/schema/auth';
import { signInMail } from '../mail/signInMail';
import type { Services } from '../services';
import { hashOf, randomCode, randomToken } from './secrets';
import { countAttempt } from './throttle';

const codeHashOf = (email: string, code: string) => hashOf(`${email} ${code}`);

/** Never looks for an account, so its answer cannot tell whether there is one. */
export async function sendMailProof(services: Services, { email, opens }: MailRequest, ip: string) {
  const { db, mailer, settings, log } = services;
  const attempt = await countAttempt(services, { mailsFromIp: ip, mailsToAddress: email });

  const token = randomToken();
  const code = randomCode('0123456789', MAIL_CODE_LENGTH);
  // Some mail apps strip the app's own scheme, so it is only for phones that need it.
  const needsScheme = opens === 'app' && !(settings.appleTeamId && settings.androidFingerprints);
  const link = `${needsScheme ? 'tuckwell://' : `${settings.appUrl}/`}sign-in?token=${token}`;
  const { id } = await db
    .insert(signInMails)
    .values({
      email,
      tokenHash: hashOf(token),
      codeHash: codeHashOf(email, code),
      expiresAt: later(services.now(), MAIL_MINUTES * MINUTE_MS),
    })
    .returning()
    .then(onlyRow);

  try {
    await mailer.send(signInMail({ to: email, code, link }));
  } catch (error) {
    log.error({ err: error }, 'sign-in mail not sent');
    await db.delete(signInMails).where(eq(signInMails.id, id));
    await attempt.takeBack(db, ['mailsToAddress']);
    throw refusal('mail_unavailable', 'The mail could not be sent');
  }
  // One live code an address, or each new mail would better a guesser's odds.
  await db.delete(signInMails).where(and(eq(signInMails.email, email), lt(signInMails.id, id)));
}

/** Returns the address that the proof was mailed to. */
export async function spendMailProof(
  db: Database,
  proof: Extract<Proof, { method: 'link' | 'code' }>,
  now: Instant,
): Promise<string> {
  const matches =
    proof.method === 'link'
      ? eq(signInMails.tokenHash, hashOf(proof.token))
      : and(
          eq(signInMails.email, proof.email),
          eq(signInMails.codeHash, codeHashOf(proof.email, proof.code)),
        );
  const [mail] = await db
    .delete(signInMails)
    .where(and(matches, gt(signInMails.expiresAt, now)))
    .returning();
  if (!mail) throw refusal('bad_proof', `The ${proof.method} is wrong, used or too old`);
  return mail.email;
}
