import { useStore } from 'zustand';
import { useSession } from './useSession';

export function useIsOnline(): boolean {
  return useStore(useSession().connection.store, (state) => state.isOnline);
}
