// The route that carries each write. What its path names is left out of its body.
import type { Write } from './writes';

/** A delete has no body, and one route for a pet and another for its records. */
export type RoutedType = Exclude<Write['type'], 'remove'>;

export const WRITE_ROUTES = {
  savePet: ['POST', '/pets'],
  saveFood: ['POST', '/foods'],
  saveEntry: ['POST', '/entries'],
  importWeights: ['POST', '/pets/:petId/imports/:importId'],
  undoImport: ['POST', '/pets/:petId/imports/:importId/undo'],
  assess: ['POST', '/assessments'],
  setGoal: ['PUT', '/plans/:petId'],
  correctDrift: ['POST', '/plans/:petId/drift'],
  slowLoss: ['POST', '/plans/:petId/slow-loss'],
  setPlanStatus: ['PUT', '/plans/:petId/status'],
  setVetKcal: ['PUT', '/plans/:petId/vet-kcal'],
  setHealth: ['PUT', '/pets/:petId/health'],
  noteAppetite: ['PUT', '/pets/:petId/appetite'],
  explainLoss: ['POST', '/pets/:petId/loss-explained'],
  seeMilestones: ['POST', '/pets/:petId/milestones/seen'],
  setActivePet: ['PUT', '/household/active-pet'],
  saveProfile: ['PATCH', '/account'],
  setTimeZone: ['PATCH', '/household'],
} as const satisfies Record<RoutedType, [method: string, path: string]>;

export const fieldsInPath = (path: string) =>
  path.split('/').flatMap((part) => (part.startsWith(':') ? part.slice(1) : []));
