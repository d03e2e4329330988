import { DriftNotice } from '@/components/alerts/DriftNotice';
import { WeighInDue } from '@/components/alerts/WeighInDue';
import { LogWeightButton } from '@/components/chart/LogWeightButton';
import { HoldNotice } from '@/components/health/HoldNotice';
import { MilestoneList } from '@/components/milestones/MilestoneList';
import { HealthRows, ManagePetRows, PetRows, SharingRows } from '@/components/pets/PetRows';
import { WeightSummary } from '@/components/pets/WeightSummary';
import { NextStep } from '@/components/plan/NextStep';
import { PlanNews } from '@/components/plan/PlanNews';
import { ReviewAdvice } from '@/components/plan/ReviewAdvice';
import { Page } from '@/components/shell/Page';
import { withPet } from '@/components/shell/withPet';
import { useIsOwner } from '@/hooks/useClient';
import { useMayLog } from '@/hooks/useTier';
import { links } from '@/links';

export const PetScreen = withPet(function PetDetail({ file }) {
  const { pet } = file;
  return (
    <Page
      title={pet.name}
      back={links.pets}
      footer={useMayLog(pet) && <LogWeightButton petId={pet.id} />}
    >
      <WeightSummary file={file}>
        <HoldNotice file={file} />
        <PlanNews file={file} />
        <ReviewAdvice file={file} />
        <DriftNotice file={file} />
        <NextStep file={file} />
        <WeighInDue file={file} />
      </WeightSummary>
      <PetRows file={file} />
      <HealthRows file={file} />
      <MilestoneList file={file} />
      <SharingRows file={file} />
      {useIsOwner() && <ManagePetRows file={file} />}
    </Page>
  );
});
