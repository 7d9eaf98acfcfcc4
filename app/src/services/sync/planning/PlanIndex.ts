import type { SyncDirection } from '@/database/syncTaskRepository';
import type { BaselineEntry, LocalEntry, RemoteEntry } from '../syncEntries';

/** The three trees by path key, which ignores case and Unicode normalization as the server does. */
export interface PlanIndex {
  direction: SyncDirection;
  localByKey: Map<string, LocalEntry>;
  remoteByKey: Map<string, RemoteEntry>;
  remoteById: Map<string, RemoteEntry>;
  baselineByKey: Map<string, BaselineEntry>;
  /** The roots of the subtrees for which nothing more may be planned. */
  lockedKeys: Set<string>;
}
