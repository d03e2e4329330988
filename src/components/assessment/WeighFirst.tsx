// In place of a body check or a plan, for a pet with no recent weight.
import { useTranslation } from 'react-i18next';
import type { Pet } from '@core/model/pet';
import { useMayLog } from '@/hooks/useTier';
import { links } from '@/links';
import { LogWeightButton } from '../chart/LogWeightButton';
import { Scale } from '../drawings/Scale';
import { Page } from '../shell/Page';
import { Empty } from '../ui/Placeholder';

export function WeighFirst({ pet }: { pet: Pet }) {
  const { t } = useTranslation();
  return (
    <Page
      title={pet.name}
      back={links.pet(pet.id)}
      footer={useMayLog(pet) && <LogWeightButton petId={pet.id} />}
    >
      <Empty
        picture={<Scale width={140} />}
        title={t('assessment.weighFirst')}
        text={t('assessment.weighFirstText', pet)}
      />
    </Page>
  );
}
