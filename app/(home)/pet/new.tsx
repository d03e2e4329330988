import { laterScreen } from '@/later/laterScreen';

export default laterScreen((parts) => parts.NewPetScreen);
