// Stands in for the mail server: prints each mail, and keeps the latest for a page.
import type { FastifyInstance } from 'fastify';
import type { Mailer } from '../../server/mail/mailer';
import { MAILBOX_PATH } from '../api';
import { mailboxPage, type ReceivedMail } from './mailboxPage';

const MAILS_KEPT = 30;

export interface Mailbox extends Mailer {
  /** Newest first. */
  mails: ReceivedMail[];
}

export function createMailbox(): Mailbox {
  const mails: ReceivedMail[] = [];
  return {
    mails,
    send(mail) {
      mails.unshift({ ...mail, receivedAt: new Date() });
      mails.splice(MAILS_KEPT);
      console.log(`\nMail to ${mail.to}\n${mail.text.trim().replace(/^/gm, '  | ')}\n`);
      return Promise.resolve();
    },
  };
}

export function mailboxRoute(app: FastifyInstance, { mails }: Mailbox) {
  app.get(MAILBOX_PATH, (_request, reply) =>
    reply
      .type('text/html; charset=utf-8')
      .header('Cache-Control', 'no-store')
      .header(
        'Content-Security-Policy',
        "default-src 'none'; style-src 'unsafe-inline'; img-src data:",
      )
      .send(mailboxPage(mails)),
  );
}
