import { expect, test } from './fixtures';
import { phoneOn } from './phone';

test('an invite link works for someone with no account, through the mailed link in a new tab', async ({
  ann,
  phoneOf,
  newPhone,
  server,
}) => {
  const anns = await phoneOf(ann, 'Household', {
    permissions: ['clipboard-read', 'clipboard-write'],
  });
  await anns.tap('Invite someone');
  await anns.tap('Copy invite');
  await anns.sees('Copied');
  const [link] = /http\S+/.exec(await anns.page.evaluate(() => navigator.clipboard.readText()));
  await anns.answer('Close');
  await anns.sees('Pending invites');

  const firstTab = await newPhone();
  await firstTab.page.goto(link);
  await firstTab.sees('You have been invited');
  await firstTab.askForMail('kit@example.com');
  const mailed = server.smtp.lastMailTo('kit@example.com').link;
  const scanner = await newPhone();
  await scanner.page.goto(mailed);
  await scanner.sees('One tap to go');

  const kits = phoneOn(await firstTab.page.context().newPage());
  await kits.page.goto(mailed);
  await kits.tap('Sign in');
  await kits.giveName('Kit');
  await kits.tap('Join');
  await kits.sees('Biscuit');
  await anns.sees('Kit');
  await anns.seesNo('Pending invites');
});

test('a revoked code is refused, and a good one works however it is typed', async ({
  ann,
  person,
  phoneOf,
}) => {
  const revoked = await ann.api.createInvite();
  const anns = await phoneOf(ann, 'Household');
  await anns.tap('Revoke');
  await anns.seesNo('Pending invites');
  const { code } = await ann.api.createInvite();

  const kits = await phoneOf(await person('Kit'), 'Household');
  await kits.tap('Join with a code');
  await kits.type('Invite code', revoked.code);
  await kits.tap('Join');
  await kits.sees('That code does not work');
  await kits.type('Invite code', ` ${code.slice(0, 4)} - ${code.slice(4)}`.toLowerCase());
  await kits.tap('Join');
  await kits.sees('Biscuit');
});

test('someone with pets of their own is told why they cannot join', async ({ ann, phoneOf }) => {
  const phone = await phoneOf(ann, 'Household');
  await phone.tap('Join with a code');
  await phone.sees('Your own household has pets');
});

test('a member sees who fed last and who went over, and changes only their own entries', async ({
  ann,
  sam,
  phoneOf,
}) => {
  const phone = await phoneOf(sam);
  await ann.log({ petId: ann.petId, kind: 'meal', kcal: 500, foodName: 'Kibble' });
  await phone.sees(/Last fed: 8:0\d · Ann/);
  await sam.log({ petId: ann.petId, kind: 'treat', kcal: 100 });
  await expect(phone.page.getByRole('alert')).toHaveText(
    /40\skcal over budgetAnn: Kibble500\skcalYou: Treat100\skcal/,
  );
  await expect(phone.button(/Treat You/)).toHaveCount(1);
  await expect(phone.button(/Kibble Ann/)).toHaveCount(0);

  await phone.tap(/Biscuit/);
  await phone.tap(/^Plan/);
  await expect(phone.hero).toHaveText('144 g a day');
  await expect(phone.page.getByRole('radio')).toHaveCount(0);
  await phone.page.goto(`/pet/${ann.petId}/edit`);
  await phone.sees('This is for the owner');
});

test("a removed member's device drops the household at once", async ({ ann, sam, phoneOf }) => {
  const [anns, sams] = [await phoneOf(ann, 'Household'), await phoneOf(sam)];
  const onDisk = () => sams.page.evaluate(() => JSON.stringify(localStorage));
  await expect.poll(onDisk).toContain('Biscuit');
  await sams.tap(/Biscuit/);
  await anns.tap('Remove Sam');
  await anns.answer('Remove');
  await sams.sees('You are no longer in that household');
  await sams.sees('Add your first pet');
  await expect.poll(onDisk).not.toContain('Biscuit');
});

test('a member can leave', async ({ ann, sam, phoneOf }) => {
  const phone = await phoneOf(sam, 'Settings');
  await phone.tap('Leave household');
  await phone.answer('Leave');
  await phone.sees('Add your first pet');
  expect((await ann.api.pull({ wait: 0 })).household.members).toHaveLength(1);
});

test("a deleted member's entries stay, and a deleted owner takes the household", async ({
  ann,
  sam,
  phoneOf,
  server,
}) => {
  await sam.log({ petId: ann.petId, kind: 'treat', kcal: 30 });
  const [anns, sams] = [await phoneOf(ann), await phoneOf(sam, 'Settings')];
  await sams.tap('Delete account');
  await sams.answer('Delete account');
  await expect(sams.field('E-mail')).toBeVisible();
  await expect(anns.entries.first()).toHaveText(/Former member30\skcal/);

  await anns.openTab('Settings');
  await anns.tap('Delete account');
  await anns.sees('every weight, meal, score and plan for Biscuit');
  await anns.answer('Delete account');
  await expect(anns.field('E-mail')).toBeVisible();
  expect((await server.pool.query('select id from users union select id from pets')).rows).toEqual(
    [],
  );
});

test('a meal logged while someone else fed the pet asks first, and is then flagged', async ({
  ann,
  sam,
  phoneOf,
}) => {
  const [anns, sams] = [await phoneOf(ann), await phoneOf(sam)];
  await anns.tap(/^Feed breakfast/);
  await sams.sees('252 of 560 kcal');
  await sams.tap('Log');
  await sams.tap('Save');
  await sams.sees(/Ann logged a meal at 8:0\d/);
  await sams.answer('Log another meal');
  await anns.sees('Fed twice?');

  await anns.tap(/Kibble.*Sam/);
  await anns.tap('Delete entry');
  await anns.answer('Delete');
  await sams.sees('252 of 560 kcal');
  await sams.seesNo('Fed twice?');
});

test('a second supper that syncs the next morning is pointed out on Today', async ({
  ann,
  sam,
  time,
  phoneOf,
}) => {
  const meal = { petId: ann.petId, kind: 'meal', kcal: 252 };
  await ann.log({ ...meal, mealNumber: 1 });
  time.passHours(10);
  const supper = { ...meal, mealNumber: 2, at: time.now().toISOString() };
  await ann.log(supper);
  time.passHours(14);
  const phone = await phoneOf(ann);
  await phone.sees('0 of 560 kcal');
  await phone.seesNo(/fed twice/i);

  await sam.log(supper);
  await phone.tap(/^Was Biscuit fed twice yesterday\?.*196\skcal over/);
  await phone.tap('Remove mine');
  await phone.sees('504 of 560 kcal');
  await phone.tap('Next day');
  await phone.seesNo(/fed twice/i);
});
