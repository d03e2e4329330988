// The people who share one set of pets.
import { z } from 'zod';
import { id, instant, text, timeZone } from './fields';
import { MAX_CHARACTERS } from './limits';

export const weightUnit = z.enum(['kg', 'lb']);
export type WeightUnit = z.infer<typeof weightUnit>;

export const displayName = text(MAX_CHARACTERS.personName);

export const user = z.object({
  id,
  email: z.string().nullable(),
  /** Null until the person has said what to call them. */
  displayName: displayName.nullable(),
  units: weightUnit,
  householdId: id,
  createdAt: instant,
});
export type User = z.infer<typeof user>;

const member = z.object({
  userId: id,
  displayName: displayName.nullable(),
  role: z.enum(['owner', 'member']),
  joinedAt: instant,
});
export type Member = z.infer<typeof member>;

/** The code is stored hashed, so only the reply that made the invite holds it. */
export const invite = z.object({
  id,
  status: z.enum(['pending', 'accepted', 'revoked', 'expired']),
  createdAt: instant,
  expiresAt: instant,
});
export type Invite = z.infer<typeof invite>;

export const household = z.object({
  id,
  ownerId: id,
  timeZone,
  proActive: z.boolean(),
  proExpiresAt: instant.nullable(),
  memberLimit: z.int(),
  petLimit: z.int(),
  assessmentsUsed: z.int(),
  /** The pet that the owner chose to stay active whenever there is room for only one. */
  activePetId: id.nullable().default(null),
  members: z.array(member),
  /** Pending invites, which only the owner is sent. */
  invites: z.array(invite),
});
export type Household = z.infer<typeof household>;
