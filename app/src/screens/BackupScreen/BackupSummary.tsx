import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/AppText';
import { BackupStatusTile } from '@/components/BackupStatusTile';
import { Button } from '@/components/Button';
import { IconButton } from '@/components/IconButton';
import { ProgressBar } from '@/components/ProgressBar';
import { useBackupConfig } from '@/hooks/backup/useBackupConfig';
import { useBackupProgress } from '@/hooks/backup/useBackupProgress';
import { useIsTextLarge } from '@/hooks/useIsTextLarge';
import { useSession } from '@/hooks/useSession';
import { useToast } from '@/hooks/useToast';
import type { BackupStatus } from '@/services/backup/backupStatus';
import { formatRelativeDate } from '@/utils/formatting';
import { styles } from './styles';

const STARTABLE_STATUSES: BackupStatus[] = ['checking', 'pending', 'incomplete', 'upToDate'];

export function BackupSummary(): ReactElement {
  const { status, title, detail, fraction, counts } = useBackupProgress();
  const isTextLarge = useIsTextLarge();
  return (
    <View style={styles.section}>
      <View style={styles.summary}>
        {!isTextLarge && (
          <View style={styles.statusTile}>
            <BackupStatusTile size={48} />
          </View>
        )}
        <View style={styles.summaryTexts}>
          <AppText role="heading" variant="itemTitle" aria-live="polite">
            {title}
          </AppText>
          <AppText variant="caption" color="onSurfaceVariant">
            {detail}
          </AppText>
        </View>
        <PauseButton status={status} />
      </View>
      {counts.pending > 0 && <ProgressBar fraction={fraction} label="Photo backup progress" />}
      {status !== 'off' && status !== 'uploading' && <LastSuccessRow status={status} />}
    </View>
  );
}

function PauseButton({ status }: { status: BackupStatus }): ReactElement | null {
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

function LastSuccessRow({ status }: { status: BackupStatus }): ReactElement | null {
  const { photoBackup, platform } = useSession();
  const { showError } = useToast();
  const { lastSuccessAtMs } = useBackupConfig();
  const isStartable = STARTABLE_STATUSES.includes(status);
  if (lastSuccessAtMs === null && !isStartable) return null;
  return (
    <View style={styles.lastSuccess}>
      <AppText variant="caption" color="onSurfaceVariant" style={styles.lastSuccessText}>
        {lastSuccessAtMs === null
          ? 'Not completed yet'
          : `Last backup: ${formatRelativeDate(lastSuccessAtMs, platform.clock.getTime())}`}
      </AppText>
      {isStartable && (
        <Button
          variant="text"
          label="Back up now"
          isDisabled={status === 'checking'}
          onPress={() => photoBackup.startFullRun().catch(showError)}
        />
      )}
    </View>
  );
}
