// The route that carries each write.
import type { Write } from '@core/api/writes';
import type { Call } from './httpBackend';

export function callFor(write: Write): Call {
  const { type, petId, importId, ...body } = { petId: '', importId: '', ...write };
  switch (write.type) {
    case 'savePet':
      return { method: 'POST', path: '/pets', body };
    case 'saveFood':
      return { method: 'POST', path: '/foods', body };
    case 'saveEntry':
      return { method: 'POST', path: '/entries', body };
    case 'importWeights':
      return { method: 'POST', path: `/pets/${petId}/imports/${importId}`, body };
    case 'undoImport':
      return { method: 'POST', path: `/pets/${petId}/imports/${importId}/undo`, body };
    case 'assess':
      return { method: 'POST', path: '/assessments', body: { ...body, petId } };
    case 'setGoal':
      return { method: 'PUT', path: `/plans/${petId}`, body };
    case 'correctDrift':
      return { method: 'POST', path: `/plans/${petId}/drift`, body };
    case 'slowLoss':
      return { method: 'POST', path: `/plans/${petId}/slow-loss`, body };
    case 'setPlanStatus':
      return { method: 'PUT', path: `/plans/${petId}/status`, body };
    case 'setVetKcal':
      return { method: 'PUT', path: `/plans/${petId}/vet-kcal`, body };
    case 'setHealth':
      return { method: 'PUT', path: `/pets/${petId}/health`, body };
    case 'noteAppetite':
      return { method: 'PUT', path: `/pets/${petId}/appetite`, body };
    case 'explainLoss':
      return { method: 'POST', path: `/pets/${petId}/loss-explained`, body };
    case 'seeMilestones':
      return { method: 'POST', path: `/pets/${petId}/milestones/seen`, body };
    case 'setActivePet':
      return { method: 'PUT', path: '/household/active-pet', body: { ...body, petId } };
    case 'saveProfile':
      return { method: 'PATCH', path: '/account', body };
    case 'setTimeZone':
      return { method: 'PATCH', path: '/household', body };
    case 'remove': {
      const { ref } = write;
      const withinPet = ref.collection === 'pets' ? '' : `/${ref.collection}/${ref.id}`;
      return { method: 'DELETE', path: `/pets/${ref.petId}${withinPet}` };
    }
  }
}
