// Opens the paywall over what someone was doing, so that it can carry on after a purchase.
import { router } from 'expo-router';
import type { Perk } from '@core/tiers';
import { links } from '@/links';

let settle: ((wasBought: boolean) => void) | undefined;

/** Resolves, once the paywall has closed, to whether Pro was bought. */
export function offerPro(limit?: Perk) {
  settle?.(false);
  router.push(links.paywall(limit));
  return new Promise<boolean>((resolve) => (settle = resolve));
}

export const settleOffer = (wasBought: boolean) => settle?.(wasBought);
