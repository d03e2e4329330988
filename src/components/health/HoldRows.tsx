// The owner's ways to step aside from the worked-out plan, and back.
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { isVetsFigure } from '@core/coaching/budget';
import { needsVet } from '@core/coaching/health';
import { useSubmit } from '@/hooks/useSubmit';
import { useResume } from '@/hooks/useResume';
import { useMayManage } from '@/hooks/useTier';
import * as format from '@/text/format';
import type { PetProps } from '../shell/withPet';
import { confirm } from '../ui/Confirm';
import { ListRow, RowGroup } from '../ui/Rows';
import { VetFigureSheet } from './VetFigureSheet';

export function HoldRows({ file }: PetProps) {
  const { t } = useTranslation();
  const { pet } = file;
  const [submit, resume] = [useSubmit(), useResume(file)];
  const [isTyping, setTyping] = useState(false);
  const plan = file.plans.at(-1);
  if (!useMayManage(pet.id) || !plan) return null;
  // The notice above these rows then asks for the figure, and there is nothing else to do.
  if (plan.status === 'paused' && needsVet(file)) return null;
  const isVets = isVetsFigure(plan);

  async function pause() {
    const question = {
      title: t('hold.pauseTitle', pet),
      body: isVets ? t('hold.pauseVetBody') : t('hold.pauseBody'),
      action: t('hold.pause'),
    };
    if (await confirm(question))
      await submit({ type: 'setPlanStatus', petId: pet.id, status: 'paused' });
  }

  return (
    <>
      <RowGroup>
        <ListRow
          icon="vet"
          title={t('hold.vetRow')}
          detail={
            isVets ? t('plan.aDay', { amount: format.kcal(plan.dailyKcal) }) : t('hold.vetRowHint')
          }
          onPress={() => setTyping(true)}
        />
        {isVets && !needsVet(file) && (
          <ListRow
            icon="goal"
            title={resume.label}
            detail={t('hold.ownPlanHint')}
            trailing={null}
            onPress={resume.onPress}
          />
        )}
        {plan.status !== 'paused' && (
          <ListRow
            icon="pause"
            title={t('hold.pause')}
            detail={t('hold.pauseHint')}
            trailing={null}
            onPress={pause}
          />
        )}
      </RowGroup>
      {isTyping && <VetFigureSheet file={file} onClose={() => setTyping(false)} />}
    </>
  );
}
