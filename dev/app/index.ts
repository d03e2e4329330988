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

// A module runs when it is first used, and this one must hear of errors in the others.
const { reportError, noteRoute } = crashReporter;

const client = createDeviceClient(apiUrl(), crashReporter);

startApp({
  client,
  reportError,
  noteRoute,
  providerSignIn: createBrowserSignIn(apiUrl()),
  SignInExtras: DevPanel,
  billing: createStoreBilling(client),
  PaywallExtras: StorePanel,
});
