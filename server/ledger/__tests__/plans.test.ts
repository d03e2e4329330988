// However out of date PostgreSQL's statistics are, no usual call walks a large household.
import { randomUUID } from 'node:crypto';
import { expect, it, onTestFinished } from 'vitest';
import { write } from '@core/api/writes';
import { backdatedServer } from '../../../dev/demo/backdatedServer';
import { editOf, feedBody, petBody, stamp, weightBody } from '../../__tests__/support/bodies';
import { fromNow, now } from '../../__tests__/support/clock';
import { serverForFile } from '../../__tests__/support/harness';
import { resumeSession } from '../../auth/sessions';
import { createPool } from '../../db/database';
import { pull } from '../../sync/pull';
import { commitWrite } from '../commit';
import { readFeedHistory } from '../reads';

const ROWS = 5000;

const OTHER_HOUSEHOLDS = `
  insert into households (id, owner_id, time_zone)
    select id, id, 'Other' from (select gen_random_uuid() id from generate_series(1, ${ROWS})) ids;
  insert into users (id, household_id, units, joined_at, created_at)
    select id, id, 'kg', now(), now() from households where id = owner_id;
  insert into sessions select id, id, now() from households where id = owner_id;
  insert into pets (household_id, id, revision, name, species, sex, neutered, birth_date_is_rough,
      activity, meals_per_day, archived, created_at, edited_at)
    select id, id, 1, 'Other', 'cat', 'male', true, false, 'normal', 2, false, now(), now()
    from households where id = owner_id`;

/** Gives each pet of that name `count` old feeds, weights, tombstones and applied writes. */
const historyOf = (name, count) => `
  create temporary table past as
    select household_id, pets.id pet_id, gen_random_uuid() id, 100 + 3 * n as revision,
      timestamptz '2020-01-01' + n * interval '1 minute' as at
    from pets, generate_series(1, ${count}) n where name = '${name}';
  insert into feeds (household_id, pet_id, id, revision, at, edited_at, kind, kcal)
    select *, at, 'meal', 90 from past;
  insert into weights (household_id, pet_id, id, revision, at, edited_at, kg)
    select household_id, pet_id, id, revision + 1, at, at, 4 from past;
  insert into tombstones (household_id, pet_id, id, revision, collection)
    select household_id, pet_id, id, revision + 2, 'foods' from past;
  insert into applied_writes select household_id, id from past;
  update households set revision = 200 + 3 * ${count} where id in (select household_id from past);
  drop table past`;

const CROWD = `${OTHER_HOUSEHOLDS}; ${historyOf('Other', 1)}`;

const situations = [
  { statistics: 'there are none', before: 'select', after: CROWD },
  { statistics: 'the tables were tiny', before: 'vacuum analyze', after: CROWD },
  { statistics: 'every household was small', before: `${CROWD}; analyze`, after: 'select' },
  { statistics: 'they are fresh', before: 'select', after: `${CROWD}; analyze` },
];

const servers = await Promise.all(situations.map(() => serverForFile()));

it.each(situations.map((situation, index) => ({ ...situation, ...servers[index] })))(
  'reads few rows when $statistics',
  async ({ before, after, server, ownerWithPet }) => {
    const { owner, petId: oldPetId } = await ownerWithPet();
    const { id: petId } = petBody().pet;
    await server.grantPro(owner.householdId);
    await owner.ok('POST /pets', petBody({ id: petId, name: 'New' }));
    await server.stop();

    // Used one call at a time, this pool has one connection, which keeps its plans and its counts.
    const pool = createPool(server.databaseUrl);
    onTestFinished(() => pool.end());
    const services = { ...backdatedServer(pool).at(now()), announcer: { announce() {} } };
    const caller = () => resumeSession(services, owner.token);
    const commit = async (type, body) =>
      commitWrite(services, await caller(), write.parse({ type, ...body }));

    async function rowsRead() {
      await pool.query('select pg_stat_force_next_flush()');
      const { rows } = await pool.query(`
        select relname as name, seq_tup_read::int as count from pg_stat_user_tables union all
        select indexrelname, idx_tup_read::int from pg_stat_user_indexes`);
      return new Map(rows.map(({ name, count }) => [name, count]));
    }

    async function makeUsualCalls() {
      const { household, epoch, revision } = await caller();
      const meal = feedBody(oldPetId);
      await commit('saveEntry', meal);
      await commit('saveEntry', editOf(meal, { kcal: 80 }));
      const ref = { collection: 'feeds', petId: oldPetId, id: meal.entry.id };
      await commit('remove', { ...stamp(), ref });
      await commit('saveEntry', weightBody(petId));
      await commit('saveProfile', { ...stamp(), displayName: 'Kit' });
      const weights = [{ id: randomUUID(), at: fromNow({ days: -9 }), kg: 4 }];
      await commit('importWeights', { ...stamp(), petId: oldPetId, importId: petId, weights });
      const day = now().slice(0, 10);
      await readFeedHistory(services, await caller(), { from: day, to: day });
      const since = [household.id, epoch, revision].join('~');
      return pull(services, await caller(), { since, wait: 0 });
    }

    await server.pool.query(before);
    await makeUsualCalls();
    await server.pool.query(`${historyOf('Miso', ROWS)}; ${after}`);
    const atStart = await rowsRead();

    expect(await makeUsualCalls()).toMatchObject({ reset: null, more: false });

    const walked = [...(await rowsRead())]
      .map(([name, count]) => ({ name, count: count - atStart.get(name) }))
      .filter(({ count }) => count > 500);
    expect(walked).toEqual([]);
  },
  60_000,
);
