// A household's records as one person sees them, and the changes that move them on.
import { z } from 'zod';
import { feedEntry, weightEntry, type FeedEntry, type WeightEntry } from './entry';
import { id } from './fields';
import { food, type Food } from './food';
import type { Household, User } from './household';
import { milestone, type Milestone } from './milestone';
import { assessment, pet, type Assessment, type Pet } from './pet';
import { plan, type Plan } from './plan';

/** Every list runs from oldest to newest, but for foods, which go by name. */
export interface PetFile {
  pet: Pet;
  assessments: Assessment[];
  foods: Food[];
  plans: Plan[];
  milestones: Milestone[];
  weights: WeightEntry[];
  feeds: FeedEntry[];
}

export type PetFiles = Record<string, PetFile>;

export interface Ledger {
  user: User;
  household: Household;
  files: PetFiles;
}

export const recordRef = z.object({
  collection: z.enum(['pets', 'foods', 'weights', 'feeds']),
  petId: id,
  id,
});
/** A record that can be deleted. Ids are unique within their pet; a pet's own is its `petId`. */
export type RecordRef = z.infer<typeof recordRef>;

export const petRef = (petId: string): RecordRef => ({ collection: 'pets', petId, id: petId });

export const refKey = (ref: RecordRef) => `${ref.collection}/${ref.petId}/${ref.id}`;

export const change = z.discriminatedUnion('collection', [
  z.object({ collection: z.literal('pets'), record: pet }),
  z.object({ collection: z.literal('assessments'), record: assessment }),
  z.object({ collection: z.literal('foods'), record: food }),
  z.object({ collection: z.literal('plans'), record: plan }),
  z.object({ collection: z.literal('milestones'), record: milestone }),
  z.object({ collection: z.literal('weights'), record: weightEntry }),
  z.object({ collection: z.literal('feeds'), record: feedEntry }),
  z.object({ collection: z.literal('tombstones'), record: recordRef }),
]);
/** A record in its newest form. A pet's tombstone also ends all that belonged to it. */
export type Change = z.infer<typeof change>;

export const petIdOfChange = ({ collection, record }: Change) =>
  collection === 'pets' ? record.id : record.petId;

export const emptyFile = (filePet: Pet): PetFile => ({
  pet: filePet,
  assessments: [],
  foods: [],
  plans: [],
  milestones: [],
  weights: [],
  feeds: [],
});

export const findEntry = ({ feeds, weights }: PetFile, entryId: string | undefined) =>
  [...feeds, ...weights].find((entry) => entry.id === entryId);

export const inOrderAdded = (files: PetFiles) =>
  Object.values(files).sort((a, b) =>
    a.pet.createdAt + a.pet.id < b.pet.createdAt + b.pet.id ? -1 : 1,
  );
