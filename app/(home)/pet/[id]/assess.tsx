import { useState } from 'react';
import { weightToScore } from '@core/weights/checks';
import { BodyCheck } from '@/components/assessment/BodyCheck';
import { WeighFirst } from '@/components/assessment/WeighFirst';
import { Paywall } from '@/components/household/Paywall';
import { withPet } from '@/components/shell/withPet';
import { useAllowance } from '@/hooks/useAllowance';
import { useNow } from '@/hooks/useClock';

export default withPet(
  function Assess({ file }) {
    const now = useNow();
    // As it was on opening: saving this score may use the last one.
    const [hadRoom] = useState(useAllowance('assessments').hasRoom);
    if (!hadRoom) return <Paywall limit="assessments" />;
    return weightToScore(file.weights, now) ? (
      <BodyCheck pet={file.pet} />
    ) : (
      <WeighFirst pet={file.pet} />
    );
  },
  { ownerOnly: true },
);
