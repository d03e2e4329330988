import { expect, it } from 'vitest';
import { createMemoryBackend } from '../../../test/memoryBackend';
import { dogOnADiet } from '../../__tests__/home';
import { householdJson } from '../json';
import { textOf } from './textOf';

const NOW = '2027-01-08T09:00:00.000Z';

async function exported(files) {
  const backend = createMemoryBackend();
  const ann = backend.as((await backend.signIn('ann@example.com')).token);
  const invite = await ann.createInvite();
  const page = await ann.exportPage({});
  const text = textOf(householdJson({ ...page, files }, NOW));
  return { page, invite, text, json: JSON.parse(text) };
}

it('names its format, and holds the account and household without their invites', async () => {
  const { page, invite, text, json } = await exported({});
  const { invites, ...household } = page.household;
  expect(json).toEqual({
    format: 'tuckwell-household',
    version: 1,
    exportedAt: NOW,
    user: page.user,
    household,
    pets: [],
  });
  expect(invites).toMatchObject([{ id: invite.id }]);
  expect(text).not.toContain(invite.id);
});

it('holds every record of every pet whole, however many pieces they take', async () => {
  const [first, second] = [dogOnADiet(), dogOnADiet()];
  first.saveFood({ name: 'Zoë’s "=best"\n🐈', kcalPer100g: 350 });
  second.log({ kind: 'meal', kcal: 1 });
  const feeds = Array.from({ length: 2001 }, (_, kcal) => ({ ...second.file.feeds[0], kcal }));
  const pets = [first.file, { ...second.file, feeds }];
  const { json } = await exported(Object.fromEntries(pets.map((file) => [file.pet.id, file])));
  expect(json.pets).toHaveLength(2);
  expect(json.pets).toEqual(expect.arrayContaining(pets));
});
