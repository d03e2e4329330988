// The phone's own notifications. They are all local: no push token is asked for, so the library
// contacts no server.
import { dequal } from 'dequal/lite';
import * as Notifications from 'expo-notifications';
import { Linking, Platform } from 'react-native';
import type { Instant } from '@core/model/fields';
import type { Cancel } from '@/data/ports';
import { oneAtATime } from '@/data/tasks';
import { t } from '@/text/i18n';

export interface LocalNotification {
  /** Must change with `at`, since iOS does not give a pending notification's date back. */
  id: string;
  at: Instant;
  content: { title: string; body: string; data: Record<string, string> };
}

/** Once `blocked`, only the system's settings can grant it. */
export type Permission = 'granted' | 'askable' | 'blocked';

export interface Notifier {
  /** Whether the system may deliver late unless the person allows exact alarms in its settings. */
  mayBeLate: boolean;
  permission(): Promise<Permission>;
  askPermission(): Promise<void>;
  openSettings(): Promise<void>;
  /**
   * Schedules what is missing or has changed, and takes back all else, delivered or not. With
   * `mayBeDisarmed`, it does not trust that what is listed as pending will go off.
   */
  match(wanted: LocalNotification[], options: { mayBeDisarmed: boolean }): Promise<void>;
  /** Gives each tapped notification's data once, beginning with the one that opened the app. */
  watchTaps(listener: (data: unknown) => void): Cancel;
}

const CHANNEL = 'reminders';
/** iOS refuses a date that has passed by the time that it is read. */
const LEAST_NOTICE_MS = 2000;

const isAndroid = Platform.OS === 'android';
const inTurn = oneAtATime();

// With no handler, one that falls due while the app is open is never shown.
Notifications.setNotificationHandler({
  handleNotification: () =>
    Promise.resolve({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
});

/** Android leaves a channel that exists as the person has set it, and returns that. */
const ensureChannel = async () =>
  isAndroid
    ? Notifications.setNotificationChannelAsync(CHANNEL, {
        name: t('reminders.title'),
        importance: Notifications.AndroidImportance.HIGH,
      })
    : null;

async function permission(): Promise<Permission> {
  const channel = await ensureChannel();
  const { granted, status, canAskAgain } = await Notifications.getPermissionsAsync();
  if (!granted) return canAskAgain ? 'askable' : 'blocked';
  // Android can grant the permission and still have the app or its channel switched off.
  const isSwitchedOff =
    status !== Notifications.PermissionStatus.GRANTED ||
    channel?.importance === Notifications.AndroidImportance.NONE;
  return isSwitchedOff ? 'blocked' : 'granted';
}

async function match(wanted: LocalNotification[], mayBeDisarmed: boolean) {
  const ids = new Set(wanted.map(({ id }) => id));
  const pending = await Notifications.getAllScheduledNotificationsAsync();
  // Taking back comes first: it makes room, and the app may be about to be suspended.
  for (const { identifier } of pending) {
    if (!ids.has(identifier)) await Notifications.cancelScheduledNotificationAsync(identifier);
  }
  for (const { request } of await Notifications.getPresentedNotificationsAsync()) {
    if (!ids.has(request.identifier))
      await Notifications.dismissNotificationAsync(request.identifier);
  }

  // On Android the list is the library's own record, which outlives the alarms of a stopped app.
  const armed = isAndroid && mayBeDisarmed ? [] : pending;
  const held = new Map(
    armed.map(({ identifier, content: { title, body, data } }) => [
      identifier,
      { title, body, data },
    ]),
  );
  for (const { id, at, content } of wanted) {
    const date = Date.parse(at);
    if (date < Date.now() + LEAST_NOTICE_MS || dequal(held.get(id), content)) continue;
    // This replaces a pending one of the same id.
    await Notifications.scheduleNotificationAsync({
      identifier: id,
      content: { ...content, sound: true },
      trigger: { type: Notifications.SchedulableTriggerInputTypes.DATE, date, channelId: CHANNEL },
    });
  }
}

function watchTaps(listener: (data: unknown) => void) {
  function take({ notification }: Notifications.NotificationResponse) {
    Notifications.clearLastNotificationResponse();
    listener(notification.request.content.data);
  }
  const subscription = Notifications.addNotificationResponseReceivedListener(take);
  const opening = Notifications.getLastNotificationResponse();
  if (opening) take(opening);
  return () => subscription.remove();
}

/** Null where the device cannot notify while the app is closed. */
export const notifier: Notifier | null = {
  mayBeLate: Platform.OS === 'android' && Platform.Version >= 31,
  permission,
  async askPermission() {
    if ((await permission()) !== 'askable') return;
    await Notifications.requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } });
  },
  openSettings: () => Linking.openSettings(),
  match: (wanted, { mayBeDisarmed }) => inTurn(() => match(wanted, mayBeDisarmed)),
  watchTaps,
};
