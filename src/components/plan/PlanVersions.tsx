// The plan's versions, newest first, each with its date and its reason.
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { versionsBy } from '@core/coaching/planHistory';
import { dayOf } from '@core/days';
import type { Plan } from '@core/model/plan';
import { useTimeZone, useUnits } from '@/hooks/useClient';
import { useToday } from '@/hooks/useClock';
import { links } from '@/links';
import * as describe from '@/text/describe';
import { describeBudget, describeVersion } from '@/text/describePlan';
import * as format from '@/text/format';
import type { PetProps } from '../shell/withPet';
import { AppText } from '../ui/AppText';
import { ActionButton } from '../ui/Buttons';
import { Panel, Row, Section } from '../ui/Layout';

const SHOWN_ON_PLAN = 3;

export function VersionCard({ file, plan }: PetProps & { plan: Plan }) {
  const { t } = useTranslation();
  const date = format.date(dayOf(plan.startsAt, useTimeZone()));
  return (
    <Panel gap="xs" testID="version">
      <Row spread wraps>
        <AppText kind="caption">{describe.joined(t('versions.version', plan), date)}</AppText>
        <AppText kind="figure">{describeBudget(plan)}</AppText>
      </Row>
      <AppText>{describeVersion(file, plan, useUnits())}</AppText>
    </Panel>
  );
}

export function PlanVersions({ file }: PetProps) {
  const { t } = useTranslation();
  const plans = versionsBy(file, useToday(), useTimeZone());
  return (
    <Section label={t('versions.title')}>
      {plans
        .slice(-SHOWN_ON_PLAN)
        .reverse()
        .map((plan) => (
          <VersionCard key={plan.id} file={file} plan={plan} />
        ))}
      {plans.length > SHOWN_ON_PLAN && (
        <ActionButton
          look="outline"
          label={t('versions.all', { count: plans.length })}
          onPress={() => router.push(links.versions(file.pet.id))}
        />
      )}
    </Section>
  );
}
