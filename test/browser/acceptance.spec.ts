import { expect, test } from './fixtures';

test('1: a new account sees the empty pet list and Add pet', async ({ newPhone }) => {
  const phone = await newPhone();
  await phone.page.goto('/');
  await phone.sees('not a substitute for veterinary advice');
  await phone.signIn('new@example.com');
  await phone.giveName('Noor');
  await phone.sees('Add your first pet');
  await expect(phone.button('Add pet')).toBeVisible();
});

test('2: a second pet on the free tier meets the paywall', async ({ ann, phoneOf }) => {
  const phone = await phoneOf(ann, 'Pets');
  await phone.tap('Add pet');
  await phone.sees('Free has room for 1 pet');
  expect(await ann.stored('pets')).toHaveLength(1);
});

test('3: a dog of 20 kg answered 3, 3, 2 scores 8, with its goal held to the breed range', async ({
  person,
  phoneOf,
}) => {
  const owner = await person('Noor');
  const phone = await phoneOf(owner, 'Pets');
  await phone.tap('Add pet');
  await phone.fillPet({
    species: 'Dog',
    name: 'Rex',
    search: 'beagle',
    breed: 'Beagle ',
    weight: '20',
  });
  await phone.sees('8.2–13.6 kg');
  await phone.tap('Save and continue');
  await phone.answerBodyCheck([3, 3, 2]);
  await expect(phone.hero).toHaveText('8 of 9');
  await phone.sees('Over ideal');
  await phone.tap('See plan');
  await phone.sees(/^13.6\skg$/);
  await phone.sees('See your vet first');
  await expect.poll(async () => (await owner.stored('plans')).at(-1)?.goalWeightKg).toBe(13.6);
});

test('4: a goal of 16 kg gives 560 kcal, which is 144 g at 350 kcal in 100 g', async ({
  person,
  phoneOf,
}) => {
  const owner = await person('Noor');
  const phone = await phoneOf(owner, 'Pets');
  await phone.tap('Add pet');
  await phone.fillPet({
    species: 'Dog',
    name: 'Rex',
    search: '',
    breed: 'Mixed/Other',
    weight: '20',
  });
  await phone.type('Healthy from', '16');
  await phone.type('Up to', '18');
  await phone.tap('Save and continue');
  await phone.answerBodyCheck([3, 3, 2]);
  await phone.tap('See plan');
  await expect(phone.hero).toHaveText('560 kcal a day');
  await phone.tap('Add food');
  await phone.type('Food name', 'Kibble');
  await phone.type(/^Energy/, '350');
  await phone.tap('Save');
  await expect(phone.hero).toHaveText('144 g a day');
  await expect
    .poll(async () => (await owner.stored('plans')).at(-1))
    .toMatchObject({ goalWeightKg: 16, dailyKcal: 560, gramsPerDay: 144 });
});

test('5: an abandoned body check is not counted, and a third meets the paywall', async ({
  ann,
  phoneOf,
}) => {
  const phone = await phoneOf(ann);
  const startCheck = async () => {
    await phone.page.goto(`/pet/${ann.petId}/scores`);
    await phone.tap('Start body check');
  };
  await startCheck();
  await phone.answerBodyCheck([2, 2, 2]);
  await startCheck();
  await phone.tap('My vet gave a score');
  await phone.choose('7');
  await phone.tap('See plan');
  await phone.sees('Biscuit’s plan');
  await startCheck();
  await phone.sees('You have used your 2 free body checks');
  await expect.poll(() => ann.stored('assessments')).toMatchObject([{ score: 8 }, { score: 7 }]);
});

test('6: a cat asked to lose 2% a week is capped at 1%', async ({ person, phoneOf }) => {
  const owner = await person('Noor');
  const phone = await phoneOf(owner, 'Pets');
  await phone.tap('Add pet');
  await phone.fillPet({
    species: 'Cat',
    name: 'Miso',
    search: 'tabby',
    breed: 'Domestic Shorthair',
    weight: '6',
  });
  await phone.tap('Save and continue');
  await phone.answerBodyCheck([3, 3, 2]);
  await phone.tap('See plan');
  await phone.choose('2%');
  await phone.sees('Capped at 1% a week');
  await expect(phone.page.getByRole('radio', { name: '1%', exact: true })).toBeChecked();
  await phone.tap('Save goal');
  await expect
    .poll(async () => (await owner.stored('plans')).at(-1))
    .toMatchObject({ reason: 'goal', weeklyRatePct: 1 });
});

test('7: a weight 15% lower asks first, and cancelling leaves no entry', async ({
  ann,
  phoneOf,
}) => {
  const phone = await phoneOf(ann);
  await phone.logWeight('17');
  await phone.sees('15% less than Biscuit’s last weight');
  await phone.answer('Cancel');
  await expect(phone.field('Weight')).toHaveValue('17');
  await phone.tap('Close');
  await phone.answer('Discard');
  await expect(phone.entries).toHaveText([/20\skg/]);
  expect(await ann.stored('weights')).toMatchObject([{ kg: 20 }]);
});

test("8: a member's offline treat reaches the owner's Today with their name", async ({
  ann,
  sam,
  phoneOf,
}) => {
  const [anns, sams] = [await phoneOf(ann), await phoneOf(sam)];
  await sams.page.context().setOffline(true);
  await sams.tap('Log');
  await sams.choose('Treat');
  await sams.type('Amount', '200');
  await sams.tap('Save');
  await sams.sees('200 of 560 kcal');
  await sams.sees('Pending sync');
  await sams.sees('Offline');
  await anns.sees(/^0 of 560/);

  await sams.page.context().setOffline(false);
  await expect(anns.entries.first()).toHaveText(/Treat.*Sam.*200\skcal/);
  await anns.sees('200 of 560 kcal');
  await sams.seesNo('Pending sync');
});

test('9: a second member on the free tier meets the paywall', async ({ ann, sam, phoneOf }) => {
  const [anns, sams] = [await phoneOf(ann, 'Household'), await phoneOf(sam, 'Household')];
  await anns.tap('Invite someone');
  await anns.sees('Free has room for 1 invited member');
  expect((await ann.api.pull({ wait: 0 })).household.invites).toEqual([]);
  await sams.sees('Members');
  await expect(sams.button('Invite someone')).toHaveCount(0);
});

test('12: when Pro ends, extra pets are read-only, adjustment stops and data is kept', async ({
  ann,
  addPet,
  server,
  time,
  phoneOf,
}) => {
  await server.grantPro(ann.user.householdId, '2027-03-20T00:00:00.000Z');
  await addPet('Rex');
  time.passHours(7 * 24);
  const phone = await phoneOf(ann);
  await phone.logWeight('20');
  await phone.sees('144 g → 136 g');

  time.passHours(7 * 24);
  await phone.page.reload();
  await phone.tap('Choose a pet');
  await phone.answer(/^Rex/);
  await phone.logWeight('20.2');
  await expect.poll(() => ann.stored('weights')).toHaveLength(4);
  await phone.sees('0 of 560 kcal');
  expect((await ann.stored('plans')).filter(({ review }) => review)).toHaveLength(1);

  await phone.tap(/^Biscuit/);
  await phone.sees('nothing can be logged or changed for Biscuit');
  await phone.sees('530 kcal a day');
  await expect(phone.button(/Log weight|Edit details/)).toHaveCount(0);
  await phone.tap('Open the chart');
  await expect(phone.entries).toHaveCount(2);
  await phone.page.goto(`/log?petId=${ann.petId}`);
  await phone.sees('This pet is read-only');
});
