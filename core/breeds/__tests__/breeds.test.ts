import { createHash } from 'node:crypto';
import { expect, test } from 'vitest';
import { BREEDS, findBreed } from '../breeds';
import { breedSearch } from '../search';

const search = { cat: breedSearch('cat'), dog: breedSearch('dog') };

test('there are 414 dogs and 89 cats, each with a range', () => {
  expect(search.dog('')).toHaveLength(414);
  expect(search.cat('')).toHaveLength(89);
  expect(BREEDS.filter((breed) => !(breed.idealMaxKg > breed.idealMinKg))).toEqual([]);
  expect(new Set(BREEDS.map(({ id }) => id)).size).toBe(BREEDS.length);
});

test('the ids that pets store stay as they are, with new breeds added at the end', () => {
  const released = BREEDS.slice(0, 503).map(({ id }) => id);
  expect(createHash('sha1').update(released.join()).digest('hex')).toBe(
    'd3f6b9516d72432555063ff7b1f36b783c148197',
  );
});

test.each([
  ['dog-boxer', 1.1],
  ['dog-labrador-retriever', 0.95],
  ['dog-miniature-dachshund', 0.9],
  ['dog-beagle', 1],
])('%s needs %s of the usual energy', (id, factor) => {
  expect(findBreed(id).derAdjust).toBe(factor);
});

test.each([
  ['dog', 'lab', 'Labrador Retriever'],
  ['dog', ' LABRADOR ', 'Labrador Retriever'],
  ['dog', 'labrodor', 'Labrador Retriever'],
  ['dog', 'alsatian', 'German Shepherd Dog'],
  ['dog', 'lowchen', 'Löwchen'],
  ['dog', 'daschund', 'Standard Dachshund'],
  ['dog', 'golden retreiver', 'Golden Retriever'],
  ['dog', 'chihuaha', 'Chihuahua'],
  ['dog', 'rotweiler', 'Rottweiler'],
  ['dog', 'shih-tzu', 'Shih Tzu'],
  ['dog', 'poodle toy', 'Toy Poodle'],
  ['cat', 'house cat', 'Domestic Shorthair'],
  ['cat', 'domestic short hair', 'Domestic Shorthair'],
  ['cat', 'main coon', 'Maine Coon'],
  ['cat', 'siamise', 'Siamese'],
])('the %s search %j puts %s first', (species, query, name) => {
  expect(search[species](query)[0].name).toBe(name);
});

test('a search finds nothing of the other species, or for nonsense', () => {
  expect(search.cat('rottweiler')).toEqual([]);
  expect(search.dog('zzzzqq')).toEqual([]);
});

test.each(['mutt', 'Rescue'])('%s is taken for no breed', (query) => {
  expect(search.dog(query)).toEqual([]);
});
