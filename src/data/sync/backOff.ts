// How long to wait before trying again, and making a call again once a 429 is waited out.
import { Refusal } from '@core/api/errors';
import type { Context } from '../context';
import type { Ports } from '../ports';

const FIRST_BACKOFF_MS = 1000;
const MAX_BACKOFF_MS = 30_000;

export const isThrottle = (error: unknown): error is Refusal =>
  error instanceof Refusal && error.problem.code === 'throttled';

/** What the server asked for, if it did, and a jittered back-off on top. */
export function delayAfter(error: unknown, failures: number, random: Ports['random']) {
  const askedSeconds = isThrottle(error) ? (error.problem.retryAfterSeconds ?? 0) : 0;
  const ceilingMs = Math.min(MAX_BACKOFF_MS, FIRST_BACKOFF_MS * 2 ** (failures - 1));
  return askedSeconds * 1000 + (ceilingMs * (1 + random())) / 2;
}

/** Ends early if a signal aborts. */
function pause({ clock }: Ports, ms: number, signals: AbortSignal[]) {
  return new Promise<void>((resolve) => {
    const cancel = clock.after(ms, end);
    function end() {
      cancel();
      for (const signal of signals) signal.removeEventListener('abort', end);
      resolve();
    }
    for (const signal of signals) signal.addEventListener('abort', end);
    if (signals.some(({ aborted }) => aborted)) end();
  });
}

/** Screens can tell why they wait while it is the server that asked for it. */
export async function pauseAfter(
  context: Context,
  error: unknown,
  ms: number,
  signals: AbortSignal[],
) {
  const count = (change: number) =>
    isThrottle(error) &&
    context.show({ throttledCount: context.store.getState().throttledCount + change });
  count(1);
  await pause(context, ms, signals);
  count(-1);
}

export const PATIENCE_MS = {
  /** Someone is looking at a busy button, and would rather be told how long to wait. */
  tap: 10_000,
  /** The screen shows that it is loading, and can be left. */
  job: 600_000,
};

/** Passes the refusal on if the waits would add up to over `patienceMs`, or a signal aborts. */
export async function waitOut<Result>(
  context: Context,
  call: () => Promise<Result>,
  patienceMs: number,
  signals: AbortSignal[] = [],
) {
  for (let failures = 1, waitedMs = 0; ; failures++) {
    try {
      return await call();
    } catch (error) {
      if (!isThrottle(error)) throw error;
      const delayMs = delayAfter(error, failures, context.random);
      if ((waitedMs += delayMs) > patienceMs) throw error;
      await pauseAfter(context, error, delayMs, signals);
      if (signals.some(({ aborted }) => aborted)) throw error;
    }
  }
}
