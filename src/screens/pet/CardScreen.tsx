import { useTranslation } from 'react-i18next';
import { storyOf } from '@core/card/story';
import { contentOf } from '@/components/card/content';
import { ShareCard } from '@/components/card/ShareCard';
import { LogWeightButton } from '@/components/chart/LogWeightButton';
import { Scale } from '@/components/drawings/Scale';
import { Page } from '@/components/shell/Page';
import { withPet } from '@/components/shell/withPet';
import { Empty } from '@/components/ui/Placeholder';
import { useTimeZone, useUnits } from '@/hooks/useClient';
import { useMayLog } from '@/hooks/useTier';
import { links } from '@/links';

export const CardScreen = withPet(function Card({ file }) {
  const { t } = useTranslation();
  const { pet } = file;
  const [units, timeZone, mayLog] = [useUnits(), useTimeZone(), useMayLog(pet)];
  const story = storyOf(file, timeZone);
  const back = links.pet(pet.id);
  if (story) return <ShareCard content={contentOf(pet, story, units, timeZone)} back={back} />;
  return (
    <Page title={t('card.title')} back={back} footer={mayLog && <LogWeightButton petId={pet.id} />}>
      <Empty
        picture={<Scale width={160} />}
        title={t('card.empty.title')}
        text={t('card.empty.text', { name: pet.name })}
      />
    </Page>
  );
});
