// What only the web app has to see to: opening offline, new versions, and the home screen.
import { create } from 'zustand';

interface WebApp {
  /** Starts the newer version that has been fetched, if there is one. */
  update: (() => void) | null;
  /** How it can be put on the home screen, if it is not there: by a prompt, or from a menu. */
  install: (() => Promise<unknown>) | 'byHand' | null;
}

export const useWebApp = create<WebApp>(() => ({ update: null, install: null }));
