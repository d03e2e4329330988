// Health questions, each with a switch. Without `onChange`, the answers are only shown.
import { useTranslation } from 'react-i18next';
import { withCondition } from '@core/coaching/health';
import type { Condition } from '@core/model/pet';
import { ListRow, RowGroup } from '../ui/Rows';
import { Toggle } from '../ui/Toggle';

interface Props {
  asked: Condition[];
  conditions: Condition[];
  onChange: ((conditions: Condition[]) => unknown) | false;
}

export function ConditionRows({ asked, conditions, onChange }: Props) {
  const { t } = useTranslation();
  return (
    <RowGroup>
      {asked.map((condition) => {
        const [label, isOn] = [t(`health.condition.${condition}`), conditions.includes(condition)];
        const toggle = onChange && (
          <Toggle
            {...{ label, isOn }}
            onChange={(applies) => onChange(withCondition(conditions, condition, applies))}
          />
        );
        return (
          <ListRow
            key={condition}
            title={label}
            detail={t(`health.detail.${condition}`)}
            value={toggle ? null : t(isOn ? 'common.yes' : 'common.no')}
            trailing={toggle}
          />
        );
      })}
    </RowGroup>
  );
}
