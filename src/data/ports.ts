// What the client is handed, so that it runs alike on a phone, in a browser and in a test.
import type { ErrorCode } from '@core/api/errors';
import type { Write } from '@core/api/writes';
import type { Backend } from './backend';

export type Cancel = () => void;

export interface KeyValueStorage {
  keys(prefix: string): Promise<string[]>;
  /** In the order of `keys`, with null for one that is not there and '' for one that is damaged. */
  read(keys: string[]): Promise<(string | null)[]>;
  /** Not atomic: a failure or a crash may leave some of the pairs written. */
  write(pairs: [key: string, value: string][]): Promise<void>;
  remove(keys: string[]): Promise<void>;
  /** Tells of changes made by another browser tab. A phone has none. */
  watch?(prefix: string, listener: () => void): Cancel;
}

export interface TokenVault {
  read(): Promise<string | null>;
  write(secret: string): Promise<void>;
  clear(): Promise<void>;
}

export interface Connectivity {
  /** Tells when the server may have come within reach or gone out of it. Only a call can say. */
  watch(listener: () => void): Cancel;
}

export interface Clock {
  nowMs(): number;
  after(ms: number, callback: () => void): Cancel;
}

export const systemClock: Clock = {
  nowMs: () => Date.now(),
  after(ms, callback) {
    const timer = setTimeout(callback, ms);
    return () => clearTimeout(timer);
  },
};

/** Holds nothing that anyone typed. */
export interface SyncFailure {
  call: 'pull' | 'feedHistory' | 'writeEntries' | Write['type'];
  reason: ErrorCode | `status_${number}` | 'unreadable' | 'no_answer';
  /** The dotted path, in our own schema, of the value at fault. */
  field?: string;
}

export interface Ports {
  backend: Backend;
  storage: KeyValueStorage;
  tokenVault: TokenVault;
  connectivity: Connectivity;
  clock: Clock;
  newId: () => string;
  /** From 0 up to 1, for jitter. */
  random: () => number;
  /** Hears of faults that the client carries on from, such as a cache that cannot be saved. */
  reportError: (error: unknown) => void;
  reportSyncFailure: (failure: SyncFailure) => void;
}
