// The tour, as `npm run test:tour` checks it and as `npm run sheets` takes its pictures too.
import base from '../../../playwright.config';

export default {
  ...base,
  testDir: '.',
  testIgnore: [],
  timeout: 300_000,
  projects: [{ name: 'checks' }, { name: 'sheets', use: { sheetsFolder: '.expo/sheets' } }],
};
