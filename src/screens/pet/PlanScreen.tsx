import { isPaused, planOn } from '@core/coaching/planHistory';
import { WeighFirst } from '@/components/assessment/WeighFirst';
import { PausedPlan } from '@/components/plan/PausedPlan';
import { PlanView } from '@/components/plan/PlanView';
import { withPet } from '@/components/shell/withPet';
import { useTimeZone } from '@/hooks/useClient';
import { useToday } from '@/hooks/useClock';

export const PlanScreen = withPet(function Plan({ file }) {
  const plan = planOn(file, useToday(), useTimeZone());
  if (isPaused(file)) return <PausedPlan file={file} />;
  return plan ? <PlanView file={file} plan={plan} /> : <WeighFirst pet={file.pet} />;
});
