// Kilograms or pounds, for this person.
import { useTranslation } from 'react-i18next';
import { weightUnit, type WeightUnit } from '@core/model/household';
import { useSubmit } from '@/hooks/useSubmit';
import { useUnits } from '@/hooks/useClient';
import { SegmentedSwitch } from '../ui/Choices';

export function UnitSwitch({ onChange }: { onChange?: (units: WeightUnit) => void }) {
  const { t } = useTranslation();
  const submit = useSubmit();
  const current = useUnits();

  async function choose(units: WeightUnit) {
    if (units !== current && (await submit({ type: 'saveProfile', units }))) onChange?.(units);
  }

  return (
    <SegmentedSwitch
      label={t('settings.units')}
      options={weightUnit.options}
      labelOf={(unit) => t(`units.${unit}`)}
      value={current}
      onChange={choose}
    />
  );
}
