// The production entry: real settings, PostgreSQL and SMTP, until a signal says to stop.
import { existsSync } from 'node:fs';
import { appleProvider } from './auth/providers/apple';
import { googleProvider } from './auth/providers/google';
import { buildServer } from './buildServer';
import { systemClock } from './clock';
import { createPool } from './db/database';
import { migrate } from './db/migrate';
import { smtpMailer } from './mail/mailer';
import { readSettings } from './settings';

async function serve() {
  if (existsSync('.env')) process.loadEnvFile();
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
    logger: { level: 'info' },
  });
  const toldToStop = new Promise((resolve) => {
    process.on('SIGINT', resolve).on('SIGTERM', resolve);
  });
  await app.listen({ host: settings.host, port: settings.port });

  await toldToStop;
  await app.close();
  await pool.end();
}

function reasons(error: unknown): string[] {
  if (error instanceof AggregateError) return error.errors.flatMap(reasons);
  return error instanceof Error ? [error.message, ...reasons(error.cause)] : [];
}

serve().catch((error: unknown) => {
  console.error(["Tuckwell's server cannot run.", ...reasons(error)].join('\n'));
  process.exit(1);
});
