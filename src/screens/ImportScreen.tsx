import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { inOrderAdded } from '@core/model/ledger';
import { ImportWeights } from '@/components/import/ImportWeights';
import { AddPetButton, NoPets } from '@/components/pets/NoPets';
import { DeadEnd } from '@/components/shell/DeadEnd';
import { Page } from '@/components/shell/Page';
import { useIsOwner, useLedger } from '@/hooks/useClient';
import { usePetsWithPlace, useReadOnlyReason } from '@/hooks/useTier';
import { links } from '@/links';

export function ImportScreen() {
  const { t } = useTranslation();
  const { petId } = useLocalSearchParams<{ petId?: string }>();
  const all = useLedger(({ files }) => inOrderAdded(files));
  const [withPlace, isOwner] = [usePetsWithPlace(), useIsOwner()];
  const readOnly = useReadOnlyReason(petId ?? '');
  const cameFrom = all.find(({ pet }) => pet.id === petId);
  const open = all.filter((file) => file === cameFrom || withPlace.includes(file));
  const parent = petId ? links.pet(petId) : links.settings;

  if (petId && !cameFrom) return <DeadEnd why="pet" />;
  if (readOnly) return <DeadEnd why={readOnly} />;
  if (open.length === 0) {
    return (
      <Page title={t('importing.title')} back={parent} footer={isOwner && <AddPetButton isFirst />}>
        <NoPets />
      </Page>
    );
  }
  const closed = all.filter((file) => !open.includes(file));
  return <ImportWeights pets={{ open, closed, cameFromId: petId }} parent={parent} />;
}
