import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import { EmptyBowl } from '@/components/drawings/EmptyBowl';
import { Page, usePageStyles } from '@/components/shell/Page';
import { withPet } from '@/components/shell/withPet';
import { HistoryDay } from '@/components/today/HistoryDay';
import { ActionButton } from '@/components/ui/Buttons';
import { Empty } from '@/components/ui/Placeholder';
import { useFedDays } from '@/hooks/useFedDays';
import { useMayLog } from '@/hooks/useTier';
import { links } from '@/links';
import * as format from '@/text/format';

export const HistoryScreen = withPet(function History({ file }) {
  const { t } = useTranslation();
  const { content, sections } = usePageStyles();
  const { days, since, loadEarlier, isLoading } = useFedDays(file);
  const log = useMayLog(file.pet) && days.length === 0 && (
    <ActionButton
      icon="add"
      label={t('log.open')}
      onPress={() => router.push(links.log({ petId: file.pet.id }))}
    />
  );
  return (
    <Page isList title={t('history.title')} back={links.pet(file.pet.id)} footer={log}>
      <FlatList
        data={days}
        keyExtractor={(day) => day}
        renderItem={({ item }) => <HistoryDay file={file} day={item} />}
        ListEmptyComponent={
          <Empty
            picture={<EmptyBowl width={120} />}
            title={t('history.none')}
            text={t('history.noneText', { name: file.pet.name, date: format.date(since) })}
          />
        }
        ListFooterComponent={
          loadEarlier && (
            <ActionButton
              look="outline"
              label={t('history.earlier')}
              isBusy={isLoading}
              onPress={loadEarlier}
            />
          )
        }
        contentContainerStyle={[content, sections]}
        initialNumToRender={4}
        windowSize={5}
      />
    </Page>
  );
});
