// Fetches the later parts once the first screen is painted, and again when the connection returns.
import { useEffect } from 'react';
import { useClientState } from '@/hooks/useClient';
import { loadParts } from './loadParts';

export function useLoadParts(isReady: boolean) {
  const isOnline = useClientState(({ online }) => online);
  useEffect(() => {
    if (!isReady) return;
    // A frame's callback runs just before its paint, so the timer runs just after.
    const frame = requestAnimationFrame(() => setTimeout(() => void loadParts()));
    return () => cancelAnimationFrame(frame);
  }, [isReady, isOnline]);
}
