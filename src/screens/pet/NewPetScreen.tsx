import { PetForm } from '@/components/petForm/PetForm';
import { ProGate } from '@/components/pro/ProGate';
import { DeadEnd } from '@/components/shell/DeadEnd';
import { useIsOwner } from '@/hooks/useClient';

export function NewPetScreen() {
  if (!useIsOwner()) return <DeadEnd why="ownerOnly" />;
  return (
    <ProGate perk="pets">
      <PetForm />
    </ProGate>
  );
}
