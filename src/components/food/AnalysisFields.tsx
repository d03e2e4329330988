// The analysis that energy is estimated from, for a label that gives none.
import { useTranslation } from 'react-i18next';
import type { Analysis } from '@core/feeding/estimate';
import type { FoodFields } from '@/forms/foodValues';
import { FieldPair } from '../fields/FieldPair';
import { TextField } from '../fields/TextField';
import { Notice } from '../ui/Notice';

export function AnalysisFields({ form, understood }: FoodFields & { understood?: string }) {
  const { t } = useTranslation();
  const field = (name: keyof Analysis, hint?: string) => (
    <TextField
      {...{ form, name, hint }}
      label={t(`food.analysis.${name}`)}
      unit={t('units.percentSign')}
      inputMode="decimal"
    />
  );
  return (
    <>
      <Notice
        title={t('food.analysis.title')}
        text={t('food.analysis.text')}
        action={{
          label: t('food.hasEnergy'),
          onPress: () => form.setValue('isFromAnalysis', false),
        }}
      />
      <FieldPair>
        {field('protein')}
        {field('fat')}
      </FieldPair>
      <FieldPair>
        {field('fibre')}
        {field('ash', t('food.analysis.ashHint'))}
      </FieldPair>
      {field('moisture', understood ?? t('food.analysis.moistureHint'))}
    </>
  );
}
