import { useEffect } from 'react';
import { useRefocusListener } from './useRefocusListener';
import { useSession } from './useSession';

/** Calls `revalidate`, which is memoized, on mount, focus, reconnection and opening the app. */
export function useRevalidation(revalidate: () => unknown): void {
  const { connection, platform } = useSession();

  useEffect(() => void revalidate(), [revalidate]);
  useRefocusListener(revalidate);
  useEffect(() => connection.onReconnect(() => revalidate()), [revalidate, connection]);
  useEffect(
    () => platform.lifecycle.subscribe((state) => state === 'active' && revalidate()),
    [revalidate, platform],
  );
}
