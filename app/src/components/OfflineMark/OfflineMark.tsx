import type { FileEntry } from '@hayloft/contract/entries';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { OFFLINE_STATE_APPEARANCES } from '@/constants/offlineStatus';
import { useEntryOfflineStatus } from '@/hooks/offline/useOfflineStatus';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { styles } from './styles';

/** Shows whether `entry` is available offline, or how far its download has come. */
export function OfflineMark({ entry }: { entry: FileEntry }): ReactElement | null {
  const status = useEntryOfflineStatus(entry.id);
  if (!status) return null;

  const { label, icon, color } = OFFLINE_STATE_APPEARANCES[status.state];
  const progress = status.state === 'downloading' ? `${status.percentage}%` : null;
  return (
    <View
      accessible
      role="img"
      aria-label={progress ? `${label}, ${progress}` : label}
      style={styles.mark}
    >
      <Icon name={icon} size={14} color={color} />
      {progress !== null && (
        <AppText variant="captionStrong" color={color}>
          {progress}
        </AppText>
      )}
    </View>
  );
}
