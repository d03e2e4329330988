// How a screen makes a write. It shows at once and needs no network.
import type { Intent } from '@core/api/writes';
import { useSingleFlight } from './useAttempt';
import { useClient } from './useClient';

/** Resolves to whether the write was taken. If not, the person has been told why. */
export function useSubmit() {
  const client = useClient();
  const run = useSingleFlight();
  return (...intents: Intent[]) => run(() => client.submit(...intents));
}
