// The chosen breed, which opens the search.
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { breedRangeKg, findBreed } from '@core/breeds/breeds';
import type { Species } from '@core/model/pet';
import type { PetValues } from '@/forms/petValues';
import { useField, type Form } from '@/forms/useField';
import { useUnits } from '@/hooks/useClient';
import * as format from '@/text/format';
import { Labelled } from '../fields/Labelled';
import { PickerButton } from '../fields/PickerButton';
import { BreedSheet } from './BreedSheet';

export function BreedField({ form, species }: { form: Form<PetValues>; species: Species }) {
  const { t } = useTranslation();
  const units = useUnits();
  const [isOpen, setOpen] = useState(false);
  const { value, onChange, error } = useField<PetValues, string | null>({ form, name: 'breed' });
  const breed = findBreed(value);
  const label = t('petForm.breed');

  function pick(breedId: string) {
    onChange(breedId);
    setOpen(false);
  }

  return (
    <>
      <Labelled
        label={label}
        error={error}
        hint={
          breed &&
          t('petForm.usualRange', { range: format.weightRange(breedRangeKg(breed), units) })
        }
      >
        <PickerButton
          label={label}
          value={value && (breed?.name ?? t('petForm.mixed'))}
          placeholder={t('petForm.chooseBreed')}
          onPress={() => setOpen(true)}
        />
      </Labelled>
      {isOpen && <BreedSheet species={species} onPick={pick} onClose={() => setOpen(false)} />}
    </>
  );
}
