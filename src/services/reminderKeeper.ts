// Keeps the phone's notifications in step with the ledger and with this person's choices.
import { dequal } from 'dequal/lite';
import { AppState } from 'react-native';
import { createStore } from 'zustand/vanilla';
import { isAnyOn, type ReminderChoices } from '@core/reminders/choices';
import { wantedReminders, type Reminder } from '@core/reminders/schedule';
import { coalesced } from '@/data/tasks';
import type { Client } from '@/data/types';
import type { Notifier, Permission } from './notifier';
import { loadChoices, saveChoices, type Chooser } from './reminderChoices';
import { notificationOf } from './reminderContent';

/** Long enough for the tap that changed the ledger to be painted, stored and sent. */
const SETTLE_MS = 300;

interface ReminderState {
  chooser: Chooser | null;
  /** Null until they are read. */
  choices: ReminderChoices | null;
  /** Null while every reminder is off. */
  permission: Permission | null;
  /** What the phone was last made to hold. */
  held: Reminder[];
  hasFailed: boolean;
}

const NOBODY = { chooser: null, choices: null, permission: null, held: [], hasFailed: false };

export type ReminderKeeper = ReturnType<typeof createReminderKeeper>;

export function createReminderKeeper(
  client: Client,
  notifier: Notifier,
  reportError?: (error: unknown) => void,
) {
  const store = createStore<ReminderState>(() => NOBODY);
  let mayBeDisarmed = true;
  let isInSettings = false;
  let asking: Promise<void> | null = null;

  function fail(error: unknown) {
    reportError?.(error);
    store.setState({ held: [], hasFailed: true });
  }

  async function choicesOf(chooser: Chooser | null) {
    if (!dequal(chooser, store.getState().chooser)) {
      store.setState(NOBODY);
      if (chooser) store.setState({ chooser, choices: await loadChoices(chooser) });
    }
    return store.getState().choices;
  }

  async function bringInStep() {
    const { ledger } = client.store.getState();
    const choices = await choicesOf(
      ledger && { id: ledger.user.id, householdId: ledger.household.id },
    );
    const isOn = ledger && choices && isAnyOn(choices);
    const permission = isOn ? await notifier.permission() : null;
    const held =
      isOn && permission === 'granted' ? wantedReminders(ledger, choices, client.now()) : [];
    await notifier.match(held.map(notificationOf), { mayBeDisarmed });
    mayBeDisarmed = false;
    store.setState({ permission, held, hasFailed: false });
  }

  const refresh = coalesced(() => bringInStep().catch(fail));

  /** A double tap asks once: Android stops asking for good after two refusals. */
  const askPermission = () =>
    (asking ??= notifier
      .askPermission()
      .catch(fail)
      .finally(() => (asking = null)));

  /** Rejects with a `StorageFailure`, changing nothing, if the disk refuses. */
  async function choose(change: (choices: ReminderChoices) => ReminderChoices) {
    const before = store.getState();
    if (before.choices && !isAnyOn(before.choices) && isAnyOn(change(before.choices))) {
      await askPermission();
    }
    const { chooser, choices } = store.getState();
    if (!chooser || !choices) return;
    const changed = change(choices);
    store.setState({ choices: changed });
    try {
      await saveChoices(chooser, changed);
    } catch (error) {
      if (store.getState().choices === changed) store.setState({ choices });
      throw error;
    } finally {
      void refresh();
    }
  }

  /** Returns the way to stop. */
  function start() {
    let timer: ReturnType<typeof setTimeout> | undefined;
    function refreshNow() {
      clearTimeout(timer);
      timer = undefined;
      void refresh();
    }
    const unsubscribe = client.store.subscribe((state, before) => {
      if (state.ledger !== before.ledger) timer ??= setTimeout(refreshNow, SETTLE_MS);
    });
    const appState = AppState.addEventListener('change', (state) => {
      // An alarm that was set before exact ones were allowed stays inexact until it is set again.
      if (state === 'active' && isInSettings) [isInSettings, mayBeDisarmed] = [false, true];
      // Timers stand still in the background, and a phone is often locked right after the tap.
      if (state === 'active' || timer !== undefined) refreshNow();
    });
    refreshNow();
    return () => {
      unsubscribe();
      appState.remove();
      // Signing out closes the screens before the timer runs.
      if (timer !== undefined) refreshNow();
    };
  }

  return {
    store,
    mayBeLate: notifier.mayBeLate,
    start,
    refresh,
    choose,
    askPermission: () => askPermission().then(refresh),
    openSettings: () => {
      isInSettings = true;
      return notifier.openSettings().catch(fail);
    },
  };
}
