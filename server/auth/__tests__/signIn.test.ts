// Signing in by mail, and how long a session lasts.
import { describe, expect, it, onTestFinished } from 'vitest';
import { session } from '@core/api/auth';
import { advance, now } from '../../__tests__/support/clock';
import {
  client,
  newAddress,
  outcomesOf,
  refused,
  serverForFile,
  times,
} from '../../__tests__/support/harness';
import { databaseOn } from '../../db/database';
import { hashOf } from '../secrets';
import { sweepExpired } from '../sweep';
import { LIMITS } from '../throttle';

const appUrl = 'https://app.tuckwell.test';
const { server, stranger, person, rowsHolding } = await serverForFile({ appUrl });

async function mailTo(email = newAddress(), opens = 'web') {
  await stranger.ok('POST /auth/email', { email, opens });
  return server.mails.at(-1);
}
const prove = (proof, rest = {}) => stranger.send('POST /auth/session', { proof, ...rest });
const byLink = ({ token }, rest = {}) => prove({ method: 'link', token }, rest);
const byCode = ({ to, code }) => prove({ method: 'code', email: to, code });

describe('the mail', () => {
  it.each([
    ['web', `${appUrl}/sign-in`],
    ['app', 'tuckwell://sign-in'],
  ])('for the %s holds a code and a link, as text and as HTML', async (opens, page) => {
    const { link, token, code, html, from } = await mailTo(newAddress(), opens);
    expect(link).toBe(`${page}?token=${token}`);
    expect(code).toMatch(/^\d{6}$/);
    expect(html).toContain(`href="${link}"`);
    expect(html).toContain(code);
    expect(from).toContain('hello@tuckwell.test');
  });

  it('is asked for alike with a known and an unknown address', async () => {
    for (const email of [(await person()).email, newAddress()]) {
      const reply = await stranger.send('POST /auth/email', { email });
      expect(reply).toMatchObject({ status: 204, body: '' });
    }
  });

  it('says when it cannot be sent, and that costs neither tries nor the last mail', async () => {
    const mail = await mailTo();
    server.smtp.setRefusing(true);
    onTestFinished(() => server.smtp.setRefusing(false));
    for (const email of times(LIMITS.mailsToAddress.attempts + 1, () => mail.to)) {
      const reply = await stranger.send('POST /auth/email', { email });
      expect(reply).toMatchObject(refused('mail_unavailable'));
    }
    expect(await byCode(mail)).toMatchObject({ status: 200 });
  });
});

describe('a proof', () => {
  it('makes an account the first time, and finds it however the address is typed', async () => {
    const preferences = { timeZone: 'Europe/Berlin', units: 'lb' };
    const { body: first } = await byLink(await mailTo('ana@example.com'), preferences);
    const { code } = await mailTo(' Ana@Example.COM ');
    const typed = `${code.slice(0, 3)} ${code.slice(3)}`;
    const { body: second } = await byCode({ to: 'ANA@example.com', code: typed });

    expect(first).toEqual(session.parse(first));
    expect(first.user).toMatchObject({ email: 'ana@example.com', units: 'lb', displayName: null });
    expect(second.user).toEqual(first.user);
    expect(await client(server.url, second.token).ok('GET /household')).toMatchObject({
      timeZone: 'Europe/Berlin',
      members: [{ userId: first.user.id, role: 'owner' }],
    });
  });

  it('works once, though link and code are both sent twice at the same moment', async () => {
    const mail = await mailTo();
    const outcomes = await outcomesOf([byLink(mail), byCode(mail), byLink(mail), byCode(mail)]);
    expect(outcomes).toEqual([...times(3, () => 'bad_proof'), 'ok']);
  });

  it('lasts ten minutes', async () => {
    const [early, late] = [await mailTo(), await mailTo()];
    advance({ minutes: 9.9 });
    expect(await byLink(early)).toMatchObject({ status: 200 });
    advance({ minutes: 0.1 });
    expect(await outcomesOf([byLink(late), byCode(late)])).toEqual(['bad_proof', 'bad_proof']);
  });

  it('is void once a newer mail is sent, and for any other address', async () => {
    const older = await mailTo();
    const newer = await mailTo(older.to);
    expect(await byLink(older)).toMatchObject(refused('bad_proof'));
    expect(await byCode({ ...newer, to: newAddress() })).toMatchObject(refused('bad_proof'));
    expect(await byCode(newer)).toMatchObject({ status: 200 });
  });

  it.each(['apple', 'google'])('from %s is refused unless configured', async (method) => {
    const reply = await prove({ method, idToken: 'token', deviceSecret: 'secret' });
    expect(reply).toMatchObject(refused('provider_unavailable'));
  });
});

describe('a session', () => {
  it('lasts 30 days from its last use', async () => {
    const ana = await person();
    for (const days of [29, 29]) {
      advance({ days });
      await ana.ok('GET /household');
    }
    advance({ days: 30 });
    expect(await ana.send('GET /household')).toMatchObject(refused('unauthenticated'));
  });

  it('ends at sign-out, on that device alone', async () => {
    const phone = await person();
    const tablet = await person(phone.email);
    const waiting = await phone.startWaiting();

    expect(await phone.send('DELETE /auth/session')).toMatchObject({ status: 204 });
    expect(await waiting.reply).toMatchObject(refused('unauthenticated'));
    expect(await phone.send('GET /household')).toMatchObject(refused('unauthenticated'));
    await tablet.ok('GET /household');
  });
});

it('stores no token or code as it was sent', async () => {
  const ana = await person();
  const invite = await ana.ok('POST /invites');
  const mail = await mailTo();
  expect(await rowsHolding(ana.token, invite.code, mail.token, `,${mail.code},`)).toEqual([]);
});

it('forgets an address that never signed in, and keeps a live session', async () => {
  const ana = await person();
  const { to } = await mailTo();
  expect(await rowsHolding(to, hashOf(to))).toHaveLength(2);

  advance({ days: 1 });
  await sweepExpired({ db: databaseOn(server.pool), now, log: console });

  expect(await rowsHolding(to, hashOf(to))).toEqual([]);
  await ana.ok('GET /household');
});
