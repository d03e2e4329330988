// Why a pet has no worked-out plan, or should see a vet before following it, and what to do.
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { currentVetsFigure } from '@core/coaching/budget';
import { reasonsForVet } from '@core/coaching/health';
import { hasOutlivedVetsFigure } from '@core/coaching/holds';
import { isPaused } from '@core/coaching/planHistory';
import { useResume } from '@/hooks/useResume';
import { useMayManage } from '@/hooks/useTier';
import type { PetProps } from '../shell/withPet';
import { Notice } from '../ui/Notice';
import { VetFigureSheet } from './VetFigureSheet';

export function HoldNotice({ file }: PetProps) {
  const { t } = useTranslation();
  const { pet, plans } = file;
  const [mayManage, resume] = [useMayManage(pet.id), useResume(file)];
  const [isTyping, setTyping] = useState(false);
  const [reason] = reasonsForVet(file);
  const typeFigure = mayManage && { label: t('hold.enterVet'), onPress: () => setTyping(true) };
  const sheet = isTyping && <VetFigureSheet file={file} onClose={() => setTyping(false)} />;

  if (pet.archived) return null;
  if (isPaused(file) && !reason) {
    return (
      <Notice
        icon="pause"
        title={t('hold.pausedTitle')}
        text={t('hold.paused')}
        action={mayManage && resume}
      />
    );
  }
  const words =
    isPaused(file) && reason
      ? { title: t('hold.forVetTitle'), text: t(`hold.forVet.${reason}`, pet) }
      : hasOutlivedVetsFigure(file) && {
          title: t('hold.outlivedTitle'),
          text: t('hold.outlived', pet),
        };
  if (words) {
    return (
      <Notice
        icon="vet"
        {...words}
        action={typeFigure}
        lesserAction={mayManage && !reason && resume}
      >
        {sheet}
      </Notice>
    );
  }
  const isUnseen = pet.conditions.includes('unexplainedLoss') && !currentVetsFigure(plans);
  return isUnseen && <Notice icon="vet" text={t('health.lossNoted', pet)} />;
}
