import { expect, test } from './fixtures';

test("a meal counts for the home's day, on a phone in Berlin too", async ({ ann, phoneOf }) => {
  await ann.send({ type: 'setTimeZone', timeZone: 'America/New_York' });
  await ann.log({ petId: ann.petId, kind: 'meal', kcal: 250, at: '2027-03-09T02:00:00Z' });
  for (const timezoneId of ['America/New_York', 'Europe/Berlin']) {
    const phone = await phoneOf(ann, 'Today', { timezoneId });
    await phone.sees(/^0 of 560/);
    await phone.tap('Previous day');
    await expect(phone.entries).toHaveText([/21:00.*250\skcal/]);
  }
});

test('a birth date saved in Auckland reads the same in Honolulu', async ({ ann, phoneOf }) => {
  const east = await phoneOf(ann, 'Pets', { timezoneId: 'Pacific/Auckland' });
  await east.page.goto(`/pet/${ann.petId}/edit`);
  await east.choose('Birth date');
  await east.type('Born on', '2021-06-01');
  await east.tap('Save');
  await expect.poll(() => ann.stored('pets')).toMatchObject([{ birthDate: '2021-06-01' }]);
  const west = await phoneOf(ann, 'Pets', { timezoneId: 'Pacific/Honolulu' });
  await west.page.goto(`/pet/${ann.petId}/edit`);
  await expect(west.field('Born on')).toHaveValue('2021-06-01');
});

test('an app left open overnight with no network shows the new day', async ({ ann, newPhone }) => {
  const phone = await newPhone();
  await phone.page.clock.install();
  await phone.signIn(ann.email);
  await phone.openTab('Today');
  await phone.tap(/^Feed breakfast/);
  await phone.page.context().setOffline(true);
  await phone.page.clock.fastForward('24:00:00');
  await phone.sees(/^0 of 560/);
  await phone.sees('Last fed: Yesterday');
  await phone.tap('Previous day');
  await phone.sees('252 of 560 kcal');
});

test('feeding older than the device keeps is fetched when it is opened', async ({
  ann,
  phoneOf,
  time,
}) => {
  await ann.log({ petId: ann.petId, kind: 'treat', kcal: 41 });
  time.passHours(40 * 24);
  const phone = await phoneOf(ann);
  for (let day = 0; day < 40; day++) await phone.tap('Previous day');
  await phone.sees('41 of 560 kcal');
  await phone.page.goto(`/pet/${ann.petId}/history`);
  await phone.tap('Show earlier');
  await expect(phone.entries).toHaveText([/41\skcal/]);
});
