// The goal and the pace towards it, which the owner can move within what is safe.
import { useTranslation } from 'react-i18next';
import { isVetsFigure } from '@core/coaching/budget';
import { isBreedSize } from '@core/coaching/goal';
import { safeRates } from '@core/coaching/pace';
import type { PlanTerms } from '@core/coaching/planTerms';
import { isLargeChange } from '@core/coaching/standing';
import type { Pet } from '@core/model/pet';
import { useUnits } from '@/hooks/useClient';
import { useToday } from '@/hooks/useClock';
import type { GoalDraft } from '@/hooks/useGoalDraft';
import * as format from '@/text/format';
import { AppText } from '../ui/AppText';
import { SegmentedSwitch } from '../ui/Choices';
import { Stat } from '../ui/Figures';
import { Icon } from '../ui/Icon';
import { Panel, Row, Section } from '../ui/Layout';
import { Adapting } from './Adapting';
import { GoalSlider } from './GoalSlider';

const RATES_PCT = [0.5, 0.75, 1, 1.5, 2];

interface Props {
  pet: Pet;
  terms: PlanTerms;
  goalKg: number;
  draft: GoalDraft | null;
}

function Pace({ pet, terms, draft }: Omit<Props, 'goalKg'>) {
  const { t } = useTranslation();
  const today = useToday();
  const { direction, weeklyRatePct, goalDate } = terms;
  if ((direction !== 'lose' && direction !== 'gain') || !weeklyRatePct || !goalDate) return null;
  const { min, max } = safeRates(pet.species, direction);
  const asked = draft?.askedRatePct ?? weeklyRatePct;
  const rate = format.percent(weeklyRatePct);
  const whyMoved =
    asked > max ? t('plan.tooFast', { rate }) : asked < min && t('plan.tooSlow', { rate });
  return (
    <Section label={t('plan.pace')}>
      <Panel>
        <Row align="flex-start">
          <Stat label={t('plan.weeklyRate')} figure={rate} note={t('plan.ofBodyWeight')} />
          <Stat
            label={goalDate < today ? t('plan.pastGoalDate') : t('plan.goalDate')}
            figure={format.dayAndMonth(goalDate)}
            note={format.year(goalDate)}
          />
        </Row>
        {draft && (
          <SegmentedSwitch
            label={t('plan.weeklyRate')}
            options={RATES_PCT}
            labelOf={format.percent}
            value={weeklyRatePct}
            onChange={(ratePct) => draft.change({ ratePct })}
          />
        )}
        {whyMoved ? (
          <AppText kind="proseStrong" role="alert">
            {whyMoved}
          </AppText>
        ) : null}
        <AppText kind="caption">{t('plan.rateMeaning')}</AppText>
      </Panel>
      {!isVetsFigure(terms) && <Adapting pet={pet} />}
    </Section>
  );
}

export function GoalPanel({ pet, terms, goalKg, draft }: Props) {
  const { t } = useTranslation();
  const units = useUnits();
  return (
    <>
      <Section label={t(`plan.direction.${terms.direction}`)}>
        <Panel>
          <Row gap="lg">
            {terms.direction !== 'maintain' && (
              <>
                <Stat label={t('plan.from')} figure={format.weight(terms.startWeightKg, units)} />
                <Icon name="to" tone="inkQuiet" />
              </>
            )}
            <Stat label={t('plan.goal')} figure={format.roughWeight(goalKg, units)} />
          </Row>
          {draft && <GoalSlider goalKg={goalKg} draft={draft} />}
          {draft && (
            <AppText kind="caption">
              {t('plan.goalLimits', {
                range: format.weightRange(draft.limitsKg, units),
                kcal: format.kcal(terms.dailyKcal),
              })}
            </AppText>
          )}
          {draft?.terms && isLargeChange(terms) && (
            <AppText kind="proseStrong">{t('plan.largeChange')}</AppText>
          )}
          {draft && !isBreedSize(draft.scored) && (
            <AppText kind="caption">{t('plan.ownSize', pet)}</AppText>
          )}
        </Panel>
      </Section>
      <Pace pet={pet} terms={terms} draft={draft} />
    </>
  );
}
