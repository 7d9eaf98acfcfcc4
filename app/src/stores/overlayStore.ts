import type { ReactElement } from 'react';
import { createStore, type StoreApi } from 'zustand/vanilla';

interface OverlayState {
  /** The open sheets and dialogs, topmost last. */
  overlays: { id: number; element: ReactElement }[];
  openOverlay(element: ReactElement): void;
  closeOverlay(overlayId: number): void;
}

export type OverlayStore = StoreApi<OverlayState>;

export function createOverlayStore(): OverlayStore {
  let nextId = 0;
  return createStore<OverlayState>((setState) => ({
    overlays: [],
    openOverlay: (element) =>
      setState(({ overlays }) => ({ overlays: [...overlays, { id: nextId++, element }] })),
    closeOverlay: (overlayId) =>
      setState(({ overlays }) => ({ overlays: overlays.filter(({ id }) => id !== overlayId) })),
  }));
}
