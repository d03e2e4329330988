import { useState } from 'react';
import { Paywall } from '@/components/household/Paywall';
import { PetForm } from '@/components/petForm/PetForm';
import { DeadEnd } from '@/components/shell/DeadEnd';
import { useAllowance } from '@/hooks/useAllowance';
import { useIsOwner } from '@/hooks/useClient';

export default function NewPet() {
  // As it was on opening: saving this pet may take the last place.
  const [hadRoom] = useState(useAllowance('pets').hasRoom);
  if (!useIsOwner()) return <DeadEnd why="ownerOnly" />;
  return hadRoom ? <PetForm /> : <Paywall limit="pets" />;
}
