// The button that makes the file, under how the export is going or how it ended.
import { useTranslation } from 'react-i18next';
import { EXPORTS } from '@core/export/kinds';
import { useClientState } from '@/hooks/useClient';
import { handsOverBy } from '@/services/shareFile';
import * as format from '@/text/format';
import { ServerBusy } from '../sync/ServerBusy';
import { AppText } from '../ui/AppText';
import { ActionButton } from '../ui/Buttons';
import { Bar, spokenAsProgress } from '../ui/Figures';
import { Column, Row } from '../ui/Layout';
import { Notice } from '../ui/Notice';
import type { Progress } from './makeExport';
import type { Exporter } from './useExport';

function Working({ stage, done, total, onCancel }: Progress & { onCancel: () => void }) {
  const { t } = useTranslation();
  const title = t(`exporting.stages.${stage}`);
  const counts = { done: format.number(done), total: format.number(total) };
  return (
    <Row gap="md">
      <Column fills gap="xs" {...spokenAsProgress(title, total && done / total)}>
        <AppText kind="rowTitle">{title}</AppText>
        <Bar parts={[{ tone: 'ink', amount: done }]} whole={total} />
        {total > 0 && <AppText kind="figureSmall">{t('exporting.soFar', counts)}</AppText>}
      </Column>
      <ActionButton look="outline" label={t('common.cancel')} onPress={onCancel} />
    </Row>
  );
}

function Status({ kind, state, cancel }: Exporter) {
  const { t } = useTranslation();
  const [isOnline, waiting] = useClientState(
    ({ online, pending }) => [online, pending.length] as const,
  );

  if (state.status === 'working') return <Working {...state.progress} onCancel={cancel} />;
  if (state.status === 'ready') {
    const { draft, records } = state.made;
    const title = t('exporting.ready', { count: records, figure: format.number(records) });
    return <Notice icon="check" title={title} text={draft.name} />;
  }
  if (state.status === 'failed') {
    return <Notice isAlert title={t('exporting.failed')} text={state.reason} />;
  }
  if (!isOnline) {
    const text = t('exporting.offlineText', { count: waiting });
    return <Notice icon="offline" title={t('exporting.offline')} text={text} />;
  }
  if (state.status === 'empty' && kind !== 'household') {
    return <Notice title={t('exporting.empty')} text={t(`exporting.kinds.${kind}.none`)} />;
  }
  return null;
}

export function ExportFooter(exporter: Exporter) {
  const { t } = useTranslation();
  const { kind, state, start, handOver } = exporter;
  const usual = t(`exporting.${handsOverBy}.${EXPORTS[kind].type}`);
  const action =
    state.status === 'ready'
      ? { label: t(`exporting.${handsOverBy}.again`), onPress: () => handOver(state.made) }
      : { label: state.status === 'failed' ? t('common.retry') : usual, onPress: start };
  return (
    <Column gap="md" aria-live={state.status === 'working' ? 'off' : 'polite'}>
      {state.status === 'working' && <ServerBusy />}
      <Status {...exporter} />
      <ActionButton icon={handsOverBy} isBusy={state.status === 'working'} {...action} />
    </Column>
  );
}
