// The two programs behind `npm run dev`, and what each is told.
import { cpSync } from 'node:fs';
import { join } from 'node:path';
import type { Addresses } from './addresses';
import type { Program } from './processes';

const APP_PROJECT = 'dev/app';

/** Expo serves these only from inside its project, and refuses a link that leads out of it. */
export function copyStaticFiles() {
  for (const folder of ['assets', 'public']) {
    cpSync(folder, join(APP_PROJECT, folder), { recursive: true });
  }
}

export const serverProgram = (addresses: Addresses, databaseUrl: string): Program => ({
  script: require.resolve('tsx/cli'),
  args: ['watch', '--clear-screen=false', 'dev/server/main.ts'],
  env: {
    DATABASE_URL: databaseUrl,
    APP_URL: addresses.appUrl,
    HOST: addresses.isLan ? '0.0.0.0' : '127.0.0.1',
    PORT: String(addresses.apiPort),
  },
});

export const appProgram = ({ isLan, host, appPort, apiUrl }: Addresses): Program => ({
  script: require.resolve('expo/bin/cli'),
  args: ['start', APP_PROJECT, isLan ? '--lan' : '--localhost', '--port', String(appPort)],
  env: {
    EXPO_PUBLIC_API_URL: apiUrl,
    REACT_NATIVE_PACKAGER_HOSTNAME: isLan ? host : '',
    EXPO_OFFLINE: '1',
    EXPO_NO_TELEMETRY: '1',
    // Or Expo takes over the terminal, announces itself on the network and downloads a debugger.
    EXPO_UNSTABLE_HEADLESS: '1',
    // A lazy bundle's address cannot name a file outside the project.
    EXPO_NO_METRO_LAZY: '1',
  },
});
