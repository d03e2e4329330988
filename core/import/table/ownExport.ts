// A file that Tuckwell wrote is known by its headings, whatever its pets and people are called.
import type { Role } from './columns';

const ROLES: [RegExp, Role][] = [
  [/^pet$/i, 'name'],
  [/^date$/i, 'date'],
  [/^time$/i, 'time'],
  [/^utc offset$/i, 'offset'],
  [/^weight \((kg|lb)\)$/i, 'weight'],
  [/^note$/i, 'note'],
];

export const isOwnExport = (headings: string[]) =>
  ROLES.every(([ours]) => headings.some((heading) => ours.test(heading)));

export const ownRoleOf = (heading: string) =>
  ROLES.find(([ours]) => ours.test(heading))?.[1] ?? 'text';
