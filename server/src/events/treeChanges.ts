import type { Transaction } from '../database/connection';
import type { TreeChange } from '../entries/changes';
import { publishEvent } from './publish';

export async function publishTreeChange(
  transaction: Transaction,
  { type, entries, previousParentIds = [] }: TreeChange,
): Promise<void> {
  const folderIds = new Set(previousParentIds);
  for (const entry of entries) {
    if (entry.parent_id) folderIds.add(entry.parent_id);
    // A folder's listing includes its own name and path.
    if (entry.is_folder && type !== 'created') folderIds.add(entry.id);
  }
  await publishEvent(transaction, { type: 'folders_changed', ids: [...folderIds] });
}
