// The production entry: real settings, PostgreSQL and SMTP, until a signal says to stop.
import { appleProvider } from './auth/providers/apple';
import { googleProvider } from './auth/providers/google';
import { buildServer } from './buildServer';
import { systemClock } from './clock';
import { createPool } from './db/database';
import { migrate } from './db/migrate';
import { runEntry } from './entry';
import { smtpMailer } from './mail/mailer';
import { readSettings } from './settings';

async function serve() {
  const settings = readSettings(process.env);

  const pool = createPool(settings.databaseUrl);
  await migrate(pool).catch((cause: unknown) => {
    throw new Error('The database at DATABASE_URL could not be reached or migrated', { cause });
  });

  const mailer = smtpMailer(settings.smtpUrl, settings.mailFrom);
  const { appleClientId, googleClientId } = settings;
  const app = buildServer({
    pool,
    mailer,
    providers: {
      apple: appleClientId ? appleProvider(appleClientId) : undefined,
      google: googleClientId ? googleProvider(googleClientId) : undefined,
    },
    clock: systemClock,
    settings,
    logger: { level: settings.logLevel },
  });
  const toldToStop = new Promise((resolve) => {
    process.on('SIGINT', resolve).on('SIGTERM', resolve);
  });
  await app.listen({ host: settings.host, port: settings.port });

  await toldToStop;
  await app.close();
  await pool.end();
}

runEntry("Tuckwell's server cannot run.", serve);
