// A write that the server turned down: what it was, why, and the choice to retry or discard it.
import { useTranslation } from 'react-i18next';
import { allowanceBehind } from '@core/rules/access';
import { petIdOf } from '@core/rules/scope';
import type { FailedWrite } from '@/data/types';
import { useAttempt } from '@/hooks/useAttempt';
import { useClient, useIsOwner, useLedger, useTimeZone, useUnits } from '@/hooks/useClient';
import { useReadOnlyReason } from '@/hooks/useTier';
import * as describe from '@/text/describe';
import { offerPro } from '../pro/offerPro';
import { AppText } from '../ui/AppText';
import { ActionButton } from '../ui/Buttons';
import { Column, Panel, Row } from '../ui/Layout';

export function FailedWriteCard({ write, problem }: FailedWrite) {
  const { t } = useTranslation();
  const client = useClient();
  const [attempt] = useAttempt();
  const [units, timeZone] = [useUnits(), useTimeZone()];
  const petName = useLedger(({ files }) => files[petIdOf(write) ?? '']?.pet.name);
  const isStillReadOnly = useReadOnlyReason(petIdOf(write) ?? '');
  const wasReadOnly = problem.code.endsWith('_read_only');
  const [isBlocked, isOver] = [wasReadOnly && !!isStillReadOnly, wasReadOnly && !isStillReadOnly];
  const allowance = useIsOwner() && !isOver && allowanceBehind(problem.code);
  const isFeed = write.type === 'saveEntry' && write.entry.kind !== 'weight';
  const at = write.type === 'saveEntry' ? write.entry.at : write.editedAt;
  const when = describe.datedMoment(at, timeZone);
  const retry = () => attempt(() => client.retry(write.writeId));

  return (
    <Panel>
      <Column gap="xs">
        <AppText kind="tag" tone="alert">
          {t('sync.failed')}
        </AppText>
        <AppText kind="rowTitle">{describe.write(write, units)}</AppText>
        <AppText kind="caption">{describe.joined(petName, when)}</AppText>
        <AppText>{isOver ? t('readOnly.isOver') : describe.problem(problem)}</AppText>
        {isFeed && isBlocked && <AppText kind="proseStrong">{t('sync.tellOthers')}</AppText>}
      </Column>
      {allowance && (
        <ActionButton
          label={t('pro.see')}
          onPress={async () => (await offerPro(allowance)) && retry()}
        />
      )}
      <Row>
        {!isBlocked && (
          <Column fills>
            <ActionButton
              look={isOver ? undefined : 'outline'}
              label={t('common.retry')}
              onPress={retry}
            />
          </Column>
        )}
        <Column fills>
          <ActionButton
            look="destructive"
            label={t('common.discard')}
            onPress={() => attempt(() => client.discard(write.writeId))}
          />
        </Column>
      </Row>
    </Panel>
  );
}
