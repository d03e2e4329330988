// What the client's parts share: the ports, the corrected clock and the store that screens read.
import { createStore } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';
import type { Ports } from './ports';
import { createServerClock } from './serverClock';
import { createStorageNews } from './storageNews';
import type { ClientState } from './types';

export type Context = ReturnType<typeof createContext>;

export const NO_RECORDS = {
  ledger: null,
  pending: [],
  failed: [],
  unreadable: [],
  feedSpans: [],
};

export function createContext(ports: Ports) {
  const store = createStore<ClientState>(() => ({
    session: 'starting',
    online: true,
    throttledCount: 0,
    storageNews: [],
    unstoredCount: 0,
    ...NO_RECORDS,
  }));

  /** Leaves the store alone, and so its subscribers, when nothing differs. */
  function show(changes: Partial<ClientState>) {
    const state = store.getState();
    if (!shallow(state, { ...state, ...changes })) store.setState(changes);
  }

  return {
    ...ports,
    store,
    show,
    serverClock: createServerClock(ports),
    storageNews: createStorageNews(store),
    /** Queued writes that the disk would not take, by key. Like the queue, they outlast a sign-out. */
    unstored: new Map<string, string>(),
  };
}
