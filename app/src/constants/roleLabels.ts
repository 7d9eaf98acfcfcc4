import type { Role } from '@hayloft/contract/roles';

export const ROLE_LABELS: Record<Role, string> = {
  viewer: 'Viewer',
  commenter: 'Commenter',
  editor: 'Editor',
  owner: 'Owner',
};
