// The client on this device's own network, storage, clock and randomness.
import { getRandomValues } from 'expo-crypto';
import { v4 as uuid } from 'uuid';
import { createClient } from '@/data/createClient';
import { systemClock } from '@/data/ports';
import type { Client } from '@/data/types';
import { createConnectivity } from './connectivity';
import type { CrashReporter } from './crash/reporter';
import { createHttpBackend } from './httpBackend';
import { storage } from './storage';
import { tokenVault } from './tokenVault';

export function createDeviceClient(
  apiUrl: string,
  { reportError, reportSyncFailure }: CrashReporter,
): Client {
  const baseUrl = apiUrl.replace(/\/+$/, '');
  return createClient({
    backend: createHttpBackend(baseUrl),
    storage,
    tokenVault,
    connectivity: createConnectivity(baseUrl),
    clock: systemClock,
    // expo-crypto's `randomUUID` calls the browser's, which a plain-http page does not have.
    newId: () => uuid({ random: getRandomValues(new Uint8Array(16)) }),
    random: Math.random,
    reportError,
    reportSyncFailure,
  });
}
