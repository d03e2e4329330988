// Pets that must not get an adult's diet.
import { expect, test } from './fixtures';

test("a diabetic cat gets no plan, and is fed by the vet's figure", async ({ person, phoneOf }) => {
  const kim = await person('Kim');
  const phone = await phoneOf(kim, 'Pets');
  await phone.tap('Add pet');
  await phone.fillPet({
    species: 'Cat',
    name: 'Miso',
    search: 'siamese',
    breed: 'Siamese',
    weight: '6',
  });
  await phone.page.getByRole('checkbox', { name: 'Diabetic' }).click();
  await phone.tap('Save and continue');
  await phone.sees('Ask your vet what to feed');
  await expect(phone.hero).toHaveText(/^–/);

  await phone.tap('Enter vet’s figure');
  await phone.type('Kcal a day', '60');
  await phone.tap('Save');
  await phone.sees('must be from 162 to 1,100 kcal');
  await phone.type('Kcal a day', '232 kcal');
  await phone.tap('Save');
  await expect(phone.hero).toHaveText(/^232/);
  await phone.tap('Back');
  await phone.openTab('Today');
  await phone.logWeight('5.8');
  await phone.sees('0 of 232 kcal');
  await expect.poll(() => kim.stored('weights')).toHaveLength(2);
  expect(await kim.stored('plans')).toMatchObject([{ status: 'paused' }, { dailyKcal: 232 }]);

  await phone.page.goto('/feeding-sheet');
  await phone.sees('Diabetic. The amounts are by the vet’s figure.');
});

test('an illness pauses the diet for everyone, logging goes on, and the owner resumes it', async ({
  ann,
  sam,
  time,
  phoneOf,
}) => {
  const [anns, sams] = [await phoneOf(ann, 'Pets'), await phoneOf(sam)];
  await anns.tap(/^Biscuit/);
  await anns.tap(/^Health/);
  const isIll = anns.page.getByRole('switch', { name: 'Another illness' });
  await isIll.click();
  await sams.sees('Plan paused, so no budget');
  await expect(sams.button(/^Feed/)).toHaveCount(0);

  await sams.tap('Log');
  await sams.type('Amount', '100');
  await sams.tap('Save');
  await expect.poll(() => ann.stored('feeds')).toHaveLength(1);
  time.passHours(9);
  await ann.log({ petId: ann.petId, kind: 'treat', kcal: 5 });
  await sams.sees('355 kcal');
  await sams.tap(/^Same meal again · 100/);
  await sams.sees('705 kcal');
  await sams.seesNo(/over budget/);

  await isIll.click();
  await anns.tap('Resume the plan');
  await sams.sees('705 of 560 kcal');
});

test('a plan is paused and resumed from its page, and its history says so', async ({
  ann,
  phoneOf,
}) => {
  const phone = await phoneOf(ann);
  await phone.page.goto(`/pet/${ann.petId}/plan`);
  await phone.tap(/^Pause the plan/);
  await phone.answer('Pause the plan');
  await phone.tap('Resume the plan');
  await expect(phone.hero).toHaveText(/^144/);
  await expect(phone.page.getByTestId('version')).toHaveText([
    /560.*resumed/,
    /–.*paused/,
    /body check/,
  ]);
});
