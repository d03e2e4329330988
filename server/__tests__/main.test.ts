// Starting up: the settings, the migrations, and the built server as a process of its own.
import { spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, expect, it, onTestFinished, vi } from 'vitest';
import { dropDatabase, ensureDatabase } from '../../dev/postgres';
import { bundleServer } from '../../release/bundleServer';
import { startSmtp } from '../../test/support/smtp';
import { createPool } from '../db/database';
import { migrate } from '../db/migrate';
import { readSettings, SETTING_NAMES } from '../settings';
import { client, newAddress, refused, times } from './support/harness';

const SETTINGS = {
  DATABASE_URL: 'postgres://db.tuckwell.test/tuckwell',
  SMTP_URL: 'smtps://mail.tuckwell.test',
  MAIL_FROM: 'hello@tuckwell.test',
  APP_URL: 'https://app.tuckwell.test/',
};

function emptyDatabase() {
  const name = `tuckwell_test_${randomUUID().slice(0, 8)}`;
  onTestFinished(() => dropDatabase(name), 30_000);
  return ensureDatabase(name);
}

// Outside the checkout, where there are no packages to fall back on and no developer's .env.
const release = mkdtempSync(join(tmpdir(), 'tuckwell-release-'));
await bundleServer(release);
afterAll(() => rmSync(release, { recursive: true }));

function runMain(settings) {
  const child = spawn(process.execPath, ['server/main.js'], {
    cwd: release,
    env: { PGPASSWORD: process.env.PGPASSWORD, ...SETTINGS, PORT: '0', ...settings },
  });
  onTestFinished(() => void child.kill());
  const main = { child, output: '', exitCode: once(child, 'close').then(([code]) => code) };
  for (const stream of [child.stdout, child.stderr]) {
    stream.on('data', (text) => (main.output += text));
  }
  return main;
}

it('listens on loopback unless told otherwise', () => {
  const settings = readSettings(SETTINGS);
  expect(settings).toMatchObject({ host: '127.0.0.1', appUrl: 'https://app.tuckwell.test' });
});

it.each([
  ['DATABASE_URL', 'mysql://db.tuckwell.test'],
  ['SMTP_URL', 'mail.tuckwell.test:25'],
  ['MAIL_FROM', 'Tuckwell'],
  ['APP_URL', 'app.tuckwell.test'],
  ['API_URL', 'api.tuckwell.test'],
  ['APPLE_CLIENT_ID', 'Tuckwell'],
  ['GOOGLE_CLIENT_ID', '1234'],
  ['PORT', 'eighty'],
  ['PORT', '70000'],
  ['WEB_ROOT', 'server'],
  ['TRUSTED_PROXIES', 'loopback,true'],
  ['REQUESTS_PER_MINUTE', '0'],
  ['LOG_LEVEL', 'loud'],
  ['APPLE_TEAM_ID', 'app.tuckwell'],
  ['ANDROID_CERT_SHA256', '14:6D:E9'],
])('names %s when it is %s', (name, value) => {
  expect(() => readSettings({ ...SETTINGS, [name]: value })).toThrow(`${name} must be`);
});

it.each(['http://api.tuckwell.test', 'https://localhost', 'https://127.0.0.1'])(
  'will not offer Apple from %s, which Apple would refuse',
  (API_URL) => {
    const withApple = { ...SETTINGS, APPLE_CLIENT_ID: 'test.tuckwell.web' };
    expect(readSettings(withApple).appleClientId).toBe('test.tuckwell.web');
    expect(() => readSettings({ ...withApple, API_URL })).toThrow('API_URL must be an https');
  },
);

it.each(['.env.example', 'docs/hosting.md'])('has every setting in %s', (file) => {
  const text = readFileSync(file, 'utf8');
  expect(SETTING_NAMES.filter((name) => !text.includes(name))).toEqual([]);
});

it('exits naming every setting that is missing', async () => {
  const main = runMain({ DATABASE_URL: '', SMTP_URL: '' });
  expect(await main.exitCode).toBe(1);
  expect(main.output).toMatch(/DATABASE_URL is missing.*\nSMTP_URL is missing/);
});

it('migrates once when several processes start together', async () => {
  const databaseUrl = await emptyDatabase();
  const pools = times(3, () => createPool(databaseUrl));
  const results = await Promise.allSettled(pools.map(migrate));
  await Promise.all(pools.map((pool) => pool.end()));
  expect(results).toMatchObject(times(3, () => ({ status: 'fulfilled' })));
});

it('serves from an empty database, says when SMTP is down, and stops on a signal', async () => {
  const smtp = await startSmtp();
  const main = runMain({
    DATABASE_URL: await emptyDatabase(),
    SMTP_URL: smtp.url,
    GOOGLE_CLIENT_ID: 'test.apps.googleusercontent.com',
  });
  const url = await vi.waitUntil(() => /http:\/\/127[\d.:]+/.exec(main.output)?.[0], 25_000);
  const stranger = client(url);
  const email = newAddress();

  expect(await stranger.ok('GET /auth/providers')).toEqual({ providers: ['google'] });
  await stranger.ok('POST /auth/email', { email });
  const { token } = smtp.lastMailTo(email);
  await stranger.ok('POST /auth/session', { proof: { method: 'link', token } });
  await smtp.close();
  const reply = await stranger.send('POST /auth/email', { email });
  expect(reply).toMatchObject(refused('mail_unavailable'));

  main.child.kill('SIGTERM');
  expect(await main.exitCode).toBe(0);
  const lines = main.output.trim().split('\n');
  expect(lines.map((line) => JSON.parse(line))).toContainEqual(
    expect.objectContaining({
      req: { method: 'POST', route: '/auth/email' },
      res: { statusCode: 503 },
    }),
  );
});
