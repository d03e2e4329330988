// After Pro ends, asks the owner which pet stays active.
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Pet } from '@core/model/pet';
import { useSubmit } from '@/hooks/useSubmit';
import { useIsOwner, useLedger, usePetFiles } from '@/hooks/useClient';
import { usePetsWithPlace } from '@/hooks/useTier';
import * as describe from '@/text/describe';
import { PetPortrait } from '../drawings/PetPortrait';
import { AppText } from '../ui/AppText';
import { ActionButton } from '../ui/Buttons';
import { Notice } from '../ui/Notice';
import { ListRow, RowGroup } from '../ui/Rows';
import { Sheet } from '../ui/Sheet';
import { showToast } from '../ui/Toast';
import { offerPro } from './offerPro';

export function useMakeActive() {
  const { t } = useTranslation();
  const submit = useSubmit();
  return async (pet: Pet) =>
    (await submit({ type: 'setActivePet', petId: pet.id })) && showToast(t('readOnly.chosen', pet));
}

function ChoiceSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const makeActive = useMakeActive();
  const closeAnd = (act: () => unknown) => () => {
    onClose();
    act();
  };
  return (
    <Sheet
      title={t('readOnly.chooseAction')}
      onClose={onClose}
      footer={
        <ActionButton
          look="outline"
          label={t('pro.see')}
          onPress={closeAnd(() => offerPro('pets'))}
        />
      }
    >
      <AppText>{t('readOnly.chooseHow')}</AppText>
      <RowGroup>
        {usePetFiles().map(({ pet }) => (
          <ListRow
            key={pet.id}
            leading={<PetPortrait species={pet.species} size={36} />}
            title={pet.name}
            detail={describe.breedName(pet)}
            trailing={null}
            onPress={closeAnd(() => makeActive(pet))}
          />
        ))}
      </RowGroup>
    </Sheet>
  );
}

export function ActivePetChoice() {
  const { t } = useTranslation();
  const [isChoosing, setChoosing] = useState(false);
  const chosenId = useLedger(({ household }) => household.activePetId);
  const [[active], others] = [usePetsWithPlace(), usePetsWithPlace(false)];
  if (!useIsOwner() || others.length === 0 || !active || active.pet.id === chosenId) return null;
  return (
    <>
      <Notice
        icon="lock"
        title={t('readOnly.chooseTitle')}
        text={t('readOnly.choose', active.pet)}
        action={{ label: t('readOnly.chooseAction'), onPress: () => setChoosing(true) }}
      />
      {isChoosing && <ChoiceSheet onClose={() => setChoosing(false)} />}
    </>
  );
}
