import { useTranslation } from 'react-i18next';
import { EmptyBowl } from '@/components/drawings/EmptyBowl';
import { Page } from '@/components/shell/Page';
import { FailedWriteCard } from '@/components/sync/FailedWriteCard';
import { UnreadableWriteCard } from '@/components/sync/UnreadableWriteCard';
import { AppText } from '@/components/ui/AppText';
import { Column } from '@/components/ui/Layout';
import { Empty } from '@/components/ui/Placeholder';
import { useClientState } from '@/hooks/useClient';
import { links } from '@/links';

export default function Unsent() {
  const { t } = useTranslation();
  const failed = useClientState((state) => state.failed);
  const unreadable = useClientState((state) => state.unreadable);
  return (
    <Page title={t('sync.unsentTitle')} back={links.today}>
      {failed.length + unreadable.length === 0 ? (
        <Empty
          picture={<EmptyBowl width={120} />}
          title={t('sync.noneTitle')}
          text={t('sync.noneText')}
        />
      ) : (
        <Column gap="md">
          {unreadable.map((item) => (
            <UnreadableWriteCard key={item.writeId} {...item} />
          ))}
          {failed.length > 0 && <AppText>{t('sync.unsentIntro')}</AppText>}
          {failed.map((item) => (
            <FailedWriteCard key={item.write.writeId} {...item} />
          ))}
        </Column>
      )}
    </Page>
  );
}
