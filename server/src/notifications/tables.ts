import type { Notification } from '@hayloft/contract/notifications';
import type { Role } from '@hayloft/contract/roles';
import type { Generated } from 'kysely';

export interface NotificationTables {
  notifications: {
    id: Generated<string>;
    sequence: Generated<number>;
    type: Notification['type'];
    recipient_id: string;
    actor_id: string;
    entry_id: string;
    /** A copy, so that a recipient who has lost access does not see later renames. */
    file_name: string;
    role: Role | null;
    comment_id: string | null;
    is_read: Generated<boolean>;
    created_at: Generated<Date>;
  };
  push_subscriptions: {
    session_id: string;
    push_token: string;
    /** When `push_token` was first registered. The device catches up on nothing older. */
    created_at: Generated<Date>;
  };
}
