// A food's energy as its label gives it, with what was understood shown back.
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { isWet } from '@core/feeding/menu';
import type { Species } from '@core/model/pet';
import type { FoodFields } from '@/forms/foodValues';
import { readPrinted, type Energy } from '@/forms/labelValues';
import { peek } from '@/forms/useTextForm';
import { describeEnergy, describeServingWeight } from '@/text/describeFood';
import { ActionButton } from '../ui/Buttons';
import { AnalysisFields } from './AnalysisFields';
import { EnergyFields } from './EnergyFields';
import { ServingFields } from './ServingFields';

interface Props extends FoodFields {
  species: Species;
  energy: Energy | undefined;
}

export function LabelFields({ form, values, species, energy }: Props) {
  const { t } = useTranslation();
  const [wantsServings, setWantsServings] = useState(false);
  const printed = readPrinted(values, species, peek);
  const shown = energy ?? (printed && { ...printed, energyIsEstimate: values.isFromAnalysis });
  const isMain = values.kind === 'main';

  function describe(label: Energy) {
    // 350 kJ of wet food would pass for 350 kcal of dry, so the kind is said too.
    const usualFor =
      isMain && label.kcalPer100g !== null && t(`food.usualFor.${isWet(label) ? 'wet' : 'dry'}`);
    const understood = t('food.understood', { energy: describeEnergy(label) });
    return [understood, printed && describeServingWeight(printed), usualFor]
      .filter(Boolean)
      .join(' ');
  }

  const Fields = values.isFromAnalysis ? AnalysisFields : EnergyFields;
  const isPlainKibble = isMain && printed && !printed.serving && !isWet(printed) && !values.sizeOf;
  return (
    <>
      <Fields form={form} values={values} understood={shown && describe(shown)} />
      {isPlainKibble && !wantsServings ? (
        <ActionButton
          look="quiet"
          label={t('food.byServing')}
          onPress={() => setWantsServings(true)}
        />
      ) : (
        printed && <ServingFields {...{ form, values, printed, energy }} />
      )}
    </>
  );
}
