import { useMemo } from 'react';
import { useStore } from 'zustand';
import type { WriteOperation } from '@/services/writes/operations';
import { selectOperations } from '@/services/writes/WriteQueue';
import { useSession } from '../useSession';

export function usePendingOperations(): WriteOperation[] {
  const writes = useStore(useSession().writeQueue.store, (state) => state.writes);
  return useMemo(() => selectOperations(writes), [writes]);
}
