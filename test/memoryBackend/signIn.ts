// Sign-in by mail, with a mailbox that a test can read.
import {
  MAIL_CODE_LENGTH,
  MAIL_MINUTES,
  mailRequest,
  sessionRequest,
  type MailRequest,
  type Session,
  type SessionRequest,
} from '@core/api/auth';
import { parseOrRefuse, refusal } from '@core/api/errors';
import { copyOf, type Database } from './database';
import { randomCode } from './members';

export interface Mail {
  email: string;
  code: string;
  /** The token in the mail's link. */
  token: string;
  sentAtMs: number;
  isUsed: boolean;
}

type Settings = Omit<SessionRequest, 'proof'>;

function addUser(db: Database, email: string, { timeZone, units }: Settings) {
  const id = db.newId();
  const householdId = db.addHousehold(id, timeZone).id;
  const user = { id, email, displayName: null, units, householdId, createdAt: db.now() };
  return (db.rows.users[id] = { user, joinedAt: db.now(), writeIds: {} });
}

export function openSession(db: Database, email: string, settings: Settings): Session {
  const known = Object.values(db.rows.users).find(({ user }) => user.email === email);
  const { user } = known ?? addUser(db, email, settings);
  const token = db.newId();
  db.rows.userIdByToken[token] = user.id;
  return copyOf({ token, user });
}

export function writeMail(db: Database, request: MailRequest): Mail {
  const { email } = parseOrRefuse(mailRequest, request);
  const code = randomCode('0123456789', MAIL_CODE_LENGTH);
  return { email, code, token: db.newId(), sentAtMs: Date.parse(db.now()), isUsed: false };
}

export function createSession(db: Database, mails: Mail[], request: SessionRequest) {
  const { proof, ...settings } = parseOrRefuse(sessionRequest, request);
  if (proof.method !== 'link' && proof.method !== 'code') {
    throw refusal('provider_unavailable', 'No provider is set up');
  }
  const mail = mails.findLast(({ email, code, token }) =>
    proof.method === 'link' ? token === proof.token : email === proof.email && code === proof.code,
  );
  if (!mail || mail.isUsed || Date.parse(db.now()) - mail.sentAtMs > MAIL_MINUTES * 60_000) {
    throw refusal('bad_proof', 'The link or code is wrong, used or too old');
  }
  mail.isUsed = true;
  return openSession(db, mail.email, settings);
}
