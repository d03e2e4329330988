// What deleting an account leaves, looked for in every table.
import { expect, it } from 'vitest';
import { feedBody, foodBody, stamp, weightBody } from '../../__tests__/support/bodies';
import { refused, serverForFile, times } from '../../__tests__/support/harness';
import { hashOf } from '../../auth/secrets';

const { stranger, person, ownerWithPet, family, rowsHolding } = await serverForFile({
  syncPageSize: 2,
});

/** Puts the person in every table that can name one, and returns what to look for. */
async function leaveTraces(someone, petId) {
  const { id, email } = someone;
  const displayName = `Named ${id.slice(0, 8)}`;
  const writes = [weightBody(petId), ...times(5, () => feedBody(petId))];
  await someone.ok('PATCH /account', { ...stamp(), displayName });
  await someone.ok('POST /entries/batch', { writes });
  await someone.send('POST /invites/accept', { code: 'AAAAAAAA' });
  await stranger.send('POST /auth/session', { proof: { method: 'code', email, code: '000000' } });
  await stranger.ok('POST /auth/email', { email });
  return [id, email, displayName, hashOf(id), hashOf(email)];
}

const authorsOf = ({ weights, feeds }) => [...weights, ...feeds].map(({ userId }) => userId);

it.each([
  ['a member', () => undefined],
  ['a member who had left', (member) => member.ok(`DELETE /members/${member.id}`)],
  [
    'a member who had moved on',
    async (member) => {
      const { owner } = await ownerWithPet();
      await member.ok(`DELETE /members/${member.id}`);
      await member.ok('POST /invites/accept', await owner.ok('POST /invites'));
    },
  ],
])('keeps the entries of %s, and syncs them out with no author', async (_, beforehand) => {
  const { owner, member, petId } = await family();
  const traces = await leaveTraces(member, petId);
  await beforehand(member);
  const device = await owner.catchUp();
  expect(authorsOf(device.files[petId])).toEqual(times(6, () => member.id));

  expect(await member.send('DELETE /account')).toMatchObject({ status: 204 });

  const { files, household } = await owner.catchUp(device);
  expect(authorsOf(files[petId])).toEqual(times(6, () => null));
  expect(household.members).toHaveLength(1);
  expect(await rowsHolding(...traces)).toEqual([]);
  expect(await member.send('GET /household')).toMatchObject(refused('unauthenticated'));
});

it("erases an owner's household, and gives each member an empty one", async () => {
  const { owner, member, petId } = await family({ timeZone: 'Europe/Berlin' });
  const traces = await leaveTraces(owner, petId);
  await leaveTraces(member, petId);
  await owner.ok('POST /foods', foodBody(petId));
  await owner.ok('POST /assessments', { ...stamp(), petId, steps: [3, 3, 2] });
  await owner.ok(`DELETE /pets/${petId}/feeds/${feedBody(petId).entry.id}`);

  await owner.ok('DELETE /account');

  expect(await rowsHolding(...traces, owner.householdId, petId)).toEqual([]);
  expect(await member.pull()).toMatchObject({
    changes: [],
    household: { ownerId: member.id, timeZone: 'Europe/Berlin' },
  });
  expect((await person(owner.email)).id).not.toBe(owner.id);
});
