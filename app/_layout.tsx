import { Stack } from 'expo-router';
import { hide } from 'expo-splash-screen';
import { useEffect } from 'react';
import { AppBoundary } from '@/components/shell/AppBoundary';
import { BrokenScreen } from '@/components/shell/BrokenScreen';
import { Providers } from '@/components/shell/Providers';
import { RouteTrail } from '@/components/shell/RouteTrail';
import { useClient, useClientState } from '@/hooks/useClient';
import { useLoadParts } from '@/later/useLoadParts';
import { guardBrowserExits } from '@/services/browserExits';
import { loadAppearance, useAppearance } from '@/theme/appearance';
import { useFontsReady } from '@/theme/useFontsReady';

export const unstable_settings = { screenErrorBoundary: BrokenScreen };

export default function RootLayout() {
  const client = useClient();
  const hasFonts = useFontsReady();
  const hasStarted = useClientState(({ session }) => session !== 'starting');
  const hasAppearance = useAppearance() !== null;
  const isReady = hasStarted && hasAppearance && hasFonts;
  useLoadParts(isReady);

  useEffect(() => {
    void loadAppearance();
    void client.start();
    return () => client.stop();
  }, [client]);

  const hasUnstored = useClientState(({ unstoredCount }) => unstoredCount > 0);
  useEffect(() => (hasUnstored ? guardBrowserExits() : undefined), [hasUnstored]);

  useEffect(() => {
    if (isReady) hide();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <Providers>
      <RouteTrail />
      <AppBoundary>
        <Stack screenOptions={{ headerShown: false, animation: 'fade' }} />
      </AppBoundary>
    </Providers>
  );
}
