// What a browser needs: the web app's files, and leave to call the API from another origin.
import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, expect, it } from 'vitest';
import { precompress } from '../../../release/precompress';
import { feedBody } from '../../__tests__/support/bodies';
import { newAddress, refused, serverForFile, times } from '../../__tests__/support/harness';

const PAGE = '<title>Tuckwell</title>';
const webRoot = mkdtempSync(join(tmpdir(), 'tuckwell-web-'));
writeFileSync(join(webRoot, 'index.html'), PAGE);
writeFileSync(join(webRoot, 'entry.js'), 'start()');
mkdirSync(join(webRoot, '_expo'));
writeFileSync(join(webRoot, '_expo/index-1f3a.js'), 'run()');
await precompress(webRoot);
afterAll(() => rmSync(webRoot, { recursive: true }));

const appUrl = 'https://app.tuckwell.test';
const extraOrigin = 'http://localhost:8081';
const { server, stranger, ownerWithPet } = await serverForFile({
  webRoot,
  appUrl,
  extraOrigins: [extraOrigin],
});

const navigateTo = (path) => stranger.send(`GET ${path}`, undefined, { Accept: 'text/html' });

it.each(['/', '/today', '/pet/1/chart', '/join?code=AAAAAAAA'])(
  'opens the app at %s',
  async (path) => {
    expect(await navigateTo(path)).toMatchObject({ status: 200, body: PAGE });
  },
);

it('serves files with no token, and never the page in place of a missing one', async () => {
  expect(await stranger.ok('GET /entry.js')).toBe('start()');
  expect(await stranger.send('GET /gone.js')).toMatchObject(refused('not_found'));
  expect(await stranger.send('POST /today', {})).toMatchObject(refused('not_found'));
});

it.each([
  ['gzip, br', 'br'],
  ['gzip', 'gzip'],
  ['identity', null],
])('sends files and large replies to a browser that takes %s as %s', async (accepted, used) => {
  const { owner, petId } = await ownerWithPet();
  await owner.ok('POST /entries/batch', { writes: times(50, () => feedBody(petId)) });
  const get = (path) => owner.send(`GET ${path}`, undefined, { 'Accept-Encoding': accepted });
  const [script, news] = [await get('/_expo/index-1f3a.js'), await get('/sync')];

  expect(script.body).toBe('run()');
  expect(script.headers.get('content-type')).toContain('javascript');
  expect(script.headers.get('vary')).toContain('Accept-Encoding');
  expect(news.body.changes).toHaveLength(51);
  for (const { headers } of [script, news]) expect(headers.get('content-encoding')).toBe(used);
});

it.each([
  ['/_expo/index-1f3a.js', 'public, max-age=31536000, immutable'],
  ['/_expo/index-gone.js', 'no-cache'],
  ['/', 'no-cache'],
  ['/today', 'no-cache'],
  ['/entry.js', 'no-cache'],
  ['/auth/providers', 'no-store'],
  ['/pets', 'no-store'],
])('guards %s, and lets it be cached as %s', async (path, caching) => {
  const headers = Object.fromEntries((await navigateTo(path)).headers);
  expect(headers).toMatchObject({
    'cache-control': caching,
    'content-security-policy': expect.stringMatching(/default-src 'self';.*frame-ancestors 'none'/),
    'strict-transport-security': 'max-age=31536000',
    'x-content-type-options': 'nosniff',
    'referrer-policy': 'no-referrer',
  });
});

it('still signs in after a mail scanner has opened the link', async () => {
  await stranger.ok('POST /auth/email', { email: newAddress() });
  const { link, token } = server.mails.at(-1);
  expect(await navigateTo(link.replace(appUrl, ''))).toMatchObject({ status: 200, body: PAGE });
  await stranger.ok('POST /auth/session', { proof: { method: 'link', token } });
});

it.each([
  [appUrl, appUrl],
  [extraOrigin, extraOrigin],
  ['https://elsewhere.test', null],
])('answers a page at %s with leave for %s', async (Origin, allowed) => {
  const preflight = await stranger.send('OPTIONS /account', undefined, {
    Origin,
    'Access-Control-Request-Method': 'PATCH',
    'Access-Control-Request-Headers': 'authorization',
  });
  const refusal = await stranger.send('GET /pets', undefined, { Origin });

  expect(preflight.headers.get('access-control-allow-methods')).toMatch(/PUT, PATCH, DELETE/);
  expect(preflight.headers.get('access-control-allow-origin')).toBe(allowed);
  expect(refusal.headers.get('access-control-allow-origin')).toBe(allowed);
});
