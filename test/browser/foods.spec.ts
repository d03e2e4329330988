import { randomUUID } from 'node:crypto';
import { biscuitOnADiet } from '../support/biscuit';
import { expect, test } from './fixtures';

test('a can joins the kibble, one tap logs both, and a second pet needs no typing', async ({
  ann,
  phoneOf,
  server,
  time,
}) => {
  const phone = await phoneOf(ann);
  await phone.page.goto(`/pet/${ann.petId}/plan`);
  await phone.tap('Change or add foods');
  await phone.tap('Add food');
  await phone.type('Food name', 'Stew');
  await phone.type(/^Energy/, 'Calorie content: 77 kcal/2.9 oz can');
  await phone.sees(/77\skcal per can · 94\skcal per 100\sg/);
  await phone.tap('Save');
  await phone.sees('Enter an amount.');
  await phone.choose('1');
  await phone.tap('Save');
  await expect(phone.button(/^Kibble.*Fills the rest/)).toBeVisible();
  await phone.tap('Back');
  await phone.choose('3');
  await expect(phone.page.getByTestId('meal').nth(1)).toHaveText(/LunchKibble41\sgStew⅓\scan/);
  await phone.tap('Go to Today');
  await phone.tap(/^Feed breakfast/);
  const kcals = async () => (await ann.stored('feeds')).map(({ kcal }) => kcal).sort();
  await expect.poll(kcals).toEqual([144, 26]);

  await server.grantPro(ann.user.householdId);
  const petId = randomUUID();
  const withNoFood = biscuitOnADiet(petId, time.now().toISOString()).slice(0, -1);
  for (const intent of withNoFood) await ann.send(intent);
  await phone.tap('Add food to see grams');
  await phone.tap('Use another pet’s food');
  await phone.answer(/^Stew/);
  await phone.choose('A set amount');
  await phone.choose('2');
  await phone.sees(/leave Biscuit 350\skcal short/);
  await phone.tap('Save');
  const stews = async () => (await ann.stored('foods')).filter(({ name }) => name === 'Stew');
  const label = { kcalPer100g: 93.658, serving: { unit: 'can', kcal: 77 } };
  await expect.poll(stews).toMatchObject([label, { ...label, petId }]);
});

test('a new energy corrects what was logged only if the old one was a slip', async ({
  ann,
  phoneOf,
}) => {
  const [{ id: foodId, petId }] = await ann.stored('foods');
  await ann.log({ kind: 'meal', petId, foodId, portion: { amount: 50, unit: 'g' }, kcal: 175 });
  const phone = await phoneOf(ann);
  await phone.page.goto(`/pet/${petId}/foods`);

  for (const [kcalPer100g, isSlip] of [
    [400, true],
    [420, false],
  ]) {
    await phone.tap(/^Kibble/);
    await phone.type(/^Energy/, String(kcalPer100g));
    await phone.tap('Save');
    if (isSlip) await phone.choose(/^It was entered wrongly/);
    await phone.answer('Save');
    await expect.poll(() => ann.stored('foods')).toMatchObject([{ kcalPer100g }]);
    expect(await ann.stored('feeds')).toMatchObject([{ kcal: 200 }]);
  }
});
