// The one place where a write becomes changes. The app runs it to show a write at once, and the
// server runs it again, on its own records, to decide what is stored.
import type { Write } from '../api/writes';
import { applyChanges } from '../model/applyChanges';
import type { Instant } from '../model/fields';
import type { Change, Ledger } from '../model/ledger';
import type { WriteContext } from './context';
import { saveEntry } from './entries';
import { saveFood } from './foods';
import { explainLoss, noteAppetite, setHealth } from './health';
import { setPlanStatus, setVetKcal } from './holds';
import { importWeights, undoImport } from './imports';
import { savePet } from './pets';
import { correctDrift, slowLoss } from './offers';
import { assess, keepPlanInStep, madeBy, setGoal, storeGrownUpPlan } from './plans';
import { requireWritable } from './readOnly';
import { remove } from './remove';
import { scopeOf } from './scope';
import { saveProfile, setActivePet, setTimeZone } from './settings';
import {
  adjustPlan,
  amendMilestones,
  awardMilestones,
  seeMilestones,
  undoMistakenAdjustments,
} from './weighIns';

export interface Outcome {
  /** Its `user` and `household` are new objects only where the write changed them. */
  ledger: Ledger;
  /** In order. A record may appear twice, and then the later form holds. */
  changes: Change[];
}

type RecordWrite = Exclude<Write, { type: 'saveProfile' | 'setTimeZone' | 'setActivePet' }>;

function changesOf(ledger: Ledger, write: RecordWrite, context: WriteContext): Change[] {
  switch (write.type) {
    case 'savePet':
      return savePet(ledger, write, context);
    case 'saveFood':
      return saveFood(ledger, write, context);
    case 'saveEntry':
      return saveEntry(ledger, write, context);
    case 'importWeights':
      return importWeights(ledger, write, context);
    case 'undoImport':
      return undoImport(ledger, write);
    case 'remove':
      return remove(ledger, write, context);
    case 'assess':
      return assess(ledger, write, context);
    case 'setGoal':
      return setGoal(ledger, write, context);
    case 'correctDrift':
      return correctDrift(ledger, write);
    case 'slowLoss':
      return slowLoss(ledger, write);
    case 'setPlanStatus':
      return setPlanStatus(ledger, write, context);
    case 'setVetKcal':
      return setVetKcal(ledger, write, context);
    case 'setHealth':
      return setHealth(ledger, write);
    case 'noteAppetite':
      return noteAppetite(ledger, write);
    case 'explainLoss':
      return explainLoss(ledger, write);
    case 'seeMilestones':
      return seeMilestones(ledger, write);
  }
}

/** A stamp from the future would beat every honest edit until that time came. */
function withoutFastClock(sent: Write, now: Instant): Write {
  if (sent.editedAt <= now) return sent;
  if (sent.type === 'saveEntry' && now < sent.entry.at && sent.entry.at <= sent.editedAt) {
    return { ...sent, editedAt: now, entry: { ...sent.entry, at: now } };
  }
  return { ...sent, editedAt: now };
}

/** Throws a `Refusal` if the ledger's user may not make this write. */
export function applyWrite(before: Ledger, sent: Write, context: WriteContext): Outcome {
  const { now } = context;
  const write = withoutFastClock(sent, now);
  if (write.type === 'saveProfile') return { ledger: saveProfile(before, write), changes: [] };
  if (write.type === 'setTimeZone') return { ledger: setTimeZone(before, write), changes: [] };
  if (write.type === 'setActivePet') return { ledger: setActivePet(before, write), changes: [] };
  requireWritable(before, write, now);

  const { target, plannedPetId } = scopeOf(write);
  const file = plannedPetId ? before.files[plannedPetId] : undefined;
  // A device replays a write until it is acknowledged, and may hear of its result before then.
  if (file && madeBy(file, write)) return { ledger: before, changes: [] };

  let ledger = before;
  let changes: Change[] = [];
  const apply = (step: Change[]) => {
    changes = changes.concat(step);
    ledger = { ...ledger, files: applyChanges(ledger.files, step) };
  };

  if (plannedPetId) apply(storeGrownUpPlan(ledger, plannedPetId, now));
  const ownChanges = changesOf(ledger, write, context);
  if (ownChanges.length === 0) return { ledger: before, changes: [] };
  apply(ownChanges);
  if (plannedPetId) apply(keepPlanInStep(ledger, plannedPetId, write, now));
  const isUndo = write.type === 'undoImport';
  if (file && (isUndo || target?.collection === 'weights')) {
    const petId = file.pet.id;
    const wasAmended = isUndo || file.weights.some((weight) => weight.id === target?.id);
    apply(undoMistakenAdjustments(ledger, petId, write, wasAmended));
    apply(adjustPlan(ledger, petId, write, now));
    apply(amendMilestones(ledger, petId));
    apply(awardMilestones(ledger, petId, write));
  }

  if (write.type !== 'assess') return { ledger, changes };
  const household = { ...ledger.household, assessmentsUsed: ledger.household.assessmentsUsed + 1 };
  return { ledger: { ...ledger, household }, changes };
}
