// The real server on loopback, with a throwaway database and mail through a real SMTP listener.
import { randomUUID } from 'node:crypto';
import type { AddressInfo } from 'node:net';
import type { FastifyInstance } from 'fastify';
import { session, type Session, type SessionRequest } from '@core/api/auth';
import { startIssuer } from '../../dev/identity/issuer';
import { dropDatabase, ensureDatabase } from '../../dev/postgres';
import { buildServer, type ServerParts } from '../../server/buildServer';
import { systemClock, type Clock } from '../../server/clock';
import { createPool, databaseOn } from '../../server/db/database';
import { migrate } from '../../server/db/migrate';
import { smtpMailer } from '../../server/mail/mailer';
import { endPro, grantPro } from '../../server/pro/grants';
import type { ServerSettings } from '../../server/settings';
import { startSmtp } from './smtp';

/** `appUrl` is the server's own address unless given. */
export interface RealServerOptions extends Partial<ServerSettings> {
  clock?: Clock;
  logger?: ServerParts['logger'];
  purchaseVerifier?: ServerParts['purchaseVerifier'];
  /** `local` is Apple and Google as played by an issuer that starts and stops with the server. */
  providers?: ServerParts['providers'] | 'local';
  /** A free one unless given. */
  port?: number;
  /** Called with each instance before it starts. */
  extend?: (app: FastifyInstance) => void;
}

export type RealServer = Awaited<ReturnType<typeof startRealServer>>;

/** One server with a pool of its own, as a process has. It keeps its port when started again. */
async function startInstance(databaseUrl: string, smtpUrl: string, options: RealServerOptions) {
  const { clock = systemClock, providers, extend, port: givenPort, ...rest } = options;
  const { logger, purchaseVerifier, ...given } = rest;
  const mailer = smtpMailer(smtpUrl, 'Tuckwell <hello@tuckwell.test>');
  let port = givenPort ?? 0;
  let stopRunning: (() => Promise<void>) | null = null;
  const url = () => `http://127.0.0.1:${port}`;

  async function start() {
    if (stopRunning) return;
    const pool = createPool(databaseUrl);
    const settings = { ...given, appUrl: given.appUrl ?? url() };
    const issuer = providers === 'local' ? await startIssuer(clock) : { providers, close() {} };
    const app = buildServer({
      pool,
      mailer,
      providers: issuer.providers,
      purchaseVerifier,
      clock,
      settings,
      logger,
    });
    stopRunning = () =>
      app
        .close()
        .then(issuer.close)
        .then(() => pool.end());
    extend?.(app);
    await migrate(pool);
    await app.listen({ host: '127.0.0.1', port });
    port = (app.server.address() as AddressInfo).port;
    settings.appUrl = given.appUrl ?? url();
  }

  async function stop() {
    const stopping = stopRunning?.();
    stopRunning = null;
    await stopping;
  }

  await start().catch(async (error: unknown) => {
    await stop();
    throw error;
  });
  return { url: url(), start, stop, restart: () => stop().then(start) };
}

export async function startRealServer(options: RealServerOptions = {}) {
  const databaseName = `tuckwell_test_${randomUUID().replaceAll('-', '')}`;
  const databaseUrl = await ensureDatabase(databaseName);
  const pool = createPool(databaseUrl);
  const smtp = await startSmtp();
  const instances: { stop(): Promise<void> }[] = [];

  async function close() {
    await Promise.all(instances.map((instance) => instance.stop()));
    await Promise.all([smtp.close(), pool.end()]);
    await dropDatabase(databaseName);
  }

  async function addInstance(overrides: RealServerOptions) {
    const instance = await startInstance(databaseUrl, smtp.url, { ...options, ...overrides });
    instances.push(instance);
    return instance;
  }

  const first = await addInstance({}).catch(async (error: unknown) => {
    await close();
    throw error;
  });

  async function postUnthrottled(path: string, body: object): Promise<Response> {
    const response = await fetch(first.url + path, {
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      body: JSON.stringify(body),
    });
    if (response.ok) return response;
    if (response.status !== 429) throw new Error(`${path}: ${await response.text()}`);
    await pool.query('delete from throttles');
    return postUnthrottled(path, body);
  }

  return {
    ...first,
    databaseUrl,
    /** The test's own pool, which outlasts `stop` and `restart`. */
    pool,
    smtp,
    mails: smtp.mails,

    /** Signs in by a mailed link, as often as asked: a throttle in the way is lifted. */
    async signIn(
      email: string,
      preferences: Partial<Omit<SessionRequest, 'proof'>> = {},
    ): Promise<Session> {
      await postUnthrottled('/auth/email', { email });
      const proof = { method: 'link', token: smtp.lastMailTo(email).token };
      const response = await postUnthrottled('/auth/session', { proof, ...preferences });
      return session.parse(await response.json());
    },

    grantPro: (householdId: string, expiresAt: string | null = null) =>
      grantPro(databaseOn(pool), householdId, expiresAt),
    endPro: (householdId: string) => endPro(databaseOn(pool), householdId),

    /** Another server on the same database and mail listener. `close` stops it too. */
    startSecond: (overrides: RealServerOptions = {}) => addInstance({ port: 0, ...overrides }),
    close,
  };
}
