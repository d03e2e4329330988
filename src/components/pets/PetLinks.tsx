// Pets that are set aside, each as a row that leads to its page.
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { isOutgrown } from '@core/alerts/weighIns';
import { planOn } from '@core/coaching/planHistory';
import type { PetFile } from '@core/model/ledger';
import { useTimeZone } from '@/hooks/useClient';
import { useNow, useToday } from '@/hooks/useClock';
import { links } from '@/links';
import * as describe from '@/text/describe';
import * as format from '@/text/format';
import type { PetProps } from '../shell/withPet';
import { Section } from '../ui/Layout';
import { ListRow, RowGroup } from '../ui/Rows';

function PetLink({ file }: PetProps) {
  const { t } = useTranslation();
  const { pet } = file;
  const [now, today, timeZone] = [useNow(), useToday(), useTimeZone()];
  // A read-only pet still has to be fed.
  const plan = pet.archived ? null : planOn(file, today, timeZone);
  return (
    <ListRow
      title={pet.name}
      detail={isOutgrown(file, plan, now) ? t('sheet.outgrown') : describe.breedName(pet)}
      value={plan && t('plan.aDay', { amount: format.kcal(plan.dailyKcal) })}
      onPress={() => router.push(links.pet(pet.id))}
    />
  );
}

export function PetLinks({ label, files }: { label: string; files: PetFile[] }) {
  if (files.length === 0) return null;
  return (
    <Section label={label}>
      <RowGroup>
        {files.map((file) => (
          <PetLink key={file.pet.id} file={file} />
        ))}
      </RowGroup>
    </Section>
  );
}
