import type { ReactElement } from 'react';
import { SYNC_DIRECTIONS } from '@/constants/syncDirections';
import { useSyncStatus } from '@/hooks/sync/useSyncStatus';
import { useSyncTaskActions } from '@/hooks/sync/useSyncTaskActions';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useOpenOverlay } from '@/hooks/useOverlays';
import { useSession } from '@/hooks/useSession';
import type { SyncTask } from '@/services/sync/SyncTaskRegistry';
import { formatRelativeDate } from '@/utils/formatting';
import { ActionsButton } from '../ActionsButton';
import { AppText } from '../AppText';
import { CardRow } from '../CardRow';
import { IconTile } from '../IconTile';
import { MenuSheet } from '../MenuSheet';

export function SyncTaskRow({ task }: { task: SyncTask }): ReactElement {
  const { clock } = useSession().platform;
  const { pushScreen } = useAppNavigation();
  const openOverlay = useOpenOverlay();
  const actions = useSyncTaskActions(task);
  const status = useSyncStatus(task);
  const direction = SYNC_DIRECTIONS[task.direction];
  const scopeText = `${direction.label} · ${task.remotePath.join(' › ')}`;
  const statusText =
    task.lastRunAt === null || task.status === 'running' || task.deletionRequest
      ? status.text
      : `${status.text} · ${formatRelativeDate(task.lastRunAt, clock.getTime())}`;

  return (
    <CardRow
      leading={<IconTile size={48} name={direction.icon} color={status.color} />}
      title={task.localName}
      pressProps={{
        accessibilityHint: `${scopeText}. ${statusText}`,
        onPress: () => pushScreen('SyncTask', { taskId: task.id }),
      }}
      trailing={
        <ActionsButton
          name={task.localName}
          onPress={() =>
            openOverlay(<MenuSheet title={task.localName} subtitle={scopeText} actions={actions} />)
          }
        />
      }
    >
      <AppText variant="caption" color="onSurfaceVariant" numberOfLines={1} ellipsizeMode="middle">
        {scopeText}
      </AppText>
      <AppText variant="caption" color={status.color === 'danger' ? 'danger' : 'onSurfaceVariant'}>
        {statusText}
      </AppText>
    </CardRow>
  );
}
