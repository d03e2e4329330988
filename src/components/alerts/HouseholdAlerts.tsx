// Every pet's alerts together, so that none lies out of sight below the other pets.
import { useDeferredValue } from 'react';
import { inOrderAdded } from '@core/model/ledger';
import { useLedger } from '@/hooks/useClient';
import { PetAlerts } from './PetAlerts';

export function HouseholdAlerts() {
  const files = useDeferredValue(useLedger((ledger) => ledger.files));
  return inOrderAdded(files).map((file) => <PetAlerts key={file.pet.id} file={file} />);
}
