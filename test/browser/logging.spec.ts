import { expect, test } from './fixtures';

test('a meal takes one tap and can be undone, and a second so soon asks first', async ({
  ann,
  phoneOf,
}) => {
  const phone = await phoneOf(ann);
  await phone.tap('Feed breakfast · 72 g');
  await phone.sees('252 of 560 kcal');
  await phone.tap('Undo');
  await phone.tap('Feed breakfast · 72 g');
  await phone.tap('Feed dinner · 72 g');
  await phone.sees('Biscuit has already eaten');
  await phone.answer('Cancel');
  await expect.poll(() => ann.stored('feeds')).toMatchObject([{ kcal: 252, mealNumber: 1 }]);
});

test('Save tapped three times makes one entry', async ({ ann, phoneOf }) => {
  const phone = await phoneOf(ann);
  await phone.tap('Log');
  await phone.button('Save').evaluate(async (save) => {
    for (let taps = 0; taps < 3; taps++)
      await new Promise((next) => setTimeout(next, 0, save.click()));
  });
  await phone.sees('252 of 560 kcal');
  await expect.poll(() => ann.stored('feeds')).toHaveLength(1);
});

test('a bad weight gets a message at the field and keeps the form', async ({ ann, phoneOf }) => {
  const phone = await phoneOf(ann);
  await phone.tap('Log');
  await phone.choose('Weight');
  await phone.type('Note', 'After the walk');
  for (const [typed, message] of [
    ['', 'Enter a weight.'],
    ...['abc', '-3', '1e9', '4.5.1'].map((text) => [text, 'Enter a weight as a number']),
    ['19650', 'Was it in grams?'],
  ]) {
    await phone.type('Weight', typed);
    await phone.tap('Save');
    await phone.sees(message);
  }
  expect(await ann.stored('weights')).toHaveLength(1);
  await phone.tap('Use · 19.65 kg');
  await phone.tap('Save');
  await expect
    .poll(() => ann.stored('weights'))
    .toMatchObject([{ kg: 20 }, { kg: 19.65, note: 'After the walk' }]);
});

test('a weight whose time is edited in pounds keeps its kilograms, and pounds come back as typed', async ({
  ann,
  sam,
  phoneOf,
}) => {
  await sam.log({ petId: ann.petId, kind: 'weight', kg: 5.1 });
  await sam.send({ type: 'saveProfile', units: 'lb' });
  const phone = await phoneOf(sam);
  await phone.tap(/11.24\slb/);
  await phone.type('Time', '06:15');
  await phone.tap('Save');
  await expect
    .poll(async () => (await ann.stored('weights')).at(-1))
    .toMatchObject({ kg: 5.1, at: '2027-03-09T06:15:00.000Z' });

  await phone.tap(/11.24\slb/);
  await phone.type('Weight', '11.3');
  await phone.tap('Save');
  await phone.answer('Yes, save it');
  await phone.tap(/11.3\slb/);
  await expect(phone.field('Weight')).toHaveValue('11.3');
});

test('an entry keeps its kcal when its food is changed, edited again or deleted', async ({
  ann,
  phoneOf,
}) => {
  const phone = await phoneOf(ann);
  await phone.tap('Log');
  await phone.type('Amount', '50');
  await phone.tap('Save');
  const [food] = await ann.stored('foods');
  await ann.send({ type: 'saveFood', food: { ...food, kcalPer100g: 400 } });
  await expect(phone.button('Feed dinner · 63 g')).toBeVisible();

  await phone.tap(/Kibble 50/);
  await phone.type('Note', 'Ate it all');
  await phone.tap('Save');
  await expect(phone.entries.first()).toHaveText(/Ate it all175\skcal/);

  await phone.page.goto(`/pet/${ann.petId}/food?foodId=${food.id}`);
  await phone.tap('Delete food');
  await phone.answer('Delete');
  await phone.sees('No food yet');
  await phone.page.goto('/today');
  await expect(phone.entries.first()).toHaveText(/Kibble.*175\skcal/);
});

test('a swipe deletes an entry, and Undo brings it back', async ({ ann, phoneOf }) => {
  await ann.log({ petId: ann.petId, kind: 'treat', kcal: 40 });
  const phone = await phoneOf(ann);
  const { x, y, width } = await phone.entries.first().boundingBox();
  await phone.page.mouse.move(x + width - 20, y + 20);
  await phone.page.mouse.down();
  await phone.page.mouse.move(x + 100, y + 20, { steps: 12 });
  await phone.page.mouse.up();
  await phone.tap('Delete');
  await phone.sees(/^0 of 560/);
  await phone.tap('Undo');
  await phone.sees('40 of 560 kcal');
});

test("the chart's figure follows the finger", async ({ ann, phoneOf, time }) => {
  for (const kg of [19.7, 19.4]) {
    time.passHours(7 * 24);
    await ann.log({ petId: ann.petId, kind: 'weight', kg });
  }
  const phone = await phoneOf(ann);
  await phone.tap(/Biscuit/);
  await phone.tap('Open the chart');
  await phone.sees('Biscuit’s weight');
  await expect(phone.hero).toHaveText('19.4 kg');
  const { x, y, width } = await phone.page
    .getByRole('img', { name: 'Chart of 3 weights' })
    .boundingBox();
  await phone.page.mouse.move(x + 45, y + 80);
  await phone.page.mouse.down();
  await expect(phone.hero).toHaveText('20 kg');
  await phone.page.mouse.move(x + width / 2, y + 80, { steps: 8 });
  await expect(phone.hero).toHaveText('19.7 kg');
});

test('a pet can be archived, brought back, and deleted after a question', async ({
  ann,
  phoneOf,
}) => {
  const phone = await phoneOf(ann, 'Pets');
  await phone.tap(/^Biscuit/);
  await phone.tap(/^Archive/);
  await phone.sees('No pets at home');
  await phone.tap(/^Biscuit/);
  await phone.tap('Bring back');
  await phone.tap('Delete pet');
  await phone.answer('Delete');
  await phone.sees('Add your first pet');
  await expect.poll(() => ann.stored('weights')).toEqual([]);
});

test('a slip of 720 for 72 asks first, and a look at another kind keeps what was typed', async ({
  ann,
  phoneOf,
}) => {
  const phone = await phoneOf(ann);
  await phone.tap('Log');
  await phone.type('Amount', '720');
  await phone.choose('Treat');
  await phone.choose('Meal');
  await phone.tap('Save');
  await phone.sees('Is 2,520 kcal right?');
});

test("the browser's Back asks before it drops a half-filled form", async ({ ann, phoneOf }) => {
  const phone = await phoneOf(ann);
  const back = () => phone.page.evaluate(() => history.back());
  await phone.tap('Log');
  await phone.type('Note', 'Half typed');
  await back();
  await phone.answer('Keep editing');
  await expect(phone.field('Note')).toHaveValue('Half typed');
  await back();
  await phone.answer('Discard');
  await phone.sees(/^0 of 560/);
  await expect(phone.page).toHaveURL('/today');
});

test('editing a pet logs no weight unless it is changed, and then corrects one just entered', async ({
  ann,
  sam,
  phoneOf,
}) => {
  const phone = await phoneOf(ann);
  await phone.tap(/Biscuit/);
  await phone.tap('Edit details');
  await sam.log({ petId: ann.petId, kind: 'weight', kg: 19.2 });
  await phone.type('Name', 'Bix');
  await phone.tap('Save');
  await expect(phone.hero).toHaveText('19.2 kg');
  await phone.tap('Edit details');
  await phone.type('Current weight', '19.8');
  await phone.tap('Save');
  await expect.poll(() => ann.stored('weights')).toMatchObject([{ kg: 20 }, { kg: 19.8 }]);
});

test("deleting the plan's food goes back to the one before", async ({ ann, phoneOf }) => {
  const phone = await phoneOf(ann);
  await phone.page.goto(`/pet/${ann.petId}/food`);
  await phone.type('Food name', 'Wet');
  await phone.type(/^Energy/, '90');
  await phone.choose('In place of Kibble');
  await phone.tap('Save');
  await phone.tap(/^Wet.*In the plan/);
  await phone.tap('Delete food');
  await phone.answer('Delete');
  await expect(phone.button(/^Kibble.*In the plan/)).toBeVisible();
});
