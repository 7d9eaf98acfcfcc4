import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { OptionRow } from '@/components/OptionRow';
import { SectionCard } from '@/components/SectionCard';
import { useSyncStatus } from '@/hooks/sync/useSyncStatus';
import { useSyncTaskActions } from '@/hooks/sync/useSyncTaskActions';
import { useSession } from '@/hooks/useSession';
import type { SyncTask } from '@/services/sync/SyncTaskRegistry';
import { formatRelativeDate } from '@/utils/formatting';
import { styles } from './styles';

export function SyncStatusCard({ task }: { task: SyncTask }): ReactElement {
  const { clock } = useSession().platform;
  const { runActions } = useSyncTaskActions(task);
  const { text, icon, color } = useSyncStatus(task);
  const { deletionRequest, error, lastRunAt, status } = task;
  // Otherwise the card above this one has the screen's primary button.
  const hasPrimaryButton = !deletionRequest && !error?.isDirectoryUnavailable;

  return (
    <SectionCard>
      <OptionRow
        icon={icon}
        iconColor={color}
        label={text}
        description={
          lastRunAt === null
            ? 'First sync'
            : `Last run: ${formatRelativeDate(lastRunAt, clock.getTime())}`
        }
      />
      <View style={styles.buttons}>
        {runActions.map(({ label, onPress }, index) => (
          <View key={label} style={styles.button}>
            <Button
              variant={index === 0 && hasPrimaryButton ? 'primary' : 'secondary'}
              label={label}
              isDisabled={index === 0 && status === 'running'}
              onPress={onPress}
            />
          </View>
        ))}
      </View>
    </SectionCard>
  );
}
