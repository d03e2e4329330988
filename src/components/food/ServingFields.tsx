// What a food is served in, and the size of a serving where the label leaves it out.
import { useTranslation } from 'react-i18next';
import { unitsOf, type Label } from '@core/feeding/portions';
import { sizeUnits } from '@core/input/servingSize';
import { portionUnit, type PortionUnit } from '@core/model/food';
import { CHOSEN, type FoodFields } from '@/forms/foodValues';
import { sizeAsked } from '@/forms/labelValues';
import { Labelled } from '../fields/Labelled';
import { TextField } from '../fields/TextField';
import { ChoiceChips, SegmentedSwitch } from '../ui/Choices';

interface Props extends FoodFields {
  printed: Label;
  /** With the size, once that is readable. */
  energy: Label | undefined;
}

function ServeIn({ form, values, printed, energy = printed }: Props) {
  const { t } = useTranslation();
  const known = unitsOf({ ...values, ...energy });
  const options = printed.serving
    ? portionUnit.options.filter((unit) => known.includes(unit))
    : portionUnit.options;
  if (options.length < 2) return null;

  function choose(unit: PortionUnit) {
    form.setValue('serveIn', unit, CHOSEN);
    if (unit !== 'g' || !values.size) form.setValue('sizeOf', unit === 'g' ? null : unit);
  }

  return (
    <Labelled label={t('food.serveIn')}>
      <ChoiceChips
        label={t('food.serveIn')}
        options={options}
        labelOf={(unit) => (unit === 'g' ? t('food.grams') : t(`units.many.${unit}`))}
        value={printed.serving ? known[0] : ((values.sizeOf && values.serveIn) ?? 'g')}
        onChange={choose}
      />
    </Labelled>
  );
}

function Size({ form, values, printed }: Props) {
  const { t } = useTranslation();
  const asked = sizeAsked(printed, values);
  if (!asked) return null;
  const unit = t(`units.${asked.of}`);
  const weightHint = asked.of === 'cup' ? t('food.cupWeightHint') : t('food.servingWeightHint');
  return (
    <TextField
      form={form}
      name="size"
      label={printed.serving ? t('food.servingWeight', { unit }) : t('food.servingSize', { unit })}
      hint={printed.serving ? weightHint : t('food.servingSizeHint')}
      inputMode="decimal"
      trailing={
        <SegmentedSwitch
          label={t('food.sizeUnit')}
          options={sizeUnits(printed.serving !== null)}
          labelOf={(option) => t(`units.${option}`)}
          value={values.sizeUnit}
          onChange={(option) => form.setValue('sizeUnit', option, CHOSEN)}
        />
      }
    />
  );
}

/** Whichever answer opens the other question comes first. */
export function ServingFields(props: Props) {
  const [First, Second] = props.printed.serving ? [Size, ServeIn] : [ServeIn, Size];
  return (
    <>
      <First {...props} />
      <Second {...props} />
    </>
  );
}
