// The dev entry: the real app, with a stand-in store, and test logins under its sign-in form.
import '@expo/metro-runtime';
import { crashReporter } from '@/services/crash/deviceReporter';
import { startApp } from '@/startApp';
import { apiUrl } from '@/services/apiUrl';
import { createBrowserSignIn } from '@/services/browserSignIn';
import { createDeviceClient } from '@/services/deviceClient';
import { DevPanel } from './DevPanel';
import { createStoreBilling } from './storeBilling';
import { StorePanel } from './StorePanel';

const client = createDeviceClient(apiUrl(), crashReporter);

startApp({
  client,
  reportError: crashReporter.reportError,
  noteRoute: crashReporter.noteRoute,
  providerSignIn: createBrowserSignIn(apiUrl()),
  SignInExtras: DevPanel,
  billing: createStoreBilling(client),
  PaywallExtras: StorePanel,
});
