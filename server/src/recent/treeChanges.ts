import type { Activity } from '@hayloft/contract/recent';
import type { Transaction } from '../database/connection';
import type { TreeChange } from '../entries/changes';
import { saveActivity } from './repository';

const ACTIVITIES: Partial<Record<TreeChange['type'], Activity['activity']>> = {
  created: 'uploaded',
  content_replaced: 'changed',
  renamed: 'changed',
};

export async function recordRecentChanges(
  transaction: Transaction,
  { type, userId, entries }: TreeChange,
): Promise<void> {
  const activity = ACTIVITIES[type];
  if (!activity) return;
  const time = new Date();
  const files = entries.filter((entry) => !entry.is_folder).map(({ id }) => ({ id, time }));
  await saveActivity(transaction, userId, activity, files);
}
