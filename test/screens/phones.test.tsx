// What only a phone does: links into a running app, Back, one modal at a time, and speech.
import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { AccessibilityInfo, Appearance, BackHandler, Platform } from 'react-native';
import { choose, createWorld, sees, settle, tap, type } from './app';

const on = (os) => (Platform.OS === os ? test : () => undefined);

let world;
beforeEach(() => void (world = createWorld()));
afterEach(() => jest.restoreAllMocks());

/** Gives a function that presses Back, and says whether the app took it. */
function androidBack() {
  const listeners = [];
  jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_event, listener) => {
    listeners.push(listener);
    return { remove: () => listeners.splice(listeners.indexOf(listener), 1) };
  });
  return async () => {
    const wasTaken = await act(async () => [...listeners].reverse().some((onBack) => onBack()));
    await settle();
    return wasTaken;
  };
}

test('a mailed link that opens over Welcome leaves nothing behind the app', async () => {
  await world.open('/');
  await type('E-mail', 'noor@example.com');
  await tap('Continue with e-mail');
  const { token } = world.backend.lastMail('noor@example.com');
  await act(async () => router.navigate(`/sign-in?token=${token}`));
  await settle();
  await tap('Sign in');
  await type('Your name', 'Noor');
  await tap('Continue');
  sees('Add your first pet');
  expect(router.canGoBack()).toBe(false);
});

on('android')('Back goes to Today from another tab, and only then leaves', async () => {
  const back = androidBack();
  await world.openAsAnn('/settings');
  expect(await back()).toBe(true);
  expect(screen).toHavePathname('/today');
  expect(await back()).toBe(false);
});

on('android')('Back takes the body check one step back', async () => {
  const back = androidBack();
  await world.openAsAnn(`/pet/${world.petId}/assess`);
  await choose(/Hard to find/);
  await tap('Next');
  await back();
  sees('1 of 3');
});

on('ios')('a celebration waits for an open sheet', async () => {
  await world.openAsAnn('/today');
  jest.setSystemTime(Date.now() + 28 * 86_400_000);
  await act(() => jest.advanceTimersByTimeAsync(60_000));
  await settle();
  await tap('Treat');
  const { client } = world.device;
  const entry = {
    id: client.newId(),
    petId: world.petId,
    at: client.now(),
    kind: 'weight',
    kg: 19,
  };
  await act(() => client.submit({ type: 'saveEntry', entry }));
  await settle();
  sees('For Biscuit');
  expect(screen.queryByText('Share the news')).toBeNull();
  await tap('Close');
  await settle();
  sees('Share the news');
});

test('an error beside a field is spoken', async () => {
  await world.open('/');
  await tap('Continue with e-mail');
  expect(AccessibilityInfo.announceForAccessibilityWithOptions).toHaveBeenCalledWith(
    'E-mail: Enter an address like you@example.com.',
    { queue: true },
  );
});

test("the system's own parts follow the appearance", async () => {
  const setScheme = jest.spyOn(Appearance, 'setColorScheme');
  await world.openAsAnn('/settings');
  await choose('Light');
  await choose('System');
  expect(setScheme.mock.calls.flat()).toEqual(['dark', 'light', 'unspecified']);
});
