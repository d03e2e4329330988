// A write that goes straight through should not make anything flicker.
import { useEffect, useState } from 'react';

/** Whether the caller has been mounted for `ms`. */
export function useHasLasted(ms: number) {
  const [hasLasted, setLasted] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setLasted(true), ms);
    return () => clearTimeout(timer);
  }, [ms]);
  return hasLasted;
}
