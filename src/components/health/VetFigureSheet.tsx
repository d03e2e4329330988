// Takes the daily kcal that a vet gave.
import { useTranslation } from 'react-i18next';
import { currentVetsFigure } from '@core/coaching/budget';
import { vetKcalLimits } from '@core/coaching/holds';
import { within } from '@core/model/limits';
import { amountIn } from '@/forms/readers';
import { useTextForm } from '@/forms/useTextForm';
import { useSubmit } from '@/hooks/useSubmit';
import * as format from '@/text/format';
import { TextField } from '../fields/TextField';
import type { PetProps } from '../shell/withPet';
import { ActionButton } from '../ui/Buttons';
import { Sheet } from '../ui/Sheet';
import { showToast } from '../ui/Toast';

export function VetFigureSheet({ file, onClose }: PetProps & { onClose: () => void }) {
  const { t } = useTranslation();
  const submit = useSubmit();
  const { pet, plans, weights } = file;
  const [given, weight] = [currentVetsFigure(plans), weights.at(-1)];

  const { form, submitWith } = useTextForm(
    { kcal: String(given?.dailyKcal ?? '') },
    (values, take) => {
      const kcal = take('kcal', amountIn(values.kcal, 'kcal'));
      if (kcal === undefined || !weight) return undefined;
      const limits = vetKcalLimits(file, weight);
      if (within(Math.round(kcal), limits)) return Math.round(kcal);
      const words = {
        name: pet.name,
        min: format.number(limits.min),
        max: format.kcal(limits.max),
      };
      return take<number>('kcal', { fault: t('hold.vetOutOfRange', words) });
    },
  );
  const save = submitWith(async (dailyKcal) => {
    onClose();
    if (await submit({ type: 'setVetKcal', petId: pet.id, dailyKcal }))
      showToast(t('hold.vetSaved'));
  });

  return (
    <Sheet title={t('hold.vetRow')} onClose={onClose}>
      <TextField
        form={form}
        name="kcal"
        label={t('hold.vetField')}
        hint={t('hold.vetHint')}
        unit={t('units.kcal')}
        inputMode="numeric"
        isLarge
        autoFocus
        onSubmitEditing={save}
      />
      <ActionButton label={t('common.save')} onPress={save} />
    </Sheet>
  );
}
