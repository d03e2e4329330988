// A second supper that was logged offline may arrive only after its day has ended.
import { useTranslation } from 'react-i18next';
import { addDays } from '@core/days';
import { dayTotals } from '@core/feeding/dayTotals';
import { doubledMeal } from '@core/feeding/sittings';
import type { PetFile } from '@core/model/ledger';
import { useTimeZone } from '@/hooks/useClient';
import type { ShownDay } from '@/hooks/useShownDay';
import * as format from '@/text/format';
import { ListRow, RowGroup } from '../ui/Rows';

export function FedTwiceYesterday({ files, today, show }: ShownDay & { files: PetFile[] }) {
  const { t } = useTranslation();
  const timeZone = useTimeZone();
  const yesterday = addDays(today, -1);
  const rows = files.flatMap((file) => {
    const totals = dayTotals(file, yesterday, timeZone);
    const overKcal = -(totals.leftKcal ?? 0);
    if (overKcal <= 0 || !doubledMeal(file.pet, totals, timeZone)) return [];
    return (
      <ListRow
        key={file.pet.id}
        icon="info"
        title={t('today.fedTwiceYesterday', file.pet)}
        detail={t('today.feedAsUsual', { kcal: format.kcal(overKcal) })}
        onPress={() => show(yesterday)}
      />
    );
  });
  return rows.length > 0 && <RowGroup>{rows}</RowGroup>;
}
