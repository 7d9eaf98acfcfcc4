import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { clearCache, getCacheBytes } from '@/services/settings/cacheStorage';
import { logError } from '@/utils/errors';
import { useAsyncAction, type AsyncAction } from '../useAsyncAction';
import { useSession } from '../useSession';
import { useToast } from '../useToast';

interface PhoneUsage {
  cacheBytes: number;
  freeBytes: number;
}

/** Measures the cache each time the screen gets the focus. `usage` is null until the first result. */
export function usePhoneStorage(): { usage: PhoneUsage | null; clearing: AsyncAction<[]> } {
  const session = useSession();
  const { showToast } = useToast();
  const [usage, setUsage] = useState<PhoneUsage | null>(null);

  const measureUsage = useCallback(async () => {
    setUsage({
      cacheBytes: await getCacheBytes(session),
      freeBytes: await session.platform.fileSystem.getFreeBytes(),
    });
  }, [session]);
  useFocusEffect(useCallback(() => void measureUsage().catch(logError), [measureUsage]));

  const clearing = useAsyncAction(async () => {
    await clearCache(session);
    await measureUsage();
    showToast('Cache cleared');
  });
  return { usage, clearing };
}
