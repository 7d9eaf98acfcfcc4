import { z } from 'zod';

/** In ascending order of privilege. */
const ROLES = ['viewer', 'commenter', 'editor', 'owner'] as const;

export const roleSchema = z.enum(ROLES);
export type Role = z.infer<typeof roleSchema>;

export function hasRole(actualRole: Role, requiredRole: Role): boolean {
  return ROLES.indexOf(actualRole) >= ROLES.indexOf(requiredRole);
}
