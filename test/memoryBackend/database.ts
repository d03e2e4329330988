// The in-memory backend's rows, kept as plain JSON so that a backup is a copy.
import type { NewInvite } from '@core/api/invites';
import type { Instant } from '@core/model/fields';
import type { User } from '@core/model/household';
import type { Change, Ledger, PetFiles } from '@core/model/ledger';
import { pendingInvites } from '@core/rules/access';
import { standingOf } from '@core/tiers';

export interface HouseholdRow {
  id: string;
  ownerId: string;
  timeZone: string;
  proActive: boolean;
  proExpiresAt: Instant | null;
  purchasedUntil: Instant | null;
  activePetId: string | null;
  assessmentsUsed: number;
  revision: number;
  invites: NewInvite[];
  files: PetFiles;
  /** The newest change to each record, by `<collection>/<pet id>/<id>`. */
  log: Record<string, { revision: number; change: Change }>;
}

interface Rows {
  users: Record<string, { user: User; joinedAt: Instant; writeIds: Record<string, true> }>;
  households: Record<string, HouseholdRow>;
  userIdByToken: Record<string, string>;
}

export const copyOf = <Value>(value: Value): Value => value && JSON.parse(JSON.stringify(value));

export class Database {
  rows: Rows = { users: {}, households: {}, userIdByToken: {} };
  epoch = 1;
  readonly listeners = new Set<() => void>();

  constructor(
    readonly now: () => Instant,
    readonly newId: () => string,
  ) {}

  householdOf(userId: string) {
    return this.rows.households[this.rows.users[userId].user.householdId];
  }

  ledgerOf(userId: string): Ledger {
    const { revision, log, files, invites, purchasedUntil, ...row } = this.householdOf(userId);
    const household: Ledger['household'] = {
      ...row,
      ...standingOf(row, purchasedUntil, this.now()),
      members: Object.values(this.rows.users)
        .filter(({ user }) => user.householdId === row.id)
        .map(({ user, joinedAt }) => ({
          userId: user.id,
          displayName: user.displayName,
          role: user.id === row.ownerId ? 'owner' : 'member',
          joinedAt,
        })),
      invites: invites.map(({ code, link, ...invite }) => invite),
    };
    household.invites = userId === row.ownerId ? pendingInvites(household, this.now()) : [];
    return { user: this.rows.users[userId].user, household, files };
  }

  addHousehold(ownerId: string, timeZone: string) {
    const id = this.newId();
    this.rows.households[id] = {
      id,
      ownerId,
      timeZone,
      proActive: false,
      proExpiresAt: null,
      purchasedUntil: null,
      activePetId: null,
      assessmentsUsed: 0,
      revision: 0,
      invites: [],
      files: {},
      log: {},
    };
    return this.rows.households[id];
  }

  /** Raises the household's counter, which ends its waiting pulls. */
  touch(household: HouseholdRow) {
    household.revision += 1;
    this.notify();
  }

  notify() {
    for (const listener of [...this.listeners]) listener();
  }

  restore(backup: Rows) {
    this.rows = copyOf(backup);
    this.epoch += 1;
    this.notify();
  }
}
