// The real client on a made-up device, whose network, disk and clock a test controls.
import { randomUUID } from 'node:crypto';
import type { Session } from '@core/api/auth';
import { createClient } from '@/data/createClient';
import { systemClock, type Clock, type KeyValueStorage, type SyncFailure } from '@/data/ports';
import { CREDENTIALS_KEY } from '@/data/stored';
import type { Backend } from '@/data/backend';
import { withFaults } from '../memoryBackend/faults';

const ANDROID_LIMITS = { totalBytes: 6 * 1024 * 1024, valueBytes: 2 * 1024 * 1024 };

const sizeOf = (key: string, value?: string) => (value ? Buffer.byteLength(key + value) : 0);

export class Disk {
  readonly values = new Map<string, string>();
  readonly watchers = new Set<(key: string, writer: KeyValueStorage) => void>();
  usedBytes = 0;
  totalBytes = ANDROID_LIMITS.totalBytes;
  /** While set, every access throws, as in some private windows. */
  isBlocked = false;
  /** Replace it to make some or all changes fail. A removal has no value. */
  allows = (key: string, value?: string) => true;

  private open() {
    if (this.isBlocked) throw new Error('Access is denied');
    return this.values;
  }

  read(key: string) {
    return this.open().get(key) ?? null;
  }

  change(key: string, value?: string) {
    const usedBytes = this.usedBytes + sizeOf(key, value) - sizeOf(key, this.open().get(key));
    const fits =
      usedBytes <= Math.max(this.totalBytes, this.usedBytes) &&
      sizeOf(key, value) <= ANDROID_LIMITS.valueBytes;
    if (!fits || !this.allows(key, value)) throw new Error('The disk is full');
    if (value === undefined) this.values.delete(key);
    else this.values.set(key, value);
    this.usedBytes = usedBytes;
  }

  /** Sorted, since a real store does not keep the order of writing. */
  keys(prefix: string) {
    return [...this.open().keys()].filter((key) => key.startsWith(prefix)).sort();
  }
}

/** Changes one key at a time, and none once its process has died. */
function storageOn(disk: Disk, process: { isAlive: boolean }) {
  async function change(pairs: [string, string?][]) {
    for (const [key, value] of pairs) {
      await Promise.resolve();
      if (!process.isAlive) return;
      disk.change(key, value);
      disk.watchers.forEach((watcher) => watcher(key, storage));
    }
  }
  const storage: KeyValueStorage = {
    keys: async (prefix) => disk.keys(prefix),
    read: async (keys) => keys.map((key) => disk.read(key)),
    write: change,
    remove: (keys) => change(keys.map((key) => [key])),
    watch(prefix, listener) {
      const watcher = (key: string, writer: KeyValueStorage) => {
        if (writer !== storage && key.startsWith(prefix)) listener();
      };
      disk.watchers.add(watcher);
      return () => disk.watchers.delete(watcher);
    },
  };
  return storage;
}

export interface DeviceOptions {
  /** Two devices on one disk are two tabs of one browser. */
  disk?: Disk;
  clock?: Clock;
  newId?: () => string;
  random?: () => number;
}

export type Device = ReturnType<typeof createDevice>;

export function createDevice(backend: Backend, options: DeviceOptions = {}) {
  const {
    disk = new Disk(),
    clock = systemClock,
    newId = () => randomUUID(),
    random = () => 0.5,
  } = options;
  const network = withFaults(backend);
  const listeners = new Set<() => void>();
  const errors: unknown[] = [];
  const syncFailures: SyncFailure[] = [];
  let clockErrorMs = 0;

  function launch() {
    const process = { isAlive: true };
    const storage = storageOn(disk, process);
    const client = createClient({
      backend: network,
      storage,
      tokenVault: {
        read: async () => disk.read(CREDENTIALS_KEY),
        write: (secret) => storage.write([[CREDENTIALS_KEY, secret]]),
        clear: () => storage.remove([CREDENTIALS_KEY]),
      },
      connectivity: {
        watch(listener) {
          listeners.add(listener);
          return () => listeners.delete(listener);
        },
      },
      clock: { ...clock, nowMs: () => clock.nowMs() + clockErrorMs },
      newId,
      random,
      reportError: (error) => void errors.push(error),
      reportSyncFailure: (failure) => syncFailures.push(failure),
    });
    return { process, client };
  }
  let app = launch();

  function setOnline(isOnline: boolean) {
    network.setFailure(isOnline ? null : 'unreachable');
    listeners.forEach((listener) => listener());
  }

  return {
    /** A new one after each restart. The first is not started. */
    get client() {
      return app.client;
    },
    get state() {
      return app.client.store.getState();
    },
    disk,
    /** This device's own line to the backend, with its own delay, failure and list of calls. */
    network,
    /** What the client has reported. */
    errors,
    syncFailures,
    goOffline: () => setOnline(false),
    goOnline: () => setOnline(true),
    setClockError(ms: number) {
      clockErrorMs = ms;
    },
    /** Starts the client already signed in, and resolves once it has the household's records. */
    async startAs({ token, user }: Session) {
      disk.change(CREDENTIALS_KEY, JSON.stringify({ token, userId: user.id }));
      await app.client.start();
      await app.client.syncNow();
    },
    /** Kills the app in the middle of whatever it is doing, and starts it again. */
    async restart() {
      app.process.isAlive = false;
      app.client.stop();
      app = launch();
      await app.client.start();
    },
  };
}
