import { useLocalSearchParams } from 'expo-router';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import { CHART_RANGES, firstInRange, openingRange } from '@core/weights/ranges';
import { ChartExplorer } from '@/components/chart/ChartExplorer';
import { LogWeightButton } from '@/components/chart/LogWeightButton';
import { EntryRow } from '@/components/log/EntryRow';
import { Page, usePageStyles } from '@/components/shell/Page';
import { withPet } from '@/components/shell/withPet';
import { useTimeZone } from '@/hooks/useClient';
import { useToday } from '@/hooks/useClock';
import { useFirstScreenful } from '@/hooks/useFirstScreenful';
import { useMayLog } from '@/hooks/useTier';
import { links } from '@/links';

export const ChartScreen = withPet(function Chart({ file }) {
  const { t } = useTranslation();
  const { pet, weights } = file;
  const [today, timeZone] = [useToday(), useTimeZone()];
  const asked = useLocalSearchParams().range;
  const [range, setRange] = useState(
    () => CHART_RANGES.find((known) => known === asked) ?? openingRange(weights, today, timeZone),
  );
  const first = firstInRange(weights, range, today, timeZone);
  const newestFirst = useMemo(() => weights.slice(first).reverse(), [weights, first]);
  return (
    <Page
      isList
      title={t('chart.title', pet)}
      back={links.pet(pet.id)}
      footer={useMayLog(pet) && <LogWeightButton petId={pet.id} />}
    >
      <FlatList
        data={useFirstScreenful(newestFirst, 0)}
        renderItem={({ item }) => <EntryRow entry={item} showsDay />}
        ListHeaderComponent={
          <ChartExplorer file={file} first={first} range={range} onRange={setRange} />
        }
        contentContainerStyle={usePageStyles().content}
        initialNumToRender={4}
        windowSize={5}
      />
    </Page>
  );
});
