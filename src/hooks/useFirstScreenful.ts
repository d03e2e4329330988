// Lets a screen paint the items in sight first, and the rest of a long list straight after.
import { useDeferredValue } from 'react';

export function useFirstScreenful<Item>(items: Item[], inSight: number) {
  const hasPainted = useDeferredValue(true, false);
  return hasPainted ? items : items.slice(0, inSight);
}
