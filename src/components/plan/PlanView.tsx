// A pet's plan: what to feed, towards what goal, and how that was worked out.
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { isVetsFigure } from '@core/coaching/budget';
import { feedingGuide } from '@core/feeding/guide';
import type { Plan } from '@core/model/plan';
import { useGoalDraft, type GoalDraft } from '@/hooks/useGoalDraft';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { useMayLog, useMayManage } from '@/hooks/useTier';
import { goToTab, links } from '@/links';
import { DriftNotice } from '../alerts/DriftNotice';
import { PetAlerts } from '../alerts/PetAlerts';
import { WeighInDue } from '../alerts/WeighInDue';
import { HealthRow } from '../health/HealthRow';
import { HoldNotice } from '../health/HoldNotice';
import { HoldRows } from '../health/HoldRows';
import { FeedingSheetRow } from '../sheet/FeedingSheetRow';
import { Page } from '../shell/Page';
import type { PetProps } from '../shell/withPet';
import { AppText } from '../ui/AppText';
import { ActionButton } from '../ui/Buttons';
import { Disclaimer } from '../ui/Disclaimer';
import { Column, Row } from '../ui/Layout';
import { Notice } from '../ui/Notice';
import { RowGroup } from '../ui/Rows';
import { showToast } from '../ui/Toast';
import { DailyAmount, MealSplit } from './DailyAmount';
import { GoalPanel } from './GoalPanel';
import { NextStep } from './NextStep';
import { PlanNews } from './PlanNews';
import { PlanVersions } from './PlanVersions';
import { Replan } from './Replan';
import { ReviewAdvice } from './ReviewAdvice';
import { VetFirst } from './VetFirst';
import { Working } from './Working';

function SaveGoal({ draft }: { draft: GoalDraft }) {
  const { t } = useTranslation();
  return (
    <Row>
      <ActionButton look="quiet" label={t('common.cancel')} onPress={draft.drop} />
      <Column fills>
        <ActionButton
          label={t('plan.saveGoal')}
          onPress={async () => (await draft.save()) && showToast(t('plan.saved'))}
        />
      </Column>
    </Row>
  );
}

export function PlanView({ file, plan }: PetProps & { plan: Plan }) {
  const { t } = useTranslation();
  const { pet, foods } = file;
  const [mayLog, mayManage] = [useMayLog(pet), useMayManage(pet.id)];
  const draft = useGoalDraft(file, plan);
  useLeaveGuard(!!draft?.terms);
  const terms = draft?.terms ?? plan;
  const guide = feedingGuide(terms.dailyKcal, foods, pet.mealsPerDay);
  const onward =
    !guide && mayManage
      ? { label: t('food.add'), onPress: () => router.push(links.food(pet.id)) }
      : { label: t('plan.toToday'), onPress: () => goToTab(links.today) };

  return (
    <Page
      title={t('plan.title', pet)}
      back={links.pet(pet.id)}
      footer={draft?.terms ? <SaveGoal draft={draft} /> : <ActionButton {...onward} />}
    >
      <DailyAmount pet={pet} dailyKcal={terms.dailyKcal} guide={guide} />
      <PetAlerts file={file} />
      <HoldNotice file={file} />
      {isVetsFigure(plan) && <Notice icon="vet" text={t('hold.byVet')} />}
      <VetFirst pet={pet} plan={plan} />
      {!draft?.terms && <PlanNews file={file} />}
      <ReviewAdvice file={file} />
      {!draft?.terms && <DriftNotice file={file} />}
      <NextStep file={file} />
      <WeighInDue file={file} />
      {draft && <Replan {...{ file, terms, draft }} />}
      <MealSplit pet={pet} guide={guide} />
      {terms.goalWeightKg !== null && (
        <GoalPanel pet={pet} terms={terms} goalKg={terms.goalWeightKg} draft={draft} />
      )}
      {terms.direction === 'grow' && mayLog && (
        <Notice title={t('plan.growingTitle')} text={t('plan.growing', pet)} />
      )}
      <Working pet={pet} terms={terms} />
      {!isVetsFigure(plan) && (
        <Notice icon="vet" text={t('plan.vet', pet)}>
          {pet.species === 'cat' && terms.direction === 'lose' && (
            <AppText>{t('plan.catsMustEat', pet)}</AppText>
          )}
        </Notice>
      )}
      <RowGroup>
        <HealthRow pet={pet} />
      </RowGroup>
      <HoldRows file={file} />
      {guide && <FeedingSheetRow />}
      <PlanVersions file={file} />
      <Disclaimer />
    </Page>
  );
}
