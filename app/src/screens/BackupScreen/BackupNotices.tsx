import type { ReactElement } from 'react';
import { Banner } from '@/components/Banner';
import { useBackupProgress } from '@/hooks/backup/useBackupProgress';
import { usePhotoAccess } from '@/hooks/backup/usePhotoAccess';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useSession } from '@/hooks/useSession';
import { formatCount } from '@/utils/formatting';

/** Names each cause for which a photo on this phone would not reach the server. */
export function BackupNotices(): ReactElement {
  const { photoBackup } = useSession();
  const { pushScreen } = useAppNavigation();
  const { permission, openSettings } = usePhotoAccess();
  const { errorMessage, counts, missingAlbumCount } = useBackupProgress();
  return (
    <>
      {errorMessage !== null && (
        <Banner
          isError
          icon="alert-circle-outline"
          message={errorMessage}
          action={{
            label: 'Retry',
            accessibilityLabel: 'Retry backup',
            onPress: () => photoBackup.runNow(),
          }}
        />
      )}
      {counts.failed > 0 && (
        <Banner
          isError
          icon="warning-outline"
          message={`${formatCount(counts.failed, 'item')} couldn't be backed up`}
          action={{
            label: 'View',
            accessibilityLabel: 'View failed items',
            onPress: () => pushScreen('BackupFailures'),
          }}
        />
      )}
      {missingAlbumCount > 0 && (
        <Banner
          icon="albums-outline"
          message={`This phone no longer has ${formatCount(missingAlbumCount, 'album')} that you chose`}
        />
      )}
      {permission === 'limited' && (
        <Banner
          icon="eye-off-outline"
          message="Only the photos you selected are backed up"
          action={{
            label: 'Allow all',
            accessibilityLabel: 'Allow all in Settings',
            onPress: openSettings,
          }}
        />
      )}
    </>
  );
}
