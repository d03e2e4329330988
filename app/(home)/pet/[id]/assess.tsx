import { weightToScore } from '@core/weights/checks';
import { BodyCheck } from '@/components/assessment/BodyCheck';
import { WeighFirst } from '@/components/assessment/WeighFirst';
import { ProGate } from '@/components/pro/ProGate';
import { withPet } from '@/components/shell/withPet';
import { useNow } from '@/hooks/useClock';

export default withPet(
  function Assess({ file: { pet, weights } }) {
    return (
      <ProGate perk="assessments">
        {weightToScore(weights, useNow()) ? <BodyCheck pet={pet} /> : <WeighFirst pet={pet} />}
      </ProGate>
    );
  },
  { ownerOnly: true },
);
