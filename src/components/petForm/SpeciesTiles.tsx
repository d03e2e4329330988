// Cat or dog, as two pictures.
import { useTranslation } from 'react-i18next';
import { species, type Species } from '@core/model/pet';
import type { PetValues } from '@/forms/petValues';
import { useField, type Form } from '@/forms/useField';
import { PetPortrait } from '../drawings/PetPortrait';
import { Labelled } from '../fields/Labelled';
import { AppText } from '../ui/AppText';
import { ChoiceCard } from '../ui/Choices';
import { Column, Row } from '../ui/Layout';

export function SpeciesTiles({ form }: { form: Form<PetValues> }) {
  const { t } = useTranslation();
  const { value, onChange, error } = useField<PetValues, Species | null>({ form, name: 'species' });

  function choose(chosen: Species) {
    if (chosen !== value) form.setValue('breed', null);
    onChange(chosen);
  }

  return (
    <Labelled label={t('petForm.species')} error={error}>
      <Row gap="md" role="radiogroup" aria-label={t('petForm.species')}>
        {species.options.map((option) => (
          <Column key={option} fills>
            <ChoiceCard isChosen={option === value} onPress={() => choose(option)}>
              <Column centred gap="sm">
                <PetPortrait species={option} size={64} />
                <AppText kind="label" tone={option === value ? 'ink' : 'inkQuiet'}>
                  {t(`petForm.${option}`)}
                </AppText>
              </Column>
            </ChoiceCard>
          </Column>
        ))}
      </Row>
    </Labelled>
  );
}
