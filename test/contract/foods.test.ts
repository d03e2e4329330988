// A pet's foods on both backends: their limit, and corrections that reach further back than a device.
import { expect, it } from 'vitest';
import { MAX_FOODS_PER_PET } from '@core/model/limits';
import { addFood, daysAgo, logMeal } from '../sync/support/intents';
import { newFamily, onEachBackend } from './people';

onEachBackend((server) => {
  it('refuses one food too many, and still lets the others be edited or replaced', async () => {
    const { owner, petId } = await newFamily(server);
    const foods = Array.from({ length: MAX_FOODS_PER_PET }, () => addFood(petId));
    for (const food of foods) await owner.send(food);
    const oneMore = addFood(petId);

    await expect(owner.send(oneMore)).rejects.toMatchObject({ problem: { code: 'food_limit' } });
    await owner.send({ type: 'saveFood', food: { ...foods[0].food, name: 'Renamed' } });
    await owner.send({ type: 'remove', ref: { collection: 'foods', petId, id: foods[1].food.id } });
    await owner.send(oneMore);
  });

  it("corrects all of a food's history when asked, and tells the other phones", async () => {
    const { owner, member, petId } = await newFamily(server);
    const food = { ...addFood(petId).food, kcalPer100g: 350 };
    await owner.send({ type: 'saveFood', food });
    const meal = { foodId: food.id, portion: { amount: 50, unit: 'g' }, kcal: 175 };
    const times = [daysAgo(900), daysAgo(1)];
    for (const at of times) await member.send(logMeal(petId, { ...meal, at }), at);
    const feedsChangedBy = async (kcalPer100g, correctsPast?) => {
      const { cursor } = await member.pullAll();
      await owner.send({ type: 'saveFood', food: { ...food, kcalPer100g }, correctsPast });
      const { pages } = await member.pullAll(cursor);
      return pages
        .flatMap(({ changes }) => changes)
        .flatMap(({ collection, record }) => (collection === 'feeds' ? record : []));
    };

    const corrected = await feedsChangedBy(400, true);
    expect(corrected.sort((a, b) => a.at.localeCompare(b.at))).toMatchObject(
      times.map((at) => ({ at, editedAt: at, kcal: 200, userId: member.user.id })),
    );
    expect(await feedsChangedBy(420)).toEqual([]);
  });
});
