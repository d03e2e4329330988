// app.json, with what depends on the build's settings.
const DSN = /^https?:\/\/\w+@[\w.-]+(:\d+)?(\/[\w.-]+)*\/\d+$/;

function withSentry(config) {
  const dsn = process.env.EXPO_PUBLIC_SENTRY_DSN;
  // Sentry would take a mistyped one in silence, and report nothing.
  if (dsn && !DSN.test(dsn)) {
    throw new Error('EXPO_PUBLIC_SENTRY_DSN must look like https://key@host/123, with no spaces');
  }
  // The plugin uploads source maps, and fails a phone build that has no account to upload them to.
  if (!process.env.SENTRY_AUTH_TOKEN) return config;
  const account = {
    organization: process.env.SENTRY_ORG,
    project: process.env.SENTRY_PROJECT,
    url: process.env.SENTRY_URL,
  };
  return { ...config, plugins: [...config.plugins, ['@sentry/react-native/expo', account]] };
}

/** Claims the web app's invite and sign-in links. Phones allow that only over https. */
function withLinks(config) {
  const address = process.env.APP_URL || process.env.EXPO_PUBLIC_API_URL;
  if (!address?.startsWith('https://')) return config;
  const host = new URL(address).hostname;
  const filter = {
    action: 'VIEW',
    autoVerify: true,
    category: ['BROWSABLE', 'DEFAULT'],
    data: config.extra.linkPaths.map((path) => ({ scheme: 'https', host, path })),
  };
  return {
    ...config,
    ios: { ...config.ios, associatedDomains: [`applinks:${host}`] },
    android: { ...config.android, intentFilters: [filter] },
  };
}

module.exports = ({ config }) => withLinks(withSentry(config));
