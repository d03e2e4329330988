// The analysis that energy is estimated from, for a label that gives none.
import { useTranslation } from 'react-i18next';
import type { Analysis } from '@core/feeding/estimate';
import type { FoodFields } from '@/forms/foodValues';
import { TextField } from '../fields/TextField';
import { Column, Row } from '../ui/Layout';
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
      <Row gap="xl" align="flex-start">
        <Column fills>{field('protein')}</Column>
        <Column fills>{field('fat')}</Column>
      </Row>
      <Row gap="xl" align="flex-start">
        <Column fills>{field('fibre')}</Column>
        <Column fills>{field('ash', t('food.analysis.ashHint'))}</Column>
      </Row>
      {field('moisture', understood ?? t('food.analysis.moistureHint'))}
    </>
  );
}
