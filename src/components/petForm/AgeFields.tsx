// A rough age or a birth date. It must be answered, or a kitten could be given an adult's diet.
import { useTranslation } from 'react-i18next';
import type { Day } from '@core/model/fields';
import type { PetValues } from '@/forms/petValues';
import type { Form } from '@/forms/useField';
import { ChoiceField } from '../fields/ChoiceField';
import { FieldPair } from '../fields/FieldPair';
import { MomentField } from '../fields/MomentField';
import { TextField } from '../fields/TextField';
import { Column } from '../ui/Layout';

interface Props {
  form: Form<PetValues>;
  ageBy: PetValues['ageBy'];
  today: Day;
}

export function AgeFields({ form, ageBy, today }: Props) {
  const { t } = useTranslation();
  return (
    <Column gap="lg">
      <ChoiceField
        form={form}
        name="ageBy"
        label={t('petForm.age')}
        hint={ageBy === 'date' ? null : t(`petForm.ageHint.${ageBy}`)}
        options={['rough', 'date', 'adult']}
        labelOf={(way) => t(`petForm.ageBy.${way}`)}
      />
      {ageBy === 'date' && (
        <MomentField
          form={form}
          name="birthDate"
          mode="date"
          label={t('petForm.born')}
          latest={today}
        />
      )}
      {ageBy === 'rough' && (
        <FieldPair>
          {(['years', 'months'] as const).map((name) => (
            <TextField
              key={name}
              form={form}
              name={name}
              label={t(`petForm.${name}`)}
              inputMode="decimal"
            />
          ))}
        </FieldPair>
      )}
    </Column>
  );
}
