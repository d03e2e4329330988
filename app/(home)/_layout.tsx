// Everything behind sign-in. Its screens render only once the household is known.
import { router, Stack, useFocusEffect } from 'expo-router';
import { usePreloadCapture } from '@/components/card/usePreloadCapture';
import { afterFirstSteps, useIsSettledIn } from '@/components/signIn/FirstSteps';
import { useIsSignedIn } from '@/hooks/useClient';
import { useHoldInviteLink, useResumeInvite } from '@/hooks/useHeldInvite';
import { useMovedOutMessage } from '@/hooks/useMovedOutMessage';
import { ReminderContext, useKeepReminders, useReminderTaps } from '@/hooks/useReminders';
import { useSubscriptionWatch } from '@/hooks/useSubscriptionWatch';
import { laterPart } from '@/later/laterPart';
import { links } from '@/links';

const Celebration = laterPart((parts) => parts.Celebration);
const GestureWarmUp = laterPart((parts) => parts.GestureWarmUp);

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
  const isSettledIn = useIsSettledIn();
  // Here, so that it also clears the reminders of someone who is no longer signed in.
  const reminders = useKeepReminders();
  if (!useIsSignedIn()) return <SignedOut />;
  return (
    <ReminderContext value={reminders}>
      <Stack
        screenLayout={afterFirstSteps}
        // Back is from the edge only: iOS 26 would also take drags on the chart, slider and rows.
        screenOptions={{ headerShown: false, fullScreenGestureEnabled: false }}
      >
        <Stack.Screen name="(tabs)" />
        {/* Not a native modal: on iOS that would cover the confirm dialog. */}
        <Stack.Screen name="log" options={{ animation: 'slide_from_bottom' }} />
        <Stack.Screen name="pro" options={{ animation: 'slide_from_bottom' }} />
      </Stack>
      {isSettledIn && <Watchers />}
    </ReminderContext>
  );
}
