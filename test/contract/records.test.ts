// What the client relies on when it writes and pulls, held to on both backends.
import { expect, it } from 'vitest';
import { Unreachable } from '@/data/backend';
import {
  addFood,
  addPet,
  daysAgo,
  edit,
  logMeal,
  logWeight,
  removeEntry,
  removePet,
  stamped,
  times,
} from '../sync/support/intents';
import { expectRefusal, newFamily, newOwner, onEachBackend } from './people';

onEachBackend((server) => {
  it('carries every kind of write', async () => {
    const { owner, petId } = await newOwner(server);
    await owner.send(addFood(petId));
    await owner.send(logWeight(petId));
    await owner.send(logMeal(petId, { note: 'Zoë 🐈 <b>' }));
    await owner.send({ type: 'assess', petId, steps: [3, 3, 2] });
    await owner.send({ type: 'setGoal', petId, goalWeightKg: 5 });
    await owner.send({ type: 'saveProfile', displayName: 'Ana', units: 'lb' });
    const receipt = await owner.send({ type: 'setTimeZone', timeZone: 'Europe/Berlin' });
    await expectRefusal(
      owner.send({ type: 'correctDrift', petId, planVersion: 1 }),
      'plan_changed',
    );

    const { files, user, household, revision } = await owner.pullAll();
    expect(receipt).toEqual({ householdId: household.id, revision });
    expect(user).toMatchObject({ displayName: 'Ana', units: 'lb' });
    expect(household).toMatchObject({ timeZone: 'Europe/Berlin', assessmentsUsed: 1 });
    expect(files[petId]).toMatchObject({
      foods: [{ name: 'Dry' }],
      weights: [{ kg: 6, userId: user.id }],
      feeds: [{ note: 'Zoë 🐈 <b>' }],
      assessments: [{ score: 8 }],
    });
    expect(files[petId].plans.at(-1)).toMatchObject({ reason: 'goal', goalWeightKg: 5 });
  });

  it('deletes a food, a weight, a feed and a pet, each safely twice', async () => {
    const { owner, petId, file } = await newOwner(server);
    const [food, weight, meal] = [addFood(petId), logWeight(petId), logMeal(petId)];
    for (const intent of [food, weight, meal]) await owner.send(intent);
    const removeFood = { type: 'remove', ref: { collection: 'foods', petId, id: food.food.id } };
    for (const intent of [removeFood, removeEntry(weight.entry), removeEntry(meal.entry)]) {
      await owner.send(intent);
      await owner.send(intent);
    }
    expect(await file()).toMatchObject({ foods: [], weights: [], feeds: [] });
    await owner.send(removePet(petId));
    await owner.send(removePet(petId));
    expect(await file()).toBeUndefined();
  });

  it('ignores a write that it has had before, even one that would now win', async () => {
    const { owner, petId, file } = await newOwner(server);
    const first = stamped(logMeal(petId), daysAgo(-1));
    await owner.write(first);
    await owner.send(edit(first.entry, { kcal: 120 }));
    await owner.write(first);
    await owner.writeEntries([first]);
    expect((await file()).feeds).toMatchObject([{ kcal: 120 }]);
  });

  it('keeps the later edit, and lets no edit undo a delete', async () => {
    const { owner, petId, file } = await newOwner(server);
    const { entry } = logMeal(petId);
    await owner.send(edit(entry, { kcal: 2 }), daysAgo(1));
    await owner.send(edit(entry, { kcal: 1 }), daysAgo(2));
    expect((await file()).feeds).toMatchObject([{ kcal: 2 }]);
    await owner.send(removeEntry(entry));
    await owner.send(edit(entry, { kcal: 3 }));
    expect((await file()).feeds).toEqual([]);
  });

  it('stores the rest of a batch when one entry is refused', async () => {
    const { owner, member, petId, file } = await newFamily(server);
    const owners = logMeal(petId);
    await owner.send(owners);
    const batch = [logMeal(petId), edit(owners.entry, { kcal: 1 }), logMeal(petId)].map((intent) =>
      stamped(intent),
    );
    const { refused } = await member.writeEntries(batch);
    expect(refused).toMatchObject([
      { writeId: batch[1].writeId, error: { code: 'not_your_entry' } },
    ]);
    expect((await file()).feeds.map(({ kcal }) => kcal)).toEqual([100, 100, 100]);
  });

  it('takes a refused write, under the same id, once its reason has gone', async () => {
    const { owner } = await newOwner(server);
    const second = stamped(addPet());
    await expectRefusal(owner.write(second), 'pet_limit');
    await server.grantPro(owner.user.householdId);
    await owner.write(second);
    expect((await owner.pullAll()).files).toHaveProperty(second.pet.id);
  });

  it('names the field at fault', async () => {
    const { owner, petId } = await newOwner(server);
    const write = stamped(logWeight(petId));
    const tooHeavy = { ...write, entry: { ...write.entry, kg: 4350 } };
    await expectRefusal(owner.write(tooHeavy), 'invalid', 'entry.kg');
  });

  it('pages a fresh pull with the pet first, though it was edited last', async () => {
    const { owner, pet, petId } = await newOwner(server);
    await owner.writeEntries(times(10, () => stamped(logMeal(petId))));
    await owner.send({ type: 'savePet', pet: { ...pet, name: 'Tofu' } });
    const { pages, files } = await owner.pullAll();
    expect(pages.map(({ reset }) => reset)).toEqual(['first', null, null]);
    expect(files[petId].feeds).toHaveLength(10);
  });

  it('ends a waiting pull with just the news, or when its time is up, or when aborted', async () => {
    const { owner, petId } = await newOwner(server);
    const since = (await owner.pullAll()).cursor;
    expect(await owner.pull({ since, wait: 0.05 })).toMatchObject({ cursor: since, changes: [] });

    const controller = new AbortController();
    const aborted = owner.pull({ since, wait: 25 }, controller.signal);
    controller.abort();
    await expect(aborted).rejects.toThrow(Unreachable);

    const waiting = owner.pull({ since, wait: 25 });
    const meal = logMeal(petId);
    const { revision } = await owner.send(meal);
    expect(await waiting).toMatchObject({
      revision,
      reset: null,
      changes: [{ record: meal.entry }],
    });
  });

  it('sends old feeding as news and as history, but not in a fresh pull', async () => {
    const { owner, petId, file } = await newOwner(server);
    const { cursor } = await owner.pullAll();
    const [old, recent] = [
      logMeal(petId, { at: daysAgo(60) }),
      logMeal(petId, { at: daysAgo(33) }),
    ];
    await owner.writeEntries([stamped(old), stamped(recent)]);

    expect((await owner.pullAll(cursor)).changes).toHaveLength(2);
    expect((await file()).feeds).toMatchObject([recent.entry]);
    const day = old.entry.at.slice(0, 10);
    expect((await owner.feedHistory({ from: day, to: day })).feeds).toMatchObject([old.entry]);
    await owner.feedHistory({ from: '2020-01-01', to: '2020-02-11' });
    await expectRefusal(owner.feedHistory({ from: '2020-01-01', to: '2020-02-12' }), 'invalid');
  });
});
