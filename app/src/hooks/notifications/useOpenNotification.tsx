import { fetchEntry } from '@/api/entries';
import { AppText } from '@/components/AppText';
import { Dialog } from '@/components/Dialog';
import type { NotificationTarget } from '@/platform/push';
import { hasErrorCode, logError } from '@/utils/errors';
import { useAppNavigation } from '../useAppNavigation';
import { useOpenOverlay } from '../useOverlays';
import { useSession } from '../useSession';

/** Returns a function that marks a notification as read and opens its file. */
export function useOpenNotification(): (target: NotificationTarget) => Promise<void> {
  const { api, catalog, connection, notificationInbox } = useSession();
  const { pushScreen } = useAppNavigation();
  const openOverlay = useOpenOverlay();

  /** Refreshes the file's role too. Every failure but `not_found` is left to the viewer. */
  async function checkAccess(fileId: string): Promise<boolean> {
    if (!connection.isOnline) return true;
    try {
      await catalog.applyChange({ updatedEntries: [await fetchEntry(api, fileId)] });
      return true;
    } catch (error) {
      return !hasErrorCode(error, 'not_found');
    }
  }

  return async ({ id, type, fileId }) => {
    await notificationInbox.markRead([id]).catch(logError);
    if (await checkAccess(fileId)) {
      pushScreen('Viewer', {
        fileId,
        commentNotificationId: type === 'comment_added' ? id : undefined,
      });
      return;
    }
    openOverlay(
      <Dialog title="Access removed" dismissLabel="OK">
        <AppText color="onSurfaceVariant">
          Your access to this file was removed, or the file was deleted.
        </AppText>
      </Dialog>,
    );
  };
}
