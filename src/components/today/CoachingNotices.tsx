// What else today holds for a pet, under its card.
import { NEWS_DAYS } from '@core/coaching/planHistory';
import { daysBetween } from '@core/days';
import { useNow } from '@/hooks/useClock';
import { AppetiteAlert } from '../alerts/AppetiteAlert';
import { DriftNotice } from '../alerts/DriftNotice';
import { NotGrowing } from '../alerts/NotGrowing';
import { WeighInDue } from '../alerts/WeighInDue';
import { PlanNews } from '../plan/PlanNews';
import { ReviewAdvice } from '../plan/ReviewAdvice';
import type { PetProps } from '../shell/withPet';

export function CoachingNotices({ file }: PetProps) {
  const now = useNow();
  const wasJustWeighed = daysBetween(file.weights.at(-1)?.at ?? now, now) < NEWS_DAYS;
  return (
    <>
      <AppetiteAlert file={file} only="watch" />
      {file.plans.at(-1)?.direction === 'grow' && <NotGrowing file={file} />}
      <PlanNews file={file} />
      {wasJustWeighed && <ReviewAdvice file={file} vetOnly />}
      <DriftNotice file={file} />
      <WeighInDue file={file} />
    </>
  );
}
