// What stands in for a screen until the household is here and the person has a name. It replaces
// screens and not navigators, without which the router forgets the address.
import type { ReactElement } from 'react';
import { useClientState } from '@/hooks/useClient';
import { laterScreen } from '@/later/laterScreen';
import { FirstPull } from './FirstPull';

const NamePrompt = laterScreen((parts) => parts.NamePrompt);

export const useIsSettledIn = () => useClientState(({ ledger }) => !!ledger?.user.displayName);

function FirstSteps({ children }: { children: ReactElement }) {
  const hasRecords = useClientState(({ ledger }) => ledger !== null);
  if (useIsSettledIn()) return children;
  return hasRecords ? <NamePrompt /> : <FirstPull />;
}

/** A navigator's `screenLayout`. The tabs are a navigator too, and apply it themselves. */
export const afterFirstSteps = (screen: { route: { name: string }; children: ReactElement }) =>
  screen.route.name === '(tabs)' ? screen.children : <FirstSteps>{screen.children}</FirstSteps>;
