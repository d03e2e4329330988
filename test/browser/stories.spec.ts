import { expect, test } from './fixtures';

async function signUp(newPhone, options?) {
  const phone = await (await newPhone(options)).signIn('noor@example.com');
  await phone.giveName('Noor');
  await phone.tap('Add pet');
  return phone;
}

test('a 6.5 kg house cat gets grams a day, which outlast a reload, a restart and a new browser', async ({
  newPhone,
  server,
}) => {
  const phone = await signUp(newPhone);
  await phone.fillPet({
    species: 'Cat',
    name: 'Zoë 🐈',
    search: 'house cat',
    breed: 'Domestic Shorthair',
    weight: '6,5',
  });
  await phone.tap('Save and continue');
  await phone.answerBodyCheck([3, 3, 2]);
  await phone.tap('See plan');
  await phone.tap('Add food');
  await phone.type('Food name', '<b>Indoor</b>');
  await phone.choose('kg');
  await phone.type(/^Energy/, '3,700');
  await phone.tap('Save');
  await expect(phone.hero).toHaveText('45 g a day');
  await phone.choose('3');
  await phone.tap('Go to Today');
  await phone.tap('Feed breakfast · 15 g');
  await expect.poll(async () => (await server.pool.query('select from feeds')).rowCount).toBe(1);

  await server.restart();
  await phone.page.reload();
  const second = await (await newPhone()).signIn('noor@example.com');
  await second.page.goto('/');
  for (const each of [phone, second]) {
    await each.sees('Zoë 🐈');
    await each.sees('56 of 185 kcal');
    await expect(each.entries).toHaveText([/<b>Indoor<\/b>15\sg/, /6.5\skg/]);
  }
});

test('an 85 lb Labrador fed by the cup gets cups, then grams once a cup is weighed', async ({
  newPhone,
}) => {
  const phone = await signUp(newPhone, { locale: 'en-US', timezoneId: 'America/New_York' });
  await phone.fillPet({
    species: 'Dog',
    name: 'Moose',
    search: 'lab',
    breed: 'Labrador Retriever',
    weight: '85',
  });
  await phone.tap('Save and continue');
  await phone.answerBodyCheck([3, 3, 2]);
  await phone.tap('See plan');
  await phone.sees(/^65.5\slb$/);
  await phone.tap('Add food');
  await phone.type('Food name', 'Kibble');
  await phone.choose('cup');
  await phone.type(/^Energy/, '360');
  await phone.tap('Save');
  await expect(phone.hero).toHaveText('2⅛ cups a day');

  await phone.tap('Back');
  await phone.tap(/^Moose/);
  await expect(phone.hero).toHaveText('85 lb');
  await phone.tap(/^Foods/);
  await phone.tap(/^Kibble/);
  await phone.type('One cup weighs', '100');
  await phone.tap('Save');
  await phone.sees('In the plan');
  await phone.tap('Back');
  await phone.tap(/^Plan/);
  await expect(phone.hero).toHaveText('211 g a day');

  await phone.tap('Change or add foods');
  await phone.tap(/^Kibble/);
  await phone.choose('cups');
  await phone.tap('Save');
  await phone.sees('In the plan');
  await phone.tap('Back');
  await phone.tap('Go to Today');
  await expect(phone.button(/^Feed breakfast.*1⅛\scups/)).toBeVisible();
});

test('a kitten of two and a half months is not made older, and gets three meals', async ({
  person,
  phoneOf,
}) => {
  const noor = await person('Noor');
  const phone = await phoneOf(noor, 'Pets');
  await phone.tap('Add pet');
  const pip = { name: 'Pip', search: 'siamese', breed: 'Siamese', weight: '1', years: '' };
  await phone.fillPet({ species: 'Cat', ...pip, months: '2.5' });
  await phone.tap('Save and continue');
  await expect
    .poll(() => noor.stored('pets'))
    .toMatchObject([{ birthDate: '2026-12-25', mealsPerDay: 3 }]);
});

test('a kitten goes straight to a growth plan, which asks for a new weight as it grows', async ({
  newPhone,
  time,
}) => {
  const phone = await signUp(newPhone, { locale: 'de-DE' });
  await phone.fillPet({
    species: 'Cat',
    name: 'Tofu',
    search: 'siamise',
    breed: 'Siamese',
    weight: '1,4',
    years: '',
    months: '3',
  });
  await phone.tap('Save and continue');
  await expect(phone.hero).toHaveText('225 kcal a day');
  await phone.sees('Still growing');

  time.passHours(20 * 24);
  await phone.page.goto('/today');
  await phone.tap(/^Time to weigh/);
  await phone.type('Weight', '1,5');
  await phone.tap('Save');
  await phone.sees('0 of 235 kcal');
  await expect(phone.entries).toHaveText([/1,5\skg/]);
});
