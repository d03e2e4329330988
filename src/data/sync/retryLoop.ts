// Repeats a step until it is stopped, backing off with jitter while the step fails.
import { Refusal, type Problem } from '@core/api/errors';
import { Unreachable } from '../backend';
import type { Context } from '../context';
import { delayAfter, isThrottle, pauseAfter } from './backOff';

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

export type RetryLoop = ReturnType<typeof createRetryLoop>;

export function createRetryLoop(context: Context, step: Step, onFailure: (error: unknown) => void) {
  const waiters: { resolve: () => void; reject: (error: unknown) => void }[] = [];
  let alarm = new AbortController();
  let throttle: { problem: Problem; untilMs: number } | null = null;
  let isStopped = false;

  async function backOff(failures: number, error: unknown) {
    if (isStopped) return;
    const delayMs = delayAfter(error, failures, context.random);
    if (isThrottle(error)) {
      // The server asked for this wait, so nothing but stopping cuts it short.
      const askedMs = (error.problem.retryAfterSeconds ?? 0) * 1000;
      throttle = { problem: error.problem, untilMs: context.clock.nowMs() + askedMs };
      alarm = new AbortController();
    }
    await pauseAfter(context, error, delayMs, [alarm.signal]);
    alarm.abort();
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
        // The next turn after a 429 is too far off for anyone to wait for.
        waiters
          .splice(0, isThrottle(error) ? waiters.length : served)
          .forEach(({ reject }) => reject(error));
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
      if (isStopped) return Promise.reject(new Unreachable());
      if (throttle) {
        const leftMs = throttle.untilMs - context.clock.nowMs();
        const retryAfterSeconds = Math.max(1, Math.ceil(leftMs / 1000));
        return Promise.reject(new Refusal({ ...throttle.problem, retryAfterSeconds }));
      }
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
