// The server loads all that a weigh-in's review reads, and stores all that it makes.
import { expect, it } from 'vitest';
import { feedBody, petBody, stamp, weightBody } from '../../__tests__/support/bodies';
import { advance, fromNow } from '../../__tests__/support/clock';
import { serverForFile } from '../../__tests__/support/harness';

const { server, family, rowsHolding } = await serverForFile();

async function aWeekIntoADiet() {
  const { owner, member } = await family();
  await server.grantPro(owner.householdId);
  const dog = petBody({ species: 'dog', customMinKg: 16, customMaxKg: 18 });
  const petId = dog.pet.id;
  await owner.ok('POST /pets', dog);
  await owner.ok('POST /entries', weightBody(petId, { kg: 20 }));
  await owner.ok('POST /assessments', { ...stamp(), petId, vetScore: 8 });
  advance({ days: 7 });
  return { owner, member, petId, file: async () => (await member.catchUp()).files[petId] };
}

it('makes one version and one milestone of two weights logged at once', async () => {
  const { owner, member, petId, file } = await aWeekIntoADiet();
  await Promise.all(
    [owner, member].map(({ ok }) => ok('POST /entries', weightBody(petId, { kg: 19 }))),
  );
  await member.ok(`POST /pets/${petId}/milestones/seen`, { ...stamp(), types: ['first5pct'] });
  const { plans, milestones } = await file();
  expect(plans.slice(2)).toMatchObject([{ dailyKcal: 590, review: { weeklyChangePct: -5 } }]);
  expect(milestones).toMatchObject([{ type: 'first5pct', seenBy: [member.id] }]);
  await member.ok('DELETE /account');
  expect(await rowsHolding(member.id)).toEqual([]);
});

it('cuts nothing for a pet whose logs are well over budget', async () => {
  const { owner, member, petId, file } = await aWeekIntoADiet();
  await member.ok('POST /entries', feedBody(petId, { kcal: 800, at: fromNow({ days: -5 }) }));
  await owner.ok('POST /entries', weightBody(petId, { kg: 20.2 }));
  expect((await file()).plans.at(-1).dailyKcal).toBe(560);
});
