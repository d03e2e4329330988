// What releases stored, for a dog on a diet with a meal and a treat. It must always open whole.
import { readFileSync } from 'node:fs';
import { readMigrationFiles } from 'drizzle-orm/migrator';
import { expect, it, onTestFinished } from 'vitest';
import { applyChanges } from '@core/model/applyChanges';
import { CREDENTIALS_KEY } from '@/data/stored';
import { createHttpBackend } from '@/services/httpBackend';
import { createMemoryBackend } from '../memoryBackend';
import { createDevice } from '../support/device';
import { startRealServer } from '../support/realServer';
import cache from './cache-0.1.json';
import withQueue from './device-0.4.json';

const USER_ID = 'bcba09d2-84ba-41f1-9fb5-c8ea93fd1e33';

const BISCUIT = {
  pet: { name: 'Biscuit' },
  assessments: [{ score: 8 }],
  foods: [{ kcalPer100g: 350, energyIsEstimate: false }],
  plans: [{ reason: 'estimate' }, { dailyKcal: 560, gramsPerDay: 144, review: null }],
  milestones: [],
  weights: [{ kg: 20 }],
  feeds: [
    { kcal: 252, uneatenKcal: 0, portion: { amount: 72 } },
    { kcal: 20, uneatenKcal: 0, note: 'Sit!' },
  ],
};

const credentials = JSON.stringify({ token: 'kept', userId: USER_ID });

it.each([
  ['0.1', { ...cache, [CREDENTIALS_KEY]: credentials }, 0],
  ['0.4', withQueue, 1],
])('opens what %s left on a device, with no network', async (_, stored, queued) => {
  const device = createDevice(createMemoryBackend());
  onTestFinished(device.client.stop);
  for (const [key, value] of Object.entries(stored)) device.disk.change(key, value);
  device.goOffline();
  await device.client.start();
  expect(Object.values(device.state.ledger.files)).toMatchObject([BISCUIT]);
  expect(device.state.pending).toHaveLength(queued);
});

it('migrates the database', async () => {
  const server = await startRealServer({ clock: () => new Date('2027-01-09T12:00Z') });
  onTestFinished(server.close, 30_000);
  await server.stop();
  const [first] = readMigrationFiles({ migrationsFolder: 'server/db/migrations' });
  await server.pool.query(`
    drop schema public cascade;
    create schema public;
    delete from drizzle.__drizzle_migrations where created_at > ${first.folderMillis};
    ${first.sql.join('')};
    ${readFileSync('test/released/rows-0.1.sql', 'utf8')}`);
  await server.start();

  const { token } = await server.signIn('ann@example.com');
  const { changes } = await createHttpBackend(server.url).as(token).pull({ wait: 0 });
  expect(Object.values(applyChanges({}, changes))).toMatchObject([BISCUIT]);
});
