import type { Generated } from 'kysely';

export interface AuthTables {
  server_identity: { id: string };
  users: {
    id: string;
    username: string;
    display_name: string;
    password_hash: string;
    root_folder_id: string;
    disabled_at: Date | null;
    created_at: Generated<Date>;
  };
  sessions: {
    id: Generated<string>;
    user_id: string;
    token_hash: string;
    device_name: string;
    status: Generated<'active' | 'ended' | 'removed'>;
    created_at: Generated<Date>;
    last_used_at: Generated<Date>;
  };
}
