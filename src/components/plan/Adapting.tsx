// Whether this plan follows the weigh-ins.
import { useTranslation } from 'react-i18next';
import type { Pet } from '@core/model/pet';
import { useTierAllows } from '@/hooks/useTier';
import { offerPro } from '../pro/offerPro';
import { Notice } from '../ui/Notice';
import { ListRow, RowGroup } from '../ui/Rows';

export function Adapting({ pet }: { pet: Pet }) {
  const { t } = useTranslation();
  if (useTierAllows('dynamicPlans')) return <Notice icon="chart" text={t('review.adapts', pet)} />;
  return (
    <RowGroup>
      <ListRow
        icon="lock"
        title={t('review.fixed')}
        detail={t('review.fixedHow')}
        onPress={() => offerPro('dynamicPlans')}
      />
    </RowGroup>
  );
}
