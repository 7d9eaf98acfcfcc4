import type { Label } from '@hayloft/contract/labels';
import { useCallback, useMemo } from 'react';
import { useStore } from 'zustand';
import { getVisibleLabels } from '@/services/labels/visibleLabels';
import { usePendingOperations } from '../entries/usePendingOperations';
import { useRevalidation } from '../useRevalidation';
import { useSession } from '../useSession';

/** Returns the known labels by name, with pending writes applied. */
export function useLabels(): Label[] {
  const labels = useStore(useSession().labelCatalog.store, (state) => state.labels);
  const operations = usePendingOperations();
  return useMemo(() => getVisibleLabels(labels, operations), [labels, operations]);
}

/** Keeps the labels current while the calling component is mounted. */
export function useLabelRevalidation(): void {
  const { labelCatalog } = useSession();
  useRevalidation(useCallback(() => labelCatalog.refreshLabels(), [labelCatalog]));
}
