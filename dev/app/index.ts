// The dev entry: the real app, with the mailbox and test logins under its sign-in form.
import '@expo/metro-runtime';
import { startApp } from '@/startApp';
import { apiUrl } from '@/services/apiUrl';
import { createBrowserSignIn } from '@/services/browserSignIn';
import { createDeviceClient } from '@/services/deviceClient';
import { DevPanel } from './DevPanel';

startApp({
  client: createDeviceClient(apiUrl()),
  providerSignIn: createBrowserSignIn(apiUrl()),
  SignInExtras: DevPanel,
});
