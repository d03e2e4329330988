// Turns faults into reports, rations them, and holds them until there is an outlet to take them.
import type { Clock, SyncFailure } from '@/data/ports';
import { errorFacts, type ErrorFacts } from './errorFacts';

const HOUR_MS = 3_600_000;
const MAX_REPORTS_AN_HOUR = 20;
const MAX_VISITS = 10;
/** After the first screen, but ahead of need: a server that is down cannot serve the script. */
const OPEN_AFTER_MS = 3000;

interface Origin {
  caughtBy: 'app' | 'boundary' | 'onerror' | 'onunhandledrejection';
  isFatal?: boolean;
  /** The route in view, unless given. */
  route?: string;
}

export type Fault = ({ errors: ErrorFacts[] } & Origin) | { sync: SyncFailure };

/** All that an outlet is told. It never sees the error itself. */
export interface Report {
  fault: Fault;
  atMs: number;
  /** Oldest first. */
  visits: { route: string; atMs: number }[];
}

export interface Outlet {
  send: (report: Report) => void;
  /** Resolves once what was sent has arrived, or been given up on. */
  flush: () => Promise<unknown>;
}

export interface CrashReporter {
  reportError: (error: unknown, origin?: Origin) => void;
  reportSyncFailure: (failure: SyncFailure) => void;
  /** Takes a route's name, such as `pet/[id]/plan`, and never its address. */
  noteRoute: (route: string) => void;
}

export function createCrashReporter(
  clock: Clock,
  openOutlet: () => Promise<Outlet>,
): CrashReporter & Pick<Outlet, 'flush'> {
  const reportedAtMs = new Map<string, number>();
  const held: Report[] = [];
  let visits: Report['visits'] = [];
  let opening: Promise<Outlet> | null = null;

  /** Never rejects, since that would be one more error to report. */
  async function deliver() {
    try {
      const outlet = await (opening ??= openOutlet());
      for (const report of held.splice(0)) outlet.send(report);
      await outlet.flush();
    } catch {
      opening = null;
    }
  }

  function report(fault: Fault) {
    const atMs = clock.nowMs();
    for (const [earlier, thenMs] of reportedAtMs) {
      if (Math.abs(atMs - thenMs) >= HOUR_MS) reportedAtMs.delete(earlier);
    }
    const key = JSON.stringify(fault);
    const isFull = Math.max(reportedAtMs.size, held.length) >= MAX_REPORTS_AN_HOUR;
    if (!reportedAtMs.has(key) && !isFull) {
      reportedAtMs.set(key, atMs);
      held.push({ fault, atMs, visits });
    }
    if (held.length > 0) void deliver();
  }

  clock.after(OPEN_AFTER_MS, () => void deliver());

  return {
    reportError: (error, origin = { caughtBy: 'app' }) =>
      report({ errors: errorFacts(error), ...origin }),
    reportSyncFailure: (sync) => report({ sync }),
    noteRoute(route) {
      if (visits.at(-1)?.route === route) return;
      visits = [...visits, { route, atMs: clock.nowMs() }].slice(-MAX_VISITS);
    },
    flush: deliver,
  };
}
