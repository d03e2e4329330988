// app.json, with what depends on the build's Sentry settings.
const DSN = /^https?:\/\/\w+@[\w.-]+(:\d+)?(\/[\w.-]+)*\/\d+$/;

module.exports = ({ config }) => {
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
};
