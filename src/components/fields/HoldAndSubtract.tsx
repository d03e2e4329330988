// Weighs a pet that will not stand on a scale. The person's own weights never leave this sheet.
import { useTranslation } from 'react-i18next';
import type { WeightUnit } from '@core/model/household';
import { readHeld } from '@/forms/heldValues';
import { peek, useTextForm } from '@/forms/useTextForm';
import * as format from '@/text/format';
import { AppText } from '../ui/AppText';
import { ActionButton } from '../ui/Buttons';
import { Sheet } from '../ui/Sheet';
import { ScaleField } from './ScaleField';

interface Props {
  unit: WeightUnit;
  onWeight: (kg: number) => void;
  onClose: () => void;
}

export function HoldAndSubtract({ unit, onWeight, onClose }: Props) {
  const { t } = useTranslation();
  const { form, values, submitWith } = useTextForm({ together: '', alone: '' }, (typed, take) =>
    readHeld(typed, unit, take),
  );
  const kg = readHeld(values, unit, peek);
  const use = submitWith((petKg) => {
    onWeight(petKg);
    onClose();
  });
  return (
    <Sheet
      title={t('weighing.title')}
      onClose={onClose}
      footer={
        <ActionButton
          label={kg ? t('fields.use') : t('weighing.subtract')}
          figure={kg ? format.weight(kg, unit) : undefined}
          onPress={use}
        />
      }
    >
      <AppText>{t('weighing.how')}</AppText>
      <ScaleField
        {...{ form, unit }}
        name="together"
        label={t('weighing.together')}
        autoFocus
        onSubmitEditing={() => form.setFocus('alone')}
      />
      <ScaleField
        {...{ form, unit }}
        name="alone"
        label={t('weighing.alone')}
        onSubmitEditing={use}
      />
    </Sheet>
  );
}
