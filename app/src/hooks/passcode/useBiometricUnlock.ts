import { useCallback, useEffect, useRef } from 'react';
import { useStore } from 'zustand';
import type { PasscodePadProps } from '@/components/PasscodePad';
import { logError } from '@/utils/errors';
import { useSession } from '../useSession';
import { useBiometricMethod } from './useBiometricMethod';

/** Shows the biometric prompt once, and returns the key that shows it again. */
export function useBiometricUnlock(): PasscodePadProps['keypadAction'] {
  const { passcodeLock } = useSession();
  const { prefs, isAppActive } = useStore(passcodeLock.store);
  const method = useBiometricMethod();
  const hasPromptedRef = useRef(false);
  const showPrompt = useCallback(
    () => void passcodeLock.unlockWithBiometrics().catch(logError),
    [passcodeLock],
  );

  // The prompt itself deactivates the app, so prompting on every activation would never end.
  useEffect(() => {
    if (!isAppActive || hasPromptedRef.current) return;
    hasPromptedRef.current = true;
    showPrompt();
  }, [isAppActive, showPrompt]);

  return method && prefs?.usesBiometrics ? { ...method, onPress: showPrompt } : undefined;
}
