import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { InviteButton } from '@/components/household/InviteButton';
import { LeaveRow, Members } from '@/components/household/Members';
import { PendingInvites } from '@/components/household/PendingInvites';
import { FeedingSheetRow } from '@/components/sheet/FeedingSheetRow';
import { Page } from '@/components/shell/Page';
import { AppText } from '@/components/ui/AppText';
import { Section } from '@/components/ui/Layout';
import { ListRow, RowGroup } from '@/components/ui/Rows';
import { useIsOwner } from '@/hooks/useClient';
import { useIsReadOnlyMember } from '@/hooks/useTier';
import { links } from '@/links';

export function HouseholdScreen() {
  const { t } = useTranslation();
  const isOwner = useIsOwner();
  const memberIntro = useIsReadOnlyMember() ? t('readOnly.member') : t('household.memberIntro');
  return (
    <Page kind="tab" title={t('tabs.household')} footer={isOwner && <InviteButton />}>
      <AppText>{isOwner ? t('household.ownerIntro') : memberIntro}</AppText>
      <Members />
      <PendingInvites />
      <FeedingSheetRow />
      <Section label={t('household.another')}>
        <RowGroup>
          <ListRow
            icon="code"
            title={t('household.joinByCode')}
            onPress={() => router.push(links.join())}
          />
          {!isOwner && <LeaveRow />}
        </RowGroup>
      </Section>
    </Page>
  );
}
