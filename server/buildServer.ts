// Puts the server together from the services that an entry point hands in.
import cors from '@fastify/cors';
import Fastify, { type FastifyInstance } from 'fastify';
import type { Pool } from 'pg';
import type { Providers } from './auth/providers/provider';
import { sweepExpired } from './auth/sweep';
import { HOUR_MS, MINUTE_MS, type Clock } from './clock';
import { databaseOn } from './db/database';
import { sendError, sendNotFound, sendUnreadableRequest } from './http/errors';
import { OneLineARequest, privateLogger, type LoggerOptions } from './http/logging';
import { sendSecurityHeaders } from './http/securityHeaders';
import { drainOnClose } from './http/shutdown';
import { webApp } from './http/webApp';
import type { Mailer } from './mail/mailer';
import type { PurchaseVerifier } from './pro/purchases';
import { apiRoutes } from './routes/api';
import { appLinkRoutes } from './routes/appLinks';
import type { Services } from './services';
import type { ServerSettings } from './settings';
import { Announcer } from './sync/announcer';
import { listenForNews } from './sync/listener';
import { WaitingRoom } from './sync/waitingRoom';

export interface ServerParts {
  /** From `createPool`, and migrated. End it after closing the server. */
  pool: Pool;
  mailer: Mailer;
  /** With none, people sign in by mail alone. */
  providers?: Providers;
  /** With none, no purchase is believed, and only the operator gives Pro. */
  purchaseVerifier?: PurchaseVerifier;
  clock: Clock;
  settings: ServerSettings;
  /** With none, nothing is logged. */
  logger?: LoggerOptions;
}

/** Room for a full batch of entries that all have the longest note. */
const MAX_BODY_BYTES = 2 * 1024 * 1024;

function runBackgroundWork(app: FastifyInstance, services: Services) {
  let stopListening: (() => Promise<void>) | undefined;
  let sweeping: NodeJS.Timeout | undefined;
  let swept: Promise<void> | undefined;

  app.addHook('onReady', (done) => {
    stopListening = listenForNews(services);
    // At once too, or a process that is restarted often would never get to it.
    swept = sweepExpired(services);
    sweeping = setInterval(() => void (swept = sweepExpired(services)), HOUR_MS);
    done();
  });
  app.addHook('preClose', (done) => {
    clearInterval(sweeping);
    services.waitingRoom.close();
    done();
  });
  app.addHook('onClose', async () => {
    await services.announcer.close();
    await Promise.all([stopListening?.(), swept]);
  });
}

/** The instance is not yet started, so an entry point can add routes of its own. */
export function buildServer(parts: ServerParts): FastifyInstance {
  const { pool, mailer, providers = {}, purchaseVerifier, clock, settings, logger } = parts;
  const app = Fastify({
    logger: logger ? privateLogger(logger) : false,
    logController: new OneLineARequest(),
    trustProxy: settings.trustedProxies ?? false,
    bodyLimit: MAX_BODY_BYTES,
    requestTimeout: 2 * MINUTE_MS,
    // Left alone, Fastify would answer these three cases in a shape of its own.
    frameworkErrors: sendError,
    clientErrorHandler: sendUnreadableRequest,
    return503OnClosing: false,
  });
  const services: Services = {
    pool,
    db: databaseOn(pool),
    mailer,
    providers,
    purchaseVerifier,
    now: () => clock().toISOString(),
    settings,
    log: app.log,
    announcer: new Announcer(pool, app.log),
    waitingRoom: new WaitingRoom(),
  };

  app.setErrorHandler(sendError);
  sendSecurityHeaders(app, settings.appUrl);
  drainOnClose(app);
  runBackgroundWork(app, services);

  app.register(cors, {
    origin: [new URL(settings.appUrl).origin, ...(settings.extraOrigins ?? [])],
    methods: ['GET', 'HEAD', 'POST', 'PUT', 'PATCH', 'DELETE'],
    exposedHeaders: ['Retry-After'],
    maxAge: 7200,
    strictPreflight: false,
  });
  app.register(apiRoutes, services);
  appLinkRoutes(app, settings);

  if (settings.webRoot) app.register(webApp, { root: settings.webRoot });
  else app.setNotFoundHandler(sendNotFound);
  return app;
}
