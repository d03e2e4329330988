import { randomUUID } from 'node:crypto';
import { expect, test } from './fixtures';
import { printedPages } from './paper';

const treat = (name, kcal) => ({ name, kind: 'treat', serving: { unit: 'piece', kcal } });
const EXTRAS = [
  treat('<b>Rex</b>', 15),
  treat('Pig ear', 200),
  { name: 'Cheddar', kind: 'treat', kcalPer100g: 410 },
  { name: '=1+1', kind: 'supplement', kcalPer100g: 880 },
];
const DRY_AND_WET = [
  { name: 'Indoor weight management, chicken and rice', kcalPer100g: 350 },
  { name: 'Tuna', serving: { unit: 'can', kcal: 80 }, fixedPerDay: { amount: 0.5, unit: 'can' } },
];

async function saveFoods({ send }, petId, foods) {
  for (const food of foods) {
    await send({ type: 'saveFood', food: { id: randomUUID(), petId, kind: 'main', ...food } });
  }
}

test('a member of a free household prints the feeding sheet, offline too', async ({
  ann,
  sam,
  phoneOf,
}) => {
  await saveFoods(ann, ann.petId, EXTRAS);
  const phone = await phoneOf(sam);
  await phone.page.goto('/feeding-sheet');
  await phone.sees('Biscuit');
  await phone.page.context().setOffline(true);

  const [sheet, ...more] = await printedPages(phone);
  expect(more).toEqual([]);
  for (const text of [
    'FEEDING SHEET 9 Mar 2027 Biscuit',
    'BREAKFAST DINNER Kibble 72 g 72 g',
    'up to 3 pieces of <b>Rex</b>, or 13 g of Cheddar. Too rich to fit: Pig ear.',
    'SUPPLEMENTS =1+1',
  ]) {
    expect(sheet).toContain(text);
  }
});

test('five pets fit one page, and with more no pet is split', async ({ ann, phoneOf, server }) => {
  await server.grantPro(ann.user.householdId);
  const [biscuit] = await ann.stored('pets');
  await ann.send({ type: 'savePet', pet: { ...biscuit, archived: true } });
  const phone = await phoneOf(ann, 'Pets');

  async function addCats(...names) {
    for (const name of names) {
      const petId = randomUUID();
      await ann.send({
        type: 'savePet',
        pet: { ...biscuit, id: petId, name, species: 'cat', mealsPerDay: 4 },
      });
      await ann.log({ petId, kind: 'weight', kg: 4 });
      await saveFoods(ann, petId, [...DRY_AND_WET, ...EXTRAS]);
    }
    await expect(phone.text('=1+1')).toHaveCount((await ann.stored('pets')).length - 1);
  }

  await phone.page.goto('/feeding-sheet');
  await addCats('Cat A', 'Cat B', 'Cat C', 'Cat D', 'Cat E');
  for (const paper of ['A4', 'Letter']) {
    const [sheet, ...more] = await printedPages(phone, paper);
    expect(more).toEqual([]);
    expect(sheet.match(/Tuna ¼ can None ¼ can None/g)).toHaveLength(5);
    expect(sheet).not.toContain('Biscuit');
  }

  await addCats('Cat F', 'Cat G');
  const pages = await printedPages(phone, 'Letter');
  expect(pages).toHaveLength(2);
  expect(pages.flatMap((page) => page.match(/Cat [A-G] .*? SUPPLEMENTS/g))).toHaveLength(7);
});
