// A goal and rate that the owner is trying out, and the plan that they would give.
import { useState } from 'react';
import { isOnHold } from '@core/coaching/course';
import { goalLimitsKg } from '@core/coaching/goal';
import { keepingVetsFigure } from '@core/coaching/planHistory';
import { goalTerms } from '@core/coaching/planTerms';
import type { PetFile } from '@core/model/ledger';
import type { Plan } from '@core/model/plan';
import { goalBasis } from '@core/rules/plans';
import { useSubmit } from './useSubmit';
import { useTimeZone } from './useClient';
import { useNow } from './useClock';
import { useMayManage } from './useTier';

interface Wish {
  goalKg?: number;
  ratePct?: number;
}

export type GoalDraft = NonNullable<ReturnType<typeof useGoalDraft>>;

/** Null for a plan whose goal this person cannot move. */
export function useGoalDraft(file: PetFile, plan: Plan) {
  const submit = useSubmit();
  const basis = goalBasis(file, useNow(), useTimeZone());
  const [wish, setWish] = useState<Wish | null>(null);
  if (!useMayManage(file.pet.id) || !basis || isOnHold(plan)) return null;

  const terms =
    wish &&
    keepingVetsFigure(
      goalTerms({ ...basis, goalKg: plan.goalWeightKg, ratePct: plan.weeklyRatePct, ...wish }),
      plan,
    );

  async function save() {
    if (!terms?.goalWeightKg) return false;
    const goal = {
      goalWeightKg: terms.goalWeightKg,
      weeklyRatePct: terms.weeklyRatePct ?? undefined,
    };
    const isSaved = await submit({ type: 'setGoal', petId: file.pet.id, ...goal });
    if (isSaved) setWish(null);
    return isSaved;
  }

  return {
    /** Null until something is changed. */
    terms,
    askedRatePct: wish?.ratePct,
    scored: basis.scored,
    limitsKg: goalLimitsKg(basis.scored, basis.weight.kg),
    change: (changes: Wish) => setWish((before) => ({ ...before, ...changes })),
    drop: () => setWish(null),
    save,
  };
}
