// Pets that are set aside, each as a row that leads to its page.
import { router } from 'expo-router';
import type { PetFile } from '@core/model/ledger';
import { links } from '@/links';
import * as describe from '@/text/describe';
import { Section } from '../ui/Layout';
import { ListRow, RowGroup } from '../ui/Rows';

export function PetLinks({ label, files }: { label: string; files: PetFile[] }) {
  if (files.length === 0) return null;
  return (
    <Section label={label}>
      <RowGroup>
        {files.map(({ pet }) => (
          <ListRow
            key={pet.id}
            title={pet.name}
            detail={describe.breedName(pet)}
            onPress={() => router.push(links.pet(pet.id))}
          />
        ))}
      </RowGroup>
    </Section>
  );
}
