import { useEffect } from 'react';
import { useOpenOverlay } from '@/hooks/useOverlays';
import { useSession } from '@/hooks/useSession';
import { useToast } from '@/hooks/useToast';
import { formatCount } from '@/utils/formatting';
import { IncomingShareSheet } from './IncomingShareSheet';

const PROGRESS_DELAY_MS = 1000;

/** Opens the destination picker for files that another app has shared. */
export function IncomingShareHandler(): null {
  const { incomingShares, platform } = useSession();
  const openOverlay = useOpenOverlay();
  const { showToast, showError } = useToast();

  useEffect(() => {
    async function openShare(): Promise<void> {
      const cancelProgress = platform.clock.startTimer(PROGRESS_DELAY_MS, () =>
        showToast('Getting the shared files…'),
      );
      const share = await incomingShares.takeShare().finally(cancelProgress);
      if (!share) return;
      if (share.unreadableCount > 0)
        showToast(`Couldn't read ${formatCount(share.unreadableCount, 'shared file')}`);
      if (share.files.length > 0) openOverlay(<IncomingShareSheet share={share} />);
    }

    const checkInbox = (): void => void openShare().catch(showError);
    checkInbox();
    const unsubscribeFromLinks = platform.deepLinks.subscribe(checkInbox);
    const unsubscribeFromLifecycle = platform.lifecycle.subscribe((state) => {
      if (state === 'active') checkInbox();
    });
    return () => {
      unsubscribeFromLinks();
      unsubscribeFromLifecycle();
    };
  }, [incomingShares, platform, openOverlay, showToast, showError]);

  return null;
}
