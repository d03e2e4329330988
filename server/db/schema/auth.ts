// What signing in keeps. Secrets are stored only as hashes, and all but identities expire.
import { bigint, index, integer, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import type { ProviderName } from '@core/api/auth';
import { instant } from './columns';
import { users } from './households';

export const sessions = pgTable(
  'sessions',
  {
    tokenHash: text().primaryKey(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    expiresAt: instant().notNull(),
  },
  (table) => [index().on(table.userId)],
);

export const signInMails = pgTable(
  'sign_in_mails',
  {
    id: bigint({ mode: 'number' }).primaryKey().generatedAlwaysAsIdentity(),
    email: text().notNull(),
    tokenHash: text().notNull().unique('sign_in_mails_token_hash_unique'),
    codeHash: text().notNull(),
    expiresAt: instant().notNull(),
  },
  (table) => [index().on(table.email)],
);

export const signInNonces = pgTable('sign_in_nonces', {
  nonceHash: text().primaryKey(),
  provider: text().$type<ProviderName>().notNull(),
  deviceSecretHash: text().notNull(),
  expiresAt: instant().notNull(),
});

export const identities = pgTable(
  'identities',
  {
    provider: text().$type<ProviderName>().notNull(),
    subject: text().notNull(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
  },
  (table) => [primaryKey({ columns: [table.provider, table.subject] }), index().on(table.userId)],
);

export const throttles = pgTable(
  'throttles',
  {
    /** Of an e-mail address, an IP address or a user's id. */
    subjectHash: text().notNull(),
    name: text().notNull(),
    attempts: integer().notNull(),
    expiresAt: instant().notNull(),
  },
  (table) => [primaryKey({ columns: [table.subjectHash, table.name] })],
);
