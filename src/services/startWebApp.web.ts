// Registers the service worker that `release/serviceWorker.ts` writes, and watches for its news.
import type * as Native from './startWebApp';
import { useWebApp } from './webApp';

const LOOK_EVERY_MS = 60 * 60_000;

function keepOfflineCopy(workers: ServiceWorkerContainer) {
  // The first worker to take charge holds the version that is running. Any later one is newer.
  let hasWorker = workers.controller !== null;
  workers.addEventListener('controllerchange', () => {
    if (hasWorker) useWebApp.setState({ update: () => location.reload() });
    hasWorker = true;
  });

  // With no connection, or no room, the app runs as it is and tries again later.
  const look = () =>
    void workers
      .register('/sw.js')
      .then((registration) => registration.update())
      .catch(() => undefined);
  // A browser looks by itself only when a page loads, and a home screen app may stay open for weeks.
  document.addEventListener('visibilitychange', () => document.hidden || look());
  setInterval(look, LOOK_EVERY_MS);
  addEventListener('load', look);
}

function offerInstall() {
  useWebApp.setState({ install: 'byHand' });
  addEventListener('beforeinstallprompt', (event) => {
    const offer = event as Event & { prompt: () => Promise<unknown> };
    // An offer can be shown only once.
    const install = () => offer.prompt().finally(() => useWebApp.setState({ install: 'byHand' }));
    useWebApp.setState({ install });
  });
  addEventListener('appinstalled', () => useWebApp.setState({ install: null }));
}

export const startWebApp: typeof Native.startWebApp = () => {
  // Browsers allow a worker only on https or localhost.
  if (!('serviceWorker' in navigator)) return;
  keepOfflineCopy(navigator.serviceWorker);
  if (!matchMedia('(display-mode: standalone)').matches) offerInstall();
  // So that a phone short of space does not clear the queue. An installed app gets this unasked.
  else void navigator.storage.persist();
};
