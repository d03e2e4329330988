import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, screen } from '@testing-library/react-native';
import { BackHandler, Platform, Share } from 'react-native';
import { choose, createWorld, fire, sees, tap, type } from './app';

let world;

beforeEach(() => {
  world = createWorld();
  jest.spyOn(console, 'error').mockClear();
});

afterEach(() => {
  expect(console.error).not.toHaveBeenCalled();
  expect(world.device.errors).toEqual([]);
});

test('a new owner goes from Welcome to grams a day, and feeds in one tap', async () => {
  await world.open('/');
  await type('E-mail', ' Noor@Example.com ');
  await tap('Continue with e-mail');
  await type('Six-digit code', world.backend.lastMail('noor@example.com').code);
  await tap('Sign in');
  await type('Your name', 'Noor');
  await tap('Continue');
  sees('Add your first pet');

  await tap('Add pet');
  await choose('Cat');
  await type('Name', 'Zoë 🐈');
  await tap(/^Breed/);
  await tap(/^Domestic Shorthair/);
  await choose('kg');
  await type('Current weight', '6,5');
  await choose('Female');
  await choose('Yes');
  await tap('Save and continue');
  sees(/Enter an age/);
  await type('Years', '6');
  await tap('Save and continue');

  for (const answer of [/Hard to find/, /No waist/, /Gentle tuck/]) {
    await choose(answer);
    await tap('Next');
  }
  sees('8 of 9');
  await tap('See plan');
  await tap('Add food');
  await type('Food name', 'Indoor');
  await type(/^Energy/, '370');
  await tap('Save');
  sees('Zoë 🐈’s plan');
  sees('45 g a day');
  await choose('1');
  await tap('Go to Today');
  await tap('Feed meal · 45 g');
  expect(screen.getByLabelText('18 kcal left')).toBeOnTheScreen();
});

test('a mailed link signs in only after a tap', async () => {
  await world.backend.requestSignInMail({ email: 'noor@example.com', opens: 'app' });
  await world.open(`/sign-in?token=${world.backend.lastMail('noor@example.com').token}`);
  expect(world.device.state.session).toBe('signedOut');
  await tap('Sign in');
  sees('What should the household call you?');
});

test('the app opens on Today, and a meal logged offline is pending until it is sent', async () => {
  await world.openAsAnn('/');
  await act(async () => world.device.goOffline());
  await tap('Feed breakfast · 72 g');
  sees('252 of 560 kcal');
  sees('Pending sync');
  await act(async () => {
    world.device.goOnline();
    await world.device.client.syncNow();
  });
  expect(screen.queryByText('Pending sync')).toBeNull();
});

test("the phone's own picker dates an entry", async () => {
  await world.openAsAnn('/log');
  const picked = new Date('2027-03-07T12:00:00Z');
  if (Platform.OS === 'ios') {
    await fire(screen.UNSAFE_getAllByType(DateTimePicker)[0], 'valueChange', {}, picked);
  } else {
    jest
      .spyOn(DateTimePickerAndroid, 'open')
      .mockImplementation(({ onValueChange }) => onValueChange({}, picked));
    await tap(/^Date/);
  }
  await tap('Save');
  expect(world.file.feeds).toMatchObject([{ at: '2027-03-07T08:00:00.000Z', kcal: 252 }]);
});

test('the slider previews a goal, and saving makes it the plan', async () => {
  await world.openAsAnn(`/pet/${world.petId}/plan`);
  await fire(screen.getAllByLabelText('Goal weight')[0], 'valueChange', 17.0000001);
  sees('150 g a day');
  expect(world.file.plans.at(-1).goalWeightKg).toBe(16);
  await tap('Save goal');
  expect(world.file.plans.at(-1)).toMatchObject({ goalWeightKg: 17, dailyKcal: 585 });
});

test('amounts between the marks of a cup are given in tablespoons', async () => {
  await world.openAsAnn(`/pet/${world.petId}/plan`);
  const food = { ...world.file.foods[0], kcalPer100g: null, serving: { unit: 'cup', kcal: 540 } };
  await act(() => world.device.client.submit({ type: 'saveFood', food }));
  ['¾ cup and 3 tbsp a day', '½ cup', '7 tbsp'].forEach(sees);
});

test('an invite goes to the share sheet with its code and link', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  await world.openAsAnn('/people');
  await tap('Invite someone');
  await tap('Share invite');
  expect(share.mock.calls[0][0].message).toMatch(/^Ann invites.*join\?code=\w{8}.*\w{4}-\w{4}/);
});

test('going back from a half-filled form asks first', async () => {
  const listen = jest.spyOn(BackHandler, 'addEventListener');
  await world.openAsAnn('/today');
  await tap('Log');
  await type('Amount', '40');
  await act(async () => listen.mock.calls.findLast(([, onBack]) => onBack()));
  await tap('Keep editing');
  expect(screen.getByLabelText('Amount')).toHaveDisplayValue('40');
});

test.each([
  ['/my-pets', 'Over ideal'],
  ['/settings', /not a substitute for veterinary advice/],
  ['/pro?limit=pets', 'Purchases are not available in this build.'],
  ['/join', 'You cannot join yet'],
  ['/unsent', 'Nothing to sort out'],
  ['/pet/ID', 'Goal 16 kg'],
  ['/pet/ID/edit', 'Mixed/Other'],
  ['/pet/ID/chart', 'Log 2 weights to see a trend.'],
  ['/pet/ID/scores', '8 of 9 · Over ideal'],
  ['/pet/ID/foods', '350 kcal per 100 g'],
  ['/pet/ID/history', 'No meals here yet'],
  ['/pet/unknown', 'This pet is not here'],
  ['/nowhere', 'Nothing in this bowl'],
])('a link to %s opens it', async (link, text) => {
  await world.openAsAnn(link.replace('ID', world.petId));
  sees(text);
});
