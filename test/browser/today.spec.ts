import { randomUUID } from 'node:crypto';
import { expect, test } from './fixtures';

/** Counts the presses that the page itself receives while `act` runs. */
async function tapsIn({ page }, act) {
  await page.evaluate(() => {
    window.taps = 0;
    window.onpointerdown = () => void (window.taps += 1);
  });
  await act();
  return page.evaluate(() => window.taps);
}

const feedsOn = ({ entries }) => entries.filter({ hasText: 'kcal' });

const saveFood = ({ send, petId }, food) =>
  send({ type: 'saveFood', food: { id: randomUUID(), petId, ...food } });

const CHEW = { name: 'Chew', kind: 'treat', serving: { unit: 'piece', kcal: 20 } };
const STEW = {
  name: 'Stew',
  kind: 'main',
  serving: { unit: 'can', kcal: 140 },
  fixedPerDay: { amount: 1, unit: 'can' },
};

test('from Today, a meal takes one tap, a saved treat two and a bare kcal figure three', async ({
  ann,
  phoneOf,
}) => {
  await saveFood(ann, CHEW);
  const phone = await phoneOf(ann);
  expect(await tapsIn(phone, () => phone.tap(/^Feed breakfast · 72/))).toBe(1);
  await phone.sees('The meals to come leave room for 16 g of Kibble, or 2 pieces of Chew.');

  const treat = async () => {
    await phone.tap('Treat');
    await phone.answer(/^Chew/);
  };
  expect(await tapsIn(phone, treat)).toBe(2);
  await phone.sees('272 of 560 kcal');

  const bareKcal = async () => {
    await phone.tap('Treat');
    await phone.answer(/^Just kcal/);
    await expect(phone.field('Amount')).toBeFocused();
    await phone.page.keyboard.type('45');
    await phone.tap('Save');
  };
  expect(await tapsIn(phone, bareKcal)).toBe(3);
  await phone.sees('317 of 560 kcal');
  await phone.sees('Treats are 9 kcal past their 10% of the day.');
});

test('one tap logs wet and dry, and what was left corrects them together or apart', async ({
  ann,
  phoneOf,
}) => {
  await saveFood(ann, STEW);
  const phone = await phoneOf(ann);
  await phone.tap(/^Feed breakfast · 52\sg \+ ½\scan/);
  await phone.tap('Left some');
  await phone.page.getByLabel('The whole meal').getByRole('radio', { name: 'None' }).click();
  await expect(feedsOn(phone)).toHaveText([/Not eaten/, /Not eaten/]);

  await phone.tap('Left some');
  await phone.page
    .getByRole('radiogroup', { name: 'Stew' })
    .getByRole('radio', { name: 'All' })
    .click();
  await phone.answer('Done');
  await phone.sees(/^70 of 560/);

  await phone.tap(/Kibble.*Not eaten/);
  await phone.choose('½');
  await phone.tap('Save');
  await expect
    .poll(async () => (await ann.stored('feeds')).find(({ foodName }) => foodName === 'Kibble'))
    .toMatchObject({ portion: { amount: 52 }, kcal: 91, uneatenKcal: 91, mealNumber: 1 });
});

test('one tap feeds every pet that is due, and one Undo takes it all back', async ({
  ann,
  addPet,
  server,
  phoneOf,
}) => {
  await server.grantPro(ann.user.householdId);
  for (const name of ['Rex', 'Pip']) await addPet(name);
  const phone = await phoneOf(ann);
  await phone.tap('Feed all');
  await expect(feedsOn(phone)).toHaveCount(3);
  await phone.tap('Undo');
  await ann.log({ petId: ann.petId, kind: 'meal', kcal: 250 });
  await phone.tap('Feed 2 due · Rex, Pip');
  await expect(feedsOn(phone)).toHaveText([/Rex|Pip/, /Rex|Pip/, /Biscuit/]);
});

test('a breakfast logged by two people offline is kept twice, flagged, and mended in a tap', async ({
  ann,
  sam,
  phoneOf,
}) => {
  await saveFood(ann, STEW);
  const [anns, sams] = [await phoneOf(ann), await phoneOf(sam)];
  await sams.page.context().setOffline(true);
  for (const phone of [sams, anns]) await phone.tap(/^Feed breakfast/);
  await sams.page.context().setOffline(false);
  await anns.sees('Fed twice?');
  await expect(feedsOn(anns)).toHaveCount(4);
  await sams.tap('Remove mine');
  await expect(feedsOn(anns)).toHaveText([/You/, /You/]);
  await anns.seesNo('Fed twice?');
});

test('a pet is weighed in the arms, in pounds and ounces, and only the difference is kept', async ({
  ann,
  phoneOf,
}) => {
  await ann.send({ type: 'saveProfile', units: 'lb' });
  const phone = await phoneOf(ann);
  await phone.tap('Log');
  await phone.choose('Weight');
  await phone.tap('Hold and subtract');
  await phone.type('You and your pet', '150');
  await phone.type('You alone', '193');
  await phone.answer('Subtract');
  await phone.sees('Check that they are not swapped');
  await phone.type('You and your pet', '193');
  await phone.type('You and your pet, ounces', '8');
  await phone.type('You alone', '150');
  await phone.answer(/^Use · 43.5\slb/);
  await phone.tap('Save');
  await expect
    .poll(async () => (await ann.stored('weights')).at(-1))
    .toMatchObject({ kg: 19.731, note: null });
});

test('a meal that nobody logged is not offered as food left, and takes one tap to catch up', async ({
  ann,
  time,
  phoneOf,
}) => {
  await saveFood(ann, STEW);
  time.passHours(34);
  const phone = await phoneOf(ann);
  await phone.tap(/^Feed dinner/);
  await phone.sees('Breakfast not logged');
  await phone.seesNo(/Left today|leave room/);
  await phone.tap('It was given');
  await phone.sees('Left today: 16 g of Kibble.');

  await phone.tap('Previous day');
  await phone.tap('It was given');
  await phone.sees('Dinner not logged');
  await expect(feedsOn(phone)).toHaveText([/^8:00/, /^8:00/]);
});
