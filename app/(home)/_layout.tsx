// Everything behind sign-in. Its screens render only once the household is known.
import { Redirect, Stack } from 'expo-router';
import { usePreloadCapture } from '@/components/card/usePreloadCapture';
import { FirstPull } from '@/components/signIn/FirstPull';
import { useClientState, useIsSignedIn } from '@/hooks/useClient';
import { useHoldInviteLink, useResumeInvite } from '@/hooks/useHeldInvite';
import { useMovedOutMessage } from '@/hooks/useMovedOutMessage';
import { ReminderContext, useKeepReminders, useReminderTaps } from '@/hooks/useReminders';
import { useSubscriptionWatch } from '@/hooks/useSubscriptionWatch';
import { laterPart } from '@/later/laterPart';
import { laterScreen } from '@/later/laterScreen';
import { links } from '@/links';

const Celebration = laterPart((parts) => parts.Celebration);
const GestureWarmUp = laterPart((parts) => parts.GestureWarmUp);
const NamePrompt = laterScreen((parts) => parts.NamePrompt);

function SignedOut() {
  useHoldInviteLink();
  return <Redirect href={links.welcome} />;
}

function SignedIn() {
  useResumeInvite();
  useMovedOutMessage();
  useSubscriptionWatch();
  usePreloadCapture();
  useReminderTaps();
  return (
    <>
      <Stack screenOptions={{ headerShown: false }}>
        <Stack.Screen name="(tabs)" />
        {/* Not a native modal: on iOS that would cover the confirm dialog. */}
        <Stack.Screen name="log" options={{ animation: 'slide_from_bottom' }} />
        <Stack.Screen name="pro" options={{ animation: 'slide_from_bottom' }} />
      </Stack>
      <Celebration />
      <GestureWarmUp />
    </>
  );
}

export default function HomeLayout() {
  const user = useClientState(({ ledger }) => ledger?.user);
  // Here, so that it also clears the reminders of someone who is no longer signed in.
  const reminders = useKeepReminders();
  if (!useIsSignedIn()) return <SignedOut />;
  if (!user) return <FirstPull />;
  if (!user.displayName) return <NamePrompt />;
  return (
    <ReminderContext value={reminders}>
      <SignedIn />
    </ReminderContext>
  );
}
