// Inviting, joining, leaving, and the limits of a household's tier.
import { describe, expect, it } from 'vitest';
import { formatInviteCode } from '@core/api/invites';
import { feedBody } from '../../__tests__/support/bodies';
import { advance, fromNow } from '../../__tests__/support/clock';
import { refused, serverForFile } from '../../__tests__/support/harness';

const { server, person, memberOf, ownerWithPet, family, rowsHolding } = await serverForFile();

const accept = (someone, { code }) => someone.send('POST /invites/accept', { code });

describe('an invite', () => {
  it('brings a guest in however it is typed, and their empty household ends', async () => {
    const { owner, petId } = await ownerWithPet();
    const guest = await person();
    const { code, link, ...invite } = await owner.ok('POST /invites');
    expect(link).toBe(`${server.url}/join?code=${code}`);
    expect((await owner.ok('GET /household')).invites).toEqual([invite]);

    const typed = ` ${formatInviteCode(code).toLowerCase()} `;
    expect(await accept(guest, { code: typed })).toMatchObject({ status: 204 });

    expect((await guest.ok('GET /pets')).pets).toMatchObject([{ id: petId }]);
    expect((await guest.ok('GET /household')).members).toMatchObject([
      { userId: owner.id, role: 'owner' },
      { userId: guest.id, role: 'member' },
    ]);
    expect(await rowsHolding(guest.householdId)).toEqual([]);
  });

  it.each([
    ['it is revoked', (owner, { id }) => owner.ok(`DELETE /invites/${id}`)],
    ['seven days pass', () => advance({ days: 7 })],
  ])('holds a seat until %s', async (_, end) => {
    const owner = await person();
    const invite = await owner.ok('POST /invites');
    expect(await owner.send('POST /invites')).toMatchObject(refused('member_limit'));

    await end(owner, invite);

    expect(await accept(await person(), invite)).toMatchObject(refused('bad_invite'));
    expect((await owner.ok('GET /household')).invites).toEqual([]);
    await owner.ok('POST /invites');
  });

  it('says why someone cannot join, and is not spent by their try', async () => {
    const [owner, withMember] = [await person(), await person()];
    const { owner: withPet } = await ownerWithPet();
    const member = await memberOf(withMember);
    const invite = await owner.ok('POST /invites');

    expect(await accept(owner, invite)).toMatchObject(refused('already_member'));
    expect(await accept(withPet, invite)).toMatchObject(refused('household_has_pets'));
    expect(await accept(withMember, invite)).toMatchObject(refused('household_has_members'));

    const leftBehind = await withMember.startWaiting();
    expect(await accept(member, invite)).toMatchObject({ status: 204 });
    expect((await leftBehind.reply).body.household.members).toHaveLength(1);
  });

  it('is shown to the owner alone', async () => {
    const { owner, member } = await family();
    await server.grantPro(owner.householdId);
    await owner.ok('POST /invites');
    expect((await owner.pull()).household.invites).toHaveLength(1);
    expect((await member.pull()).household.invites).toEqual([]);
  });
});

it.each(['owner', 'member'])(
  'a member taken out by the %s gets an empty household in the same zone',
  async (who) => {
    const people = await family({ timeZone: 'Asia/Tokyo' });
    const { owner, member, petId } = people;
    await member.ok('POST /entries', feedBody(petId));
    const { cursor } = await member.catchUp();

    await people[who].ok(`DELETE /members/${member.id}`);

    expect(await member.send('POST /entries', feedBody(petId))).toMatchObject(refused('not_found'));
    expect(await member.pull(cursor)).toMatchObject({
      reset: 'moved',
      changes: [],
      household: { ownerId: member.id, timeZone: 'Asia/Tokyo', members: { length: 1 } },
    });
    expect((await owner.catchUp()).files[petId].feeds).toMatchObject([{ userId: member.id }]);
  },
);

it('shows Pro and its limits only until it expires', async () => {
  const owner = await person();
  const tier = async () => {
    const { proActive, petLimit, memberLimit } = (await owner.pull()).household;
    return [proActive, petLimit, memberLimit];
  };
  await server.grantPro(owner.householdId, fromNow({ days: 1 }));
  expect(await tier()).toEqual([true, 20, 5]);
  advance({ days: 1 });
  expect(await tier()).toEqual([false, 1, 1]);
});
