// From the first screen to a first meal, and each screen while it is still empty.
import { randomUUID } from 'node:crypto';
import { test } from './look';

test('signing in', async ({ newPhone, server, look }) => {
  const phone = await newPhone();
  await phone.page.goto('/');
  await look(phone, 'Welcome', 'bathroom scale');
  await phone.type('E-mail', 'noor@');
  await phone.tap('Continue with e-mail');
  await look(phone, 'A bad address', 'Enter an address like');
  await phone.askForMail('noor@example.com');
  await look(phone, 'Check your mail', 'Check your mail');
  await phone.page.goto(server.smtp.lastMailTo('noor@example.com').link);
  await look(phone, 'The mailed link', 'One tap to go');
  await phone.tap('Sign in');
  await look(phone, 'Your name', 'What should the household call you?');
  await phone.giveName('Noor');
  await look(phone, 'No pets', 'Add your first pet');
  await phone.openTab('Today');
  await look(phone, 'Today with no pets', 'Add your first pet');
  await phone.openTab('Household');
  await look(phone, 'A household of one', 'Members');
  await phone.tap(/^Join with a code/);
  await look(phone, 'Join', 'Invite code');
  await phone.page.goto('/nowhere');
  await look(phone, 'No such page', 'Nothing in this bowl');
});

test('a first pet', async ({ person, phoneOf, look }) => {
  const phone = await phoneOf(await person('Noor'), 'Pets');
  await phone.tap('Add pet');
  await look(phone, 'Add a pet', 'Cat or dog');
  await phone.choose('Cat');
  await phone.tap('Save and continue');
  await look(phone, 'Answers missing', 'Enter your pet’s name.');
  await phone.tap(/^Breed/);
  await look(phone, 'Breeds', 'Search breeds');
  await phone.answer('Close');
  const miso = { name: 'Miso', search: 'tabby', breed: 'Domestic Shorthair', weight: '6.5' };
  await phone.fillPet({ species: 'Cat', ...miso });
  await phone.tap('Save and continue');
  for (const step of [1, 2, 3]) {
    await phone.sees(`${step} of 3`);
    await phone.page.getByRole('radio').nth(2).click();
    await look(phone, `Body check ${step}`, `${step} of 3`);
    await phone.tap('Next');
  }
  await look(phone, 'The score', 'Over ideal');
  await phone.tap('See plan');
  await look(phone, 'A plan with no food', 'Miso’s plan');
  await phone.tap('Add food');
  await phone.type('Food name', 'Indoor dry');
  await phone.type(/^Energy/, '370');
  await look(phone, 'Add a food', 'Food name');
  await phone.tap('Save');
  await phone.tap('Go to Today');
  await look(phone, 'The first day', 'No meals logged lately');
});

test('an empty pet', async ({ person, phoneOf, look }) => {
  const [noor, id] = [await person('Noor'), randomUUID()];
  const dog = { species: 'dog', sex: 'female', neutered: true, activity: 'normal' };
  await noor.send({ type: 'savePet', pet: { id, name: 'Fern', breedId: 'dog-beagle', ...dog } });
  const phone = await phoneOf(noor);
  await look(phone, 'Today', 'Fern');
  for (const page of ['', 'plan', 'assess', 'scores', 'foods', 'chart', 'history', 'card']) {
    await phone.page.goto(`/pet/${id}/${page}`);
    await look(phone, page || 'pet', /\w/);
  }
  await phone.page.goto(`/pet/${id}/report`);
  await look(phone, 'report', 'Vet reports come with Pro');
});

test('a thin dog of no breed', async ({ person, phoneOf, look }) => {
  const phone = await phoneOf(await person('Noor'), 'Pets');
  await phone.tap('Add pet');
  const fern = { name: 'Fern', search: 'zzzz', breed: 'Mixed/Other', weight: '12' };
  await phone.fillPet({ species: 'Dog', ...fern });
  await phone.choose('Medium');
  await phone.choose('Birth date');
  await look(phone, 'Mixed/Other', 'Size when grown');
  await phone.choose('Adult');
  await phone.tap('Save and continue');
  for (const step of [1, 2, 3]) {
    await phone.sees(`${step} of 3`);
    await phone.page
      .getByRole('radio')
      .nth(step === 3 ? 1 : 0)
      .click();
    await look(phone, `Body check ${step}`, `${step} of 3`);
    await phone.tap('Next');
  }
  await look(phone, 'The score', 'Under ideal');
});
