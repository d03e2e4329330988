// One household: a phone that logs, another that only watches, and a record of what was logged.
import { randomUUID } from 'node:crypto';
import type { Intent, Write } from '@core/api/writes';
import { entryDetails, type EntryDetails } from '@core/model/entry';
import { toRemove, toSave } from '@core/rules/entries';
import { createHttpBackend } from '@/services/httpBackend';
import type { Backend } from '@/data/backend';
import { createDevice, type Device } from '../support/device';
import type { RealServer } from '../support/realServer';
import { addPet, stamped } from '../sync/support/intents';

export type Household = Awaited<ReturnType<typeof openHousehold>>;
type Family = Awaited<ReturnType<typeof signUpFamily>>;

/** An owner with a cat, and a member. */
export async function signUpFamily(server: RealServer, number: number) {
  const owner = await server.signIn(`owner${number}@example.com`);
  const member = await server.signIn(`member${number}@example.com`);
  const api = createHttpBackend(server.url);
  const savePet = addPet();
  await api.as(owner.token).write(stamped(savePet));
  await api.as(member.token).acceptInvite((await api.as(owner.token).createInvite()).code);
  return { owner, member, petId: savePet.pet.id };
}

export async function openHousehold(backend: Backend, family: Family, random: () => number) {
  const { owner, member, petId } = family;
  const [logger, watcher] = [createDevice(backend, { random }), createDevice(backend, { random })];
  await logger.startAs(owner);
  await watcher.startAs(member);

  /** The entries that should be there, as they were last saved. */
  const expected = new Map<string, EntryDetails>();
  const writes: Write[] = [];
  /** Entries that the watcher is waiting for, and so are not to be deleted. */
  const awaited = new Set<string>();
  const errors: unknown[] = [];

  function submit(intent: Intent) {
    logger.client.submit(intent).catch((error: unknown) => errors.push(error));
    writes.push(...logger.state.pending.slice(-1));
  }

  /** Each save has a note of its own, by which the database shows how often it was applied. */
  function save(kind: EntryDetails['kind'], id: string = randomUUID(), at = logger.client.now()) {
    const figure =
      kind === 'weight'
        ? { kg: 4 + Math.floor(random() * 50) / 100 }
        : { kcal: 20 + Math.floor(random() * 100) };
    const entry = entryDetails.parse({ id, petId, kind, at, note: randomUUID(), ...figure });
    expected.set(id, entry);
    submit(toSave(entry));
    return id;
  }

  function entriesOn({ state }: Device) {
    const file = state.ledger?.files[petId];
    return file ? [...file.weights, ...file.feeds] : [];
  }

  return {
    petId,
    phones: [logger, watcher],
    expected,
    writes,
    errors,
    entriesOn,

    /** A meal, a weight, or an edit or a delete of one of the last few entries. */
    act() {
      const recent = [...expected.values()].slice(-4).filter(({ id }) => !awaited.has(id));
      const earlier = recent[Math.floor(random() * recent.length)];
      const roll = random();
      if (earlier && roll < 0.25) save(earlier.kind, earlier.id, earlier.at);
      else if (earlier && roll < 0.4) {
        expected.delete(earlier.id);
        submit(toRemove(earlier));
      } else save(roll < 0.8 ? 'meal' : 'weight');
    },

    /** Logs a meal, and resolves when the other phone shows it. */
    showAMeal() {
      const id = save('meal');
      awaited.add(id);
      return new Promise<void>((resolve) => {
        const unsubscribe = watcher.client.store.subscribe(() => {
          if (!entriesOn(watcher).some((entry) => entry.id === id)) return;
          unsubscribe();
          awaited.delete(id);
          resolve();
        });
      });
    },
  };
}
