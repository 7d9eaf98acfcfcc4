import type { FileEntry } from '@hayloft/contract/entries';
import type { OfflineCopy } from '@/services/offline/OfflineIndex';
import { useIsOnline } from '../useIsOnline';
import { useOfflineIndex } from './useOfflineIndex';

/** Returns the copy of `entry` on this phone. A copy of another revision counts only while offline. */
export function useOfflineCopy(entry: Pick<FileEntry, 'id' | 'revision'>): OfflineCopy | null {
  const copy = useOfflineIndex((offlineIndex) => offlineIndex.getCopy(entry.id));
  const isOnline = useIsOnline();
  return copy?.revision === entry.revision || !isOnline ? copy : null;
}
