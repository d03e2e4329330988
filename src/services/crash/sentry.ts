// Sends reports to Sentry, with everything that its SDK would gather by itself turned off.
import {
  captureEvent,
  createReactNativeRewriteFrames,
  getClient,
  init,
  type Event,
} from '@sentry/react-native';
import { Platform } from 'react-native';
import { appVersion } from '../appVersion';
import type { Fault, Outlet, Report } from './reporter';

const FLUSH_MS = 2000;

function describe(fault: Fault): Event {
  if ('sync' in fault) {
    const { call, reason, field } = fault.sync;
    return {
      level: 'warning',
      message: `Sync failed: ${call}, ${reason}`,
      fingerprint: ['sync', call, reason],
      tags: { call, reason, field },
    };
  }
  const { errors, caughtBy, isFatal, route } = fault;
  const values = errors.map(({ type, code, stack }, depth) => ({
    type,
    value: code ?? '[withheld]',
    stacktrace: stack ? { frames: getClient()?.getOptions().stackParser(stack) } : undefined,
    mechanism: { type: depth === 0 ? caughtBy : 'chained', handled: caughtBy === 'app' },
  }));
  return {
    level: isFatal ? 'fatal' : 'error',
    // Sentry lists a cause before its effect.
    exception: { values: values.reverse() },
    tags: route ? { route } : {},
  };
}

function eventOf({ fault, atMs, visits }: Report): Event {
  const { tags, ...described } = describe(fault);
  return {
    ...described,
    platform: 'javascript',
    timestamp: atMs / 1000,
    tags: { 'app.platform': Platform.OS, route: visits.at(-1)?.route, ...tags },
    breadcrumbs: visits.map((visit) => ({
      category: 'navigation',
      message: visit.route,
      timestamp: visit.atMs / 1000,
    })),
    ...(Platform.OS === 'web'
      ? { request: { headers: { 'User-Agent': navigator.userAgent } } }
      : { contexts: { os: { name: Platform.OS, version: String(Platform.Version) } } }),
  };
}

export function openSentry(dsn: string): Outlet {
  init({
    dsn,
    release: `tuckwell@${appVersion ?? ''}`,
    // The native SDKs send messages, breadcrumbs and an install id that no JavaScript gets to see.
    enableNative: false,
    // The defaults record taps, addresses, the console and, in Expo Go, the device's name.
    defaultIntegrations: false,
    integrations: [createReactNativeRewriteFrames()],
    sendClientReports: false,
    // Tells Sentry not to take the sender's IP address as the user's.
    sendDefaultPii: false,
  });
  return {
    send: (report) => captureEvent(eventOf(report)),
    flush: async () => getClient()?.flush(FLUSH_MS),
  };
}
