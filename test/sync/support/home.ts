// A household on the in-memory backend, in made-up time that moves only when a test says so.
import { onTestFinished, vi } from 'vitest';
import { ALL_CACHES_PREFIX, queuePrefix } from '@/data/stored';
import { createMemoryBackend } from '../../memoryBackend';
import type { CallName } from '../../memoryBackend/faults';
import { createDevice, type Device, type DeviceOptions } from '../../support/device';
import { addPet } from './intents';

export const ANA = 'ana@example.com';
export const BEN = 'ben@example.com';

/** Lets every device do all that it can within the next `ms`. */
export const pass = (ms = 0) => vi.advanceTimersByTimeAsync(ms);

export const callsTo = ({ network }: Device, ...names: CallName[]) =>
  network.calls.filter(({ name }) => names.includes(name));
export const queueKeys = ({ disk, state }: Device, userId = state.ledger.user.id) =>
  disk.keys(queuePrefix(userId));
export const cacheKeys = ({ disk }: Device) => disk.keys(ALL_CACHES_PREFIX);
export const allStored = ({ disk }: Device) => [...disk.values].join();

export async function restartOffline(device: Device) {
  device.goOffline();
  await device.restart();
  await pass();
}

/** Ana owns a cat, and Ben is a member. Each has a phone that is up to date. */
export async function createHome(options: { pageSize?: number } = {}) {
  vi.useFakeTimers({ now: new Date('2027-01-08T12:00:00Z') });
  const backend = createMemoryBackend(options);
  const devices: Device[] = [];
  onTestFinished(() => {
    for (const { client } of devices) client.stop();
    vi.useRealTimers();
  });

  async function signIn({ client }: Device, email: string) {
    await client.requestSignInMail({ email, opens: 'app' });
    const proof = { method: 'link', token: backend.lastMail(email).token } as const;
    await client.signIn({ proof, timeZone: 'UTC', units: 'kg' });
    await pass();
  }

  async function newDevice(email: string | null, deviceOptions?: DeviceOptions) {
    const device = createDevice(backend, deviceOptions);
    devices.push(device);
    await device.client.start();
    if (email) await signIn(device, email);
    return device;
  }

  const [ana, ben] = [await newDevice(ANA), await newDevice(BEN)];
  const { pet } = addPet();
  await ana.client.submit({ type: 'savePet', pet });
  await ben.client.acceptInvite((await ana.client.createInvite()).code);
  await pass();
  for (const { network } of devices) network.calls.length = 0;
  const householdId = ana.state.ledger.household.id;

  return {
    backend,
    ana,
    ben,
    pet,
    petId: pet.id,
    signIn,
    newDevice,
    newTab: ({ disk }: Device) => newDevice(null, { disk }),
    grantPro: () => backend.grantPro(householdId).then(() => pass()),
    feedsOn: ({ state }: Device) => state.ledger.files[pet.id].feeds,
  };
}
