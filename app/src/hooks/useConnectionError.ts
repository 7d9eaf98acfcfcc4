import { useStore } from 'zustand';
import { useSession } from './useSession';

/** Returns why the server does not answer, or null if it answers or the phone has no network. */
export function useConnectionError(): string | null {
  return useStore(useSession().connection.store, ({ networkType, errorMessage }) =>
    networkType === 'none' ? null : errorMessage,
  );
}
