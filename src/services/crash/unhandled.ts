// Hears of the errors that nothing caught. Sentry's own handlers would miss those before it loads.
import type { CrashReporter, Outlet } from './reporter';

interface Hermes {
  enablePromiseRejectionTracker(options: {
    allRejections: boolean;
    onUnhandled: (id: number, reason: unknown) => void;
    onHandled: () => void;
  }): void;
}

export function watchUnhandled({ reportError, flush }: CrashReporter & Pick<Outlet, 'flush'>) {
  const handOn = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error: unknown, isFatal) => {
    reportError(error, { caughtBy: 'onerror', isFatal });
    // React Native's handler ends the app at a fatal error, so the report has to leave first.
    if (isFatal) void flush().then(() => handOn(error, isFatal));
    else handOn(error, isFatal);
  });

  (HermesInternal as Hermes).enablePromiseRejectionTracker({
    allRejections: true,
    onUnhandled: (_id, reason) => reportError(reason, { caughtBy: 'onunhandledrejection' }),
    onHandled: () => undefined,
  });
}
