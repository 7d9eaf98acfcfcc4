import type { Activity } from '@hayloft/contract/recent';

export interface RecentTables {
  /** The latest activity of a user on a file. */
  recent_files: {
    user_id: string;
    entry_id: string;
    activity: Activity['activity'];
    occurred_at: Date;
  };
}
