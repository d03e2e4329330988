// Shows a day only once its feeding is on this device, so that "not fetched" never reads as "not fed".
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { RECENT_FEED_DAYS } from '@core/api/sync';
import { addDays } from '@core/days';
import type { Day } from '@core/model/fields';
import { useClient, useClientState } from '@/hooks/useClient';
import { Notice } from '../ui/Notice';
import { Loading } from '../ui/Placeholder';

function Fetching({ day }: { day: Day }) {
  const { t } = useTranslation();
  const client = useClient();
  const [hasFailed, setFailed] = useState(false);

  useEffect(() => {
    if (hasFailed) return;
    client
      .loadFeeds({ from: addDays(day, 1 - RECENT_FEED_DAYS), to: day })
      .catch(() => setFailed(true));
  }, [client, day, hasFailed]);

  if (!hasFailed) return <Loading text={t('today.fetching')} />;
  return (
    <Notice
      icon="offline"
      text={t('today.notHere')}
      action={{ label: t('common.retry'), onPress: () => setFailed(false) }}
    />
  );
}

export function FeedsGate({ day, children }: { day: Day; children: ReactNode }) {
  const isHeld = useClientState(({ feedSpans }) =>
    feedSpans.some(({ from, to }) => from <= day && day <= to),
  );
  const isOnline = useClientState(({ online }) => online);
  return isHeld ? children : <Fetching key={`${day} ${String(isOnline)}`} day={day} />;
}
