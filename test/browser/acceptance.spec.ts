// The twelve acceptance checks, against the production build.
import { expect, test } from './builtFixtures';
import { printedPages } from './paper';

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

test.describe('after four weeks', () => {
  test.use({ daysAgo: 28 });

  test('10: a free card has a watermark, and a Pro card has none', async ({
    ann,
    phoneOf,
    server,
  }) => {
    await ann.weighEvery(14, ann.petId, 19.6, 19.2);
    const phone = await phoneOf(ann);
    await phone.page.goto(`/pet/${ann.petId}/card`);
    await phone.sees('Made with Tuckwell');
    await server.grantPro(ann.user.householdId);
    await phone.seesNo('Made with Tuckwell');
    const [file] = await Promise.all([phone.page.waitForEvent('download'), phone.tap('Share')]);
    expect(file.suggestedFilename()).toMatch(/^Biscuit Tuckwell .*\.png$/);
  });

  test('11: a report for 3 months lists weights, scores and plan versions', async ({
    ann,
    phoneOf,
    server,
  }) => {
    await ann.weighEvery(14, ann.petId, 19.6, 19.2);
    await server.grantPro(ann.user.householdId);
    const phone = await phoneOf(ann, 'Pets');
    await phone.tap(/^Biscuit/);
    await phone.tap(/^Vet report/);
    await phone.sees(/^19.2\skg$/);
    const report = (await printedPages(phone)).join(' ');
    for (const text of [
      '19.6 kg −0.4 kg',
      '19.2 kg −0.4 kg',
      '8 of 9 · Over ideal',
      '2 560 kcal',
    ]) {
      expect(report).toContain(text);
    }
  });

  test('12: when Pro ends, extra pets are read-only, adjustment stops and data is kept', async ({
    ann,
    addPet,
    phoneOf,
    server,
  }) => {
    await server.grantPro(ann.user.householdId);
    const rex = await addPet('Rex');
    await ann.weighEvery(28, rex, 20);
    const steps = async () => (await ann.stored('plans')).filter(({ review }) => review);
    expect(await steps()).toMatchObject([{ petId: rex, dailyKcal: 530 }]);

    const phone = await phoneOf(ann);
    await server.endPro(ann.user.householdId);
    await phone.tap('Choose a pet');
    await phone.answer(/^Biscuit/);
    await phone.logWeight('20');
    await expect.poll(() => ann.stored('weights')).toHaveLength(4);
    expect(await steps()).toHaveLength(1);

    await phone.tap(/^Rex/);
    await phone.sees('nothing can be logged or changed for Rex');
    await phone.sees('530 kcal a day');
    await phone.tap('Open the chart');
    await expect(phone.entries).toHaveCount(2);
  });
});
