import type { Transaction } from '../database/connection';
import { recordRecentChanges } from '../recent/treeChanges';
import { enqueuePreviewJobs } from '../previews/treeChanges';
import { enqueueTextExtraction } from '../fullText/treeChanges';
import { publishTreeChange } from '../events/treeChanges';
import type { EntryRow } from './tables';
import { updateTreeVersions } from './treeRepository';

export interface TreeChange {
  type: 'created' | 'content_replaced' | 'renamed' | 'moved' | 'trashed' | 'restored';
  userId: string;
  /** The changed rows, as they are after the write. */
  entries: EntryRow[];
  /** For a move, the folders that the entries left. */
  previousParentIds?: string[];
}

/** Every write to the entry tree ends with this call, inside its transaction. */
export async function recordTreeChange(
  transaction: Transaction,
  change: TreeChange,
): Promise<void> {
  const parentIds = change.entries.flatMap((entry) => entry.parent_id ?? []);
  const folderIds = [...new Set([...parentIds, ...(change.previousParentIds ?? [])])];
  await updateTreeVersions(transaction, folderIds);
  await recordRecentChanges(transaction, change);
  await enqueuePreviewJobs(transaction, change);
  await enqueueTextExtraction(transaction, change);
  await publishTreeChange(transaction, change);
}
