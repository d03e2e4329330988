// Stores writes, each at most once, by the rules in core.
import { parseOrRefuse, Refusal } from '@core/api/errors';
import { entryBatch, write as writeSchema, type BatchReceipt, type Write } from '@core/api/writes';
import { refKey, type Change } from '@core/model/ledger';
import { applyWrite } from '@core/rules/applyWrite';
import { recordsNamedBy } from '@core/rules/scope';
import type { Database } from './database';

function logKey({ collection, record }: Change) {
  if (collection === 'tombstones') return refKey(record);
  return `${collection}/${collection === 'pets' ? record.id : record.petId}/${record.id}`;
}

function receiptFor(db: Database, userId: string) {
  const { id, revision } = db.householdOf(userId);
  return { householdId: id, revision };
}

export function storeWrite(db: Database, userId: string, sent: Write) {
  const write = parseOrRefuse(writeSchema, sent);
  const account = db.rows.users[userId];
  if (account.writeIds[write.writeId]) return receiptFor(db, userId);

  const row = db.householdOf(userId);
  const isDeleted = (key) => row.log[key]?.change.collection === 'tombstones';
  const tombstones = new Set(recordsNamedBy(write).map(refKey).filter(isDeleted));
  const { ledger, changes } = applyWrite(db.ledgerOf(userId), write, { now: db.now(), tombstones });

  account.writeIds[write.writeId] = true;
  account.user = ledger.user;
  row.files = ledger.files;
  row.timeZone = ledger.household.timeZone;
  row.activePetId = ledger.household.activePetId;
  row.assessmentsUsed = ledger.household.assessmentsUsed;
  for (const change of changes) row.log[logKey(change)] = { revision: row.revision + 1, change };
  db.touch(row);
  return receiptFor(db, userId);
}

export function storeEntries(db: Database, userId: string, writes: Write[]): BatchReceipt {
  parseOrRefuse(entryBatch, { writes });
  const refused: BatchReceipt['refused'] = [];
  for (const write of writes) {
    try {
      storeWrite(db, userId, write);
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      refused.push({ writeId: write.writeId, error: error.problem });
    }
  }
  return { ...receiptFor(db, userId), refused };
}
