// What a browser needs: the web app's files, and leave to call the API from another origin.
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, expect, it } from 'vitest';
import { newAddress, refused, serverForFile } from '../../__tests__/support/harness';

const PAGE = '<title>Tuckwell</title>';
const webRoot = mkdtempSync(join(tmpdir(), 'tuckwell-web-'));
writeFileSync(join(webRoot, 'index.html'), PAGE);
writeFileSync(join(webRoot, 'entry.js'), 'start()');
afterAll(() => rmSync(webRoot, { recursive: true }));

const appUrl = 'https://app.tuckwell.test';
const extraOrigin = 'http://localhost:8081';
const { server, stranger } = await serverForFile({ webRoot, appUrl, extraOrigins: [extraOrigin] });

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
