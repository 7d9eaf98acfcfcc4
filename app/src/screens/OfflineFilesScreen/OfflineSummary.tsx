import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { OptionRow } from '@/components/OptionRow';
import { ProgressBar } from '@/components/ProgressBar';
import { SectionCard } from '@/components/SectionCard';
import { OFFLINE_STATE_APPEARANCES } from '@/constants/offlineStatus';
import { useOfflineIndex } from '@/hooks/offline/useOfflineIndex';
import { useOverallOfflineStatus } from '@/hooks/offline/useOfflineStatus';
import { useSession } from '@/hooks/useSession';
import { formatCount, formatSize } from '@/utils/formatting';
import { styles } from './styles';

export function OfflineSummary({ onRetry }: { onRetry(): void }): ReactElement {
  const { offlineFiles, offlineIndex } = useSession();
  const { fileCount, pendingCount, storedBytes } = useOfflineIndex(({ tree }) => tree.totals);
  const { state, percentage } = useOverallOfflineStatus();
  const { label } = OFFLINE_STATE_APPEARANCES[state];

  return (
    <View style={styles.summary}>
      <SectionCard>
        <OptionRow
          icon="phone-portrait-outline"
          label={`${formatCount(fileCount, 'file')} · ${formatSize(storedBytes)} used`}
          description={
            pendingCount > 0 ? `${label} · ${formatCount(pendingCount, 'file')} left` : label
          }
        />
        {state === 'downloading' && (
          <View style={styles.progress}>
            <ProgressBar fraction={percentage / 100} label="Progress of offline files" />
          </View>
        )}
        {state === 'failed' && <Button variant="text" label="Retry" onPress={onRetry} />}
        {state === 'waitingForWifi' && (
          <Button
            variant="text"
            label="Download on mobile data"
            onPress={() =>
              offlineFiles.downloader.allowMobileDataOnce([...offlineIndex.tree.pinnedIds])
            }
          />
        )}
      </SectionCard>
    </View>
  );
}
