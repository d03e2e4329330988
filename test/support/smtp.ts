// A real SMTP listener on loopback that keeps the mails it is sent.
import type { AddressInfo } from 'node:net';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

export interface ReceivedMail {
  to: string;
  from: string;
  subject: string;
  text: string;
  html: string;
  /** The sign-in code, link and the link's token, as a reader would find them in the text. */
  code: string;
  link: string;
  token: string;
}

export async function startSmtp() {
  const mails: ReceivedMail[] = [];
  let refusing = false;

  const smtp = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onRcptTo({ address }, _session, done) {
      done(refusing ? new Error(`No mail is taken for ${address}`) : undefined);
    },
    onData(stream, { envelope }, done) {
      simpleParser(stream).then(({ from, subject = '', text = '', html }) => {
        mails.push({
          to: envelope.rcptTo.map(({ address }) => address).join(),
          from: from?.text ?? '',
          subject,
          text,
          html: html || '',
          code: /\b\d{6}\b/.exec(text)?.[0] ?? '',
          link: /\S+:\/\/\S+/.exec(text)?.[0] ?? '',
          token: /token=(\S+)/.exec(text)?.[1] ?? '',
        });
        done();
      }, done);
    },
  });
  // A sender that hangs up is not a failure of the test.
  smtp.on('error', () => undefined);
  await new Promise<void>((resolve) => smtp.listen(0, '127.0.0.1', resolve));

  return {
    url: `smtp://127.0.0.1:${(smtp.server.address() as AddressInfo).port}`,
    /** Oldest first. A mail is here by the time its sender is told that it was taken. */
    mails,
    lastMailTo(email: string): ReceivedMail {
      const mail = mails.findLast(({ to }) => to === email.toLowerCase());
      if (!mail) throw new Error(`No mail was sent to ${email}`);
      return mail;
    },
    /** While set, every mail is turned down. */
    setRefusing(value: boolean) {
      refusing = value;
    },
    close: () => new Promise<void>((resolve) => smtp.close(resolve)),
  };
}
