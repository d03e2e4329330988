// The pet form's weights: what the pet weighs, and its healthy range if it has no breed.
import { useTranslation } from 'react-i18next';
import { SIZE_PRESETS } from '@core/breeds/breeds';
import { readWeight } from '@core/input/weight';
import type { WeightUnit } from '@core/model/household';
import type { Species } from '@core/model/pet';
import { roundTo } from '@core/numbers';
import { fromKg } from '@core/units';
import type { PetValues } from '@/forms/petValues';
import { typedWeight } from '@/forms/readers';
import type { Form } from '@/forms/useField';
import { useUnits } from '@/hooks/useClient';
import * as format from '@/text/format';
import { FieldPair } from '../fields/FieldPair';
import { Labelled } from '../fields/Labelled';
import { TextField } from '../fields/TextField';
import { WeightField } from '../fields/WeightField';
import { UnitSwitch } from '../settings/UnitSwitch';
import { ChoiceChips } from '../ui/Choices';

interface Props {
  form: Form<PetValues>;
}

export function CurrentWeightField({ form, storedKg }: Props & { storedKg: number | undefined }) {
  const { t } = useTranslation();
  const units = useUnits();

  // A figure just typed was meant in the unit now chosen. The others were shown in the old one.
  function convertShownWeights(to: WeightUnit) {
    if (storedKg && form.getValues('weight') === typedWeight(storedKg, units)) {
      form.setValue('weight', typedWeight(storedKg, to));
    }
    for (const name of ['lightest', 'heaviest'] as const) {
      const reading = readWeight(form.getValues(name), units);
      if (!reading.fault) form.setValue(name, typedWeight(reading.value, to));
    }
  }

  return (
    <WeightField
      form={form}
      name="weight"
      label={t('petForm.weight')}
      unit={units}
      trailing={<UnitSwitch onChange={convertShownWeights} />}
    />
  );
}

export function RangeFields({
  form,
  values,
  species,
}: Props & { values: PetValues; species: Species }) {
  const { t } = useTranslation();
  const units = useUnits();
  const typed = (kg: number) => format.typed(roundTo(fromKg(kg, units), 0.5));
  const presets = SIZE_PRESETS[species].map(({ size, min, max }) => ({
    size,
    lightest: typed(min),
    heaviest: typed(max),
  }));
  const chosen = presets.find(
    ({ lightest, heaviest }) => lightest === values.lightest && heaviest === values.heaviest,
  );

  function fillFrom(size: string) {
    const preset = presets.find((candidate) => candidate.size === size);
    form.setValue('lightest', preset?.lightest ?? '');
    form.setValue('heaviest', preset?.heaviest ?? '');
  }

  return (
    <>
      <Labelled label={t('petForm.size')} hint={t('petForm.sizeHint')}>
        <ChoiceChips
          label={t('petForm.size')}
          options={presets.map(({ size }) => size)}
          labelOf={(size) => t(`petForm.sizes.${size}`)}
          value={chosen?.size ?? null}
          onChange={fillFrom}
        />
      </Labelled>
      <FieldPair>
        {(['lightest', 'heaviest'] as const).map((name) => (
          <TextField
            key={name}
            form={form}
            name={name}
            label={t(`petForm.${name}`)}
            unit={t(`units.${units}`)}
            inputMode="decimal"
          />
        ))}
      </FieldPair>
    </>
  );
}
