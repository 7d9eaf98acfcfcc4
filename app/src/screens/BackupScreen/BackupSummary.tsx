import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/AppText';
import { BackupStatusTile } from '@/components/BackupStatusTile';
import { IconButton } from '@/components/IconButton';
import { ProgressBar } from '@/components/ProgressBar';
import { useBackupConfig } from '@/hooks/backup/useBackupConfig';
import { useBackupProgress } from '@/hooks/backup/useBackupProgress';
import { useSession } from '@/hooks/useSession';
import type { BackupStatus } from '@/services/backup/backupStatus';
import { formatRelativeDate } from '@/utils/formatting';
import { styles } from './styles';

export function BackupSummary(): ReactElement {
  const { clock } = useSession().platform;
  const { lastSuccessAtMs } = useBackupConfig();
  const { status, title, detail, fraction, counts } = useBackupProgress();
  return (
    <View style={styles.section}>
      <View style={styles.summary}>
        <BackupStatusTile size={48} />
        <View style={styles.summaryTexts}>
          <AppText role="heading" variant="itemTitle" aria-live="polite">
            {title}
          </AppText>
          <AppText variant="caption" color="onSurfaceVariant">
            {detail}
          </AppText>
          {lastSuccessAtMs !== null && status !== 'uploading' && (
            <AppText variant="caption" color="onSurfaceVariant">
              {`Last completed: ${formatRelativeDate(lastSuccessAtMs, clock.getTime())}`}
            </AppText>
          )}
        </View>
        <RunControl status={status} />
      </View>
      {counts.pending > 0 && <ProgressBar fraction={fraction} label="Photo backup progress" />}
    </View>
  );
}

function RunControl({ status }: { status: BackupStatus }): ReactElement | null {
  const { photoBackup } = useSession();
  if (status === 'off' || status === 'needsPermission') return null;
  const isPaused = status === 'paused';
  return (
    <IconButton
      icon={isPaused ? 'play-circle-outline' : 'pause-circle-outline'}
      iconSize={32}
      label={isPaused ? 'Resume backup' : 'Pause backup'}
      onPress={() => photoBackup.updateSettings({ isPaused: !isPaused })}
    />
  );
}
