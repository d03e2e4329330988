// Runs what a person asked for, one at a time, and tells them if it could not be done.
import { router } from 'expo-router';
import { useRef, useState } from 'react';
import { Refusal } from '@core/api/errors';
import type { Intent } from '@core/api/writes';
import { allowanceBehind } from '@core/rules/access';
import { showToast } from '@/components/ui/Toast';
import { links } from '@/links';
import * as describe from '@/text/describe';
import { useClient } from './useClient';

function showPaywallOrReason(error: unknown) {
  const allowance = error instanceof Refusal && allowanceBehind(error.problem.code);
  if (allowance) router.push(links.paywall(allowance));
  else showToast(describe.failure(error));
}

/** Resolves to whether the action ran and succeeded. A tap while it runs does nothing. */
function useSingleFlight(onFailure: (error: unknown) => void) {
  const isRunning = useRef(false);
  return async (action: () => Promise<unknown>) => {
    if (isRunning.current) return false;
    isRunning.current = true;
    try {
      await action();
      return true;
    } catch (error) {
      onFailure(error);
      return false;
    } finally {
      isRunning.current = false;
    }
  };
}

/** For writes, which show at once and need no network. */
export function useSubmit() {
  const client = useClient();
  const run = useSingleFlight(showPaywallOrReason);
  return (...intents: Intent[]) => run(() => client.submit(...intents));
}

/** For calls that wait on the server. */
export function useAttempt(onFailure = showPaywallOrReason) {
  const [isBusy, setBusy] = useState(false);
  const run = useSingleFlight(onFailure);
  const attempt = (action: () => Promise<unknown>) =>
    run(() => {
      setBusy(true);
      return action().finally(() => setBusy(false));
    });
  return [attempt, isBusy] as const;
}

/** For calls whose failure stays on the screen until the next try. */
export function useAttemptWithFailure(describeFailure = describe.failure) {
  const [failure, setFailure] = useState<string | null>(null);
  const [attempt, isBusy] = useAttempt((error) => setFailure(describeFailure(error)));
  const run = (action: () => Promise<unknown>) => {
    setFailure(null);
    return attempt(action);
  };
  return { run, isBusy, failure };
}
