// What a scale shows, in the person's unit: kilograms, or pounds with or without ounces.
import { useTranslation } from 'react-i18next';
import type { WeightUnit } from '@core/model/household';
import { useField, type Bound } from '@/forms/useField';
import { BareInput, UnderlinedInput, type TextProps } from './TextField';

export type ScaleProps<Values extends object> = Omit<TextProps, 'unit'> &
  Bound<Values, string> & { unit: WeightUnit };

// A keypad has no letters, so ounces get a box of their own. The form holds both as one text.
const joinOunces = (pounds: string, ounces: string) =>
  ounces ? `${pounds} lb\t${ounces}` : pounds;
const splitOunces = (typed: string) => typed.split(' lb\t');

export function ScaleField<Values extends object>(props: ScaleProps<Values>) {
  const { t } = useTranslation();
  const { form, name, unit, trailing, ...input } = props;
  const { value, onChange, onBlur, ref, error } = useField<Values>({ form, name });
  const [whole = '', ounces = ''] = splitOunces(value);
  const hasOunces = unit === 'lb' || ounces !== '';
  const ouncesBox = hasOunces && (
    <BareInput
      aria-label={t('weighing.ounces', { label: input.label })}
      unit={t('weighing.oz')}
      inputMode="decimal"
      isLarge={input.isLarge}
      value={ounces}
      onChangeText={(typed) => onChange(joinOunces(whole, typed))}
      onSubmitEditing={input.onSubmitEditing}
    />
  );
  return (
    <UnderlinedInput
      {...{ ref, error, onBlur, ...input }}
      inputMode="decimal"
      unit={hasOunces ? t('units.lb') : trailing ? undefined : t(`units.${unit}`)}
      value={whole}
      onChangeText={(typed) => onChange(joinOunces(typed, ounces))}
      trailing={
        <>
          {ouncesBox}
          {trailing}
        </>
      }
    />
  );
}
