// Makes up a history of three people and their phones, and plays it on the real client.
import fc from 'fast-check';
import type { ClientState } from '@/data/types';
import { WRITES } from '../../memoryBackend/faults';
import { createDevice, type Device } from '../../support/device';
import { addPet, edit, logMeal, logWeight, removeEntry } from '../support/intents';
import { Model } from './model';
import type { World } from './worlds';

const HOUR_MS = 3_600_000;
const FIRST_CLOCK_ERROR_HOURS = [-3, 5, 0, 0];

const action = (weight: number, type: string, fields = {}) => ({
  weight,
  arbitrary: fc.record({
    type: fc.constant(type),
    device: fc.nat(2),
    ticks: fc.oneof(fc.nat(20), fc.nat(200)),
    ...fields,
  }),
});

export const history = fc.array(
  fc.oneof(
    action(5, 'log', { isWeight: fc.boolean() }),
    action(4, 'edit', { pick: fc.nat(3) }),
    action(2, 'clash', { pick: fc.nat(20), ownerFirst: fc.boolean() }),
    action(2, 'delete', { pick: fc.nat(20) }),
    action(4, 'lose', {
      failure: fc.constantFrom('unreachable', 'replyLost'),
      only: fc.constantFrom(WRITES, ['pull'], undefined),
      times: fc.integer({ min: 1, max: 4 }),
    }),
    action(1, 'goOffline'),
    action(2, 'goOnline'),
    action(2, 'sync'),
    action(3, 'restart'),
    // An entry more than a day ahead is refused, so clocks are fast by less than that.
    action(1, 'setClock', { hours: fc.integer({ min: -11, max: 11 }) }),
  ),
  { minLength: 1, maxLength: 60, size: 'max' },
);

const entriesIn = ({ ledger }: ClientState) =>
  Object.values(ledger?.files ?? {}).flatMap((file) => [...file.weights, ...file.feeds]);

async function addPerson(world: World, devices: Device[], email: string) {
  const device = createDevice(world.server, world);
  device.setClockError(FIRST_CLOCK_ERROR_HOURS[devices.length] * HOUR_MS);
  devices.push(device);
  await device.startAs(await world.server.signIn(email));
  return device;
}

/** Adds to `devices` the owner's, two members', and at the end one that the owner has just bought. */
export async function play(world: World, steps, devices: Device[]) {
  const newEmail = () => `${world.newId()}@example.com`;
  const owner = await addPerson(world, devices, newEmail());
  const petId = world.newId();
  await world.server.grantPro(owner.state.ledger.household.id);
  await owner.client.submit(addPet({ id: petId }));
  while (devices.length < 3) {
    const member = await addPerson(world, devices, newEmail());
    await member.client.acceptInvite((await owner.client.createInvite()).code);
  }
  await world.rest();

  const model = new Model();
  const faults: string[] = [];
  const hasWrongClock = new Set<number>();

  function watch(index: number) {
    const check = (state: ClientState) => {
      faults.push(...model.faultsOn(index, entriesIn(state)));
      const queued = state.pending.flatMap((write) =>
        'entry' in write ? Number(write.entry.note) : [],
      );
      if (queued.some((version, place) => version < queued[place - 1]))
        faults.push(`device ${index} has its queue out of order`);
    };
    check(devices[index].state);
    devices[index].client.store.subscribe(check);
  }

  async function sync(index: number) {
    devices[index].goOnline();
    await devices[index].client.syncNow();
    await world.rest();
    hasWrongClock.delete(index);
  }

  async function perform({ type, device: index, ...step }) {
    const device = devices[index];
    const { client, state } = device;
    const editable = entriesIn(state).filter(
      ({ userId }) => device === owner || userId === state.ledger.user.id,
    );
    const picked = step.id
      ? editable.find(({ id }) => id === step.id)
      : editable[step.pick % editable.length];
    const noteFor = (id: string, seen?: string) =>
      model.save(index, id, world.hasExactTime && !hasWrongClock.has(index), seen);

    switch (type) {
      case 'log': {
        const id = client.newId();
        const log = step.isWeight ? logWeight : logMeal;
        return client.submit(log(petId, { id, at: client.now(), note: noteFor(id) }));
      }
      case 'edit':
        return picked && client.submit(edit(picked, { note: noteFor(picked.id, picked.note) }));
      case 'clash':
        // An entry's author and the owner both edit it, neither seeing the other's edit.
        if (!picked) return;
        device.goOffline();
        for (const editor of step.ownerFirst ? [0, index] : [index, 0]) {
          await perform({ type: 'edit', device: editor, id: picked.id });
          await world.run(step.ticks);
        }
        return;
      case 'delete':
        if (!picked) return;
        model.delete(index, picked.id);
        return client.submit(removeEntry(picked));
      case 'lose':
        return device.network.setFailure(step.failure, step);
      case 'goOffline':
      case 'goOnline':
        return device[type]();
      case 'sync':
        return sync(index);
      case 'restart':
        await device.restart();
        return watch(index);
      case 'setClock':
        hasWrongClock.add(index);
        return device.setClockError(step.hours * HOUR_MS);
    }
  }

  devices.forEach((_, index) => watch(index));
  for (const step of steps) {
    await perform(step);
    await world.run(step.ticks);
  }
  for (const index of [0, 1, 2, 0, 1]) await sync(index);
  await addPerson(world, devices, owner.state.ledger.user.email);
  return [...new Set(faults), ...model.faultsAtEnd(entriesIn(owner.state))];
}
