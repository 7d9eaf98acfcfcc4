import { useCallback, type ReactElement } from 'react';
import { OverlayIdContext, OverlayStoreContext } from '@/providers/contexts';
import type { OverlayStore } from '@/stores/overlayStore';
import { useRequiredContext } from './useRequiredContext';

export function useOverlayStore(): OverlayStore {
  return useRequiredContext(OverlayStoreContext, 'OverlayStoreContext');
}

/** Returns a function that shows a sheet or a dialog above all screens. */
export function useOpenOverlay(): (element: ReactElement) => void {
  return useOverlayStore().getState().openOverlay;
}

/** Returns a function that closes the enclosing sheet or dialog. */
export function useCloseOverlay(): () => void {
  const store = useOverlayStore();
  const overlayId = useRequiredContext(OverlayIdContext, 'OverlayIdContext');
  return useCallback(() => store.getState().closeOverlay(overlayId), [store, overlayId]);
}
