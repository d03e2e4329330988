// Choosing a period, seeing what its report holds, and printing it.
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { vetReport } from '@core/report/vetReport';
import { useLedger, useTimeZone, useUnits } from '@/hooks/useClient';
import { useToday } from '@/hooks/useClock';
import { useIntake } from '@/hooks/useIntake';
import { useReportPeriod } from '@/hooks/useReportPeriod';
import { links } from '@/links';
import { reportPrintout } from '@/print/report';
import { describeIntakeGap } from '@/text/describeReport';
import { PrintButton } from '../print/PrintButton';
import { Page } from '../shell/Page';
import type { PetProps } from '../shell/withPet';
import { Notice } from '../ui/Notice';
import { PeriodFields } from './PeriodFields';
import { ReportPreview } from './ReportPreview';

export function ReportPage({ file }: PetProps) {
  const { t } = useTranslation();
  const [unit, today, timeZone] = [useUnits(), useToday(), useTimeZone()];
  const ownerName = useLedger(
    ({ household }) => household.members.find(({ role }) => role === 'owner')?.displayName ?? null,
  );
  const { period, ...fields } = useReportPeriod(file);
  const { intake, isFetching, retry } = useIntake(file, period);
  const report = useMemo(
    () => period && vetReport({ file, period, intake, today, timeZone }),
    [file, period, intake, today, timeZone],
  );
  const ready = isFetching ? null : report;
  const gap = ready && describeIntakeGap(ready);

  return (
    <Page
      title={t('report.title')}
      back={links.pet(file.pet.id)}
      footer={
        <PrintButton
          write={ready && (() => reportPrintout(ready, unit, ownerName))}
          isWaiting={isFetching}
        />
      }
    >
      <PeriodFields {...fields} />
      {gap ? (
        <Notice
          icon="offline"
          text={`${gap} ${t('report.restIsWhole')}`}
          action={{ label: t('common.retry'), onPress: retry }}
        />
      ) : null}
      {report ? (
        <ReportPreview report={report} isFetching={isFetching} />
      ) : (
        <Notice icon="report" text={t('report.needsDates')} />
      )}
    </Page>
  );
}
