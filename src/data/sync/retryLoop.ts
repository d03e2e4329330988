// Repeats a step until it is stopped, backing off with jitter while the step fails.
import { Refusal } from '@core/api/errors';
import { Unreachable } from '@/services/backend';
import type { Ports } from '../ports';

const FIRST_BACKOFF_MS = 1000;
const MAX_BACKOFF_MS = 30_000;

export interface Turn {
  /** The last turn left nothing to do, and nobody has asked for another. */
  isIdle: boolean;
  /** Aborts when the loop is woken or stopped. */
  woken: AbortSignal;
}

/** Resolves to whether it has caught up. */
type Step = (turn: Turn) => Promise<boolean>;

export const untilAborted = (signal: AbortSignal) =>
  new Promise<void>((resolve) => {
    if (signal.aborted) resolve();
    else signal.addEventListener('abort', () => resolve());
  });

export function createRetryLoop(ports: Ports, step: Step, onFailure: (error: unknown) => void) {
  const waiters: { resolve: () => void; reject: (error: unknown) => void }[] = [];
  let alarm = new AbortController();
  let throttle: Refusal | null = null;
  let isStopped = false;

  async function backOff(failures: number, error: unknown) {
    if (isStopped) return;
    // The server asked for this wait, so nothing but stopping cuts it short.
    throttle = error instanceof Refusal && error.problem.code === 'throttled' ? error : null;
    if (throttle) alarm = new AbortController();
    const askedMs = (throttle?.problem.retryAfterSeconds ?? 0) * 1000;
    const ceilingMs = Math.min(MAX_BACKOFF_MS, FIRST_BACKOFF_MS * 2 ** (failures - 1));
    const jitteredMs = (ceilingMs * (1 + ports.random())) / 2;
    const cancel = ports.clock.after(askedMs + jitteredMs, () => alarm.abort());
    await untilAborted(alarm.signal);
    cancel();
    throttle = null;
  }

  async function run() {
    let failures = 0;
    let hasCaughtUp = false;
    while (!isStopped) {
      const isIdle: boolean = hasCaughtUp && !alarm.signal.aborted;
      const served = waiters.length;
      alarm = new AbortController();
      try {
        hasCaughtUp = await step({ isIdle, woken: alarm.signal });
        failures = 0;
        if (hasCaughtUp) waiters.splice(0, served).forEach(({ resolve }) => resolve());
      } catch (error) {
        hasCaughtUp = false;
        waiters.splice(0, served).forEach(({ reject }) => reject(error));
        onFailure(error);
        await backOff(++failures, error);
      }
    }
  }

  function wake() {
    if (!throttle) alarm.abort();
  }

  return {
    start: () => void run(),
    wake,

    /** Resolves once a turn begun after this call has caught up, and rejects if one fails. */
    catchUp() {
      if (isStopped || throttle) return Promise.reject(throttle ?? new Unreachable());
      return new Promise<void>((resolve, reject) => {
        waiters.push({ resolve, reject });
        wake();
      });
    },

    stop() {
      isStopped = true;
      alarm.abort();
      waiters.forEach(({ reject }) => reject(new Unreachable()));
    },
  };
}
