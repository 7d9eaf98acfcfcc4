import { useCallback, useEffect } from 'react';
import { useOpenNotification } from '@/hooks/notifications/useOpenNotification';
import { useOverlayStore } from '@/hooks/useOverlays';
import { useRevalidation } from '@/hooks/useRevalidation';
import { useSession } from '@/hooks/useSession';
import { useStableCallback } from '@/hooks/useStableCallback';

/**
 * Registers for system notifications, and opens the file of a tapped one. A tap waits until this
 * component is mounted, so it survives a cold start and the passcode lock.
 */
export function NotificationTapHandler(): null {
  const { platform, pushRegistration } = useSession();
  const overlayStore = useOverlayStore();
  const openNotification = useStableCallback(useOpenNotification());
  useRevalidation(useCallback(() => pushRegistration.updateRegistration(), [pushRegistration]));

  useEffect(() => {
    function handleTap(): void {
      const target = platform.systemNotifications.takeTap();
      if (!target) return;
      overlayStore.setState({ overlays: [] });
      void openNotification(target);
    }
    handleTap();
    return platform.systemNotifications.onTap(handleTap);
  }, [platform, overlayStore, openNotification]);

  return null;
}
