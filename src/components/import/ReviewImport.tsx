// What a file would add, how it was read and what was skipped, before anything is saved.
import { useTranslation } from 'react-i18next';
import type { PetImport } from '@core/import/review/petImport';
import { weightCount } from '@core/import/rounds';
import { useLedger } from '@/hooks/useClient';
import { Scale } from '../drawings/Scale';
import { Page } from '../shell/Page';
import { ActionButton } from '../ui/Buttons';
import { confirm } from '../ui/Confirm';
import { Notice } from '../ui/Notice';
import { Empty } from '../ui/Placeholder';
import type { OnAnswer } from './Options';
import { PetPreview } from './PetPreview';
import { SkippedRows } from './SkippedRows';
import { Understood } from './Understood';
import type { Draft } from './useDraft';
import { counted, doubtText } from './wording';

interface Props {
  draft: Draft;
  onAnswer: OnAnswer;
  onBack: () => void;
  onSave: (imports: PetImport[]) => unknown;
}

export function ReviewImport({ draft, onAnswer, onBack, onSave }: Props) {
  const { t } = useTranslation();
  const ledger = useLedger((whole) => whole);
  const { imports, skipped } = draft.review;
  const doubts = imports.flatMap((one) => doubtText(one, ledger) ?? []).join('\n\n');
  const count = weightCount(imports);
  const isRepeat = skipped.some(({ reason }) => reason === 'alreadyThere');

  async function save() {
    const question = {
      title: t('importing.doubt.title'),
      body: doubts,
      action: t('importing.doubt.action'),
      cancel: t('importing.doubt.cancel'),
    };
    if (!doubts || (await confirm(question))) onSave(imports);
  }

  const action =
    count > 0
      ? { label: t('importing.save', counted(count)), onPress: save }
      : { label: t('importing.startOver'), onPress: onBack };
  return (
    <Page title={t('importing.review')} back={onBack} footer={<ActionButton {...action} />}>
      {doubts ? <Notice isAlert title={t('importing.doubt.title')} text={doubts} /> : null}
      {count === 0 && (
        <Empty
          picture={<Scale width={140} />}
          title={t('importing.nothingNew')}
          text={isRepeat ? t('importing.allThere') : t('importing.allSkipped')}
        />
      )}
      {imports.map((one) => {
        const file = ledger.files[one.petId];
        return (
          file && (
            <PetPreview key={one.petId} file={file} added={one} isOnlyPet={imports.length === 1} />
          )
        );
      })}
      <SkippedRows groups={skipped} />
      {draft.table.isGarbled && <Notice text={t('importing.garbled')} />}
      <Understood draft={draft} onAnswer={onAnswer} />
    </Page>
  );
}
