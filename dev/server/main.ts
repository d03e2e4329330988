// The dev entry: the real server with stand-ins for mail, sign-in and the store, and test logins.
import { z } from 'zod';
import { buildServer } from '../../server/buildServer';
import { systemClock } from '../../server/clock';
import { createPool } from '../../server/db/database';
import { migrate } from '../../server/db/migrate';
import { storeRoute } from '../billing/route';
import { createStore } from '../billing/store';
import { topUpDemoHousehold } from '../demo/seed';
import { startIssuer } from '../identity/issuer';
import { createMailbox, mailboxRoute } from './mailbox';
import { testLoginRoute } from './testLogins';

/** `npm run dev` sets these. */
const environment = z.object({
  DATABASE_URL: z.string(),
  APP_URL: z.url(),
  HOST: z.string(),
  PORT: z.coerce.number(),
});

async function serve() {
  const { DATABASE_URL, APP_URL: appUrl, HOST, PORT } = environment.parse(process.env);
  const pool = createPool(DATABASE_URL);
  await migrate(pool);

  const mailbox = createMailbox();
  const store = createStore();
  const issuer = await startIssuer();
  const appPort = new URL(appUrl).port;
  const extraOrigins = [`http://localhost:${appPort}`, `http://127.0.0.1:${appPort}`];
  const app = buildServer({
    pool,
    mailer: mailbox,
    // The issuer is on loopback, where a phone on the network cannot reach it.
    providers: HOST === '127.0.0.1' ? issuer.providers : {},
    purchaseVerifier: store.verifier,
    clock: systemClock,
    settings: { appUrl, apiUrl: `http://localhost:${PORT}`, extraOrigins },
    logger: { level: 'warn' },
  });
  // The server's own log withholds an error's message, which is what a developer needs most.
  app.addHook('onError', (_request, reply, error, done) => {
    reply.raw.once('finish', () => reply.statusCode >= 500 && console.error(error));
    done();
  });
  mailboxRoute(app, mailbox);
  storeRoute(app, store);
  testLoginRoute(app, pool, mailbox);

  const toldToStop = new Promise((resolve) => {
    process.on('SIGINT', resolve).on('SIGTERM', resolve);
  });
  await app.listen({ host: HOST, port: PORT });
  // A browser that is still signed in to the demo comes back with no test login.
  await topUpDemoHousehold(pool).catch(console.error);

  await toldToStop;
  await app.close();
  await issuer.close();
  await pool.end();
}

serve().catch((error: unknown) => {
  console.error('The dev server cannot run. It tries again when its source changes.\n', error);
  process.exit(1);
});
