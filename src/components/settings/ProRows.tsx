// The household's tier, and restoring a purchase.
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native-paper';
import { useIsOwner, useLedger } from '@/hooks/useClient';
import { usePurchases } from '@/hooks/usePurchases';
import { useTierName } from '@/hooks/useTier';
import * as describe from '@/text/describe';
import { size } from '@/theme/tokens';
import { offerPro } from '../pro/offerPro';
import { Notice } from '../ui/Notice';
import { ListRow, RowGroup } from '../ui/Rows';

export function ProRows() {
  const { t } = useTranslation();
  const [tier, purchases] = [useTierName(), usePurchases()];
  const household = useLedger((ledger) => ledger.household);
  return (
    <>
      <RowGroup>
        <ListRow
          title={t('settings.tier')}
          detail={describe.proTerm(household, tier)}
          value={t(`pro.tier.${tier}`)}
          onPress={() => offerPro()}
        />
        {useIsOwner() && (
          <ListRow
            title={t('pro.restore')}
            detail={purchases ? null : t('pro.unavailable')}
            trailing={purchases?.isBusy ? <ActivityIndicator size={size.icon} /> : null}
            onPress={purchases?.restore}
          />
        )}
      </RowGroup>
      {purchases?.failure ? <Notice text={purchases.failure} /> : null}
    </>
  );
}
