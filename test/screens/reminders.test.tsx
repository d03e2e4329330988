import { randomUUID } from 'node:crypto';
import AsyncStorage from '@react-native-async-storage/async-storage';
import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { AppState, Linking, Platform } from 'react-native';
import { write } from '@core/api/writes';
import { CREDENTIALS_KEY } from '@/data/stored';
import { choose, createWorld, fire, sees, tap, type } from './app';
import { expoNotifications, phone } from './notifications';

// The world starts at 08:00 on Tuesday 9 March 2027.
const DINNER = {
  at: '2027-03-09T18:00',
  title: 'Dinner',
  body: 'Has anyone fed Biscuit? Tap to check first.',
};
const NEXT_BREAKFAST = { ...DINNER, at: '2027-03-10T08:00', title: 'Breakfast' };
const WEIGH_IN = {
  at: '2027-03-13T09:00',
  title: 'Weekly weigh-in',
  body: 'A good day to weigh Biscuit.',
};

const onAndroid = Platform.OS === 'android' ? test : () => undefined;
const appStateListeners = new Set();
let world;

beforeEach(async () => {
  world = createWorld();
  phone.reset();
  await AsyncStorage.clear();
  AppState.currentState = 'active';
  AppState.addEventListener.mockImplementation((_, listener) => {
    appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  });
  jest.spyOn(console, 'error').mockClear();
});

afterEach(() => {
  expect(console.error).not.toHaveBeenCalled();
  expect(world.device.errors).toEqual([]);
});

async function after(action) {
  await act(async () => void (await action()));
  await act(() => jest.advanceTimersByTimeAsync(1000));
}

const flip = (name) => tap(name, 'switch');
const go = (link) => after(() => router.navigate(link));
const isOn = (name) => !!screen.queryByRole('switch', { name, checked: true });
const storedKey = () => `tuckwell.reminders/${world.device.state.ledger.user.id}`;

const moveTo = (state) =>
  act(async () => {
    AppState.currentState = state;
    appStateListeners.forEach((listener) => listener(state));
    await jest.advanceTimersByTimeAsync(0);
  });

async function switchOn(name) {
  await world.openAsAnn('/today');
  await go('/reminders');
  await flip(name);
}

/** The phone lies in a pocket until then. */
async function sleepUntil(time) {
  await moveTo('background');
  jest.setSystemTime(Date.parse(`${time}Z`));
  await phone.deliverDue();
}

async function relaunch(link, meanwhile = () => undefined) {
  screen.unmount();
  await meanwhile();
  AppState.currentState = 'active';
  await world.open(link);
}

async function pickTime(label, time) {
  const picked = new Date(`2000-01-01T${time}:00Z`);
  if (Platform.OS === 'ios') {
    const pickers = screen.UNSAFE_getAllByType(DateTimePicker);
    const picker = pickers.find(({ props }) => props.accessibilityLabel === label);
    return fire(picker, 'valueChange', {}, picked);
  }
  DateTimePickerAndroid.open.mockImplementationOnce(({ onValueChange }) =>
    onValueChange({}, picked),
  );
  await tap(new RegExp(`^${label}`));
}

async function person(name) {
  const session = await world.backend.signIn(`${name.toLowerCase()}@example.com`);
  const api = world.backend.as(session.token);
  const now = () => new Date().toISOString();
  const send = (intent) =>
    api.write(write.parse({ writeId: randomUUID(), editedAt: now(), ...intent }));
  const log = (entry) =>
    send({
      type: 'saveEntry',
      entry: { id: randomUUID(), petId: world.petId, at: now(), ...entry },
    });
  await send({ type: 'saveProfile', displayName: name });
  return { session, api, log };
}

async function samJoins() {
  const sam = await person('Sam');
  await after(async () => sam.api.acceptInvite((await world.device.client.createInvite()).code));
  return sam;
}

describe('choosing', () => {
  test('nothing is asked or scheduled until a switch is turned on', async () => {
    await world.openAsAnn('/settings');
    sees('Off');
    await tap('Reminders');
    expect(screen.getAllByRole('switch', { checked: false })).toHaveLength(2);
    expect([phone.prompts, phone.changes, phone.channels.size]).toEqual([0, [], 0]);

    await flip('Meal times');
    expect(phone.pending().slice(0, 2)).toEqual([DINNER, NEXT_BREAKFAST]);
    expect(phone.pending().at(-1).title).toBe('Reminders are paused');
    sees(/^Next: Today, (18|6):00/);

    await flip('Weekly weigh-in');
    expect(phone.pending()).toContainEqual(WEIGH_IN);
    expect(phone.prompts).toBe(1);

    await flip('Meal times');
    await flip('Weekly weigh-in');
    expect(phone.pending()).toEqual([]);
  });

  test('times, days and single meals can be changed, and outlast a restart', async () => {
    await switchOn('Meal times');
    await flip('Breakfast');
    await pickTime('Dinner time', '19:15');
    await flip('Weekly weigh-in');
    await choose(/Sunday/);
    await pickTime('Weigh-in time', '07:30');
    const chosen = phone.pending();
    expect(chosen.slice(0, 2).map(({ at }) => at)).toEqual([
      '2027-03-09T19:15',
      '2027-03-10T19:15',
    ]);
    expect(chosen).toContainEqual({ ...WEIGH_IN, at: '2027-03-14T07:30' });

    await relaunch('/reminders', phone.forceStop);
    expect(['Breakfast', 'Dinner', 'Weekly weigh-in'].map(isOn)).toEqual([false, true, true]);
    expect(phone.pending()).toEqual(chosen);
  });

  test.each([
    ['cut short', (text) => text.slice(0, 40)],
    ['of another version', (text) => text.replace('"version":1', '"version":2')],
    ['out of range', (text) => text.replace('18:00', '25:00')],
  ])('stored choices that are %s count as off', async (_, spoil) => {
    await switchOn('Meal times');
    await AsyncStorage.setItem(storedKey(), spoil(await AsyncStorage.getItem(storedKey())));
    await relaunch('/reminders');
    expect(screen.getAllByRole('switch', { checked: false })).toHaveLength(2);
    expect(phone.pending()).toEqual([]);
  });

  test('a choice that cannot be stored is taken back, with the reason', async () => {
    await switchOn('Meal times');
    AsyncStorage.multiSet.mockRejectedValueOnce(new Error('The disk is full'));
    await flip('Dinner');
    sees(/could not (store|save)/);
    expect(isOn('Dinner')).toBe(true);
    expect(phone.pending()[0]).toEqual(DINNER);
  });

  test('a phone that refuses to schedule says so, and can be tried again', async () => {
    phone.failure = new Error('Failed to schedule');
    await switchOn('Meal times');
    sees('Reminders could not be set');
    phone.failure = null;
    await tap('Try again');
    expect(screen.queryByText('Reminders could not be set')).toBeNull();
    expect(phone.pending()[0]).toEqual(DINNER);
  });
});

describe('a meal that was given', () => {
  beforeEach(async () => {
    await switchOn('Meal times');
    await tap('Back');
    await sleepUntil('2027-03-09T17:30');
    await moveTo('active');
  });

  test('loses its reminder after the tap, touching no other, and Undo brings it back', async () => {
    phone.changes = [];
    await act(async () => fireEvent.press(screen.getByRole('button', { name: /^Feed dinner/ })));
    sees('252 of 560 kcal');
    expect(phone.changes).toEqual([]);

    await after(() => undefined);
    expect(phone.pending()[0]).toEqual(NEXT_BREAKFAST);
    expect(phone.changes).toEqual(['cancel']);

    await tap('Undo');
    expect(phone.pending()[0]).toEqual(DINNER);
  });

  test('loses its reminder even if the phone is locked at once, offline', async () => {
    await after(world.device.goOffline);
    await act(async () => fireEvent.press(screen.getByRole('button', { name: /^Feed dinner/ })));
    await sleepUntil('2027-03-09T18:30');
    expect(phone.shown()).toEqual([]);
    await sleepUntil('2027-03-10T08:00');
    expect(phone.shown()).toEqual([NEXT_BREAKFAST]);
  });

  test('by another member loses its reminder when it arrives by sync', async () => {
    const sam = await samJoins();
    phone.changes = [];
    await after(() => sam.log({ kind: 'treat', kcal: 20 }));
    expect(phone.changes).toEqual([]);
    await after(() => sam.log({ kind: 'meal', kcal: 252 }));
    expect(phone.pending()[0]).toEqual(NEXT_BREAKFAST);
  });

  test('clears a reminder that came while the app was open', async () => {
    jest.setSystemTime(Date.parse('2027-03-09T18:00Z'));
    await phone.deliverDue();
    await moveTo('active');
    expect(phone.shown()).toEqual([DINNER]);
    await tap(/^Feed dinner/);
    expect(phone.shown()).toEqual([]);
  });

  test('is what cancels a reminder that the system is late with', async () => {
    jest.setSystemTime(Date.parse('2027-03-09T18:10Z'));
    await moveTo('active');
    expect(phone.pending()[0]).toEqual(DINNER);
    await tap(/^Feed dinner/);
    expect(phone.pending()[0]).toEqual(NEXT_BREAKFAST);
  });
});

test('after months away the last reminder says so, and opening the app starts them again', async () => {
  await switchOn('Meal times');
  await sleepUntil('2027-07-01T12:00');
  expect(phone.shown().at(-1).title).toBe('Reminders are paused');
  await moveTo('active');
  expect(phone.shown()).toEqual([]);
  expect(phone.pending()[0]).toEqual({ ...DINNER, at: '2027-07-01T18:00' });
});

describe('going away', () => {
  test('signing out clears everything, and the next person starts with all off', async () => {
    await switchOn('Meal times');
    const sam = await samJoins();
    await sleepUntil('2027-03-09T18:30');
    await moveTo('active');
    await go('/settings');
    await tap(/^Sign out/);
    expect([phone.pending(), phone.shown()]).toEqual([[], []]);

    await relaunch('/reminders', () => world.device.startAs(sam.session));
    expect(screen.getAllByRole('switch', { checked: false })).toHaveLength(2);
    expect(phone.pending()).toEqual([]);
  });

  test('a sign-in that ended while the app was closed clears everything at the next start', async () => {
    await switchOn('Meal times');
    await relaunch('/', () => world.device.disk.change(CREDENTIALS_KEY));
    expect(screen).toHavePathname('/welcome');
    expect(phone.pending()).toEqual([]);
  });

  test('leaving the household clears everything and switches off', async () => {
    await world.openAsAnn('/today');
    const sam = await samJoins();
    await relaunch('/reminders', () => world.device.startAs(sam.session));
    await flip('Meal times');
    expect(phone.pending()[0]).toEqual(DINNER);
    await go('/settings');
    await tap('Leave household');
    await tap('Leave');
    await go('/settings');
    expect(phone.pending()).toEqual([]);
    sees('Off');
  });
});

describe('permission', () => {
  test('refused, it leads to the settings, and reminders start once it is given there', async () => {
    phone.allowsWhenAsked = false;
    await switchOn('Meal times');
    sees('Notifications are off for Tuckwell');
    if (Platform.OS === 'android') await tap('Allow notifications');
    expect(phone.pending()).toEqual([]);

    Linking.openSettings.mockClear().mockResolvedValue();
    await tap('Open phone settings');
    expect(Linking.openSettings).toHaveBeenCalledTimes(1);
    await moveTo('background');
    phone.isGranted = true;
    await moveTo('active');
    expect(screen.queryByText('Notifications are off for Tuckwell')).toBeNull();
    expect(phone.pending()[0]).toEqual(DINNER);
  });

  test('taken away later, it shows in Settings and is not asked for again', async () => {
    await switchOn('Meal times');
    await relaunch('/settings', () => (phone.isGranted = false));
    sees('Not arriving');
    await tap('Reminders');
    sees('Notifications are off for Tuckwell');
    expect(phone.prompts).toBe(1);
  });

  onAndroid('a channel that was switched off counts as refused', async () => {
    await switchOn('Meal times');
    const [{ channelId }] = phone.scheduled.values();
    phone.channels.get(channelId).importance = expoNotifications.AndroidImportance.NONE;
    await moveTo('active');
    sees('Notifications are off for Tuckwell');
  });
});

describe('a tap', () => {
  async function tapReminder({ at, title }) {
    await sleepUntil(at);
    await moveTo('active');
    await after(() => phone.tap(title));
  }

  test('on a meal opens Today from wherever the app was left', async () => {
    await switchOn('Meal times');
    await tapReminder(DINNER);
    expect(screen.getByRole('button', { name: /^Feed dinner/ })).toBeOnTheScreen();
  });

  test('on a meal shows today, and not an earlier day that was being looked at', async () => {
    await switchOn('Meal times');
    await tap('Back');
    await tap('Previous day');
    await tapReminder(DINNER);
    expect(screen.getByRole('button', { name: /^Feed dinner/ })).toBeOnTheScreen();
  });

  test('does not throw away a half-filled form', async () => {
    await switchOn('Meal times');
    await go('/log');
    await type('Amount', '40');
    await tapReminder(DINNER);
    await tap('Keep editing');
    expect(screen.getByLabelText('Amount')).toHaveDisplayValue('40');
  });

  test('goes on to Today once a half-filled form is given up', async () => {
    await switchOn('Meal times');
    await tap('Back');
    await go('/my-pets');
    await go('/log');
    await type('Amount', '40');
    await tapReminder(DINNER);
    await tap('Discard');
    expect(screen.getByRole('button', { name: /^Feed dinner/ })).toBeOnTheScreen();
    expect(router.canGoBack()).toBe(false);
  });

  test.each([
    ['a meal', 'Meal times', DINNER, '/today'],
    ['a weigh-in', 'Weekly weigh-in', WEIGH_IN, '/log'],
  ])('on %s that starts the app is followed, once', async (_, name, { at, title }, path) => {
    await switchOn(name);
    await sleepUntil(at);
    await relaunch('/', () => phone.tap(title));
    expect(screen).toHavePathname(path);
    if (path === '/log') await tap('Close');
    expect(screen).toHavePathname('/today');
    await relaunch('/settings');
    expect(screen).toHavePathname('/settings');
  });

  test('on a weigh-in opens the weight form for that pet', async () => {
    await switchOn('Weekly weigh-in');
    await tapReminder(WEIGH_IN);
    await type('Weight', '19.8');
    await tap('Save');
    expect(world.file.weights.at(-1).kg).toBe(19.8);
  });
});
