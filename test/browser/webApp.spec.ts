// The built web app as something to keep on a home screen.
import { appendFile, readdir, readFile, rename, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { writeServiceWorker } from '../../release/serviceWorker';
import { expect, test } from './builtFixtures';

const untilKept = ({ page }) => page.waitForFunction(() => navigator.serviceWorker.controller);

/** Makes the release's web app another version, whose main script has a new name and a mark. */
async function changeVersion(release) {
  const web = join(release, 'web');
  const page = await readFile(join(web, 'index.html'), 'utf8');
  const script = [...page.matchAll(/<script src="([^"]+)"/g)].at(-1)[1];
  const renamed = script.replace(/\w+\.js$/, 'next.js');
  await rename(join(web, script), join(web, renamed));
  await appendFile(join(web, renamed), '\n;window.isNextVersion = true;');
  await writeFile(join(web, 'index.html'), page.replaceAll(script, renamed));
  for (const name of await readdir(web)) if (/\.(br|gz)$/.test(name)) await rm(join(web, name));
  await writeServiceWorker(web);
}

test('Chromium finds nothing against installing it', async ({
  playwright,
  launchOptions,
  server,
}) => {
  // A private window, as the other tests have, installs nothing.
  const browser = await playwright.chromium.launchPersistentContext('', launchOptions);
  const page = await browser.newPage();
  await page.goto(server.url);
  const devTools = await browser.newCDPSession(page);
  const { installabilityErrors } = await devTools.send('Page.getInstallabilityErrors');
  const { errors, data } = await devTools.send('Page.getAppManifest');
  await browser.close();

  expect([...installabilityErrors, ...errors]).toEqual([]);
  for (const { src } of JSON.parse(data).icons) {
    expect((await fetch(server.url + src)).headers.get('content-type')).toBe('image/png');
  }
});

test('opens with no server, on screens never seen before, and sends what was logged', async ({
  ann,
  phoneOf,
  server,
}) => {
  const phone = await phoneOf(ann);
  await untilKept(phone);
  await server.stop();
  const devTools = await phone.page.context().newCDPSession(phone.page);
  await devTools.send('Network.clearBrowserCache');

  await phone.page.goto(`/pet/${ann.petId}/plan`);
  await expect(phone.hero).toHaveText('144 g a day');
  const fonts = await phone.page.evaluate(async () =>
    [...(await document.fonts.ready)].map(({ status }) => status),
  );
  expect(fonts).toContain('loaded');
  expect(fonts).not.toContain('error');
  await phone.page.goto('/settings');
  await phone.sees('Add to home screen');
  await phone.page.goto('/');
  await phone.tap(/^Feed breakfast/);
  await phone.sees('Pending sync');

  await server.start();
  await phone.page.reload();
  await expect.poll(() => ann.stored('feeds')).toHaveLength(1);
});

test('takes a new version with a meal still queued', async ({ ann, phoneOf, server, release }) => {
  const phone = await phoneOf(ann);
  const { page } = phone;
  await untilKept(phone);
  await phone.seesNo('A new version is ready');
  await page.route('**/entries', (route) => route.abort());
  await phone.tap(/^Feed breakfast/);
  await phone.sees('Pending sync');

  await server.stop();
  await changeVersion(release);
  await server.start();
  await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
  await phone.tap('Update');
  await page.waitForFunction(() => window.isNextVersion);
  await phone.sees('252 of 560 kcal');
  await phone.seesNo('A new version is ready');
  expect(await ann.stored('feeds')).toEqual([]);

  await page.unrouteAll();
  await page.reload();
  await expect.poll(() => ann.stored('feeds')).toMatchObject([{ kcal: 252 }]);
});
