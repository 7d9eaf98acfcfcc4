import { NavigationContext } from '@react-navigation/native';
import { useContext, useEffect } from 'react';
import { useSession } from './useSession';

/** Calls `revalidate`, which is memoized, on mount, focus, reconnection and opening the app. */
export function useRevalidation(revalidate: () => unknown): void {
  const { connection, platform } = useSession();
  // Undefined in a sheet.
  const navigation = useContext(NavigationContext);

  useEffect(() => {
    revalidate();
    return navigation?.addListener('focus', () => revalidate());
  }, [revalidate, navigation]);
  useEffect(() => connection.onReconnect(() => revalidate()), [revalidate, connection]);
  useEffect(
    () => platform.lifecycle.subscribe((state) => state === 'active' && revalidate()),
    [revalidate, platform],
  );
}
