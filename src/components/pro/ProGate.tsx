// Shows the paywall in place of a screen that the tier does not allow, and the screen once it does.
import { useState, type ReactNode } from 'react';
import type { Perk } from '@core/tiers';
import { useTierAllows } from '@/hooks/useTier';
import { Paywall } from './Paywall';

export function ProGate({ perk, children }: { perk: Perk; children: ReactNode }) {
  const isAllowed = useTierAllows(perk);
  // Once open it stays so: saving a pet or a score may take the last place.
  const [isOpen, setOpen] = useState(isAllowed);
  if (isAllowed && !isOpen) setOpen(true);
  return isOpen ? children : <Paywall limit={perk} />;
}
