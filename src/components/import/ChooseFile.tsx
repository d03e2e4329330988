// Where an import starts: what it takes, why the last try failed, and the imports made before.
import { useTranslation } from 'react-i18next';
import { MAX_FILE_MB } from '@core/import/limits';
import type { Pets } from '@core/import/review/pets';
import { Page } from '../shell/Page';
import { AppText } from '../ui/AppText';
import { ActionButton } from '../ui/Buttons';
import { Column } from '../ui/Layout';
import { Notice } from '../ui/Notice';
import { EarlierImports } from './EarlierImports';
import { SampleSheet } from './SampleSheet';
import type { Fault } from './useDraft';
import { faultText } from './wording';

interface Props {
  pets: Pets;
  parent: string;
  fault?: Fault;
  onPick: () => unknown;
  onPaste: () => void;
}

export function ChooseFile({ pets, parent, fault, onPick, onPaste }: Props) {
  const { t } = useTranslation();
  const footer = (
    <>
      {fault && <Notice isAlert title={t('importing.fault.title')} text={faultText(fault)} />}
      <ActionButton icon="upload" label={t('importing.choose')} onPress={onPick} />
      <ActionButton look="outline" icon="copy" label={t('importing.paste')} onPress={onPaste} />
    </>
  );
  return (
    <Page title={t('importing.title')} back={parent} footer={footer}>
      <Column gap="sm">
        <AppText kind="heading">{t('importing.pitch')}</AppText>
        <AppText>{t('importing.intro')}</AppText>
      </Column>
      <Column gap="sm">
        <SampleSheet />
        <AppText kind="caption">{t('importing.kinds', { megabytes: MAX_FILE_MB })}</AppText>
      </Column>
      <EarlierImports pets={pets} />
    </Page>
  );
}
