// Everything behind sign-in. Its screens render only once the household is known.
import { router, Stack, useFocusEffect } from 'expo-router';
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

/** Not a redirect: an invite link opens over Welcome, which would then be there twice. */
const toWelcome = () => router.dismissTo(links.welcome);

function SignedOut() {
  useHoldInviteLink();
  useFocusEffect(toWelcome);
  return null;
}

/** What runs beside the screens, once the household is known. */
function Watchers() {
  useResumeInvite();
  useMovedOutMessage();
  useSubscriptionWatch();
  usePreloadCapture();
  useReminderTaps();
  return (
    <>
      <Celebration />
      <GestureWarmUp />
    </>
  );
}

export default function HomeLayout() {
  const name = useClientState(({ ledger }) => ledger?.user.displayName);
  // Here, so that it also clears the reminders of someone who is no longer signed in.
  const reminders = useKeepReminders();
  if (!useIsSignedIn()) return <SignedOut />;
  const FirstStep = name === undefined ? FirstPull : !name && NamePrompt;
  return (
    <ReminderContext value={reminders}>
      <Stack
        // In place of a screen and not of the stack, without which the router forgets the address.
        screenLayout={({ children }) => (FirstStep ? <FirstStep /> : children)}
        // Back is from the edge only: iOS 26 would also take drags on the chart, slider and rows.
        screenOptions={{ headerShown: false, fullScreenGestureEnabled: false }}
      >
        <Stack.Screen name="(tabs)" />
        {/* Not a native modal: on iOS that would cover the confirm dialog. */}
        <Stack.Screen name="log" options={{ animation: 'slide_from_bottom' }} />
        <Stack.Screen name="pro" options={{ animation: 'slide_from_bottom' }} />
      </Stack>
      {!FirstStep && <Watchers />}
    </ReminderContext>
  );
}
