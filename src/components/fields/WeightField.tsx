// A weight in the person's unit. A figure that looks like grams is offered back as a weight.
import { useTranslation } from 'react-i18next';
import { readWeight } from '@core/input/weight';
import type { WeightUnit } from '@core/model/household';
import { typedWeight } from '@/forms/readers';
import { useField, type Bound } from '@/forms/useField';
import * as format from '@/text/format';
import { ActionButton } from '../ui/Buttons';
import { Column } from '../ui/Layout';
import { TextField, type TextProps } from './TextField';

type Props<Values extends object> = Omit<TextProps, 'unit'> &
  Bound<Values, string> & { unit: WeightUnit };

export function WeightField<Values extends object>({ unit, ...field }: Props<Values>) {
  const { t } = useTranslation();
  const { value, onChange, error } = useField<Values>(field);
  const { fault } = readWeight(value, unit);
  return (
    <Column gap="sm">
      <TextField
        inputMode="decimal"
        unit={field.trailing ? undefined : t(`units.${unit}`)}
        {...field}
      />
      {error && fault?.reason === 'looksLikeGrams' ? (
        <ActionButton
          look="outline"
          label={t('fields.use')}
          figure={format.weight(fault.likelyKg, unit)}
          onPress={() => onChange(typedWeight(fault.likelyKg, unit))}
        />
      ) : null}
    </Column>
  );
}
