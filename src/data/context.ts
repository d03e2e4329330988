// What the client's parts share: the ports, the corrected clock and the store that screens read.
import { createStore } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';
import type { Ports } from './ports';
import { createServerClock } from './serverClock';
import type { ClientState } from './types';

export type Context = ReturnType<typeof createContext>;

export const NO_RECORDS = { ledger: null, pending: [], failed: [], feedSpans: [] };

export function createContext(ports: Ports) {
  const store = createStore<ClientState>(() => ({
    session: 'starting',
    online: true,
    ...NO_RECORDS,
  }));

  /** Leaves the store alone, and so its subscribers, when nothing differs. */
  function show(changes: Partial<ClientState>) {
    const state = store.getState();
    if (!shallow(state, { ...state, ...changes })) store.setState(changes);
  }

  return { ...ports, store, show, serverClock: createServerClock(ports) };
}
