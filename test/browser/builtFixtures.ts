// The same scenes on a copy of `npm run build`'s folder, outside the checkout and on real time.
import { cp, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { DAY_MS } from '@core/days';
import { startBuiltServer } from '../support/builtServer';
import { test as base } from './fixtures';

export { expect } from './fixtures';

/** A zone where it is now morning. The sign of these names runs against the offset's. */
function whereItIsMorning() {
  const hoursBehind = ((new Date().getUTCHours() - 8 + 36) % 24) - 12;
  return `Etc/GMT${hoursBehind < 0 ? '' : '+'}${hoursBehind}`;
}

export const test = base.extend({
  timezoneId: whereItIsMorning(),
  serviceWorkers: 'allow',

  /** The server's clock cannot be moved, so a scene begins in the past and is sent late. */
  daysAgo: [0, { option: true }],
  startsAt: ({ daysAgo }, provide) =>
    provide(new Date(Date.now() - daysAgo * DAY_MS).toISOString()),

  // eslint-disable-next-line no-empty-pattern -- Playwright reads what a fixture needs from this.
  async release({}, provide) {
    const folder = await mkdtemp(join(tmpdir(), 'tuckwell-release-'));
    await cp('dist', folder, { recursive: true });
    await provide(folder);
    await rm(folder, { recursive: true });
  },

  async server({ release }, provide) {
    const server = await startBuiltServer(release);
    await provide(server);
    await server.close();
  },
});
