// What the client relies on for sign-in and membership, held to on both backends.
import { expect, it } from 'vitest';
import { formatInviteCode } from '@core/api/invites';
import { logMeal, removePet } from '../sync/support/intents';
import { expectRefusal, newEmail, newFamily, newOwner, newPerson, onEachBackend } from './people';

onEachBackend((server) => {
  it.each(['link', 'code'])('signs in once with a mailed %s', async (method) => {
    const email = newEmail();
    await server.requestSignInMail({ email, opens: 'web' });
    const proof = { method, email, ...server.lastMail(email) };
    const request = { proof, timeZone: 'America/New_York', units: 'lb' };

    const { token, user } = await server.createSession(request);
    expect(user).toMatchObject({ email, units: 'lb' });
    expect(await server.as(token).pull({ wait: 0 })).toMatchObject({
      reset: 'first',
      user,
      household: { ownerId: user.id, timeZone: 'America/New_York', petLimit: 1, memberLimit: 1 },
    });
    await expectRefusal(server.createSession(request), 'bad_proof');
  });

  it('refuses a token after sign-out', async () => {
    const person = await newPerson(server);
    await person.endSession();
    await expectRefusal(person.pullAll(), 'unauthenticated');
  });

  it('moves someone who accepts an invite, which then works no more', async () => {
    const { owner, petId } = await newOwner(server);
    const [guest, latecomer] = [await newPerson(server), await newPerson(server)];
    const { cursor } = await guest.pullAll();
    const { code } = await owner.createInvite();

    await guest.acceptInvite(formatInviteCode(code).toLowerCase());
    const { reset, files, household } = await guest.pullAll(cursor);
    expect(reset).toBe('moved');
    expect(files).toHaveProperty(petId);
    expect(household.members).toHaveLength(2);
    await expectRefusal(latecomer.acceptInvite(code), 'bad_invite');
  });

  it('holds a seat for a pending invite until it is revoked', async () => {
    const [{ owner }, neighbour] = [await newOwner(server), await newOwner(server)];
    const { id, code } = await owner.createInvite();
    expect((await owner.pullAll()).household.invites).toMatchObject([{ id, status: 'pending' }]);
    await expectRefusal(owner.createInvite(), 'member_limit');
    await expectRefusal(neighbour.owner.acceptInvite(code), 'household_has_pets');

    await owner.revokeInvite(id);
    expect((await owner.pullAll()).household.invites).toEqual([]);
    await expectRefusal((await newPerson(server)).acceptInvite(code), 'bad_invite');
  });

  it("keeps a member from the owner's jobs", async () => {
    const { owner, member, petId } = await newFamily(server);
    await expectRefusal(member.send(removePet(petId)), 'owner_only');
    await expectRefusal(member.createInvite(), 'owner_only');
    await expectRefusal(member.removeMember(owner.user.id), 'owner_only');
    await expectRefusal(owner.removeMember(owner.user.id), 'owner_cannot_leave');
  });

  it("tells a removed member's waiting pull, and takes no more of their entries", async () => {
    const { owner, member, petId } = await newFamily(server);
    const waiting = member.pull({ since: (await member.pullAll()).cursor, wait: 25 });
    await owner.removeMember(member.user.id);
    expect(await waiting).toMatchObject({
      reset: 'moved',
      household: { ownerId: member.user.id },
      changes: [],
    });
    await expectRefusal(member.send(logMeal(petId)), 'not_found');
  });

  it('keeps the entries of a member who deletes their account, and says so as news', async () => {
    const { owner, member, petId } = await newFamily(server);
    await member.send(logMeal(petId));
    const { cursor } = await owner.pullAll();
    await member.deleteAccount();
    expect((await owner.pullAll(cursor)).changes).toMatchObject([{ record: { userId: null } }]);
    await expectRefusal(member.pullAll(), 'unauthenticated');
  });

  it('gives a member an empty household when the owner deletes theirs', async () => {
    const { owner, member } = await newFamily(server);
    const { cursor } = await member.pullAll();
    await owner.deleteAccount();
    expect(await member.pullAll(cursor)).toMatchObject({ reset: 'moved', changes: [] });
  });
});
