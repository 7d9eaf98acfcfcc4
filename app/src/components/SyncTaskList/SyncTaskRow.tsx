import type { ReactElement } from 'react';
import { SYNC_DIRECTIONS } from '@/constants/syncDirections';
import { useSyncStatus } from '@/hooks/sync/useSyncStatus';
import { useSyncTaskActions } from '@/hooks/sync/useSyncTaskActions';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useIsTextLarge } from '@/hooks/useIsTextLarge';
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
  const { runActions, deleteAction } = useSyncTaskActions(task);
  const actions = [...runActions, deleteAction];
  const status = useSyncStatus(task);
  const isTextLarge = useIsTextLarge();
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
      <AppText
        variant="caption"
        color="onSurfaceVariant"
        numberOfLines={isTextLarge ? 3 : 1}
        ellipsizeMode={isTextLarge ? 'tail' : 'middle'}
      >
        {scopeText}
      </AppText>
      <AppText
        variant="caption"
        color={status.color === 'success' ? 'onSurfaceVariant' : status.color}
      >
        {statusText}
      </AppText>
    </CardRow>
  );
}
