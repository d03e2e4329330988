// A household with no pets, and the way to add one.
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useIsOwner, usePetFiles } from '@/hooks/useClient';
import { links } from '@/links';
import { PetPair } from '../drawings/PetPair';
import { ActionButton } from '../ui/Buttons';
import { Empty } from '../ui/Placeholder';

export function NoPets() {
  const { t } = useTranslation();
  const hasArchived = usePetFiles({ archived: true }).length > 0;
  const state = !useIsOwner() ? 'member' : hasArchived ? 'allArchived' : 'first';
  return (
    <Empty
      picture={<PetPair width={260} />}
      title={t(`pets.none.${state}.title`)}
      text={t(`pets.none.${state}.text`)}
    />
  );
}

export function AddPetButton({ isFirst }: { isFirst: boolean }) {
  const { t } = useTranslation();
  return (
    <ActionButton
      look={isFirst ? 'solid' : 'outline'}
      icon="add"
      label={t('pets.add')}
      onPress={() => router.push(links.newPet)}
    />
  );
}
