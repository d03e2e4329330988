// Sentry's real SDK as a phone runs it, up to the `fetch` that would carry each report.
import { NativeModules, Platform } from 'react-native';
import { eventIn } from '../support/sentryListener';

const BUNDLE = Platform.select({ ios: 'main.jsbundle', android: 'index.android.bundle' });
const nativeCalls = [];
const endApp = jest.fn();
const trackRejections = jest.fn();
const fetch = jest.fn();
const pass = (ms) => jest.advanceTimersByTimeAsync(ms);
const events = () => fetch.mock.calls.map(([, { body }]) => eventIn(body));

const thrownAt = (offset) =>
  Object.assign(new TypeError('Biscuit'), {
    stack: `TypeError: Biscuit\n    at feed (address at ${BUNDLE}:1:${offset})\n    at map (native)`,
  });

beforeAll(async () => {
  jest.useFakeTimers();
  process.env.EXPO_PUBLIC_SENTRY_DSN = 'http://key@127.0.0.1/1';
  NativeModules.RNSentry = new Proxy({}, { get: (_, name) => () => nativeCalls.push(name) });
  global.HermesInternal = { enablePromiseRejectionTracker: trackRejections };
  global.fetch = fetch;
  ErrorUtils.setGlobalHandler(endApp);
  await import('@/services/crash/deviceReporter');
});

beforeEach(() => {
  endApp.mockClear();
  fetch.mockReset().mockResolvedValue({ status: 200, headers: new Map() });
});

afterEach(() => {
  expect(nativeCalls).toEqual([]);
  expect(JSON.stringify(fetch.mock.calls)).not.toContain('Biscuit');
});

test('a fatal error from before the SDK loads is sent, and then the app ends', async () => {
  const error = thrownAt(100);
  ErrorUtils.getGlobalHandler()(error, true);
  await pass(100);
  const frames = [{ filename: `app:///${BUNDLE}`, function: 'feed', lineno: 1, colno: 101 }];
  expect(events()).toMatchObject([
    {
      level: 'fatal',
      tags: { 'app.platform': Platform.OS },
      exception: { values: [{ type: 'TypeError', stacktrace: { frames } }] },
    },
  ]);
  expect(endApp.mock.calls).toEqual([[error, true]]);
  expect(endApp.mock.invocationCallOrder[0]).toBeGreaterThan(fetch.mock.invocationCallOrder[0]);
});

test('a rejection that nothing handles is sent', async () => {
  trackRejections.mock.lastCall[0].onUnhandled(1, thrownAt(200));
  await pass(100);
  const mechanism = { type: 'onunhandledrejection', handled: false };
  expect(events()).toMatchObject([{ exception: { values: [{ mechanism }] } }]);
});

test('a Sentry that never answers does not leave a crashed app hanging', async () => {
  fetch.mockReturnValue(new Promise(() => {}));
  ErrorUtils.getGlobalHandler()(thrownAt(300), true);
  await pass(1000);
  expect(endApp).not.toHaveBeenCalled();
  await pass(1500);
  expect(endApp).toHaveBeenCalledTimes(1);
});
