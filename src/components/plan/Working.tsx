// "How this was worked out", folded until asked for.
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { PlanTerms } from '@core/coaching/planTerms';
import type { Pet } from '@core/model/pet';
import { useUnits } from '@/hooks/useClient';
import * as format from '@/text/format';
import { Icon } from '../ui/Icon';
import { ListRow, RowGroup } from '../ui/Rows';

export function Working({ pet, terms }: { pet: Pet; terms: PlanTerms }) {
  const { t } = useTranslation();
  const units = useUnits();
  const [isOpen, setOpen] = useState(false);
  const { method, basisKg, baseKcal, factor, activityFactor, breedFactor, raisedToFloor } =
    terms.working;
  if (method === 'vet') return null;
  const times = (by: number) => `× ${format.number(by)}`;
  const base = format.kcal(Math.round(baseKcal));

  const steps = [
    method === 'lastBudget' || method === 'adjusted'
      ? { title: t('working.lastBudget'), value: base }
      : {
          title: t('working.resting', { weight: format.roughWeight(basisKg, units) }),
          detail: t('working.restingHow', { kg: format.number(basisKg) }),
          value: base,
        },
    {
      title: t(`working.method.${method}`),
      detail: t(`working.why.${method}`, pet),
      value: times(factor),
    },
    activityFactor !== 1 && { title: t('petForm.activity'), value: times(activityFactor) },
    breedFactor !== 1 && {
      title: t('petForm.breed'),
      detail: t('working.breed'),
      value: times(breedFactor),
    },
    raisedToFloor && { title: t('working.floor'), detail: t('working.floorHow') },
    {
      title: t('working.budget'),
      detail: t('working.budgetHow'),
      value: format.kcal(terms.dailyKcal),
    },
  ];

  return (
    <RowGroup>
      <ListRow
        title={t('working.title')}
        trailing={<Icon name={isOpen ? 'fold' : 'unfold'} tone="inkQuiet" />}
        onPress={() => setOpen(!isOpen)}
      />
      {isOpen && steps.map((step) => step && <ListRow key={step.title} {...step} />)}
    </RowGroup>
  );
}
