// A queued write that this device cannot read back. It stays until the person discards it.
import { useTranslation } from 'react-i18next';
import type { UnreadableWrite } from '@/data/types';
import { useAttempt } from '@/hooks/useAttempt';
import { useClient, useTimeZone } from '@/hooks/useClient';
import * as describe from '@/text/describe';
import { AppText } from '../ui/AppText';
import { ActionButton } from '../ui/Buttons';
import { Column, Panel } from '../ui/Layout';

export function UnreadableWriteCard({ writeId, madeAt }: UnreadableWrite) {
  const { t } = useTranslation();
  const client = useClient();
  const [attempt] = useAttempt();
  const timeZone = useTimeZone();
  const when = madeAt && describe.datedMoment(madeAt, timeZone);

  return (
    <Panel>
      <Column gap="xs">
        <AppText kind="tag" tone="alert">
          {t('sync.unreadableTag')}
        </AppText>
        <AppText kind="rowTitle">{t('sync.unreadableTitle')}</AppText>
        {when ? <AppText kind="caption">{when}</AppText> : null}
        <AppText>{t('sync.unreadableText')}</AppText>
      </Column>
      <ActionButton
        look="destructive"
        label={t('common.discard')}
        onPress={() => attempt(() => client.discard(writeId))}
      />
    </Panel>
  );
}
