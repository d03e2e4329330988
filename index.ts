// The production entry: the app with its real services.
import '@expo/metro-runtime';
import '@/services/withoutEval';
import { crashReporter } from '@/services/crash/deviceReporter';
import { startApp } from '@/startApp';
import { apiUrl } from '@/services/apiUrl';
import { createBrowserSignIn } from '@/services/browserSignIn';
import { createDeviceClient } from '@/services/deviceClient';
import { startWebApp } from '@/services/startWebApp';

startWebApp();
startApp({
  client: createDeviceClient(apiUrl(), crashReporter),
  reportError: crashReporter.reportError,
  noteRoute: crashReporter.noteRoute,
  providerSignIn: createBrowserSignIn(apiUrl()),
});
