import { useCallback, useSyncExternalStore } from 'react';
import { useShallow } from 'zustand/react/shallow';
import type { OfflineIndex } from '@/services/offline/OfflineIndex';
import { useSession } from '../useSession';

/** Returns `selectValue(offlineIndex)`, and re-renders when it differs by a shallow comparison. */
export function useOfflineIndex<Value>(selectValue: (offlineIndex: OfflineIndex) => Value): Value {
  const { offlineIndex } = useSession();
  const selectStableValue = useShallow(selectValue);
  const subscribe = useCallback(
    (listener: () => void) => offlineIndex.changes.subscribe(listener),
    [offlineIndex],
  );
  return useSyncExternalStore(subscribe, () => selectStableValue(offlineIndex));
}
