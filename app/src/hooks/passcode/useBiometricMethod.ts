import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import type { IconName } from '@/constants/icons';
import { logError } from '@/utils/errors';
import { useSession } from '../useSession';

/** Returns the enrolled method, which the user can change while the app is in the background. */
export function useBiometricMethod(): { label: string; icon: IconName } | null {
  const { platform, passcodeLock } = useSession();
  const isAppActive = useStore(passcodeLock.store, (state) => state.isAppActive);
  const [methodName, setMethodName] = useState<string | null>(null);

  useEffect(() => {
    if (isAppActive) platform.biometrics.getMethodName().then(setMethodName, logError);
  }, [platform, isAppActive]);

  if (methodName === null) return null;
  return {
    label: `Unlock with ${methodName}`,
    icon: methodName === 'Face ID' ? 'scan-outline' : 'finger-print',
  };
}
