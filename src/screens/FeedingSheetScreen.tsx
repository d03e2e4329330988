import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { petDiet } from '@core/report/feedingSheet';
import { AddPetButton, NoPets } from '@/components/pets/NoPets';
import { PrintButton } from '@/components/print/PrintButton';
import { PetAmounts } from '@/components/sheet/PetAmounts';
import { Page } from '@/components/shell/Page';
import { AppText } from '@/components/ui/AppText';
import { Column } from '@/components/ui/Layout';
import { useIsOwner, usePetFiles, useTimeZone } from '@/hooks/useClient';
import { useToday } from '@/hooks/useClock';
import { useFirstScreenful } from '@/hooks/useFirstScreenful';
import { links } from '@/links';
import { sheetPrintout } from '@/print/sheet';
import { describeDay } from '@/text/describeSheet';

export function FeedingSheetScreen() {
  const { t } = useTranslation();
  const [files, today, timeZone] = [usePetFiles(), useToday(), useTimeZone()];
  const isOwner = useIsOwner();
  const days = useMemo(
    () => files.map((file) => describeDay(petDiet(file, today, timeZone))),
    [files, today, timeZone],
  );
  const shown = useFirstScreenful(days, 3);
  const page = { title: t('sheet.title'), back: links.pets };

  if (days.length === 0) {
    return (
      <Page {...page} footer={isOwner && <AddPetButton isFirst />}>
        <NoPets />
      </Page>
    );
  }
  return (
    <Page {...page} footer={<PrintButton write={() => sheetPrintout(days, today)} />}>
      <AppText>{t('sheet.intro')}</AppText>
      <Column gap="md">
        {shown.map((day) => (
          <PetAmounts key={day.pet.id} {...day} />
        ))}
      </Column>
    </Page>
  );
}
