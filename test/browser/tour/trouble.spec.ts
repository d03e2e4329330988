// When the connection, the tier or the pet is not as it should be.
import { randomUUID } from 'node:crypto';
import { MAX_FOODS_PER_PET } from '@core/model/limits';
import { storageWith } from '../../support/signedInPage';
import { test } from './look';

test('offline and read-only', async ({ ann, sam, addPet, person, server, phoneOf, look }) => {
  await server.grantPro(ann.user.householdId);
  const rex = await addPet('Rex');
  const kit = await person('Kit');
  await kit.api.acceptInvite((await ann.api.createInvite()).code);

  const sams = await phoneOf(sam);
  await sams.page.context().setOffline(true);
  await sams.tap('Feed all');
  await look(sams, 'Offline', 'meals that others gave may not show');
  await server.endPro(ann.user.householdId);
  await sams.page.context().setOffline(false);
  await look(sams, 'Turned down', '1 change was not saved');
  await sams.tap('1 change was not saved');
  await look(sams, 'Not saved', 'Discard');

  await look(await phoneOf(kit), 'A read-only member', 'you can look but not log');
  const anns = await phoneOf(ann);
  await look(anns, 'Pro has ended', 'Which pet stays active?');
  await anns.tap('Choose a pet');
  await look(anns, 'Choosing', 'one pet at a time');
  await anns.answer(/^Biscuit/);
  await anns.openTab('Pets');
  await look(anns, 'Pets', 'Read-only');
  await anns.tap('Add pet');
  await look(anns, 'Paywall', 'Free has room for 1 pet');
  await anns.page.goto(`/pet/${rex}`);
  await look(anns, 'A read-only pet', 'nothing can be logged');
  await anns.tap(/^Health/);
  await look(anns, 'Its health', 'Make this pet active');
  await server.grantPro(ann.user.householdId);
  await look(sams, 'Pro is back', 'This can be saved now');
});

test('news and alerts', async ({ ann, sam, newPhone, look }) => {
  const { petId } = ann;
  await ann.weighEvery(28, petId, 19);
  const phone = await (await newPhone()).signIn(ann.email);
  await look(phone, 'A milestone', 'Share the news');
  await phone.tap('Not now');
  await phone.openTab('Today');
  await phone.tap(/^Feed breakfast/);
  await phone.tap('Left some');
  await look(phone, 'Left some', 'How much of the last meal');
  await phone.answer('Close');
  await sam.log({ petId, kind: 'meal', kcal: 352, mealNumber: 1 });
  await look(phone, 'Fed twice', 'Fed twice?');

  await ann.weighEvery(7, petId, 18.4, 17.8, 17.2);
  await look(phone, 'Too fast', 'losing weight too fast');
  await ann.send({ type: 'setHealth', petId, conditions: ['diabetic'] });
  await look(phone, 'Paused', 'Plan paused');
  await phone.page.goto(`/pet/${petId}/health`);
  await look(phone, 'An ill pet', 'Another illness');
  await phone.page.goto(`/pet/${petId}/plan`);
  await look(phone, 'Its plan', 'Ask your vet what to feed');
  await phone.tap('Enter vet’s figure');
  await look(phone, 'The vet’s figure', 'Kcal a day');
});

test('waiting, and full', async ({ ann, phoneOf, newPhone, server, look }) => {
  const storageState = storageWith(server.url, await server.signIn(ann.email));
  const waiting = await newPhone({ storageState });
  await waiting.page.route('**/sync?*', (route) => route.abort());
  await waiting.page.goto('/today');
  await look(waiting, 'A new device, offline', 'Waiting for a connection');
  await waiting.page.route('**/sync?*', (route) =>
    route.fulfill({ status: 429, headers: { 'Retry-After': '60' } }),
  );
  await waiting.page.reload();
  await look(waiting, 'A busy server', 'The server is busy');

  const [food] = await ann.stored('foods');
  for (let count = 1; count < MAX_FOODS_PER_PET; count++) {
    await ann.send({ type: 'saveFood', food: { ...food, id: randomUUID() } });
  }
  const phone = await phoneOf(ann);
  await phone.page.goto(`/pet/${ann.petId}/food`);
  await look(phone, 'Too many foods', 'No room for another food');
  await phone.tap('See the foods');
  await phone.sees('Main food');
});

test('cats', async ({ ann, sam, server, time, phoneOf, look }) => {
  await server.grantPro(ann.user.householdId);
  const petId = randomUUID();
  const cat = { species: 'cat', sex: 'female', neutered: false, activity: 'normal' };
  const pip = { id: petId, name: 'Pip', breedId: 'cat-siamese', birthDate: '2026-12-01', ...cat };
  await ann.send({ type: 'savePet', pet: pip });
  await ann.log({ petId, kind: 'weight', kg: 1.2 });
  const fish = { name: 'Dried fish', kind: 'treat', kcalPer100g: 330 };
  await ann.send({ type: 'saveFood', food: { id: randomUUID(), petId: ann.petId, ...fish } });
  time.passHours(20 * 24);
  const supper = { petId: ann.petId, kind: 'meal', kcal: 300, mealNumber: 2 };
  await Promise.all([ann.log(supper), sam.log(supper)]);
  time.passHours(24);

  const phone = await phoneOf(ann);
  await look(phone, 'The morning after', 'Was Biscuit fed twice yesterday?');
  await phone.logWeight('1.6', 'Pip');
  await look(phone, 'Growing fast', 'Youngsters grow fast');
  await phone.answer('Cancel');
  await phone.page.goto(`/pet/${petId}/food`);
  await phone.sees('Food name');
  await phone.seesNo('Use another pet’s food');
  await phone.choose('Treat');
  await phone.tap('Use another pet’s food');
  await look(phone, 'Another pet’s food', 'Dried fish');
  await phone.page.goto('/today');
  await phone.tap('Not eating?');
  await look(phone, 'Not eating', 'A day ago or more');
  await phone.tap('About half a day ago');
  await look(phone, 'Call the vet', 'Call your vet now. Pip must not');

  await server.endPro(ann.user.householdId);
  await ann.send({ type: 'setActivePet', petId: ann.petId });
  await look(phone, 'Beside the active pet', 'the amounts may be out of date');
  await phone.tap(/^Pip/);
  await look(phone, 'A read-only kitten', 'the plan may be out of date');
});
