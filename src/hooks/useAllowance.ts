// Opens the paywall in place of something that the household's tier has no room for.
import { router } from 'expo-router';
import { hasRoomFor } from '@core/rules/access';
import type { Allowance } from '@core/tiers';
import { links } from '@/links';
import { useClient, useLedger } from './useClient';

export function useAllowance(allowance: Allowance) {
  const client = useClient();
  const hasRoom = useLedger((ledger) => hasRoomFor(ledger, allowance, client.now()));
  return {
    hasRoom,
    open: (link: string) => router.push(hasRoom ? link : links.paywall(allowance)),
  };
}
