// Makes the demo household, or tops its history up to the present around what has been entered.
import { and, eq, sql } from 'drizzle-orm';
import type { Pool } from 'pg';
import type { FeedDetails } from '@core/model/entry';
import type { Instant } from '@core/model/fields';
import { endSession } from '../../server/auth/sessions';
import { HOUR_MS, later } from '../../server/clock';
import { databaseOn, inTransaction } from '../../server/db/database';
import { users } from '../../server/db/schema/households';
import { feeds } from '../../server/db/schema/records';
import { loadLedger } from '../../server/ledger/load';
import { backdatedServer, stamp, type BackdatedServer, type SentWrite } from './backdatedServer';
import { addedAt, arrival, weighIns } from './coaching';
import { feedings } from './feeding';
import { signPeopleIn, type People, type Preferences } from './household';
import { DEMO_PEOPLE } from './people';
import { DEMO_PETS } from './pets';
import { isDemoId } from './seeded';
import { storyOf, type Story } from './story';

interface Seeding {
  server: BackdatedServer;
  people: People;
  now: Instant;
}

/** Null for a pet that has been deleted or archived. */
async function activeFile({ server, people }: Seeding, petId: string) {
  const { ledger } = await loadLedger(server.db, people.owner, { plannedPetIds: [petId] });
  const file = ledger.files[petId];
  return file && !file.pet.archived ? file : null;
}

/** Each goes in at its own moment, so that the plans are those that the day would have made. */
async function logWeighIns(seeding: Seeding, story: Story) {
  const file = await activeFile(seeding, story.petId);
  if (!file) return;
  const { server, people, now } = seeding;
  const lastAt = file.weights.at(-1)?.at ?? '';
  for (const { at, writes } of weighIns(story)) {
    if (at > lastAt && at <= now) await server.commit(at, people.owner, writes);
  }
}

type Logged = Pick<FeedDetails, 'kind' | 'at' | 'mealNumber'>;

/** Whether the log has this meal already, or something of its kind at about that time. */
function isCovered({ kind, at, mealNumber }: Logged, log: Logged[]) {
  const within = (hours: number) => {
    const [from, to] = [later(at, -hours * HOUR_MS), later(at, hours * HOUR_MS)];
    return log.filter((other) => other.kind === kind && other.at > from && other.at < to);
  };
  if (mealNumber && within(12).some((other) => other.mealNumber === mealNumber)) return true;
  return within(2).some((other) => other.mealNumber === null);
}

async function logFeeds(seeding: Seeding, story: Story) {
  const file = await activeFile(seeding, story.petId);
  if (!file) return;
  const { server, people, now } = seeding;
  const householdId = people.owner.household.id;
  const log = await server.db
    .select({ id: feeds.id, kind: feeds.kind, at: feeds.at, mealNumber: feeds.mealNumber })
    .from(feeds)
    .where(and(eq(feeds.householdId, householdId), eq(feeds.petId, story.petId)))
    .orderBy(feeds.at);
  const since = log.findLast(({ id }) => isDemoId(id))?.at ?? addedAt(story);
  const due = feedings(story, file, since).filter(
    ({ entry }) => entry.at <= now && !isCovered(entry, log),
  );

  for (const [role, person] of Object.entries(people)) {
    const writes = due
      .filter(({ by }) => by === role)
      .map(({ entry }): SentWrite => ({ ...stamp(entry.id, entry.at), type: 'saveEntry', entry }));
    // The owner takes over from a member who has left.
    await server.commit(now, person.household.id === householdId ? person : people.owner, writes);
  }
}

/** The time zone and units count only the first time. Sign in by an address in `DEMO_PEOPLE`. */
export function seedDemoHousehold(pool: Pool, options: Partial<Preferences> & { now?: Date } = {}) {
  const { timeZone = 'UTC', units = 'kg' } = options;
  const now = (options.now ?? new Date()).toISOString();
  const server = backdatedServer(pool);

  return inTransaction(pool, async (turn) => {
    // Two devices that open the demo at once take turns.
    await turn.execute(sql`select pg_advisory_xact_lock(hashtext('demo household'))`);
    const people = await signPeopleIn(server, { timeZone, units }, now);
    const stories = DEMO_PETS.map((pet) => storyOf(pet, people.owner, now));
    for (const story of stories) {
      const { at, writes } = arrival(story);
      if (at > now) continue;
      await server.commit(at, people.owner, writes);
      await logWeighIns({ server, people, now }, story);
      await logFeeds({ server, people, now }, story);
    }
    for (const person of Object.values(people)) await endSession(server.at(now), person);
    return {
      householdId: people.owner.household.id,
      pets: stories.map(({ petId, details }) => ({ id: petId, name: details.name })),
    };
  }).finally(server.close);
}

/** Makes no household, since its time zone is that of the first device to open it. */
export async function topUpDemoHousehold(pool: Pool) {
  const owners = await databaseOn(pool).$count(users, eq(users.email, DEMO_PEOPLE.owner.email));
  if (owners > 0) await seedDemoHousehold(pool);
}
