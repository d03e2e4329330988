// Readies a browser to share a card offline, once the first screen has had the connection to itself.
import { useEffect } from 'react';
import { useClientState } from '@/hooks/useClient';
import { preloadCapture } from '@/services/capture';

const AFTER_MS = 1500;

export function usePreloadCapture() {
  const isOnline = useClientState(({ online }) => online);
  useEffect(() => {
    if (!isOnline || !preloadCapture) return;
    const timer = setTimeout(preloadCapture, AFTER_MS);
    return () => clearTimeout(timer);
  }, [isOnline]);
}
