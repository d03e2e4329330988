// The server's half and the app's half of opening our links on a phone must agree.
import { createRequire } from 'node:module';
import { afterEach, expect, it, vi } from 'vitest';
import { expo } from '../../../app.json';
import { client, newAddress, refused, serverForFile } from '../../__tests__/support/harness';

const appConfig = createRequire(import.meta.url)('../../../app.config.js');
const appUrl = 'https://app.tuckwell.test';
const fingerprint = Array(32).fill('AB').join(':');
const { server, stranger, person } = await serverForFile({
  appUrl,
  appleTeamId: 'ABCDE12345',
  androidFingerprints: [fingerprint],
});

afterEach(() => vi.unstubAllEnvs());

async function mailedLink(caller) {
  await caller.ok('POST /auth/email', { email: newAddress(), opens: 'app' });
  return new URL(server.mails.at(-1).link);
}

it('claims the links in invites and mails, on both platforms and both sides', async () => {
  const invite = await (await person()).ok('POST /invites');
  const links = [new URL(invite.link), await mailedLink(stranger)];
  vi.stubEnv('APP_URL', appUrl);
  const { ios, android } = appConfig({ config: expo });

  expect(ios.associatedDomains).toEqual([`applinks:${links[0].host}`]);
  expect(android.intentFilters[0].data).toEqual(
    links.map(({ protocol, host, pathname }) => ({
      scheme: protocol.replace(':', ''),
      host,
      path: pathname,
    })),
  );
  const apple = await stranger.ok('GET /.well-known/apple-app-site-association');
  expect(apple.applinks.details).toEqual([
    {
      appIDs: [`ABCDE12345.${ios.bundleIdentifier}`],
      components: links.map(({ pathname }) => ({ '/': pathname })),
    },
  ]);
  expect(await stranger.ok('GET /.well-known/assetlinks.json')).toMatchObject([
    { target: { package_name: android.package, sha256_cert_fingerprints: [fingerprint] } },
  ]);
});

it("claims nothing that it was not told of, and then mails the app's own scheme", async () => {
  const bare = client((await server.startSecond({ androidFingerprints: undefined })).url);
  const reply = await bare.send('GET /.well-known/assetlinks.json');
  expect(reply).toMatchObject(refused('not_found'));
  expect((await mailedLink(bare)).protocol).toBe('tuckwell:');
});
