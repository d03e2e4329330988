// expo-notifications and the system behind it, in memory. Where iOS and Android 13 differ, it
// follows the library's Swift and Kotlin.
import { AppState, Platform } from 'react-native';

const { AndroidImportance } = jest.requireActual(
  'expo-notifications/build/NotificationChannelManager.types',
);
const { PermissionStatus, SchedulableTriggerInputTypes } = jest.requireActual(
  'expo-notifications/build/Notifications.types',
);

const isIos = Platform.OS === 'ios';
const IOS_MOST_PENDING = 64;
const MOST_PROMPTS = isIos ? 1 : 2;

const listeners = new Set();
let handler = null;

const newPhone = () => ({
  /** What the person answers when the system asks. */
  allowsWhenAsked: true,
  isGranted: false,
  prompts: 0,
  /** Set it to make scheduling fail. */
  failure: null,
  channels: new Map(),
  scheduled: new Map(),
  presented: new Map(),
  lastResponse: null,
  /** Each `schedule`, `cancel` and `dismiss`, in order. */
  changes: [],
});

const inOrder = (items) => [...items.values()].sort((a, b) => a.date - b.date);
const seen = ({ date, request: { content } }) => ({
  at: new Date(date).toISOString().slice(0, 16),
  title: content.title,
  body: content.body,
});

function mayShow({ channelId }) {
  const isMuted = phone.channels.get(channelId)?.importance === AndroidImportance.NONE;
  return phone.isGranted && !isMuted;
}

export const phone = {
  ...newPhone(),
  reset: () => Object.assign(phone, newPhone()),

  /** What will go off, soonest first. */
  pending: () =>
    inOrder(phone.scheduled)
      .filter(({ isArmed }) => isArmed)
      .map(seen),
  shown: () => inOrder(phone.presented).map(seen),

  async deliverDue() {
    for (const item of inOrder(phone.scheduled)) {
      const { date, request, isArmed } = item;
      if (date > Date.now() || !isArmed) continue;
      phone.scheduled.delete(request.identifier);
      const isWanted =
        AppState.currentState === 'background' ||
        (await handler?.handleNotification({ date, request }))?.shouldShowList;
      if (isWanted && mayShow(item)) phone.presented.set(request.identifier, { date, request });
    }
  },

  tap(title) {
    const notification = inOrder(phone.presented).findLast((item) => seen(item).title === title);
    phone.presented.delete(notification.request.identifier);
    const response = {
      actionIdentifier: 'expo.modules.notifications.actions.DEFAULT',
      notification,
    };
    phone.lastResponse = response;
    listeners.forEach((listener) => listener(response));
  },

  /** Android drops the alarms, and the library goes on listing them. */
  forceStop() {
    if (!isIos) phone.scheduled.forEach((item) => (item.isArmed = false));
  },
};

async function getPermissionsAsync() {
  const { isGranted: granted, prompts } = phone;
  const refused = isIos && prompts === 0 ? PermissionStatus.UNDETERMINED : PermissionStatus.DENIED;
  return {
    granted,
    status: granted ? PermissionStatus.GRANTED : refused,
    canAskAgain: granted || prompts < MOST_PROMPTS,
    expires: 'never',
  };
}

export const expoNotifications = {
  AndroidImportance,
  PermissionStatus,
  SchedulableTriggerInputTypes,
  setNotificationHandler: (given) => (handler = given),

  getPermissionsAsync,
  async requestPermissionsAsync() {
    if (!phone.isGranted && phone.prompts < MOST_PROMPTS) {
      phone.prompts++;
      phone.isGranted = phone.allowsWhenAsked;
    }
    return getPermissionsAsync();
  },

  async setNotificationChannelAsync(id, { name, importance }) {
    if (isIos) return null;
    phone.channels.set(id, { id, importance, ...phone.channels.get(id), name });
    return phone.channels.get(id);
  },

  async scheduleNotificationAsync({ identifier, content, trigger: { type, date, channelId } }) {
    if (type !== SchedulableTriggerInputTypes.DATE) throw new Error(`No ${type} triggers here`);
    if (phone.failure) throw phone.failure;
    phone.changes.push('schedule');
    const seconds = (date - Date.now()) / 1000;
    if (seconds <= 0 && isIos) throw new Error('ERR_NOTIFICATIONS_FAILED_TO_SCHEDULE');
    const request = {
      identifier,
      content: {
        subtitle: null,
        badge: null,
        ...JSON.parse(JSON.stringify(content)),
        sound: 'default',
      },
      trigger: isIos
        ? { type: 'timeInterval', seconds, repeats: false }
        : { type, value: date, repeats: false, channelId },
    };
    if (seconds < 0) phone.scheduled.delete(identifier);
    else phone.scheduled.set(identifier, { date, channelId, request, isArmed: true });
    for (const dropped of isIos ? inOrder(phone.scheduled).slice(IOS_MOST_PENDING) : []) {
      phone.scheduled.delete(dropped.request.identifier);
    }
    return identifier;
  },
  getAllScheduledNotificationsAsync: async () =>
    [...phone.scheduled.values()].map(({ request }) => request),
  async cancelScheduledNotificationAsync(identifier) {
    phone.changes.push('cancel');
    phone.scheduled.delete(identifier);
  },

  getPresentedNotificationsAsync: async () => [...phone.presented.values()],
  async dismissNotificationAsync(identifier) {
    phone.changes.push('dismiss');
    phone.presented.delete(identifier);
  },

  addNotificationResponseReceivedListener(listener) {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  },
  getLastNotificationResponse: () => phone.lastResponse,
  clearLastNotificationResponse: () => void (phone.lastResponse = null),
};
