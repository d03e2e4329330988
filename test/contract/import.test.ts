// Importing weights and undoing it, held to on both backends.
import { expect, it } from 'vitest';
import { batchOf, history, undo } from '../sync/support/imports';
import { addPet, daysAgo, edit, logWeight, removeEntry } from '../sync/support/intents';
import { expectRefusal, newFamily, newOwner, onEachBackend } from './people';

onEachBackend((server) => {
  it('adds nothing when repeated from another phone, and restores what was deleted', async () => {
    const { owner, member, petId, file } = await newFamily(server);
    const first = batchOf(petId, history(3, { note: 'vet' }));
    await owner.send(first);
    const { weights } = await file();
    expect(weights).toMatchObject(
      first.weights.map((weight) => ({
        ...weight,
        importId: first.importId,
        userId: owner.user.id,
      })),
    );

    await member.send(batchOf(petId, history(3)));
    expect((await file()).weights).toEqual(weights);

    await owner.send(removeEntry(weights[1]));
    await owner.send(first);
    expect((await file()).weights).toHaveLength(2);
    await member.send(batchOf(petId, history(3)));
    expect((await file()).weights.map(({ at }) => at)).toEqual(weights.map(({ at }) => at));
  });

  it('leaves a household’s day alone if it has a weigh-in, unless times are to be kept', async () => {
    const { owner, petId, file } = await newOwner(server);
    await owner.send({ type: 'setTimeZone', timeZone: 'America/New_York' });
    await owner.send(logWeight(petId, { at: '2023-12-31T02:00:00Z' }));
    await owner.send(batchOf(petId, history(2)));
    expect((await file()).weights.map(({ kg }) => kg)).toEqual([6, 5.1]);
    await owner.send(batchOf(petId, history(2), false));
    expect((await file()).weights.map(({ kg }) => kg)).toEqual([5, 6, 5.1]);
  });

  it('cannot overwrite a weigh-in by naming its id', async () => {
    const { owner, member, petId, file } = await newFamily(server);
    await owner.send(logWeight(petId));
    const { weights } = await file();
    await member.send(batchOf(petId, history(1, { id: weights[0].id })));
    expect((await file()).weights).toEqual(weights);
  });

  it('moves no plan or milestone, even with a newest weight at the goal', async () => {
    const { owner, petId, file } = await newOwner(server);
    await server.grantPro(owner.user.householdId);
    await owner.send(logWeight(petId, { at: daysAgo(90) }), daysAgo(90));
    await owner.send({ type: 'assess', petId, vetScore: 7 }, daysAgo(90));
    const before = await file();
    const batch = batchOf(petId, [{ at: daysAgo(0), kg: before.plans.at(-1).goalWeightKg }]);
    await owner.send(batch);
    expect(await file()).toEqual({ ...before, weights: [before.weights[0], expect.anything()] });
    await owner.send(undo(batch));
    expect(await file()).toEqual(before);
  });

  it('undoes just that import, edits included, and mends a plan that rested on it', async () => {
    const { owner, petId, file } = await newOwner(server);
    await owner.send(logWeight(petId, { at: daysAgo(9) }), daysAgo(9));
    await owner.send(batchOf(petId, history(1)));
    const wrong = batchOf(
      petId,
      [4, 2].map((days) => ({ at: daysAgo(days), kg: 7.5 })),
    );
    await owner.send(wrong);
    const [, , edited] = (await file()).weights;
    await owner.send(edit(edited, { note: 'wet' }));
    await owner.send({ type: 'assess', petId, vetScore: 7 });
    expect((await file()).plans.at(-1).startWeightKg).toBe(7.5);

    await owner.send(undo(wrong));
    await owner.send(edit(edited, { note: 'from a phone that was offline' }));
    const { weights, plans, assessments } = await file();
    expect(weights.map(({ kg }) => kg)).toEqual([5, 6]);
    expect(assessments).toMatchObject([{ weightKg: 6 }]);
    expect(plans.at(-1)).toMatchObject({ reason: 'correction', startWeightKg: 6 });
  });

  it('refuses a batch whole, naming the weight at fault', async () => {
    const { owner, petId, file } = await newOwner(server);
    const withSecond = (fields) => batchOf(petId, [...history(1), ...history(1, fields)]);
    await expectRefusal(owner.send(withSecond({ at: daysAgo(-3) })), 'invalid', 'weights.1.at');
    await expectRefusal(owner.send(batchOf(addPet().pet.id, history(1))), 'not_found');
    expect((await file()).weights).toEqual([]);
  });
});
