// What is said of the pets and members that the tier has no room for.
import { useTranslation } from 'react-i18next';
import type { Pet } from '@core/model/pet';
import { useIsOwner } from '@/hooks/useClient';
import { useIsReadOnlyMember, usePetsWithPlace } from '@/hooks/useTier';
import { confirm } from '../ui/Confirm';
import { Notice } from '../ui/Notice';
import { useMakeActive } from './ActivePetChoice';

export function ReadOnlyMember() {
  const { t } = useTranslation();
  return (
    useIsReadOnlyMember() && (
      <Notice icon="lock" title={t('readOnly.tag')} text={t('readOnly.member')} />
    )
  );
}

export function ReadOnlyPet({ pet }: { pet: Pet }) {
  const { t } = useTranslation();
  const makeActive = useMakeActive();
  const [active] = usePetsWithPlace();

  async function switchHere() {
    const question = {
      title: t('readOnly.switchTitle', pet),
      body: t('readOnly.switchBody', { name: active?.pet.name }),
      action: t('readOnly.switch'),
    };
    if (await confirm(question)) await makeActive(pet);
  }

  return (
    <Notice
      icon="lock"
      title={t('readOnly.tag')}
      text={t('readOnly.pet', pet)}
      action={useIsOwner() && { label: t('readOnly.makeActive'), onPress: switchHere }}
    />
  );
}
