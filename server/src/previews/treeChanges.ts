import type { Transaction } from '../database/connection';
import type { TreeChange } from '../entries/changes';

export async function enqueuePreviewJobs(
  _transaction: Transaction,
  _change: TreeChange,
): Promise<void> {}
