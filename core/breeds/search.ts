// Finds a breed by its name or a nickname, forgiving case, accents and small typos.
import Fuse from 'fuse.js';
import type { Species } from '../model/pet';
import { BREEDS, type Breed } from './breeds';

const plain = (text: string) =>
  text
    .normalize('NFD')
    .replace(/[\u0300-\u036f'’.]/g, '')
    .replace(/[\s-]+/g, ' ')
    .trim()
    .toLowerCase();

/** Listed first, so that most owners need not type and a short query finds the likely breed. */
const COMMON = [
  'cat-domestic-shorthair',
  'cat-domestic-longhair',
  'cat-british-shorthair',
  'cat-maine-coon',
  'cat-ragdoll',
  'dog-labrador-retriever',
  'dog-french-bulldog',
  'dog-golden-retriever',
  'dog-german-shepherd-dog',
  'dog-beagle',
];

/** These are no typos, though each is a letter or two from some breed. */
const NO_BREED = /^(mutt|mongrel|mix|mixed|cross|rescue|stray|unknown)$/;

const commonness = ({ id }: Breed) => (COMMON.includes(id) ? COMMON.indexOf(id) : COMMON.length);

export function breedSearch(species: Species): (query: string) => Breed[] {
  const names = BREEDS.filter((breed) => breed.species === species)
    .sort((a, b) => commonness(a) - commonness(b))
    .flatMap((breed) =>
      [breed.name, ...breed.aliases].map((name) => ({ breed, name: plain(name) })),
    );
  const fuzzy = new Fuse(names, { keys: ['name'], threshold: 0.34, ignoreLocation: true });

  return (query) => {
    const wanted = plain(query);
    const words = wanted.split(' ');
    const spelledRight = [
      ...names.filter(({ name }) => name === wanted),
      ...names.filter(({ name }) => name.startsWith(wanted)),
      ...names.filter(({ name }) => words.every((word) => ` ${name}`.includes(` ${word}`))),
    ];
    const found =
      spelledRight.length > 0 || NO_BREED.test(wanted)
        ? spelledRight
        : fuzzy.search(wanted).map(({ item }) => item);
    return [...new Set(found.map(({ breed }) => breed))];
  };
}
