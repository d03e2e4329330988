// Test logins. Each takes the link from a real sign-in mail, so the server needs no back door.
import { randomUUID } from 'node:crypto';
import type { FastifyInstance } from 'fastify';
import type { Pool } from 'pg';
import type { Proof } from '@core/api/auth';
import { parseOrRefuse } from '@core/api/errors';
import { forgetAttempts } from '../../server/auth/throttle';
import { databaseOn } from '../../server/db/database';
import { TEST_LOGIN_PATH, testLoginRequest, type TestLoginRequest } from '../api';
import { DEMO_PEOPLE } from '../demo/people';
import { seedDemoHousehold } from '../demo/seed';
import type { Mailbox } from './mailbox';

async function prepareAddress(pool: Pool, { login, ...preferences }: TestLoginRequest) {
  if (login === 'newcomer') return `new-${randomUUID().slice(0, 8)}@example.com`;
  await seedDemoHousehold(pool, preferences);
  return DEMO_PEOPLE[login].email;
}

export function testLoginRoute(app: FastifyInstance, pool: Pool, { mails }: Mailbox) {
  app.post(TEST_LOGIN_PATH, async ({ body, ip }): Promise<Proof> => {
    const email = await prepareAddress(pool, parseOrRefuse(testLoginRequest, body));
    await forgetAttempts(databaseOn(pool), [email, ip]);
    const sent = await app.inject({
      method: 'POST',
      url: '/auth/email',
      body: { email },
      remoteAddress: ip,
    });
    const token = mails.find(({ to }) => to === email)?.text.match(/token=(\S+)/)?.[1];
    if (sent.statusCode >= 400 || !token) throw new Error(`No sign-in link came. ${sent.body}`);
    return { method: 'link', token };
  });
}
