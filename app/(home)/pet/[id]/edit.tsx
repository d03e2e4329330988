import { PetForm } from '@/components/petForm/PetForm';
import { withPet } from '@/components/shell/withPet';

export default withPet(PetForm, { ownerOnly: true });
