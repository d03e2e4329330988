import { PetForm } from '@/components/petForm/PetForm';
import { withPet } from '@/components/shell/withPet';

export const EditPetScreen = withPet(PetForm, { ownerOnly: true });
