// The production entry: the app with its real services.
import '@expo/metro-runtime';
import { startApp } from '@/startApp';
import { apiUrl } from '@/services/apiUrl';
import { createBrowserSignIn } from '@/services/browserSignIn';
import { createDeviceClient } from '@/services/deviceClient';

startApp({ client: createDeviceClient(apiUrl()), providerSignIn: createBrowserSignIn(apiUrl()) });
