import { useEffect } from 'react';
import { useSession } from '../useSession';
import { useStableCallback } from '../useStableCallback';

/** Runs `effect` on mount, on reconnecting, and when the app returns to the foreground. */
export function useResumeEffect(effect: () => unknown): void {
  const { connection, platform } = useSession();
  const runEffect = useStableCallback(effect);

  useEffect(() => {
    runEffect();
    const subscriptions = [
      connection.onReconnect(runEffect),
      platform.lifecycle.subscribe((state) => {
        if (state === 'active') runEffect();
      }),
    ];
    return () => subscriptions.forEach((unsubscribe) => unsubscribe());
  }, [connection, platform, runEffect]);
}
