import type { Role } from '@hayloft/contract/roles';
import type { Generated, Selectable } from 'kysely';

export interface ShareTables {
  /**
   * A row has either an invitee or a link token. A share on the root of a team folder is a
   * membership.
   */
  shares: {
    id: Generated<string>;
    entry_id: string;
    invitee_id: string | null;
    role: Role;
    created_at: Generated<Date>;
    /** Null for a membership. */
    created_by: string | null;
    link_token: string | null;
    /** RFC 3339 text, because `timestamptz` would drop the UTC offset. */
    link_expires_at: string | null;
    link_password_hash: string | null;
  };
  recent_invitees: {
    user_id: string;
    invitee_id: string;
    last_shared_at: Generated<Date>;
  };
}

export type ShareRow = Selectable<ShareTables['shares']> & { invitee_id: string };
export type LinkRow = Selectable<ShareTables['shares']> & {
  link_token: string;
  created_by: string;
};
