// A household some months in: as the demo has it, and crowded, in pounds, with the longest names.
import { randomUUID } from 'node:crypto';
import { MAX_CHARACTERS } from '@core/model/limits';
import { DEMO_PEOPLE } from '../../../dev/demo/people';
import { seedDemoHousehold } from '../../../dev/demo/seed';
import { test as base } from './look';

const LONG_NAME = 'Sir Bartholomew Wigglesworth 3';
const LONG_FOOD = 'Veterinary Satiety Weight Management with Chicken and Salmon';

const test = base.extend({
  startsAt: '2027-03-11T17:40:00Z',

  /** The owner's phone, and the address of her Labrador. */
  async demo({ server, time, newPhone }, provide) {
    const options = { timeZone: 'Europe/London', now: time.now() };
    const { pets } = await seedDemoHousehold(server.pool, options);
    await server.pool.query('update milestones set seen_by = array(select id from users)');
    const phone = await (await newPhone()).signIn(DEMO_PEOPLE.owner.email);
    await provide({ phone, dog: `/pet/${pets[0].id}`, kitten: `/pet/${pets[2].id}` });
  },
});

test('every day', async ({ demo: { phone }, look }) => {
  await look(phone, 'Pets', 'Barley');
  await phone.openTab('Today');
  await look(phone, 'Today', 'Barley');
  await phone.button('Treat').first().click();
  await look(phone, 'Treats', 'For Barley');
  await phone.answer('Close');
  await phone.tap('Log');
  await look(phone, 'Log a meal', 'Amount');
  await phone.choose('Weight');
  await look(phone, 'Log a weight', 'Hold and subtract');
  await phone.tap('Hold and subtract');
  await look(phone, 'Hold and subtract', 'You alone');
  await phone.answer('Close');
  await phone.tap('Close');
  await phone.openTab('Household');
  await phone.tap('Invite someone');
  await look(phone, 'An invite', 'Your invite');
  await phone.answer('Close');
  await look(phone, 'Household', 'Pending invites');
  await phone.openTab('Settings');
  await look(phone, 'Settings', 'Weight unit');
  await phone.tap(/^Delete account/);
  await look(phone, 'A question', 'Delete your account?');
});

test('a pet', async ({ demo: { phone, dog }, look }) => {
  const signs = {
    '': 'of the way',
    plan: 'Barley’s plan',
    chart: 'Weigh-ins',
    scores: 'of 9',
    foods: 'Liver biscuit',
    history: 'Yesterday',
    versions: 'Version',
    health: 'Another illness',
    edit: 'Activity',
    card: 'Share',
    report: 'Mean intake',
  };
  for (const [page, sign] of Object.entries(signs)) {
    await phone.page.goto(`${dog}/${page}`);
    await look(phone, page || 'pet', sign);
  }
});

test('now and then', async ({ demo: { phone, kitten }, look }) => {
  for (const [name, path, sign] of [
    ['A kitten', kitten, 'Pip'],
    ['Its growth', `${kitten}/chart`, 'Typical growth'],
    ['Feeding sheet', '/feeding-sheet', 'Barley'],
    ['Reminders', '/reminders', 'Reminders'],
    ['Pro', '/pro', 'Your household has Pro'],
    ['Export', '/export-data', 'Weights'],
    ['Import', '/import-weights', 'Paste rows'],
  ]) {
    await phone.page.goto(path);
    await look(phone, name, sign);
  }
  await phone.tap('Paste rows');
  const rows = 'Pet,Date,kg\nBarley,03/04/2026,44\nBarley,03/11/2026,44.5\nBarley,03/12/2026,445';
  await phone.page.getByRole('textbox', { name: 'Rows' }).fill(rows);
  await look(phone, 'Pasted rows', 'Rows');
  await phone.tap('Continue');
  await look(phone, 'A question', 'Which day is');
  await phone.choose(/^Month first/);
  await look(phone, 'The review', 'Check the import');
});

test('crowded, in pounds', async ({ ann, addPet, person, server, phoneOf, look }) => {
  await server.grantPro(ann.user.householdId);
  await ann.send({ type: 'saveProfile', units: 'lb' });
  const [biscuit] = await ann.stored('pets');
  const { petId } = ann;
  await ann.send({ type: 'savePet', pet: { ...biscuit, name: LONG_NAME, mealsPerDay: 4 } });
  const can = { serving: { unit: 'can', kcal: 140 }, fixedPerDay: { amount: 1, unit: 'can' } };
  const food = { id: randomUUID(), petId, name: LONG_FOOD, kind: 'main', ...can };
  await ann.send({ type: 'saveFood', food });
  await ann.weighEvery(7, petId, 19.8, 19.6, 19.4);
  for (const name of ['Rex', 'W'.repeat(MAX_CHARACTERS.petName), 'Zoë 🐕']) await addPet(name);
  for (const name of ['Sam', 'Kit', 'Noor', 'Lee', 'Alexandra']) {
    const member = await person(name);
    await member.api.acceptInvite((await ann.api.createInvite()).code);
    if (name !== 'Alexandra') continue;
    await member.send({ type: 'saveProfile', displayName: 'Alexandra Featherstonehaugh-Li' });
    await member.log({ petId, kind: 'treat', foodName: LONG_FOOD, kcal: 1250, note: LONG_FOOD });
  }

  const phone = await phoneOf(ann, 'Pets');
  await look(phone, 'Pets', 'Rex');
  for (const [name, path] of [
    ['Today', '/today'],
    ['Household', '/people'],
    ['Log', `/log?petId=${petId}`],
    ['Feeding sheet', '/feeding-sheet'],
    ...['', 'plan', 'chart', 'foods', 'card'].map((page) => [page, `/pet/${petId}/${page}`]),
  ]) {
    await phone.page.goto(path);
    await look(phone, name || 'pet', /Bartholomew|Alexandra|Satiety/);
  }
});
