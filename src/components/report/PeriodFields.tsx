// The quick periods, and the two dates that they fill in.
import { useTranslation } from 'react-i18next';
import { QUICK_PERIODS } from '@core/report/period';
import { useToday } from '@/hooks/useClock';
import type { useReportPeriod } from '@/hooks/useReportPeriod';
import { FieldPair } from '../fields/FieldPair';
import { Labelled } from '../fields/Labelled';
import { MomentInput } from '../fields/MomentInput';
import { SegmentedSwitch } from '../ui/Choices';
import { Column } from '../ui/Layout';

type Props = Omit<ReturnType<typeof useReportPeriod>, 'period'>;

export function PeriodFields({ quick, dates, errors, choose }: Props) {
  const { t } = useTranslation();
  const today = useToday();
  return (
    <Column gap="lg">
      <SegmentedSwitch
        label={t('report.period')}
        options={QUICK_PERIODS}
        labelOf={(option) => t(`report.quick.${option}`)}
        value={quick}
        onChange={(option) => choose(option)}
      />
      <FieldPair>
        {(['from', 'to'] as const).map((end) => (
          <Labelled key={end} label={t(`report.${end}`)} error={errors[end]}>
            <MomentInput
              mode="date"
              label={t(`report.${end}`)}
              latest={today}
              value={dates[end]}
              onChange={(value) => choose({ ...dates, [end]: value })}
            />
          </Labelled>
        ))}
      </FieldPair>
    </Column>
  );
}
