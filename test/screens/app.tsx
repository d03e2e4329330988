// The whole app, with its real routes and client, on the in-memory backend.
import { randomUUID } from 'node:crypto';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';
import { Platform } from 'react-native';
import { write } from '@core/api/writes';
import { ServicesContext } from '@/services/services';
import { createStore } from '../../dev/billing/store';
import { createMemoryBackend } from '../memoryBackend';
import { biscuitOnADiet } from '../support/biscuit';
import { createDevice } from '../support/device';

export const settle = () => act(() => jest.advanceTimersByTimeAsync(400));

export async function fire(element, event, ...details) {
  await act(async () => void fireEvent(element, event, ...details));
  await settle();
}

export const tap = (name, role = 'button') => fire(screen.getByRole(role, { name }), 'press');
export const choose = (name) => tap(name, 'radio');
export const openTab = (name) => tap(name, Platform.OS === 'ios' ? 'button' : 'tab');
export const type = (label, text) => fire(screen.getByLabelText(label), 'changeText', text);
export const sees = (text) => expect(screen.getAllByText(text)[0]).toBeOnTheScreen();

export function createWorld({ hasBilling = false } = {}) {
  jest.useFakeTimers({ now: Date.parse('2027-03-09T08:00:00Z') });
  const store = createStore();
  const backend = createMemoryBackend({ purchaseVerifier: store.verifier });
  const device = createDevice(backend);
  const services = { client: device.client };
  const petId = randomUUID();

  async function open(initialUrl) {
    const wrapper = ({ children }) => (
      <ServicesContext value={services}>{children}</ServicesContext>
    );
    renderRouter('./app', { initialUrl, wrapper });
    await settle();
    await settle();
  }

  return {
    backend,
    device,
    store,
    petId,
    open,
    get file() {
      return device.state.ledger.files[petId];
    },
    /** Signed in as the owner of a dog on a diet. */
    async openAsAnn(url) {
      const session = await backend.signIn('ann@example.com');
      for (const intent of [
        { type: 'saveProfile', displayName: 'Ann' },
        ...biscuitOnADiet(petId, device.client.now()),
      ]) {
        await backend
          .as(session.token)
          .write(write.parse({ writeId: randomUUID(), editedAt: device.client.now(), ...intent }));
      }
      if (hasBilling) services.billing = store.billingFor(session.user.id);
      await device.startAs(session);
      await open(url);
    },
  };
}
