import { readFile } from 'node:fs/promises';
import { expect, test } from './fixtures';

test.use({ serverOptions: { syncPageSize: 2 } });

test("an export waits out a proxy's 429 on every page, and is whole", async ({ ann, phoneOf }) => {
  await ann.weighEvery(1, ann.petId, 19.9, 19.8, 19.7, 19.6);
  const phone = await phoneOf(ann, 'Settings');
  const refused = new Set();
  await phone.page.route(/\/export\?/, (route) => {
    const url = route.request().url();
    if (refused.has(url)) return route.continue();
    refused.add(url);
    return route.fulfill({ status: 429, headers: { 'Retry-After': '1' }, body: '<h1>429</h1>' });
  });

  await phone.tap(/^Export data/);
  const [file] = await Promise.all([
    phone.page.waitForEvent('download'),
    phone.tap(/^Download/).then(() => phone.sees('The server is busy')),
  ]);
  await phone.seesNo('The server is busy');
  expect(refused.size).toBeGreaterThan(1);
  const kgs = (await readFile(await file.path(), 'utf8')).match(/(?<=,)(20|19\.\d)(?=,)/g);
  expect(kgs).toEqual(['20', '19.9', '19.8', '19.7', '19.6']);
});
