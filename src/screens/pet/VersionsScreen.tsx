import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import { versionsBy } from '@core/coaching/planHistory';
import { VersionCard } from '@/components/plan/PlanVersions';
import { Page, usePageStyles } from '@/components/shell/Page';
import { withPet } from '@/components/shell/withPet';
import { useTimeZone } from '@/hooks/useClient';
import { useToday } from '@/hooks/useClock';
import { links } from '@/links';

export const VersionsScreen = withPet(function Versions({ file }) {
  const { t } = useTranslation();
  const { content, cards } = usePageStyles();
  const plans = versionsBy(file, useToday(), useTimeZone());
  return (
    <Page isList title={t('versions.title')} back={links.plan(file.pet.id)}>
      <FlatList
        data={[...plans].reverse()}
        renderItem={({ item }) => <VersionCard file={file} plan={item} />}
        contentContainerStyle={[content, cards]}
      />
    </Page>
  );
});
