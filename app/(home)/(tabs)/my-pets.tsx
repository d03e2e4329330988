import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { AddPetButton, NoPets } from '@/components/pets/NoPets';
import { PetCard } from '@/components/pets/PetCard';
import { Page } from '@/components/shell/Page';
import { UnsentNotice } from '@/components/sync/UnsentNotice';
import { Column, Section } from '@/components/ui/Layout';
import { ListRow, RowGroup } from '@/components/ui/Rows';
import { useIsOwner, usePetFiles } from '@/hooks/useClient';
import { useFirstScreenful } from '@/hooks/useFirstScreenful';
import { links } from '@/links';
import * as describe from '@/text/describe';

export default function Pets() {
  const { t } = useTranslation();
  const files = useFirstScreenful(usePetFiles(), 3);
  const archived = usePetFiles({ archived: true });
  return (
    <Page
      kind="tab"
      title={t('tabs.pets')}
      footer={useIsOwner() && <AddPetButton isFirst={files.length === 0} />}
    >
      <UnsentNotice />
      {files.length === 0 ? (
        <NoPets />
      ) : (
        <Column gap="md">
          {files.map((file) => (
            <PetCard key={file.pet.id} file={file} />
          ))}
        </Column>
      )}
      {archived.length > 0 && (
        <Section label={t('pets.archived')}>
          <RowGroup>
            {archived.map(({ pet }) => (
              <ListRow
                key={pet.id}
                title={pet.name}
                detail={describe.breedName(pet)}
                onPress={() => router.push(links.pet(pet.id))}
              />
            ))}
          </RowGroup>
        </Section>
      )}
    </Page>
  );
}
