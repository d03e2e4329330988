import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { HouseholdAlerts } from '@/components/alerts/HouseholdAlerts';
import { AddPetButton, NoPets } from '@/components/pets/NoPets';
import { PetLinks } from '@/components/pets/PetLinks';
import { ActivePetChoice } from '@/components/pro/ActivePetChoice';
import { ReadOnlyMember } from '@/components/pro/ReadOnly';
import { Page } from '@/components/shell/Page';
import { StorageNotice } from '@/components/sync/StorageNotice';
import { UnsentNotice } from '@/components/sync/UnsentNotice';
import { DayArrows, WeekDays } from '@/components/today/DayPicker';
import { FeedAllButton } from '@/components/today/FeedAllButton';
import { FeedsGate } from '@/components/today/FeedsGate';
import { PetDays } from '@/components/today/PetDays';
import { ActionButton } from '@/components/ui/Buttons';
import { Column, Row } from '@/components/ui/Layout';
import { useHasPets, useIsOwner } from '@/hooks/useClient';
import { useShownDay } from '@/hooks/useShownDay';
import { useIsReadOnlyMember, usePetsWithPlace } from '@/hooks/useTier';
import { links } from '@/links';
import * as describe from '@/text/describe';

export default function Today() {
  const { t } = useTranslation();
  const hasPets = useHasPets();
  const readOnlyFiles = usePetsWithPlace(false);
  const [isOwner, mayLog] = [useIsOwner(), !useIsReadOnlyMember()];
  const shown = useShownDay();
  const { day, today } = shown;

  if (!hasPets) {
    return (
      <Page kind="tab" title={t('tabs.today')} footer={isOwner && <AddPetButton isFirst />}>
        <UnsentNotice />
        <StorageNotice />
        <NoPets />
      </Page>
    );
  }
  const log = () => router.push(links.log({ day: day === today ? undefined : day }));
  const actions = (
    <Row>
      <Column fills>
        <ActionButton look="outline" icon="add" label={t('log.open')} onPress={log} />
      </Column>
      {day === today && <FeedAllButton />}
    </Row>
  );
  return (
    <Page
      kind="tab"
      title={describe.day(day, today)}
      headerEnd={<DayArrows {...shown} />}
      footer={mayLog && actions}
    >
      <WeekDays {...shown} />
      {day === today && <HouseholdAlerts />}
      <UnsentNotice />
      <StorageNotice />
      <ActivePetChoice />
      <ReadOnlyMember />
      <FeedsGate day={day}>
        <PetDays {...shown} />
      </FeedsGate>
      <PetLinks label={t('readOnly.since')} files={readOnlyFiles} />
    </Page>
  );
}
