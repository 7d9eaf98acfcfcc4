import type { SessionCore } from './createSessionCore';

export type TriggerSources = Pick<SessionCore, 'platform' | 'connection' | 'lifetime'>;

/**
 * Calls `listener` when the app returns from the background, on `connection.onReconnect`
 * and when the phone joins Wi-Fi, until the session ends.
 */
export function subscribeToRunTriggers(
  { platform, connection, lifetime }: TriggerSources,
  listener: () => void,
): void {
  // iOS also passes through `inactive` for each system dialog, which is not an opening.
  let hasBeenInBackground = platform.lifecycle.getState() === 'background';
  lifetime.addCleanup(
    platform.lifecycle.subscribe((state) => {
      if (state === 'background') hasBeenInBackground = true;
      if (state !== 'active' || !hasBeenInBackground) return;
      hasBeenInBackground = false;
      listener();
    }),
  );

  lifetime.addCleanup(connection.onReconnect(listener));
  lifetime.addCleanup(
    connection.store.subscribe((state, previousState) => {
      const hasJoinedWifi = state.networkType === 'wifi' && previousState.networkType !== 'wifi';
      if (state.isOnline && hasJoinedWifi) listener();
    }),
  );
}
