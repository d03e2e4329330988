// The production entry: the app with its real services.
import '@expo/metro-runtime';
import '@/services/withoutEval';
import { crashReporter } from '@/services/crash/deviceReporter';
import { startApp } from '@/startApp';
import { apiUrl } from '@/services/apiUrl';
import { createBrowserSignIn } from '@/services/browserSignIn';
import { createDeviceClient } from '@/services/deviceClient';
import { startWebApp } from '@/services/startWebApp';

// A module runs when it is first used, and this one must hear of errors in the others.
const { reportError, noteRoute } = crashReporter;

startWebApp();
startApp({
  client: createDeviceClient(apiUrl(), crashReporter),
  reportError,
  noteRoute,
  providerSignIn: createBrowserSignIn(apiUrl()),
});
