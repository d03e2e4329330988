// A household's whole history in pages, held to on both backends.
import { expect, it } from 'vitest';
import { filesIn } from '@core/export/pages';
import {
  addFood,
  addPet,
  daysAgo,
  edit,
  logMeal,
  logWeight,
  removeEntry,
  removePet,
  times,
} from '../sync/support/intents';
import { expectRefusal, newFamily, newOwner, onEachBackend } from './people';
import { PAGE_SIZE } from './servers';

async function exportAll(person, { only, afterPage = async () => {} } = {}) {
  const pages = [];
  do {
    pages.push(await person.exportPage({ only, since: pages.at(-1)?.cursor }));
    await afterPage(pages.length);
  } while (pages.at(-1).more);
  const files = Object.fromEntries(Array.from(filesIn(pages), (file) => [file.pet.id, file]));
  return { pages, files };
}

/** Oldest first, and all from before what a pull brings. */
async function logOldMeals(person, petId, count) {
  const meals = times(count, (index) => logMeal(petId, { at: daysAgo(100 * (count - index)) }));
  for (const meal of meals) await person.send(meal);
  return meals.map(({ entry }) => entry);
}

const recordsOn = ({ changes }) =>
  changes.filter(({ collection }) => !['pets', 'tombstones'].includes(collection));

onEachBackend((server) => {
  it('gives a member of a free household every record, in full pages', async () => {
    const { owner, member, pet, petId, file } = await newFamily(server);
    const [deleted, ...meals] = await logOldMeals(owner, petId, 10);
    await owner.send(removeEntry(deleted));
    await owner.send(addFood(petId));
    await owner.send(logWeight(petId));
    await owner.send({ type: 'assess', petId, steps: [3, 3, 2] });
    await owner.send(addPet({ ...pet, archived: true }));

    const { pages, files } = await exportAll(member);
    expect(files[petId]).toMatchObject({ ...(await file()), feeds: meals });
    expect(pages[0]).toMatchObject({ reset: 'first', total: pages.flatMap(recordsOn).length });
    expect(pages[1]).toMatchObject({ reset: null, total: null });
    for (const page of pages.slice(0, -1)) expect(recordsOn(page)).toHaveLength(PAGE_SIZE);
  });

  it('gives the weights without walking through the feeds', async () => {
    const { owner, petId } = await newOwner(server);
    await logOldMeals(owner, petId, 3 * PAGE_SIZE);
    await owner.send(logWeight(petId));
    expect(await owner.exportPage({ only: 'weights' })).toMatchObject({
      more: false,
      total: 1,
      changes: [{ collection: 'pets' }, { collection: 'weights' }],
    });
  });

  it('adds up to the household as it is at the last page, whatever changed on the way', async () => {
    const { owner, pet, petId } = await newOwner(server);
    await server.grantPro(owner.user.householdId);
    const [gone, added] = [addPet(), addPet()];
    await owner.send(gone);
    await owner.send(logMeal(gone.pet.id));
    const [deleted, edited, ...kept] = await logOldMeals(owner, petId, 10);
    const [neverSent, late] = [kept.pop(), logMeal(added.pet.id)];

    const meanwhile = {
      1: [removeEntry(deleted), removeEntry(neverSent), removePet(gone.pet.id)],
      2: [edit(edited, { kcal: 7 }), addPet({ ...pet, name: 'Tofu' }), added, late],
    };
    const { files } = await exportAll(owner, {
      only: 'feeds',
      async afterPage(number) {
        for (const intent of meanwhile[number] ?? []) await owner.send(intent);
      },
    });
    expect(Object.keys(files).sort()).toEqual([petId, added.pet.id].sort());
    expect(files).toMatchObject({
      [petId]: { pet: { name: 'Tofu' }, feeds: [{ ...edited, kcal: 7 }, ...kept] },
      [added.pet.id]: { feeds: [late.entry] },
    });
  });

  it('gives no more to a member who is removed on the way', async () => {
    const { owner, member, petId } = await newFamily(server);
    await logOldMeals(owner, petId, PAGE_SIZE + 1);
    const { cursor } = await member.exportPage({});
    await owner.removeMember(member.user.id);
    const page = await member.exportPage({ since: cursor });
    expect(page).toMatchObject({ reset: 'moved', more: false, total: 0, changes: [] });
  });

  it('refuses a kind of record that there is not', async () => {
    const { owner } = await newOwner(server);
    await expectRefusal(owner.exportPage({ only: 'appliedWrites' }), 'invalid', 'only');
  });
});
