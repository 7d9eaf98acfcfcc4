import { useStore } from 'zustand';
import type { SecurityPrefs } from '@/services/passcode/passcodeStorage';
import { useSession } from '../useSession';

/** Returns null while the passcode is off. */
export function useSecurityPrefs(): SecurityPrefs | null {
  return useStore(useSession().passcodeLock.store, (state) => state.prefs);
}
