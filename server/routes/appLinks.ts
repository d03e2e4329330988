// The files by which iOS and Android learn that the app may open this site's links.
import type { FastifyInstance } from 'fastify';
import { expo } from '../../app.json';
import { sendNotFound } from '../http/errors';
import type { ServerSettings } from '../settings';

const appleFile = (teamId: string) => ({
  applinks: {
    details: [
      {
        appIDs: [`${teamId}.${expo.ios.bundleIdentifier}`],
        components: expo.extra.linkPaths.map((path) => ({ '/': path })),
      },
    ],
  },
});

const androidFile = (fingerprints: string[]) => [
  {
    relation: ['delegate_permission/common.handle_all_urls'],
    target: {
      namespace: 'android_app',
      package_name: expo.android.package,
      sha256_cert_fingerprints: fingerprints,
    },
  },
];

export function appLinkRoutes(app: FastifyInstance, settings: ServerSettings) {
  const { appleTeamId, androidFingerprints } = settings;
  const files = {
    'apple-app-site-association': appleTeamId && appleFile(appleTeamId),
    'assetlinks.json': androidFingerprints && androidFile(androidFingerprints),
  };
  for (const [name, file] of Object.entries(files)) {
    // With no route, a request that accepts HTML would get the web app.
    app.get(`/.well-known/${name}`, file ? () => file : sendNotFound);
  }
}
