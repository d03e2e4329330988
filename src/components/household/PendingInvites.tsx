// Invites that nobody has used yet. Each holds a seat until it is used, revoked or too old.
import { useTranslation } from 'react-i18next';
import { dayOf } from '@core/days';
import { pendingInvites } from '@core/rules/access';
import { useAttempt } from '@/hooks/useAttempt';
import { useClient, useLedger, useTimeZone } from '@/hooks/useClient';
import { useNow } from '@/hooks/useClock';
import * as format from '@/text/format';
import { AppText } from '../ui/AppText';
import { ActionButton } from '../ui/Buttons';
import { Section } from '../ui/Layout';
import { ListRow, RowGroup } from '../ui/Rows';
import { showToast } from '../ui/Toast';

export function PendingInvites() {
  const { t } = useTranslation();
  const client = useClient();
  const [attempt] = useAttempt();
  const [now, timeZone] = [useNow(), useTimeZone()];
  const invites = useLedger(({ household }) => pendingInvites(household, now));
  if (invites.length === 0) return null;

  const dateOf = (at: string) => format.dayAndMonth(dayOf(at, timeZone));
  const revoke = async (id: string) =>
    (await attempt(() => client.revokeInvite(id))) && showToast(t('household.revoked'));
  return (
    <Section label={t('household.pending')}>
      <RowGroup>
        {invites.map(({ id, createdAt, expiresAt }) => (
          <ListRow
            key={id}
            icon="mail"
            title={t('days.at', { day: dateOf(createdAt), time: format.time(createdAt, timeZone) })}
            detail={t('household.worksUntil', { date: dateOf(expiresAt) })}
            trailing={
              <ActionButton look="quiet" label={t('household.revoke')} onPress={() => revoke(id)} />
            }
          />
        ))}
      </RowGroup>
      <AppText kind="caption">{t('household.lostCode')}</AppText>
    </Section>
  );
}
