import { act, screen } from '@testing-library/react-native';
import { choose, createWorld, openTab, sees, tap } from './app';

let world;
const userId = () => world.device.state.ledger.user.id;
const household = () => world.device.state.ledger.household;

beforeEach(() => {
  world = createWorld({ hasBilling: true });
  jest.spyOn(console, 'error').mockClear();
});

afterEach(() => expect(console.error).not.toHaveBeenCalled());

test('a purchase that does not go through leaves Free, and one that does goes on to the pet form', async () => {
  await world.openAsAnn('/my-pets');
  await tap('Add pet');
  sees('Free has room for 1 pet');
  for (const [outcome, message] of [
    ['cancelled', 'No purchase was made.'],
    ['failed', /The store could not complete that/],
    ['expired', /That subscription ended on/],
  ]) {
    world.store.setOutcome(userId(), outcome);
    await tap('Get Pro');
    sees(message);
    expect(household().proActive).toBe(false);
  }

  world.store.setOutcome(userId(), 'success');
  await choose('Yearly');
  await tap('Get Pro');
  sees('Save and continue');
  expect(household().proExpiresAt).toMatch(/^2028-03-09/);
});

test('an invite that met the paywall is made after the purchase', async () => {
  await world.openAsAnn('/people');
  await act(() => world.device.client.createInvite());
  await tap('Invite someone');
  sees('Free has room for 1 invited member');
  await tap('Get Pro');
  expect(screen.getByTestId('invite-code')).toBeOnTheScreen();
  expect(household().invites).toHaveLength(2);
});

test('nobody is charged while the server is out of reach', async () => {
  await world.openAsAnn('/pro');
  await act(async () => world.device.goOffline());
  await tap('Get Pro');
  sees(/could not be reached/);
  expect((await world.store.billingFor(userId()).getStatus()).proActive).toBe(false);
});

test('Settings restores a purchase that the server never heard of', async () => {
  await world.openAsAnn('/settings');
  await tap('Restore purchases');
  sees(/no purchase to restore/);
  await world.store.billingFor(userId()).purchase('monthly');
  await tap('Restore purchases');
  sees(/^Runs until Apr 9, 2027/);
});

test('a renewal reaches the server when the old date passes', async () => {
  await world.openAsAnn('/pro');
  await tap('Get Pro');
  jest.setSystemTime(Date.parse('2027-04-09T09:00:00Z'));
  await world.store.billingFor(userId()).purchase('monthly');
  await act(() => world.device.client.syncNow());
  await openTab('Settings');
  sees(/^Runs until May 9, 2027/);
});
