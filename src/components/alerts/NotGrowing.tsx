// A youngster that has stopped gaining, at an age when it should gain every week.
import { useTranslation } from 'react-i18next';
import { useHasLossAlert, useOutlook } from '@/hooks/useCoaching';
import type { PetProps } from '../shell/withPet';
import { Notice } from '../ui/Notice';

export function NotGrowing({ file }: PetProps) {
  const { t } = useTranslation();
  const [outlook, hasAlert] = [useOutlook(file), useHasLossAlert(file)];
  if (outlook?.state !== 'notGrowing' || hasAlert) return null;
  return (
    <Notice
      icon="vet"
      title={t('alerts.notGrowingTitle', file.pet)}
      text={t('outlook.notGrowing', file.pet)}
    />
  );
}
