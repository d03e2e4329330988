// What may mean that a pet is ill. Every tier and every member sees it.
import { memo } from 'react';
import type { PetProps } from '../shell/withPet';
import { AppetiteAlert } from './AppetiteAlert';
import { LossAlert } from './LossAlert';

export const PetAlerts = memo(function PetAlerts({ file }: PetProps) {
  if (file.pet.archived) return null;
  return (
    <>
      {file.pet.species === 'cat' && <AppetiteAlert file={file} />}
      <LossAlert file={file} />
    </>
  );
});
