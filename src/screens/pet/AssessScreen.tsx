import { weightToScore } from '@core/weights/checks';
import { BodyCheck } from '@/components/assessment/BodyCheck';
import { WeighFirst } from '@/components/assessment/WeighFirst';
import { ProGate } from '@/components/pro/ProGate';
import { DeadEnd } from '@/components/shell/DeadEnd';
import { withPet } from '@/components/shell/withPet';
import { useNow } from '@/hooks/useClock';

export const AssessScreen = withPet(
  function Assess({ file }) {
    const { pet, weights } = file;
    const isWeighed = weightToScore(weights, useNow());
    if (pet.conditions.includes('pregnant')) return <DeadEnd why="pregnant" />;
    return (
      <ProGate perk="assessments">
        {isWeighed ? <BodyCheck file={file} /> : <WeighFirst pet={pet} />}
      </ProGate>
    );
  },
  { ownerOnly: true },
);
