// What `npm run pro` does with its arguments.
import { parseArgs } from 'node:util';
import { eq } from 'drizzle-orm';
import { z } from 'zod';
import { mailRequest } from '@core/api/auth';
import { dayBounds } from '@core/days';
import { day, id, type Instant } from '@core/model/fields';
import type { Household } from '@core/model/household';
import type { Database } from '../db/database';
import { users } from '../db/schema/households';
import { readHousehold } from '../households/view';
import { endPro, grantPro } from './grants';

const USAGE = `Use one of these, naming a household by a member's e-mail address or by its id:
  npm run pro -- show <household>
  npm run pro -- grant <household> [--until YYYY-MM-DD]
  npm run pro -- end <household>`;

const words = z.tuple([z.enum(['show', 'grant', 'end']), z.string()]);

async function findHousehold(db: Database, name: string, now: Instant) {
  const email = mailRequest.shape.email.safeParse(name).data;
  const [user] = email ? await db.select().from(users).where(eq(users.email, email)) : [];
  const householdId = user?.householdId ?? id.safeParse(name).data;
  const household = householdId && (await readHousehold(db, householdId, now));
  if (!household) throw new Error(`No account or household is known as ${name}`);
  return household;
}

function endOf(lastDay: string, { timeZone }: Household, now: Instant) {
  if (!day.safeParse(lastDay).success) throw new Error('--until must be a date like 2031-12-31');
  const { end } = dayBounds(lastDay, timeZone);
  if (end <= now) throw new Error(`--until is in the past. To end Pro now, use "end"`);
  return end;
}

function describe({ id: householdId, proActive, proExpiresAt }: Household) {
  const pro = proExpiresAt ? `has Pro until ${proExpiresAt}` : 'has Pro with no end date';
  return `Household ${householdId} ${proActive ? pro : 'is on the free tier'}.`;
}

/** Resolves to the household's standing afterwards, in a sentence. */
export async function runProCommand(db: Database, args: string[], now: Instant) {
  const options = { until: { type: 'string' } } as const;
  const { positionals, values } = parseArgs({ args, options, allowPositionals: true });
  const [action, name] = words.safeParse(positionals).data ?? [];
  const { until } = values;
  if (!name || (until !== undefined && action !== 'grant')) throw new Error(USAGE);

  const household = await findHousehold(db, name, now);
  if (action === 'end') await endPro(db, household.id);
  if (action === 'grant') {
    await grantPro(db, household.id, until === undefined ? null : endOf(until, household, now));
  }
  return describe(await findHousehold(db, household.id, now));
}
