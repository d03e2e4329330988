// The steps of an import: choose or paste, answer, review, save, and undo if need be.
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Pets } from '@core/import/review/pets';
import { weightCount } from '@core/import/rounds';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { ChooseFile } from './ChooseFile';
import { Imported } from './Imported';
import { PasteRows } from './PasteRows';
import { Question } from './Question';
import { ReviewImport } from './ReviewImport';
import { Underway } from './Underway';
import { useDraft } from './useDraft';
import { useSaving } from './useSaving';
import { outOf } from './wording';

export function ImportWeights({ pets, parent }: { pets: Pets; parent: string }) {
  const { t } = useTranslation();
  const { draft, fault, progress, read, pick, answer, drop } = useDraft(pets);
  const { saving, isBusy, failure, start, carryOn, forget } = useSaving();
  const [isPasting, setPasting] = useState(false);
  const [pasted, setPasted] = useState('');
  useLeaveGuard(pasted.trim() !== '' && !saving);

  function showPasting(isShown: boolean) {
    drop();
    setPasting(isShown);
  }

  if (saving && isBusy) {
    const [{ saved }, total] = [saving, weightCount(saving.imports)];
    const detail = t('importing.soFar', outOf(saved, total));
    return <Underway title={t('importing.saving')} share={saved / total} detail={detail} />;
  }
  if (saving) {
    const actions = { onCarryOn: () => carryOn(saving), onUndone: forget };
    return <Imported {...{ saving, failure, parent }} {...actions} />;
  }
  if (progress !== null) {
    return <Underway title={t('importing.reading')} share={progress} onCancel={drop} />;
  }
  if (draft?.review.question) {
    const { question } = draft.review;
    return <Question key={question.key} {...{ question, draft }} onAnswer={answer} onBack={drop} />;
  }
  if (draft) return <ReviewImport draft={draft} onAnswer={answer} onBack={drop} onSave={start} />;
  if (isPasting) {
    return (
      <PasteRows
        text={pasted}
        fault={fault}
        onChange={setPasted}
        onRead={(text) => read(t('importing.pasted'), text)}
        onBack={() => showPasting(false)}
      />
    );
  }
  return (
    <ChooseFile {...{ pets, fault, parent }} onPick={pick} onPaste={() => showPasting(true)} />
  );
}
