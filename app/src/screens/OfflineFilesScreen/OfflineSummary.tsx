import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/AppText';
import { Banner } from '@/components/Banner';
import type { ButtonProps } from '@/components/Button';
import { ProgressBar } from '@/components/ProgressBar';
import { OFFLINE_STATE_APPEARANCES } from '@/constants/offlineStatus';
import { MAX_FIXED_TEXT_SCALE } from '@/constants/themes';
import { useOfflineIndex } from '@/hooks/offline/useOfflineIndex';
import { useOverallOfflineStatus } from '@/hooks/offline/useOfflineStatus';
import { useSession } from '@/hooks/useSession';
import { formatCount, formatSize } from '@/utils/formatting';
import { styles } from './styles';

/** Stays above the list, so it is kept short. */
export function OfflineSummary({ onRetry }: { onRetry(): void }): ReactElement {
  const { offlineFiles, offlineIndex } = useSession();
  const { fileCount, pendingCount, storedBytes } = useOfflineIndex(({ tree }) => tree.totals);
  const { state, percentage } = useOverallOfflineStatus();
  const { label, icon } = OFFLINE_STATE_APPEARANCES[state];
  const actionsByState: Partial<Record<typeof state, ButtonProps>> = {
    failed: { label: 'Retry', onPress: onRetry },
    waitingForWifi: {
      label: 'Download now',
      accessibilityLabel: 'Download now on mobile data',
      onPress: () => offlineFiles.downloader.allowMobileDataOnce([...offlineIndex.tree.pinnedIds]),
    },
  };

  return (
    <View style={styles.summary}>
      <AppText
        variant="bodySmall"
        color="onSurfaceVariant"
        maxFontSizeMultiplier={MAX_FIXED_TEXT_SCALE}
      >
        {`${formatCount(fileCount, 'file')} · ${formatSize(storedBytes)} used`}
      </AppText>
      {state !== 'available' && (
        <Banner
          icon={icon}
          message={
            pendingCount > 0 ? `${label} · ${formatCount(pendingCount, 'file')} left` : label
          }
          isError={state === 'failed'}
          action={actionsByState[state]}
        />
      )}
      {state === 'downloading' && (
        <ProgressBar fraction={percentage / 100} label="Progress of offline files" />
      )}
    </View>
  );
}
