// In place of the plan while it is paused.
import { useTranslation } from 'react-i18next';
import { goToTab, links } from '@/links';
import * as format from '@/text/format';
import { HealthRow } from '../health/HealthRow';
import { HoldNotice } from '../health/HoldNotice';
import { Page } from '../shell/Page';
import type { PetProps } from '../shell/withPet';
import { ActionButton } from '../ui/Buttons';
import { Disclaimer } from '../ui/Disclaimer';
import { Hero } from '../ui/Figures';
import { RowGroup } from '../ui/Rows';
import { NextStep } from './NextStep';
import { PlanVersions } from './PlanVersions';

export function PausedPlan({ file }: PetProps) {
  const { t } = useTranslation();
  const { pet } = file;
  return (
    <Page
      title={t('plan.title', pet)}
      back={links.pet(pet.id)}
      footer={<ActionButton label={t('plan.toToday')} onPress={() => goToTab(links.today)} />}
    >
      <Hero figure={format.number(null)} unit={t('plan.aDay', { amount: t('units.kcal') })} />
      <HoldNotice file={file} />
      <NextStep file={file} />
      <RowGroup>
        <HealthRow pet={pet} />
      </RowGroup>
      <PlanVersions file={file} />
      <Disclaimer />
    </Page>
  );
}
