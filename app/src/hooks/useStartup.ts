import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useCallback, useEffect, useState } from 'react';
import { FONT_ASSETS } from '@/constants/themes';
import { logError } from '@/utils/errors';
import { useDependencies } from './useDependencies';

type StartupStatus = 'loading' | 'ready' | 'failed';

/** Loads the fonts and the persisted state behind the splash screen. */
export function useStartup(): { status: StartupStatus; retryStartup(): void } {
  const { restoreState } = useDependencies();
  const [areFontsLoaded, fontError] = useFonts({ ...FONT_ASSETS, ...Ionicons.font });
  const [restoreStatus, setRestoreStatus] = useState<StartupStatus>('loading');
  const status = areFontsLoaded || fontError ? restoreStatus : 'loading';

  const runStartup = useCallback(() => {
    restoreState().then(
      () => setRestoreStatus('ready'),
      (error: unknown) => {
        logError(error);
        setRestoreStatus('failed');
      },
    );
  }, [restoreState]);

  useEffect(runStartup, [runStartup]);
  useEffect(() => {
    if (status !== 'loading') hideSplashScreen();
  }, [status]);

  return { status, retryStartup: runStartup };
}
