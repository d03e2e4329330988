// The settings that the whole household shares.
import { useTranslation } from 'react-i18next';
import { useSubmit } from '@/hooks/useSubmit';
import { useIsOwner, useLedger } from '@/hooks/useClient';
import { deviceTimeZone } from '@/services/locale';
import { LeaveRow } from '../household/Members';
import { confirm } from '../ui/Confirm';
import { ListRow, RowGroup } from '../ui/Rows';

const placeOf = (timeZone: string) => timeZone.replace(/.*\//, '').replaceAll('_', ' ');

export function HouseholdRows() {
  const { t } = useTranslation();
  const submit = useSubmit();
  const isOwner = useIsOwner();
  const household = useLedger((ledger) => ledger.household);
  const here = deviceTimeZone();

  async function moveHere() {
    const title = t('settings.moveTitle', { place: placeOf(here) });
    if (await confirm({ title, body: t('settings.moveBody'), action: t('settings.move') })) {
      await submit({ type: 'setTimeZone', timeZone: here });
    }
  }

  return (
    <RowGroup>
      <ListRow
        title={t('settings.timeZone')}
        detail={t('settings.timeZoneHint')}
        value={placeOf(household.timeZone)}
        onPress={isOwner && here !== household.timeZone && moveHere}
      />
      {!isOwner && <LeaveRow />}
    </RowGroup>
  );
}
