import { LogWeightButton } from '@/components/chart/LogWeightButton';
import { ManagePetRows, PetRows } from '@/components/pets/PetRows';
import { WeightSummary } from '@/components/pets/WeightSummary';
import { NextStep } from '@/components/plan/NextStep';
import { Page } from '@/components/shell/Page';
import { withPet } from '@/components/shell/withPet';
import { useIsOwner } from '@/hooks/useClient';
import { links } from '@/links';

export default withPet(function PetDetail({ file }) {
  const { pet } = file;
  return (
    <Page
      title={pet.name}
      back={links.pets}
      footer={!pet.archived && <LogWeightButton petId={pet.id} />}
    >
      <WeightSummary file={file}>
        <NextStep file={file} />
      </WeightSummary>
      <PetRows file={file} />
      {useIsOwner() && <ManagePetRows file={file} />}
    </Page>
  );
});
