import { useCallback, useSyncExternalStore } from 'react';
import type { CancelTimer } from '@/platform/clock';
import { useDependencies } from '../useDependencies';

const TICK_INTERVAL_MS = 1000;

/** Counts down the seconds until `deadlineMs`, and stops at 1. Returns 0 without a deadline. */
export function useRemainingSeconds(deadlineMs: number | null): number {
  const { clock } = useDependencies().platform;

  const subscribe = useCallback(
    (notifyChange: () => void) => {
      let cancelTimer: CancelTimer | undefined;
      function handleTick(): void {
        notifyChange();
        cancelTimer = clock.startTimer(TICK_INTERVAL_MS, handleTick);
      }
      if (deadlineMs !== null) handleTick();
      return () => cancelTimer?.();
    },
    [clock, deadlineMs],
  );

  return useSyncExternalStore(subscribe, () =>
    deadlineMs === null ? 0 : Math.max(1, Math.ceil((deadlineMs - clock.getTime()) / 1000)),
  );
}
