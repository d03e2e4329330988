// Says so when set amounts pass the day's budget, or fall well short of it.
import { useTranslation } from 'react-i18next';
import type { FeedingGuide } from '@core/feeding/guide';
import type { Pet } from '@core/model/pet';
import * as format from '@/text/format';
import type { Action } from '../ui/Buttons';
import { Notice } from '../ui/Notice';

interface Props {
  pet: Pet;
  guide: FeedingGuide;
  action?: Action | false;
}

export function MenuFit({ pet, guide: { overKcal, shortKcal, treatKcal }, action }: Props) {
  const { t } = useTranslation();
  if (overKcal === 0 && shortKcal === 0) return null;
  const text =
    overKcal > 0
      ? t('plan.fixedOver', { kcal: format.kcal(overKcal) })
      : t('plan.fixedShort', { name: pet.name, kcal: format.kcal(shortKcal) });
  // While there is room left for a treat, the day as a whole is still within its budget.
  return <Notice isAlert={shortKcal > 0 || treatKcal === 0} text={text} action={action} />;
}
