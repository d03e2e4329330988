// A pet's weight, read off the scale or found by holding it. A figure that looks like grams is
// offered back as a weight.
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { readWeight } from '@core/input/weight';
import { typedWeight } from '@/forms/readers';
import { useField } from '@/forms/useField';
import * as format from '@/text/format';
import { ActionButton } from '../ui/Buttons';
import { Column } from '../ui/Layout';
import { HoldAndSubtract } from './HoldAndSubtract';
import { ScaleField, type ScaleProps } from './ScaleField';

export function WeightField<Values extends object>(props: ScaleProps<Values>) {
  const { t } = useTranslation();
  const { unit } = props;
  const { value, onChange, error } = useField<Values>(props);
  const [isHolding, setHolding] = useState(false);
  const { fault } = readWeight(value, unit);
  const fill = (kg: number) => onChange(typedWeight(kg, unit));
  return (
    <Column gap="md">
      <ScaleField {...props} />
      {error && fault?.reason === 'looksLikeGrams' ? (
        <ActionButton
          look="outline"
          label={t('fields.use')}
          figure={format.weight(fault.likelyKg, unit)}
          onPress={() => fill(fault.likelyKg)}
        />
      ) : (
        <ActionButton
          look="outline"
          icon="weight"
          label={t('weighing.title')}
          onPress={() => setHolding(true)}
        />
      )}
      {isHolding && (
        <HoldAndSubtract unit={unit} onWeight={fill} onClose={() => setHolding(false)} />
      )}
    </Column>
  );
}
