// Sending a backlog of entries at once, and what writes and pulls cost in round trips.
import { Client } from 'pg';
import { expect, it, vi } from 'vitest';
import { MAX_BATCH_ENTRIES } from '@core/api/writes';
import { MAX_CHARACTERS } from '@core/model/limits';
import { editOf, feedBody, weightBody } from '../../__tests__/support/bodies';
import { fromNow } from '../../__tests__/support/clock';
import { serverForFile, times } from '../../__tests__/support/harness';

const { ownerWithPet, family } = await serverForFile();

async function roundTripsOf(request) {
  const query = vi.spyOn(Client.prototype, 'query');
  await request();
  const statements = query.mock.calls.map(([statement]) => statement.text ?? statement);
  query.mockRestore();
  return statements.filter((text) => !/pg_notify|^\s*set /.test(text)).length;
}

it('applies a batch in order, once, around the entries that it refuses', async () => {
  const { owner, member, petId } = await family();
  const owners = feedBody(petId, { kcal: 1, at: fromNow({ minutes: -1 }) });
  await owner.ok('POST /entries', owners);
  const own = feedBody(petId, { kcal: 2 });
  const notOwn = editOf(owners, { kcal: 9 });
  const future = feedBody(petId, { at: fromNow({ days: 2 }) });
  const writes = [own, notOwn, future, editOf(own, { kcal: 3 }), own, weightBody(petId)];

  const receipt = await member.ok('POST /entries/batch', { writes });

  expect(receipt.refused).toMatchObject([
    { writeId: notOwn.writeId, error: { code: 'not_your_entry' } },
    { writeId: future.writeId, error: { code: 'invalid', field: 'entry.at' } },
  ]);
  expect(await member.ok('POST /entries/batch', { writes })).toEqual(receipt);
  expect((await owner.catchUp()).files[petId]).toMatchObject({
    feeds: [{ kcal: 1 }, { kcal: 3 }],
    weights: [{ userId: member.id }],
    plans: [{ reason: 'estimate' }],
  });
});

it('takes the largest batch in as few round trips as one entry', async () => {
  const { owner, petId } = await ownerWithPet();
  const longest = {
    note: '🐈'.repeat(MAX_CHARACTERS.note),
    foodName: '🐟'.repeat(MAX_CHARACTERS.foodName),
  };
  const writes = times(MAX_BATCH_ENTRIES, () => feedBody(petId, longest));

  expect(await roundTripsOf(() => owner.ok('POST /entries', feedBody(petId)))).toBe(3);
  expect(await roundTripsOf(() => owner.ok('POST /entries/batch', { writes }))).toBe(3);
  expect((await owner.catchUp()).files[petId].feeds).toHaveLength(MAX_BATCH_ENTRIES + 1);
});

it('answers a pull with no news in one round trip', async () => {
  const { owner } = await ownerWithPet();
  const { cursor } = await owner.catchUp();
  expect(await roundTripsOf(() => owner.pull(cursor))).toBe(1);
});
