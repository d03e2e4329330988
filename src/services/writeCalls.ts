// Lays a write out as the call that carries it.
import { fieldsInPath, WRITE_ROUTES } from '@core/api/writeRoutes';
import type { Write } from '@core/api/writes';
import type { Call } from './httpBackend';

export function callFor(write: Write): Call {
  if (write.type === 'remove') {
    const { ref } = write;
    const withinPet = ref.collection === 'pets' ? '' : `/${ref.collection}/${ref.id}`;
    return { method: 'DELETE', path: `/pets/${ref.petId}${withinPet}` };
  }
  const [method, pattern] = WRITE_ROUTES[write.type];
  const fields: Record<string, unknown> = write;
  const leftOut = ['type', ...fieldsInPath(pattern)];
  return {
    method,
    path: pattern.replace(/:(\w+)/g, (_, name: string) => String(fields[name])),
    body: Object.fromEntries(Object.entries(fields).filter(([name]) => !leftOut.includes(name))),
  };
}
