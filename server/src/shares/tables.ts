import type { Role } from '@hayloft/contract/roles';
import type { Generated } from 'kysely';

export interface ShareTables {
  /** A share on the root of a team folder is a membership. */
  shares: {
    id: Generated<string>;
    entry_id: string;
    invitee_id: string | null;
    role: Role;
    created_at: Generated<Date>;
  };
}
