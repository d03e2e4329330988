// What may mean that a pet is ill. Every tier and every member sees it.
import { useTranslation } from 'react-i18next';
import { fastOf } from '@core/alerts/appetite';
import { useTimeZone } from '@/hooks/useClient';
import { useNow } from '@/hooks/useClock';
import { useHasLossAlert } from '@/hooks/useCoaching';
import { space } from '@/theme/tokens';
import type { PetProps } from '../shell/withPet';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { Row } from '../ui/Layout';
import { AppetiteAlert } from './AppetiteAlert';
import { LossAlert } from './LossAlert';

export function PetAlerts({ file }: PetProps) {
  if (file.pet.archived) return null;
  return (
    <>
      <AppetiteAlert file={file} />
      <LossAlert file={file} />
    </>
  );
}

/** Marks a pet's card while it has an alert. */
export function AlertTag({ file }: PetProps) {
  const { t } = useTranslation();
  const isFasting = fastOf(file, useNow(), useTimeZone())?.state === 'urgent';
  if (!useHasLossAlert(file) && !isFasting) return null;
  return (
    <Row gap="xs">
      <Icon name="alert" tone="alert" points={space.lg} />
      <AppText kind="caption" tone="alert">
        {isFasting ? t('alerts.tag.fasting') : t('alerts.tag.losing')}
      </AppText>
    </Row>
  );
}
