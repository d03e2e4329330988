// This phone's reminders, for the screens.
import { router } from 'expo-router';
import { createContext, use, useEffect, useMemo } from 'react';
import { remindedFiles } from '@core/reminders/schedule';
import { links } from '@/links';
import { notifier } from '@/services/notifier';
import { reminderData } from '@/services/reminderContent';
import { createReminderKeeper, type ReminderKeeper } from '@/services/reminderKeeper';
import { useServices } from '@/services/services';
import { useClient, useLedger } from './useClient';
import { showToday } from './useShownDay';

export const ReminderContext = createContext<ReminderKeeper | null>(null);

/** Null in a browser. */
export const useReminderKeeper = () => use(ReminderContext);

/** Makes the keeper, and runs it for as long as the caller is mounted. */
export function useKeepReminders() {
  const { client, reportError } = useServices();
  const keeper = useMemo(
    () => notifier && createReminderKeeper(client, notifier, reportError),
    [client, reportError],
  );
  useEffect(() => keeper?.start(), [keeper]);
  return keeper;
}

export function useRemindedPets() {
  const client = useClient();
  return useLedger((ledger) => remindedFiles(ledger, client.now()).map(({ pet }) => pet));
}

/** A tap on a weigh-in opens the weight form, and on any other reminder Today. */
export function useReminderTaps() {
  const client = useClient();
  useEffect(
    () =>
      notifier?.watchTaps((data) => {
        const tapped = reminderData.safeParse(data).data;
        const { ledger } = client.store.getState();
        if (!tapped || !ledger) return;
        showToday();
        const { petId } = tapped;
        const mayWeigh = remindedFiles(ledger, client.now()).some(({ pet }) => pet.id === petId);
        if (mayWeigh) router.push(links.log({ petId, kind: 'weight' }));
        // In one step, so that a form with unsaved changes can hold back all of it.
        else if (router.canDismiss()) router.dismissTo(links.today);
        else router.navigate(links.today);
      }),
    [client],
  );
}
