// The optional health questions, for a pet that is being added.
import { useTranslation } from 'react-i18next';
import { possibleConditions, withCondition } from '@core/coaching/health';
import type { Condition } from '@core/model/pet';
import type { PetValues } from '@/forms/petValues';
import { useField, type Form } from '@/forms/useField';
import { Labelled } from '../fields/Labelled';
import { Chip } from '../ui/Choices';
import { Row } from '../ui/Layout';

export function HealthField({ form, values }: { form: Form<PetValues>; values: PetValues }) {
  const { t } = useTranslation();
  const { value, onChange } = useField<PetValues, Condition[]>({ form, name: 'conditions' });
  return (
    <Labelled label={t('health.ifAny')} hint={t('health.optional')}>
      <Row wraps role="group" aria-label={t('health.ifAny')}>
        {possibleConditions(values).map((condition) => (
          <Chip
            key={condition}
            role="checkbox"
            label={t(`health.condition.${condition}`)}
            isChosen={value.includes(condition)}
            onPress={() => onChange(withCondition(value, condition, !value.includes(condition)))}
          />
        ))}
      </Row>
    </Labelled>
  );
}
