// `npm run sheets`: the tour, with its pictures taken.
import base from '../../../playwright.config';

export default {
  ...base,
  testDir: '.',
  timeout: 300_000,
  use: { ...base.use, sheetsFolder: '.expo/sheets' },
};
