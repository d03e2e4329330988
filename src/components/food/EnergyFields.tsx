// The energy figure, with chips for whatever units its text does not say. A keypad has no letters.
import { useTranslation } from 'react-i18next';
import { ENERGY_UNITS, saysItself } from '@core/input/calorieLine';
import { ENERGY_BASES } from '@core/input/energy';
import { CHOSEN, type FoodFields } from '@/forms/foodValues';
import { ChoiceField } from '../fields/ChoiceField';
import { TextField } from '../fields/TextField';
import { ActionButton } from '../ui/Buttons';
import { SegmentedSwitch } from '../ui/Choices';

export function EnergyFields({ form, values, understood }: FoodFields & { understood?: string }) {
  const { t } = useTranslation();
  const said = saysItself(values.energy);
  const basis = t(`units.${values.basis}`);
  return (
    <>
      {!said.measure && (
        <ChoiceField
          form={form}
          name="basis"
          label={t('food.basis')}
          options={ENERGY_BASES}
          labelOf={(option) => t(`units.${option}`)}
        />
      )}
      <TextField
        form={form}
        name="energy"
        label={said.measure ? t('food.energyAsPrinted') : t('food.energy', { basis })}
        hint={understood ?? t('food.energyHint')}
        trailing={
          !said.unit && (
            <SegmentedSwitch
              label={t('food.energyUnit')}
              options={ENERGY_UNITS}
              labelOf={(unit) => t(`units.${unit}`)}
              value={values.energyUnit}
              onChange={(unit) => form.setValue('energyUnit', unit, CHOSEN)}
            />
          )
        }
        inputMode="decimal"
        autoComplete="off"
        isLarge={!said.unit && !said.measure}
      />
      {values.energy === '' && (
        <ActionButton
          look="quiet"
          label={t('food.noEnergy')}
          onPress={() => form.setValue('isFromAnalysis', true)}
        />
      )}
    </>
  );
}
