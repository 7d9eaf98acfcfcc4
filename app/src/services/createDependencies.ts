import type { StoreApi } from 'zustand/vanilla';
import { JsonStorage } from '@/database/JsonStorage';
import type { Platform } from '@/platform/Platform';
import { persistStore } from '@/stores/persistence';
import { createToastStore, type ToastStore } from '@/stores/toastStore';
import { createUiStateStore, type UiState } from '@/stores/uiStateStore';
import { AuthService } from './auth/AuthService';
import { createSession } from './createSession';
import { createSessionCore } from './createSessionCore';

export interface Dependencies {
  platform: Platform;
  auth: AuthService;
  uiStateStore: StoreApi<UiState>;
  toastStore: ToastStore;
  /** Restores the persisted state and session once. After a failure, the next call tries again. */
  restoreState(): Promise<void>;
}

/** Call once per process, so that each queue has one runner. */
export function createDependencies(platform: Platform): Dependencies {
  const deviceStorage = new JsonStorage(platform.keyValueStorage, 'device');
  const uiStateStore = createUiStateStore();
  const toastStore = createToastStore();
  const auth = new AuthService(platform, deviceStorage, async (request) =>
    createSession(await createSessionCore(platform, toastStore, request)),
  );

  async function loadState(): Promise<void> {
    await persistStore(uiStateStore, deviceStorage, 'uiState');
    await auth.restoreSession();
    // Each later session follows a sign-in, whose password overrides the passcode.
    auth.store.subscribe(({ session }, previousState) => {
      if (session !== previousState.session) void session?.passcodeLock.unlockApp();
    });
  }

  let restoration: Promise<void> | null = null;
  function restoreState(): Promise<void> {
    restoration ??= loadState().catch((error: unknown) => {
      restoration = null;
      throw error;
    });
    return restoration;
  }

  return { platform, auth, uiStateStore, toastStore, restoreState };
}
