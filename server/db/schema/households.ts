// Households, the people in them, and the invites to join them.
import { boolean, index, integer, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import type { Invite, WeightUnit } from '@core/model/household';
import { instant, revision } from './columns';

export const households = pgTable('households', {
  id: uuid().primaryKey(),
  // No foreign key: the owner's row points here, and one of the two must be inserted first.
  ownerId: uuid().notNull(),
  timeZone: text().notNull(),
  /** The operator's grant, and when it ends. */
  proActive: boolean().notNull().default(false),
  proExpiresAt: instant(),
  purchasedUntil: instant(),
  // No foreign key: a pet that is gone simply holds no place.
  activePetId: uuid(),
  assessmentsUsed: integer().notNull().default(0),
  /** Raised, under this row's lock, by every change to anything that a member is sent. */
  revision: revision().default(0),
});

export const householdId = () =>
  uuid()
    .notNull()
    .references(() => households.id, { onDelete: 'cascade' });

export const users = pgTable(
  'users',
  {
    id: uuid().primaryKey(),
    email: text().unique(),
    displayName: text(),
    units: text().$type<WeightUnit>().notNull(),
    householdId: uuid()
      .notNull()
      .references(() => households.id),
    joinedAt: instant().notNull(),
    createdAt: instant().notNull(),
  },
  (table) => [index().on(table.householdId)],
);

export const invites = pgTable(
  'invites',
  {
    householdId: householdId(),
    id: uuid().notNull(),
    codeHash: text().notNull().unique('invites_code_hash_unique'),
    status: text().$type<Invite['status']>().notNull(),
    createdAt: instant().notNull(),
    expiresAt: instant().notNull(),
  },
  (table) => [primaryKey({ columns: [table.householdId, table.id] })],
);
