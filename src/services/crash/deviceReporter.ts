// This build's crash reporter. It starts as it loads, to hear of errors in the modules that follow.
import { systemClock } from '@/data/ports';
import { errorFacts } from './errorFacts';
import { createCrashReporter, type CrashReporter } from './reporter';
import { watchUnhandled } from './unhandled';

const consoleReporter: CrashReporter = {
  reportError: (error) => console.warn(...errorFacts(error)),
  reportSyncFailure: () => undefined,
  noteRoute: () => undefined,
};

function sentryReporter(dsn: string): CrashReporter {
  const openOutlet = async () => (await import('./sentry')).openSentry(dsn);
  const reporter = createCrashReporter(systemClock, openOutlet);
  watchUnhandled(reporter);
  return reporter;
}

const dsn: unknown = process.env.EXPO_PUBLIC_SENTRY_DSN;

export const crashReporter = typeof dsn === 'string' && dsn ? sentryReporter(dsn) : consoleReporter;
