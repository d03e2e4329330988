// Registers the app around the services that an entry point hands in.
import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { ServicesContext, type Services } from './services/services';

export function startApp(services: Services) {
  const routes = require.context('../app', true, /\.tsx$/);
  // The root layout hides it, once the fonts and the stored session are loaded.
  void preventAutoHideAsync();
  registerRootComponent(() => (
    <ServicesContext value={services}>
      <ExpoRoot context={routes} />
    </ServicesContext>
  ));
}
