// Which records a pull brings, in which pages, and when it starts over.
import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import {
  editOf,
  feedBody,
  foodBody,
  petBody,
  stamp,
  weightBody,
} from '../../__tests__/support/bodies';
import { fromNow } from '../../__tests__/support/clock';
import { idsIn, serverForFile, times } from '../../__tests__/support/harness';

const { server, ownerWithPet, family } = await serverForFile({ syncPageSize: 3 });

const log = (someone, writes) => someone.ok('POST /entries/batch', { writes });
const idsOf = (bodies) => bodies.map(({ entry }) => entry.id);

it('brings each record once, and then nothing', async () => {
  const { owner, petId } = await ownerWithPet();
  const device = await owner.catchUp();
  const meals = times(8, () => feedBody(petId));
  await log(owner, meals.toSpliced(4, 0, weightBody(petId)));
  const { revision } = await owner.ok('POST /foods', foodBody(petId));

  expect(await owner.pull(device.cursor)).toMatchObject({ more: true, changes: { length: 3 } });
  const updated = await owner.catchUp(device);
  const fresh = await owner.catchUp();
  for (const { changes, cursor } of [updated, fresh]) {
    expect(idsIn(changes, 'feeds')).toEqual(idsOf(meals));
    const nothing = { cursor, revision, changes: [], more: false, reset: null };
    expect(await owner.pull(cursor)).toMatchObject(nothing);
  }
  expect(updated.files).toEqual(fresh.files);
});

it('puts every pet first, though they outnumber a page or were edited last', async () => {
  const { owner, petId } = await ownerWithPet();
  await server.grantPro(owner.householdId);
  await log(
    owner,
    times(7, () => feedBody(petId)),
  );
  for (const body of [...times(4, () => petBody()), petBody({ id: petId, name: 'Tofu' })]) {
    await owner.ok('POST /pets', body);
  }

  const { changes } = await owner.pull();
  expect(changes.map(({ collection }) => collection)).toEqual([
    ...times(5, () => 'pets'),
    ...times(3, () => 'feeds'),
  ]);
  expect((await owner.catchUp()).files[petId].feeds).toHaveLength(7);
});

it('raises the revision for every change to the household or its people', async () => {
  const { owner, member } = await family();
  await server.grantPro(owner.householdId);
  const invite = await owner.ok('POST /invites');

  for (const change of [
    () => member.ok('PATCH /account', { ...stamp(), displayName: 'Ben' }),
    () => member.ok('PATCH /account', { ...stamp(), units: 'lb' }),
    () => owner.ok('PATCH /household', { ...stamp(), timeZone: 'Asia/Tokyo' }),
    () => owner.ok('POST /invites'),
    () => owner.ok(`DELETE /invites/${invite.id}`),
    () => member.ok(`DELETE /members/${member.id}`),
  ]) {
    const before = await owner.pull();
    await change();
    expect((await owner.pull(before.cursor)).revision).toBe(before.revision + 1);
  }
});

describe('a fresh pull', () => {
  it('leaves out old feeds and past deletes, but no weight', async () => {
    const { owner, petId } = await ownerWithPet({ timeZone: 'America/New_York' });
    // It is 10 March there, and 2 February, 36 days before, begins at 05:00 UTC.
    const recent = feedBody(petId, { at: '2027-02-02T05:00:00Z' });
    const old = feedBody(petId, { at: '2027-02-02T04:59:59Z' });
    const weight = weightBody(petId, { at: '2017-01-01T00:00:00Z' });
    await log(owner, [recent, old, weight]);
    await owner.ok(`DELETE /pets/${petId}/feeds/${randomUUID()}`);

    const { changes } = await owner.catchUp();
    expect(idsIn(changes, 'feeds')).toEqual(idsOf([recent]));
    expect(idsIn(changes, 'weights')).toEqual(idsOf([weight]));
    expect(idsIn(changes, 'tombstones')).toEqual([]);
  });

  it('brings whatever changes between its pages', async () => {
    const { owner, petId } = await ownerWithPet();
    const longAgo = { at: fromNow({ days: -100 }) };
    const [deleted, backdated, ...rest] = times(8, () => feedBody(petId));
    const [edited, untouched] = times(2, () => feedBody(petId, longAgo));
    await log(owner, [deleted, backdated, ...rest, edited, untouched]);
    const first = await owner.pull();

    await owner.ok(`DELETE /pets/${petId}/feeds/${deleted.entry.id}`);
    await log(owner, [editOf(backdated, longAgo), editOf(edited, { kcal: 1 })]);

    const { changes } = await owner.catchUp({ cursor: first.cursor });
    expect(idsIn(changes, 'feeds')).toEqual(idsOf([...rest.slice(1), backdated, edited]));
    expect(idsIn(changes, 'tombstones')).toEqual(idsOf([deleted]));
  });
});

describe('a pull starts over', () => {
  const startsOver = (reset) => ({ reset, changes: [{ collection: 'pets' }] });

  it('with no cursor, or one that cannot be read', async () => {
    const { owner } = await ownerWithPet();
    const { cursor } = await owner.pull();
    for (const since of ['', 'nonsense', `${cursor}e99`, `${cursor}~1~never`]) {
      expect(await owner.pull(since)).toMatchObject(startsOver('first'));
    }
  });

  it('once the table is in a new file, as after loading a dump', async () => {
    const { owner } = await ownerWithPet();
    const { cursor } = await owner.pull();
    await server.restart();
    expect(await owner.pull(cursor)).toMatchObject({ reset: null });

    await server.pool.query('vacuum full households');
    expect(await owner.pull(cursor, 25)).toMatchObject(startsOver('restored'));
  });

  it('when its cursor is ahead of the counter', async () => {
    const { owner } = await ownerWithPet();
    await owner.ok('POST /invites');
    const { cursor } = await owner.pull();
    await server.pool.query('update households set revision = 1 where id = $1', [
      owner.householdId,
    ]);
    expect(await owner.pull(cursor)).toMatchObject(startsOver('restored'));
  });
});
