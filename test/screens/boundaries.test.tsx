// The ways back from a screen, or a layout, that throws every time it is drawn.
import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { Celebration } from '@/components/milestones/Celebration';
import { PetCard } from '@/components/pets/PetCard';
import { PlanView } from '@/components/plan/PlanView';
import { useClientState } from '@/hooks/useClient';
import { createWorld, openTab, sees, tap } from './app';

jest.mock('@/components/milestones/Celebration', () => ({ Celebration: jest.fn() }));
jest.mock('@/components/pets/PetCard', () => ({ PetCard: jest.fn() }));
jest.mock('@/components/plan/PlanView', () => ({ PlanView: jest.fn() }));

const REASSURANCE = /^Nothing you logged is lost/;
const pass = (ms) => act(() => jest.advanceTimersByTimeAsync(ms));
const mend = (component) => component.mockImplementation(() => null);
const wreck = (component) =>
  component.mockImplementation(() => {
    throw new TypeError();
  });
let world;

beforeEach(() => {
  world = createWorld();
  [Celebration, PetCard, PlanView].forEach(mend);
  // React logs what a boundary catches.
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
});

test('a broken screen that a link opened leads to the pets', async () => {
  wreck(PlanView);
  await world.openAsAnn(`/pet/${world.petId}/plan`);
  await tap('Try again');
  sees(REASSURANCE);
  await tap('Go to pets');
  sees('Add pet');
  expect(router.canGoBack()).toBe(false);
});

test('a broken Pets tab leads to Today, and is tried again on coming back', async () => {
  wreck(PetCard);
  await world.openAsAnn('/my-pets');
  await tap('Go to Today');
  await tap(/^Feed breakfast/);
  expect(world.file.feeds).toHaveLength(1);
  mend(PetCard);
  await openTab('Pets');
  expect(screen.queryByText(REASSURANCE)).toBeNull();
  sees('Add pet');
});

test('behind a broken layout syncing goes on, and signing out gets past it', async () => {
  Celebration.mockImplementation(function Fragile() {
    if (useClientState(({ ledger }) => ledger?.user.displayName) === 'Annie') throw new TypeError();
  });
  await world.openAsAnn('/today');
  world.device.goOffline();
  await tap(/^Feed breakfast/);
  await act(() => world.device.client.submit({ type: 'saveProfile', displayName: 'Annie' }));
  await pass(400);
  await tap('Try again');
  sees(REASSURANCE);
  expect(world.device.state.pending).toHaveLength(2);
  world.device.goOnline();
  await pass(400);
  expect(world.device.state).toMatchObject({ pending: [], failed: [] });
  await tap('Sign out');
  sees('Continue with e-mail');
});
