import { useFonts } from 'expo-font';
import { Stack } from 'expo-router';
import { hide } from 'expo-splash-screen';
import { useEffect } from 'react';
import { Providers } from '@/components/shell/Providers';
import { useClient, useClientState } from '@/hooks/useClient';
import { fontFiles } from '@/theme/fonts';

export default function RootLayout() {
  const client = useClient();
  const [hasFonts, fontError] = useFonts(fontFiles);
  const hasStarted = useClientState(({ session }) => session !== 'starting');
  const isReady = hasStarted && (hasFonts || fontError !== null);

  useEffect(() => {
    void client.start();
    return () => client.stop();
  }, [client]);

  useEffect(() => {
    if (isReady) hide();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <Providers>
      <Stack screenOptions={{ headerShown: false, animation: 'fade' }} />
    </Providers>
  );
}
