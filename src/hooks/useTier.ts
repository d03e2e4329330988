// What the household's tier lets this person do.
import type { Instant } from '@core/model/fields';
import { inOrderAdded, type Ledger } from '@core/model/ledger';
import type { Pet } from '@core/model/pet';
import { isOwner, tierAllows } from '@core/rules/access';
import { isReadOnlyMember, isReadOnlyPet, readOnlyReason } from '@core/rules/readOnly';
import { tierNameOf, type Perk } from '@core/tiers';
import { useClient, useLedger } from './useClient';

function useLedgerNow<Slice>(select: (ledger: Ledger, now: Instant) => Slice) {
  const client = useClient();
  return useLedger((ledger) => select(ledger, client.now()));
}

export const useTierName = () => useLedgerNow(({ household }, now) => tierNameOf(household, now));

export const useTierAllows = (perk: Perk) =>
  useLedgerNow((ledger, now) => tierAllows(ledger, perk, now));

export const useReadOnlyReason = (petId: string) =>
  useLedgerNow((ledger, now) => readOnlyReason(ledger, petId, now));

/** With no id, this person. */
export const useIsReadOnlyMember = (userId?: string) =>
  useLedgerNow(({ household, user }, now) => isReadOnlyMember(household, userId ?? user.id, now));

export const useMayLog = ({ id, archived }: Pet) => !useReadOnlyReason(id) && !archived;

/** Whether this person may change the pet's details, foods and plan. */
export const useMayManage = (petId: string) =>
  useLedgerNow((ledger, now) => isOwner(ledger) && !readOnlyReason(ledger, petId, now));

/** The pets at home that the tier has a place for, or those that it has none for. */
export const usePetsWithPlace = (hasPlace = true) =>
  useLedgerNow((ledger, now) =>
    inOrderAdded(ledger.files).filter(
      ({ pet }) => !pet.archived && isReadOnlyPet(ledger, pet.id, now) !== hasPlace,
    ),
  );
