// Sentry's real SDK, in a second production build whose DSN names a listener on loopback.
import { execFile } from 'node:child_process';
import { resolve } from 'node:path';
import { promisify } from 'node:util';
import { startSentryListener } from '../support/sentryListener';
import { signedInPage } from '../support/signedInPage';
import { test as base, expect } from './fixtures';
import { breakFigures } from './mishaps';
import { phoneOn } from './phone';

const NOTE = 'Sick after the garden';

/** Unlike the other tests' phones, this one may log errors. */
const test = base.extend({
  async phone({ browser, server, ann }, provide) {
    const page = await signedInPage(browser, server.url, await server.signIn(ann.email));
    await provide(Object.assign(phoneOn(page), { open: (path) => page.goto(server.url + path) }));
    await page.close();
  },
});

/** Biscuit's page throws, and the app goes on to log a meal and sync it. */
async function crashThenFeed(phone, ann) {
  await phone.sees('Biscuit');
  const cure = await breakFigures(phone, `Cannot show Biscuit:\n${NOTE}`);
  await phone.tap(/^Biscuit/);
  await phone.sees(/^Nothing you logged is lost/);
  await cure();
  await phone.tap('Go to pets');
  await phone.openTab('Today');
  await phone.tap(/^Feed breakfast/);
  await expect
    .poll(() => ann.stored('feeds'))
    .toContainEqual(expect.objectContaining({ kind: 'meal' }));
}

test('with no DSN, a crash loads nothing and sends nothing', async ({ phone, ann, server }) => {
  await phone.page.clock.install();
  const requests = [];
  phone.page.on('request', (request) => requests.push(request.url()));
  await phone.open('/my-pets');
  await crashThenFeed(phone, ann);
  await phone.page.clock.fastForward(10_000);
  expect(requests.filter((url) => !url.startsWith(server.url))).toEqual([]);
  for (const script of requests.filter((url) => url.endsWith('.js'))) {
    expect((await (await fetch(script)).text()).includes('sentry_key'), script).toBe(false);
  }
});

test.describe('with a DSN', () => {
  const webRoot = resolve('.expo/web-reporting');
  let sentry;

  // In one worker, so that the app is built once.
  test.describe.configure({ mode: 'default' });
  test.use({ serverOptions: { webRoot } });

  test.beforeAll(async () => {
    test.setTimeout(300_000);
    sentry = await startSentryListener();
    await promisify(execFile)(
      process.execPath,
      [require.resolve('expo/bin/cli'), 'export', '--platform', 'web', '--output-dir', webRoot],
      { env: { ...process.env, EXPO_PUBLIC_SENTRY_DSN: sentry.dsn } },
    );
  });
  test.beforeEach(async () => {
    await sentry.start();
    sentry.requests.length = 0;
  });
  test.afterAll(() => sentry.stop());

  const reportOf = async (isWanted) => {
    await expect.poll(() => sentry.events().some(isWanted)).toBe(true);
    return sentry.events().find(isWanted);
  };
  const caughtBy = (type) => (event) => event.exception?.values.at(-1).mechanism.type === type;

  function expectNothingToHold(...secrets) {
    for (const secret of secrets) expect(JSON.stringify(sentry.requests)).not.toContain(secret);
  }

  test('a crash and a failed write are reported, with no name or note', async ({
    phone,
    ann,
    server,
  }) => {
    await phone.open('/my-pets');
    await crashThenFeed(phone, ann);
    const crash = await reportOf(caughtBy('boundary'));
    expect(crash).toMatchObject({
      release: expect.stringMatching(/^tuckwell@\d/),
      tags: { 'app.platform': 'web', route: 'pet/[id]/index' },
      exception: { values: [{ type: 'RangeError', value: '[withheld]' }] },
      sdk: { name: 'sentry.javascript.react-native', settings: { infer_ip: 'never' } },
    });
    const [bundle] = crash.debug_meta.images;
    expect(bundle.code_file).toMatch(/^app:\/\/\/index-\w+\.js$/);
    expect(crash.exception.values[0].stacktrace.frames.at(-1).filename).toBe(bundle.code_file);
    // A field that a later SDK adds must be looked at before it is let through.
    expect(Object.keys(crash).sort().join(' ')).toBe(
      'breadcrumbs contexts debug_meta environment event_id exception level platform release request sdk tags timestamp',
    );

    await server.pool.query('alter table feeds add check (note is null)');
    await phone.entries.first().click();
    await phone.shown(phone.page.getByLabel(/^Note/)).fill(NOTE);
    await phone.tap('Save');
    const failure = await reportOf(({ tags }) => tags.call);
    expect(failure.message).toBe('Sync failed: saveEntry, status_500');
    expect(failure.breadcrumbs.map(({ message }) => message)).toEqual(
      expect.arrayContaining(['my-pets', 'pet/[id]/index', 'today', 'log']),
    );
    expectNothingToHold('Biscuit', NOTE, 'Kibble', 'Ann', ann.email, ann.petId, ann.user.id);
  });

  test('errors from before the SDK loads arrive, without the secret in the link', async ({
    browser,
    server,
  }) => {
    // The app's own policy lets no inline script run, but a browser's add-ons are not held to it.
    const page = await browser.newPage({ bypassCSP: true });
    const token = 'the-secret-in-the-link';
    const download = new Promise((arrive) => void page.route('**/sentry-*.js', arrive));
    await page.goto(`${server.url}/sign-in?token=${token}`, {
      referer: `${server.url}/join?code=INVITE42`,
    });
    // An inline script's frames are named after the page's address.
    await page.addScriptTag({
      content: `Promise.reject({ name: 'Biscuit' }); throw new TypeError(location.href);`,
    });
    await (await download).continue();
    expect((await reportOf(caughtBy('onerror'))).exception.values[0].type).toBe('TypeError');
    await reportOf(caughtBy('onunhandledrejection'));
    expectNothingToHold(token, 'INVITE42', 'Biscuit');
    await page.close();
  });

  test('with Sentry down, the report is dropped and the app carries on', async ({ phone, ann }) => {
    await sentry.stop();
    const uncaught = [];
    phone.page.on('pageerror', (error) => uncaught.push(error));
    const refused = phone.page.waitForEvent('requestfailed', (request) =>
      request.url().includes('/envelope/'),
    );
    await phone.open('/my-pets');
    await crashThenFeed(phone, ann);
    await refused;
    expect(uncaught).toEqual([]);

    await sentry.start();
    await phone.page.evaluate(() => void setTimeout(() => JSON.parse('{')));
    expect([await reportOf(caughtBy('onerror'))]).toEqual(sentry.events());
  });
});
