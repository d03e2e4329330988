// A second supper that was logged offline may arrive only after its day has ended.
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { addDays } from '@core/days';
import { dayTotals } from '@core/feeding/dayTotals';
import { doubledMeal } from '@core/feeding/sittings';
import type { Day } from '@core/model/fields';
import type { PetFile } from '@core/model/ledger';
import { useTimeZone } from '@/hooks/useClient';
import type { ShownDay } from '@/hooks/useShownDay';
import * as format from '@/text/format';
import { ListRow, RowGroup } from '../ui/Rows';

const doubledOn = (day: Day, files: PetFile[], timeZone: string) =>
  files.flatMap((file) => {
    const totals = dayTotals(file, day, timeZone);
    const overKcal = -(totals.leftKcal ?? 0);
    return overKcal > 0 && doubledMeal(file.pet, totals, timeZone)
      ? { pet: file.pet, overKcal }
      : [];
  });

export function FedTwiceYesterday({ files, today, show }: ShownDay & { files: PetFile[] }) {
  const { t } = useTranslation();
  const timeZone = useTimeZone();
  const yesterday = addDays(today, -1);
  const doubled = useMemo(
    () => doubledOn(yesterday, files, timeZone),
    [yesterday, files, timeZone],
  );
  if (doubled.length === 0) return null;
  return (
    <RowGroup>
      {doubled.map(({ pet, overKcal }) => (
        <ListRow
          key={pet.id}
          icon="info"
          title={t('today.fedTwiceYesterday', pet)}
          detail={t('today.feedAsUsual', { kcal: format.kcal(overKcal) })}
          onPress={() => show(yesterday)}
        />
      ))}
    </RowGroup>
  );
}
