import type { SyncBaselineRepository } from '@/database/SyncBaselineRepository';
import type { SyncCacheRepository } from '@/database/SyncCacheRepository';
import type { StoredSyncTask } from '@/database/syncTaskRepository';
import type { PickedDirectory } from '@/platform/directories';
import { joinUri } from '@/utils/uris';
import type { SessionCore } from '../createSessionCore';
import type { DirectoryWriter } from './execution/DirectoryWriter';
import type { SlotLease } from './SlotLease';
import type { SyncTaskRegistry } from './SyncTaskRegistry';

/** What the steps of one run of one task share. */
export interface RunContext {
  session: SessionCore;
  registry: SyncTaskRegistry;
  /** The task as it was when the run started. */
  task: StoredSyncTask;
  directory: PickedDirectory;
  writer: DirectoryWriter;
  baseline: SyncBaselineRepository;
  cache: SyncCacheRepository;
  lease: SlotLease;
}

/** Returns the directory of the app in which a task's downloads are assembled and verified. */
export function getDownloadDirectory({ directories }: SessionCore, taskId: string): string {
  return joinUri(directories.cache, 'sync', taskId);
}
