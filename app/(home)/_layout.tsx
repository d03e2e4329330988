// Everything behind sign-in. Its screens render only once the household is known.
import { Redirect, router, Stack, useGlobalSearchParams, usePathname } from 'expo-router';
import { useEffect } from 'react';
import { FirstPull } from '@/components/signIn/FirstPull';
import { NamePrompt } from '@/components/signIn/NamePrompt';
import { useClientState, useIsSignedIn } from '@/hooks/useClient';
import { holdInvite, useHeldInvite } from '@/hooks/useHeldInvite';
import { links } from '@/links';

function SignedOut() {
  const isInviteLink = usePathname() === links.join();
  const { code } = useGlobalSearchParams<{ code?: string }>();
  useEffect(() => {
    if (isInviteLink && code) holdInvite(code);
  }, [isInviteLink, code]);
  return <Redirect href={links.welcome} />;
}

function SignedIn() {
  const heldCode = useHeldInvite();
  useEffect(() => {
    if (!heldCode) return;
    holdInvite(null);
    router.push(links.join(heldCode));
  }, [heldCode]);

  return (
    <Stack screenOptions={{ headerShown: false }}>
      <Stack.Screen name="(tabs)" />
      {/* Not a native modal: on iOS that would cover the confirm dialog. */}
      <Stack.Screen name="log" options={{ animation: 'slide_from_bottom' }} />
      <Stack.Screen name="pro" options={{ animation: 'slide_from_bottom' }} />
    </Stack>
  );
}

export default function HomeLayout() {
  const user = useClientState(({ ledger }) => ledger?.user);
  if (!useIsSignedIn()) return <SignedOut />;
  if (!user) return <FirstPull />;
  return user.displayName ? <SignedIn /> : <NamePrompt />;
}
