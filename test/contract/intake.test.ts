// A pet's intake over any period, held to on both backends.
import { expect, it } from 'vitest';
import { addPet, logMeal, removeEntry } from '../sync/support/intents';
import { expectRefusal, newFamily, newOwner, onEachBackend } from './people';

const YEARS = { from: '2015-11-01', to: '2024-12-31' };

onEachBackend((server) => {
  it("gives any member one pet's days, in the household's time zone", async () => {
    const { owner, member, petId } = await newFamily(server);
    await server.grantPro(owner.user.householdId);
    // An old name for New York's zone, which some builds of PostgreSQL lack.
    await owner.send({ type: 'setTimeZone', timeZone: 'US/Eastern' });
    const other = addPet();
    const deleted = logMeal(petId, { at: '2020-01-01T12:00:00Z' });
    for (const intent of [
      other,
      logMeal(other.pet.id, { at: '2015-11-01T12:00:00Z' }),
      logMeal(petId, { at: '2025-01-01T04:59:59Z', kcal: 60, uneatenKcal: 40, foodName: 'Dry' }),
      logMeal(petId, { at: '2025-01-01T05:00:00Z' }),
      logMeal(petId, { at: '2015-11-01T03:59:59Z' }),
      logMeal(petId, { at: '2015-11-01T04:00:00Z', foodName: 'Dry' }),
      logMeal(petId, { at: '2015-11-02T04:59:59Z', kcal: 5, kind: 'treat' }),
      deleted,
      removeEntry(deleted.entry),
    ]) {
      await owner.send(intent);
    }

    expect(await member.intake(petId, YEARS)).toEqual({
      days: [
        { day: '2015-11-01', kcal: 105, treatKcal: 5, mealCount: 1 },
        { day: '2024-12-31', kcal: 60, treatKcal: 0, mealCount: 1 },
      ],
      foods: [
        { kind: 'meal', name: 'Dry', kcal: 160, dayCount: 2, lastDay: '2024-12-31' },
        { kind: 'treat', name: null, kcal: 5, dayCount: 1, lastDay: '2015-11-01' },
      ],
    });
  });

  it("refuses a free household, a backward period and another household's pet", async () => {
    const [{ owner, petId }, neighbour] = [await newOwner(server), await newOwner(server)];
    await neighbour.owner.send(logMeal(neighbour.petId, { at: '2020-01-01T12:00:00Z' }));
    await expectRefusal(owner.intake(petId, YEARS), 'pro_only');

    await server.grantPro(owner.user.householdId);
    await expectRefusal(owner.intake(petId, { from: YEARS.to, to: YEARS.from }), 'invalid', 'to');
    await expectRefusal(owner.intake(petId, { ...YEARS, from: '2015-02-30' }), 'invalid', 'from');
    await expectRefusal(owner.intake(neighbour.petId, YEARS), 'not_found');

    await owner.send(addPet({ id: neighbour.petId }));
    expect(await owner.intake(neighbour.petId, YEARS)).toEqual({ days: [], foods: [] });
  });
});
