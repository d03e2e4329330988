// Where a pet stands, and the alerts, all on the free tier.
import { randomUUID } from 'node:crypto';
import { expect, test as base } from './fixtures';

const test = base.extend({
  /** The owner of Miso, a cat of 5 kg who is on no diet. */
  async kim({ person }, provide) {
    const [kim, petId] = [await person('Kim'), randomUUID()];
    const cat = { species: 'cat', sex: 'female', neutered: true, activity: 'normal' };
    const pet = { id: petId, name: 'Miso', breedId: 'cat-domestic-shorthair', ...cat };
    const food = { id: randomUUID(), petId, name: 'Dry', kind: 'main', kcalPer100g: 380 };
    await kim.send({ type: 'savePet', pet });
    await kim.send({ type: 'saveFood', food });
    await kim.log({ petId, kind: 'weight', kg: 5 });
    await provide({ ...kim, petId });
  },
});

test('a pet goes from too early to tell to on pace, and its chart gains the likely path', async ({
  ann,
  phoneOf,
}) => {
  const phone = await phoneOf(ann, 'Pets');
  await phone.tap(/^Biscuit/);
  await phone.sees(/^Too early to tell.*Weigh next on Tuesday,? 16 March/);

  await ann.weighEvery(7, ann.petId, 19.8, 19.6, 19.4, 19.2);
  await phone.sees(/^On pace. Biscuit is losing 1% a week.*around August 2027/);
  await phone.tap('Open the chart');
  await phone.sees('Planned: 17 Aug 2027');
  await phone.sees('Likely path: August 2027');
});

test('a loss that is too fast is told to everyone, and the owner feeds more in one tap', async ({
  ann,
  sam,
  phoneOf,
}) => {
  await ann.weighEvery(7, ann.petId, 19.4, 18.8, 18.2);
  const [anns, sams] = [await phoneOf(ann), await phoneOf(sam, 'Pets')];
  await sams.sees('Weight loss alert');
  await sams.openTab('Today');
  await sams.sees('Biscuit is losing weight too fast');
  await sams.seesNo('Share the news');
  await expect(sams.button('Feed 10% more')).toHaveCount(0);
  await anns.tap('Feed 10% more');
  await sams.sees('0 of 615 kcal');
  await sams.sees(/If it goes on, or Biscuit seems unwell, see your vet/);
});

test('a loss with no diet calls for the vet on both screens, until it is explained', async ({
  kim,
  phoneOf,
}) => {
  await kim.weighEvery(28, kim.petId, 4.9, 4.8, 4.7, 4.6);
  const phone = await phoneOf(kim);
  await phone.sees('down 8% since 9 Mar, from about 5 kg to 4.6 kg');
  await phone.tap(/Miso/);
  await phone.sees('See your vet about Miso’s weight');
  await phone.tap('My vet knows');
  await phone.answer('Close alert');
  await phone.seesNo('See your vet about Miso’s weight');
});

test('meals that a cat left call for the vet after a day, and missing logs do not', async ({
  kim,
  time,
  phoneOf,
}) => {
  time.passHours(72);
  const phone = await phoneOf(kim);
  async function leaveBreakfast() {
    await phone.tap(/^Feed breakfast/);
    await phone.seesNo('Call your vet today');
    await phone.tap('Left some');
    await phone.choose('None');
  }
  await leaveBreakfast();
  await phone.sees('Miso is off food');

  time.passHours(24.1);
  // Any news tells the phone the server's time.
  await kim.send({ type: 'saveProfile', units: 'lb' });
  await phone.sees(/none has been logged as eaten since/);
  await leaveBreakfast();
  await expect(phone.page.getByRole('alert').first()).toContainText('Call your vet today');
  await phone.tap('Eating again');
  await phone.seesNo(/has not eaten for a day/);
});

test('"Not eating" raises the alert at once, even offline', async ({ kim, phoneOf }) => {
  const phone = await phoneOf(kim);
  await phone.page.context().setOffline(true);
  await phone.tap('Not eating?');
  await phone.tap('A day ago or more');
  await phone.sees(/Miso has not eaten for a day or more/);
  await phone.page.context().setOffline(false);
  await expect
    .poll(async () => (await kim.stored('pets'))[0].notEatingSince)
    .toMatch(/^2027-03-08/);
});

test('regain after the goal is mended from Today, and an overdue weigh-in is asked for', async ({
  ann,
  time,
  phoneOf,
}) => {
  await ann.weighEvery(28, ann.petId, 19.2, 18.4, 17.6, 16.8, 16, 16.5, 16.6, 16.7);
  await ann.send({
    type: 'seeMilestones',
    petId: ann.petId,
    types: ['first5pct', 'halfway', 'idealBand', 'goal'],
  });
  time.passHours(22 * 24);
  const phone = await phoneOf(ann);
  await phone.sees('Biscuit’s weight is creeping up');
  await phone.tap('Feed 10% less');
  await phone.sees('0 of 555 kcal');
  await phone.tap(/^Time to weigh Biscuit/);
  await phone.type('Weight', '16.6');
  await phone.tap('Save');
  await phone.sees('0 of 555 kcal');
  await phone.seesNo('Time to weigh Biscuit');
});
