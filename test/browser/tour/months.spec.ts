// What the coach says when months do not go to plan.
import { randomUUID } from 'node:crypto';
import { test } from './look';

const ALL_MILESTONES = ['first5pct', 'halfway', 'idealBand', 'goal'];

test('months on', async ({ ann, server, time, phoneOf, look }) => {
  const seeAll = (petId) => ann.send({ type: 'seeMilestones', petId, types: ALL_MILESTONES });
  async function addScored(pet, kg, steps) {
    const petId = randomUUID();
    const body = { sex: 'female', neutered: true, activity: 'normal' };
    await ann.send({ type: 'savePet', pet: { id: petId, ...body, ...pet } });
    await ann.log({ petId, kind: 'weight', kg });
    await ann.send({ type: 'assess', petId, steps });
    return petId;
  }
  const { petId } = ann;
  await ann.weighEvery(7, petId, 19.8, 19.6, ...Array(8).fill(19.4));
  /** On a new phone each time, as a sign-in does not last for months unused. */
  async function visit(path, name, sign) {
    const phone = await phoneOf(ann);
    await phone.page.goto(path);
    await look(phone, name, sign);
    return phone;
  }
  await visit(`/pet/${petId}`, 'A standstill', 'has not moved since');

  await ann.weighEvery(28, petId, 18.5, 17.6, 16.8, 16, 16.2, 17.4, 17.5);
  await seeAll(petId);
  await visit(`/pet/${petId}`, 'Regained', /A diet of 560\skcal a day, down from 615\skcal/);

  await server.grantPro(ann.user.householdId);
  const birthDate = new Date(time.now() - 380 * 86_400_000).toISOString().slice(0, 10);
  const cat = { name: 'Pip', species: 'cat', breedId: 'cat-siamese', birthDate };
  const pip = await addScored(cat, 4.4, [2, 3, 2]);
  await visit(`/pet/${pip}/plan`, 'A young adult', 'has only just grown up');

  const dog = { name: 'Fern', species: 'dog', customMinKg: 10, customMaxKg: 25 };
  const fern = await addScored(dog, 13.2, [1, 1, 2]);
  await server.endPro(ann.user.householdId);
  await ann.send({ type: 'setActivePet', petId: fern });
  await ann.weighEvery(7, fern, 14);
  await visit('/today', 'Too soon to cheer', 'faster than is safe');
  await ann.weighEvery(28, fern, 14.6, 15, 15.3, 15.5, 15.6, 15.7);
  await seeAll(fern);
  await visit(`/pet/${fern}`, 'A gain slows', 'was set for a lighter pet');
  const phone = await visit(`/pet/${fern}/plan`, 'Its plan', 'has filled out');
  await phone.tap('Work it out again');
  await phone.tap('Save goal');
  await phone.seesNo('has filled out');
});
