// Importing weights, through the browser's own file picker and by pasting.
import { writeFile } from 'node:fs/promises';
import { expect, test } from './fixtures';

const SHEET = [
  'Biscuits Gewicht;;',
  ';;',
  'Datum;Gewicht (kg);Notiz',
  '13.10.2026;21,4;Tierärztin',
  '27.10.2026;21,1;',
  '10.11.2026;209;',
  '24.11.2026;20,65;=1+1',
].join('\r\n');

async function choose(phone, file) {
  const [picker] = await Promise.all([
    phone.page.waitForEvent('filechooser'),
    phone.tap('Choose a file'),
  ]);
  await picker.setFiles(file);
}

test('a file is reviewed, imported once however often it is chosen, and undone later', async ({
  ann,
  phoneOf,
}, testInfo) => {
  const path = testInfo.outputPath('Gewicht.csv');
  await writeFile(path, SHEET);
  const phone = await phoneOf(ann);
  const open = () => phone.page.goto(`/import-weights?petId=${ann.petId}`);
  const imported = async () => (await ann.stored('weights')).filter(({ importId }) => importId);
  const plans = await ann.stored('plans');

  await open();
  await choose(phone, path);
  await expect(phone.hero).toHaveText(/^3\s+weights$/);
  await expect(phone.page.getByRole('img', { name: /21\.4/ })).toBeVisible();
  await phone.tap(/^Not within 0.3–120\skg/);
  await phone.sees('10.11.2026 · 209');
  await phone.answer('Close');
  await phone.sees('Line 6');
  expect(await imported()).toEqual([]);

  await phone.tap('Import 3 weights');
  await phone.sees('3 weights imported');
  await expect.poll(imported).toMatchObject([
    { at: '2026-10-13T11:00:00.000Z', kg: 21.4, note: 'Tierärztin' },
    { at: '2026-10-27T12:00:00.000Z', kg: 21.1, note: null },
    { at: '2026-11-24T12:00:00.000Z', kg: 20.65, note: '=1+1' },
  ]);
  expect(await ann.stored('plans')).toEqual(plans);
  await phone.tap('See the chart');
  await phone.sees(/20.65\skg/);

  await open();
  await choose(phone, path);
  await phone.sees('Nothing new here');
  await phone.tap('Start over');
  await phone.sees('3 weights · Biscuit');
  await phone.tap('Undo');
  await phone.answer('Undo import');
  await expect.poll(imported).toEqual([]);

  await choose(phone, path);
  await phone.tap('Import 3 weights');
  await expect.poll(imported).toHaveLength(3);
});

test('a member pastes rows offline, and is asked what they cannot tell', async ({
  ann,
  sam,
  phoneOf,
}) => {
  const phone = await phoneOf(sam);
  await phone.page.goto('/import-weights');
  await phone.tap('Paste rows');
  await phone.page.context().setOffline(true);
  await phone.page.getByRole('textbox', { name: 'Rows' }).fill('03/04/2026\t46\n03/11/2026\t45.5');
  await phone.tap('Continue');
  await phone.sees('Which day is 03/04/2026?');
  await phone.choose('Month first 4 Mar 2026');
  await phone.sees('Which unit is 45.5 in?');
  await phone.choose(/^Pounds/);
  await phone.tap('Import 2 weights');
  await phone.sees('Saved on this device.');

  await phone.page.context().setOffline(false);
  await expect
    .poll(async () => (await ann.stored('weights')).slice(1), { timeout: 40_000 })
    .toMatchObject([
      { at: '2026-03-04T12:00:00.000Z', kg: 20.865, userId: sam.user.id },
      { at: '2026-03-11T12:00:00.000Z', kg: 20.638 },
    ]);
});

test('a file that is too large, or not text, is refused with the reason', async ({
  ann,
  phoneOf,
}) => {
  const phone = await phoneOf(ann);
  await phone.page.goto('/import-weights');
  const csv = (buffer) => ({ name: 'weights.csv', mimeType: 'text/csv', buffer });
  await choose(phone, csv(Buffer.alloc(5 * 1024 * 1024 + 1, 'é')));
  await phone.sees('It is over 5 MB.');
  await choose(phone, csv(Buffer.from('2026-10-13,21\n'.repeat(50_001))));
  await phone.sees('It has over 50,000 rows.');
  await choose(phone, csv(Buffer.from(`\ufeff${SHEET}`, 'utf16le')));
  await phone.sees('Save it again as CSV UTF-8');
});
