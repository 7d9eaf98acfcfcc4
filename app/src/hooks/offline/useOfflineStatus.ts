import { useCallback, useSyncExternalStore } from 'react';
import { useShallow } from 'zustand/react/shallow';
import type { Session } from '@/services/createSession';
import {
  getEntryStatus,
  getOverallStatus,
  type OfflineStatus,
} from '@/services/offline/offlineStatus';
import { useSession } from '../useSession';

/** Returns null for an entry that is not offline. */
export function useEntryOfflineStatus(entryId: string): OfflineStatus | null {
  return useOfflineStatus((session) => getEntryStatus(session, entryId));
}

export function useOverallOfflineStatus(): OfflineStatus {
  return useOfflineStatus(getOverallStatus);
}

function useOfflineStatus<Status>(getStatus: (session: Session) => Status): Status {
  const session = useSession();
  const getStableStatus = useShallow(getStatus);
  const subscribe = useCallback(
    (listener: () => void) => {
      const { connection, offlineFiles, offlineIndex, transferQueue } = session;
      const subscriptions = [
        offlineIndex.changes.subscribe(listener),
        transferQueue.progressStore.subscribe(listener),
        connection.store.subscribe(listener),
        offlineFiles.prefsStore.subscribe(listener),
        offlineFiles.downloader.store.subscribe(listener),
      ];
      return () => subscriptions.forEach((unsubscribe) => unsubscribe());
    },
    [session],
  );
  return useSyncExternalStore(subscribe, () => getStableStatus(session));
}
