// How much of a meal was eaten: all, three quarters, half, a quarter or none.
import { useTranslation } from 'react-i18next';
import { EATEN_SHARES } from '@core/feeding/leftovers';
import { asFraction } from '@core/input/fraction';
import { Labelled } from '../fields/Labelled';
import { SegmentedSwitch, type ChoiceProps } from '../ui/Choices';

export function EatenShare(props: Pick<ChoiceProps<number>, 'label' | 'value' | 'onChange'>) {
  const { t } = useTranslation();
  const labelOf = (share: number) =>
    [t('leftSome.none'), t('leftSome.all')][share] ?? asFraction(share) ?? '';
  return (
    <Labelled label={props.label}>
      <SegmentedSwitch {...props} options={EATEN_SHARES} labelOf={labelOf} />
    </Labelled>
  );
}
