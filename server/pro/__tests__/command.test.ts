import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { expect, it } from 'vitest';
import { now } from '../../__tests__/support/clock';
import { serverForFile } from '../../__tests__/support/harness';
import { databaseOn } from '../../db/database';
import { runProCommand } from '../command';

const { server, person, family } = await serverForFile();
const pro = (...args) => runProCommand(databaseOn(server.pool), args, now());

it('grants Pro from a process of its own, and waiting phones hear of it', async () => {
  const owner = await person();
  const { reply } = await owner.startWaiting();
  const { stdout } = await promisify(execFile)(
    'npm',
    ['run', '-s', 'pro', '--', 'grant', owner.email],
    {
      env: { ...process.env, DATABASE_URL: server.databaseUrl },
    },
  );
  expect(stdout).toBe(`Household ${owner.householdId} has Pro with no end date.\n`);
  expect((await reply).body.household.proActive).toBe(true);
});

it("grants it to the end of a day at home, by any member's address, and ends it by id", async () => {
  const { owner, member } = await family({ timeZone: 'America/New_York' });
  await pro('grant', member.email.toUpperCase(), '--until', '2027-12-31');
  expect(await pro('show', owner.email)).toContain('until 2028-01-01T05:00:00.000Z');
  expect(await pro('end', owner.householdId)).toContain('is on the free tier');
});

it.each([
  [(email) => ['give', email], 'Use one of these'],
  [(email) => ['grant', email, '2027-12-31'], 'Use one of these'],
  [(email) => ['end', email, '--until', '2027-12-31'], 'Use one of these'],
  [(email) => ['grant', email, '--until', '31.12.2027'], 'must be a date like'],
  [(email) => ['grant', email, '--until', '2020-01-01'], 'in the past'],
  [() => ['grant', 'nobody@example.com'], 'No account or household'],
])('refuses bad arguments, case %#', async (argsFor, message) => {
  const owner = await person();
  await expect(pro(...argsFor(owner.email))).rejects.toThrow(message);
  expect((await owner.ok('GET /household')).proActive).toBe(false);
});
