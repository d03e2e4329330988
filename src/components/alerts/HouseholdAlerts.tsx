// Every pet's alerts together, the most urgent first, so that none lies below the other pets.
import { useDeferredValue } from 'react';
import { inOrderAdded } from '@core/model/ledger';
import { useLedger } from '@/hooks/useClient';
import { AppetiteAlert } from './AppetiteAlert';
import { LossAlert } from './LossAlert';

export function HouseholdAlerts() {
  const all = useDeferredValue(useLedger((ledger) => ledger.files));
  const files = inOrderAdded(all).filter(({ pet }) => !pet.archived);
  return (
    <>
      {files.map((file) => (
        <AppetiteAlert key={file.pet.id} file={file} only="urgent" />
      ))}
      {files.map((file) => (
        <LossAlert key={file.pet.id} file={file} />
      ))}
    </>
  );
}
