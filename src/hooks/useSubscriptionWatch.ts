// Keeps the server in step with the owner's subscription at the store.
import { useEffect } from 'react';
import { AppState } from 'react-native';
import type { Client } from '@/data/types';
import type { Billing } from '@/services/billing';
import { useServices } from '@/services/services';
import { useClientState, useIsOwner } from './useClient';
import { useTierName } from './useTier';

/** Tells the server of a renewal, a refund, or a purchase that it never heard of. */
export async function reportSubscription(client: Client, billing: Billing) {
  const status = await billing.getStatus();
  const household = client.store.getState().ledger?.household;
  const isKnown =
    status.proActive === household?.proActive &&
    (!status.proActive || status.expiresAt === household.proExpiresAt);
  if (status.expiresAt !== null && !isKnown) await client.sendSubscription(status);
}

/** Reports at the start, on coming to the foreground or back online, and when Pro's date passes. */
export function useSubscriptionWatch() {
  const { billing, client } = useServices();
  const [isOwner, tier] = [useIsOwner(), useTierName()];
  const isOnline = useClientState(({ online }) => online);
  useEffect(() => {
    if (!billing || !isOwner || !isOnline) return;
    // A failure is tried again at the next of those moments.
    const report = () => void reportSubscription(client, billing).catch(() => undefined);
    const resumed = AppState.addEventListener('change', (state) => state === 'active' && report());
    report();
    return () => resumed.remove();
  }, [billing, client, isOwner, isOnline, tier]);
}
