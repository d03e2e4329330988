// The body check: three steps or a vet's score, then the result. Nothing counts until it is saved.
import { dequal } from 'dequal/lite';
import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { bandOf, scoreFromSteps, stepsDisagree } from '@core/coaching/bodyCondition';
import { isHeld } from '@core/coaching/course';
import { isGrowing } from '@core/coaching/growth';
import { isVeryThin, needsVet, withCondition } from '@core/coaching/health';
import { steps as stepsSchema, type StepAnswer } from '@core/model/pet';
import { useSubmit } from '@/hooks/useSubmit';
import { useToday } from '@/hooks/useClock';
import { useWeightAlerts } from '@/hooks/useCoaching';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { links } from '@/links';
import { ConditionRows } from '../health/ConditionRows';
import { Page } from '../shell/Page';
import type { PetProps } from '../shell/withPet';
import { AppText } from '../ui/AppText';
import { ActionButton } from '../ui/Buttons';
import { ChoiceChips } from '../ui/Choices';
import { Section } from '../ui/Layout';
import { Notice } from '../ui/Notice';
import { CheckStep, VIEWS } from './CheckStep';
import { ScoreScale, SCORES } from './ScoreScale';

export function BodyCheck({ file }: PetProps) {
  const { t } = useTranslation();
  const { pet } = file;
  const submit = useSubmit();
  const growing = isGrowing(pet, useToday());
  const [step, setStep] = useState(0);
  const [answers, setAnswers] = useState<StepAnswer[]>([]);
  const [vet, setVet] = useState<{ score?: number } | null>(null);
  const [isSaved, setSaved] = useState(false);
  const hasLost = useWeightAlerts(file).unplannedLoss !== null;
  const [answered, setAnswered] = useState(() =>
    hasLost ? withCondition(pet.conditions, 'unexplainedLoss', true) : pet.conditions,
  );
  const leave = useLeaveGuard(step > 0);

  const view = vet ? undefined : VIEWS[step];
  const steps = vet ? undefined : stepsSchema.safeParse(answers).data;
  const score = steps ? scoreFromSteps(steps) : vet?.score;
  const asksWhy = score !== undefined && isVeryThin(score);
  const conditions = asksWhy ? answered : pet.conditions;
  const isOnHold =
    isHeld(file) || needsVet({ pet: { conditions }, assessments: score ? [{ score }] : [] });
  const stepBack = () => (vet ? setVet(null) : setStep(step - 1));
  const page = {
    title: t('assessment.title'),
    back: step > 0 || vet ? stepBack : links.pet(pet.id),
  };

  async function save() {
    // The screen takes taps while it slides away, and a second one would use up a free check.
    setSaved(true);
    const health = { type: 'setHealth', petId: pet.id, conditions } as const;
    const first = dequal(conditions, pet.conditions) ? [] : [health];
    if (await submit(...first, { type: 'assess', petId: pet.id, steps, vetScore: vet?.score })) {
      leave(() => router.dismissTo(links.plan(pet.id)));
    } else {
      setSaved(false);
    }
  }

  if (view) {
    const next = (
      <ActionButton
        label={t('common.next')}
        disabled={!answers[step]}
        onPress={() => setStep(step + 1)}
      />
    );
    return (
      <Page key={view} {...page} footer={next}>
        <CheckStep
          pet={pet}
          view={view}
          answer={answers[step]}
          onAnswer={(answer) => setAnswers(Object.assign([...answers], { [step]: answer }))}
        />
        {step === 0 && (
          <ActionButton
            look="outline"
            icon="vet"
            label={t('assessment.vetGave')}
            onPress={() => setVet({})}
          />
        )}
      </Page>
    );
  }

  return (
    <Page
      {...page}
      footer={
        <ActionButton label={t('assessment.seePlan')} disabled={!score || isSaved} onPress={save} />
      }
    >
      {vet && (
        <Section label={t('assessment.vetScore')}>
          <ChoiceChips
            label={t('assessment.vetScore')}
            options={SCORES}
            labelOf={String}
            value={vet.score ?? null}
            onChange={(given) => setVet({ score: given })}
          />
          <AppText kind="caption">{t('assessment.vetScoreHint')}</AppText>
        </Section>
      )}
      {score ? (
        <>
          <ScoreScale score={score} />
          <AppText>
            {t(
              `assessment.meaning.${isOnHold ? 'held' : growing ? 'growing' : bandOf(score)}`,
              pet,
            )}
          </AppText>
          {asksWhy && (
            <ConditionRows
              asked={['unexplainedLoss']}
              conditions={answered}
              onChange={setAnswered}
            />
          )}
          {(score <= 3 || score >= 8) && (
            <Notice icon="vet" text={t(`assessment.seeVet.${score <= 3 ? 'under' : 'over'}`)} />
          )}
        </>
      ) : null}
      {steps && stepsDisagree(steps) && (
        <Notice
          text={t('assessment.disagree')}
          action={{ label: t('assessment.lookAgain'), onPress: () => setStep(0) }}
        />
      )}
    </Page>
  );
}
