import { useTranslation } from 'react-i18next';
import { AddPetButton, NoPets } from '@/components/pets/NoPets';
import { PetCard } from '@/components/pets/PetCard';
import { PetLinks } from '@/components/pets/PetLinks';
import { ActivePetChoice } from '@/components/pro/ActivePetChoice';
import { Page } from '@/components/shell/Page';
import { StorageNotice } from '@/components/sync/StorageNotice';
import { UnsentNotice } from '@/components/sync/UnsentNotice';
import { Column } from '@/components/ui/Layout';
import { useIsOwner, usePetFiles } from '@/hooks/useClient';
import { useFirstScreenful } from '@/hooks/useFirstScreenful';
import { usePetsWithPlace } from '@/hooks/useTier';

export default function Pets() {
  const { t } = useTranslation();
  const files = useFirstScreenful(usePetsWithPlace(), 3);
  return (
    <Page
      kind="tab"
      title={t('tabs.pets')}
      footer={useIsOwner() && <AddPetButton isFirst={files.length === 0} />}
    >
      <UnsentNotice />
      <StorageNotice />
      <ActivePetChoice />
      {files.length === 0 ? (
        <NoPets />
      ) : (
        <Column gap="md">
          {files.map((file) => (
            <PetCard key={file.pet.id} file={file} />
          ))}
        </Column>
      )}
      <PetLinks label={t('readOnly.tag')} files={usePetsWithPlace(false)} />
      <PetLinks label={t('pets.archived')} files={usePetFiles({ archived: true })} />
    </Page>
  );
}
