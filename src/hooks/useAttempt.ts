// Runs what a person asked for, one at a time, and tells them if it could not be done.
import { useRef, useState } from 'react';
import { Refusal } from '@core/api/errors';
import { allowanceBehind } from '@core/rules/access';
import { offerPro } from '@/components/pro/offerPro';
import { showToast } from '@/components/ui/Toast';
import * as describe from '@/text/describe';

type Action = () => Promise<unknown>;
/** Resolves to whether what failed has been put right and done after all. */
type Recovery = (error: unknown, action: Action) => unknown;

async function showPaywallOrReason(error: unknown, action: Action): Promise<boolean> {
  const allowance = error instanceof Refusal && allowanceBehind(error.problem.code);
  if (allowance) return (await offerPro(allowance)) && tryTo(action, showPaywallOrReason);
  showToast(describe.failure(error));
  return false;
}

async function tryTo(action: Action, recover: Recovery) {
  try {
    await action();
    return true;
  } catch (error) {
    return (await recover(error, action)) === true;
  }
}

/** Resolves to whether the action ran and succeeded. A tap while it runs does nothing. */
export function useSingleFlight(recover: Recovery = showPaywallOrReason) {
  const isRunning = useRef(false);
  return async (action: Action) => {
    if (isRunning.current) return false;
    isRunning.current = true;
    return tryTo(action, recover).finally(() => (isRunning.current = false));
  };
}

/** For calls that wait on the server. */
export function useAttempt(recover?: Recovery) {
  const [isBusy, setBusy] = useState(false);
  const run = useSingleFlight(recover);
  const attempt = (action: Action) =>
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
  const run = (action: Action) => {
    setFailure(null);
    return attempt(action);
  };
  return { run, isBusy, failure };
}
