import type { Transaction } from '../database/connection';
import type { TreeChange } from '../entries/changes';

export async function enqueueTextExtraction(
  _transaction: Transaction,
  _change: TreeChange,
): Promise<void> {}
