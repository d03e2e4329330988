import { expect, test } from './fixtures';

test('a change to the plan reaches the household with its reason, and joins its history', async ({
  ann,
  sam,
  server,
  time,
  phoneOf,
}) => {
  await server.grantPro(ann.user.householdId);
  time.passHours(7 * 24);
  const sams = await phoneOf(sam);
  await ann.log({ petId: ann.petId, kind: 'weight', kg: 19.4 });
  await sams.sees('Biscuit is losing 3% a week; the aim is 1%. 144 g → 152 g');
  await expect(sams.button(/^Feed breakfast · 76/)).toBeVisible();
  await sams.page.goto(`/pet/${ann.petId}/plan`);
  await expect(sams.page.getByTestId('version')).toHaveText([
    /Version 3.*losing 3%/,
    /Version 2.*A body check set a goal of 16/,
    /Version 1.*An estimate/,
  ]);
});

test('each person sees a celebration once, on any device, and it leads to the card', async ({
  ann,
  sam,
  time,
  phoneOf,
}) => {
  time.passHours(28 * 24);
  const [anns, sams] = [await phoneOf(ann), await phoneOf(sam)];
  await sams.logWeight('19');
  await sams.sees('Biscuit has gone from 20 kg to 19 kg.');
  await sams.tap('Share the news');
  await expect(sams.page).toHaveURL(`/pet/${ann.petId}/card`);
  await anns.tap('Not now');
  await expect.poll(async () => (await ann.stored('milestones'))[0].seenBy).toHaveLength(2);

  const annsOther = await phoneOf(ann, 'Pets');
  await annsOther.tap(/^Biscuit/);
  await annsOther.sees(/^First 5%6 Apr 2027$/);
  await expect(annsOther.page.getByRole('dialog')).toHaveCount(0);
});

test('when Pro runs out, extra pets are read-only, adjustment stops and data is kept', async ({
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
