// Files downloaded from Settings, read back from the disk.
import { readFile } from 'node:fs/promises';
import Papa from 'papaparse';
import { expect, test } from './fixtures';

async function download(phone, kind) {
  await phone.choose(new RegExp(`^${kind}`));
  const [file] = await Promise.all([phone.page.waitForEvent('download'), phone.tap(/^Download/)]);
  await phone.sees(file.suggestedFilename());
  return { name: file.suggestedFilename(), text: await readFile(await file.path(), 'utf8') };
}

const rowsOf = ({ text }) => Papa.parse(text, { header: true, skipEmptyLines: true }).data;

test('a member takes out all history after Pro has ended', async ({
  server,
  ann,
  sam,
  person,
  addPet,
  phoneOf,
}) => {
  const { householdId } = ann.user;
  await server.grantPro(householdId);
  const [readOnlyId, archivedId] = [await addPet('Zoë 🐈'), await addPet('=1+1')];
  const note = 'Left some, "again"\nand hid';
  await sam.log({ petId: readOnlyId, at: '2019-07-01T23:30:00Z', kind: 'meal', kcal: 90, note });
  await ann.log({ petId: archivedId, kind: 'treat', kcal: 5 });
  const archived = (await ann.stored('pets')).find(({ id }) => id === archivedId);
  await ann.send({ type: 'savePet', pet: { ...archived, archived: true } });
  const kit = await person('Kit', { units: 'lb' });
  await kit.api.acceptInvite((await ann.api.createInvite()).code);
  await server.endPro(householdId);

  const phone = await phoneOf(kit, 'Settings', { timezoneId: 'America/Denver' });
  await phone.tap(/^Export data/);

  const weights = await download(phone, 'Weights');
  expect(weights.name).toBe('Tuckwell weights 2027-03-09.csv');
  expect(weights.text).toMatch(/^\ufeffPet,Date,Time,UTC offset,Weight \(lb\),Note,Logged by\r\n/);
  expect(rowsOf(weights)).toMatchObject(
    ['Biscuit', 'Zoë 🐈', "'=1+1"].map((Pet) => ({ Pet, 'Weight (lb)': '44.092' })),
  );

  expect(rowsOf(await download(phone, 'Feeding'))).toMatchObject([
    { Pet: 'Zoë 🐈', Date: '2019-07-02', Time: '00:30:00', Note: note, 'Logged by': 'Sam' },
    { Pet: "'=1+1", Type: 'treat', 'Eaten (kcal)': '5' },
  ]);
  expect(rowsOf(await download(phone, 'Body checks'))[0]).toMatchObject({ 'Score (1-9)': '8' });
  expect(rowsOf(await download(phone, 'Plans'))[1]).toMatchObject({ 'Budget (kcal a day)': '560' });

  const everything = await download(phone, 'Everything');
  expect(JSON.parse(everything.text)).toMatchObject({
    format: 'tuckwell-household',
    version: 1,
    household: { proActive: false },
    pets: [
      { foods: [{ name: 'Kibble' }] },
      { feeds: [{ note, userId: sam.user.id }] },
      { pet: { name: '=1+1', archived: true } },
    ],
  });
  expect(everything.text.match(/\w+@example\.com/g)).toEqual([kit.email]);
});

test('a weight logged offline is in the first export after it', async ({ ann, phoneOf }) => {
  const phone = await phoneOf(ann);
  await phone.page.context().setOffline(true);
  await phone.logWeight('19.9');
  await phone.openTab('Settings');
  await phone.tap(/^Export data/);
  await phone.sees('the 1 change waiting on this device will be included');

  await phone.page.context().setOffline(false);
  const rows = rowsOf(await download(phone, 'Weights'));
  expect(rows.map((row) => row['Weight (kg)'])).toEqual(['20', '19.9']);
});
