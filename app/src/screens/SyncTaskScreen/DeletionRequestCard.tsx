import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { ConfirmDialog } from '@/components/ConfirmDialog';
import { SectionCard } from '@/components/SectionCard';
import type { DeletionRequest } from '@/database/syncTaskRepository';
import { useOpenOverlay } from '@/hooks/useOverlays';
import { useSession } from '@/hooks/useSession';
import { useToast } from '@/hooks/useToast';
import type { SyncTask } from '@/services/sync/SyncTaskRegistry';
import { formatCount, formatNumber } from '@/utils/formatting';
import { styles } from './styles';

export function DeletionRequestCard({
  task,
  request,
}: {
  task: SyncTask;
  request: DeletionRequest;
}): ReactElement {
  const { folderSync } = useSession();
  const { showError } = useToast();
  const openOverlay = useOpenOverlay();
  const deletedCount = formatNumber(request.localCount + request.remoteCount);
  // A download task never changes the server, so it can keep the files but not restore them there.
  const canRestore = task.direction !== 'download';

  function confirmDeletion(): void {
    openOverlay(
      <ConfirmDialog
        isDestructive
        title={`Delete ${deletedCount} files?`}
        message={describeDeletion(request)}
        confirmLabel="Delete files"
        onConfirm={() => folderSync.answerDeletionRequest(task.id, 'delete')}
      />,
    );
  }

  return (
    <SectionCard title={`${deletedCount} of ${formatCount(request.totalCount, 'file')} are gone`}>
      <AppText variant="bodySmall" color="onSurfaceVariant" style={styles.question}>
        {describeRequest(request)}, or {canRestore ? 'restore' : 'keep'} them?
      </AppText>
      <View style={styles.buttons}>
        <View style={styles.button}>
          <Button
            label={canRestore ? 'Restore' : 'Keep on this phone'}
            onPress={() => folderSync.answerDeletionRequest(task.id, 'restore').catch(showError)}
          />
        </View>
        <View style={styles.button}>
          <Button variant="destructive" label="Delete" onPress={confirmDeletion} />
        </View>
      </View>
    </SectionCard>
  );
}

function describeRequest({ localCount, remoteCount }: DeletionRequest): string {
  if (localCount === 0) return 'They are no longer on this phone. Delete them on your server too';
  if (remoteCount === 0)
    return 'They are no longer in the folder on your server. Delete them on this phone too';
  return `This phone has lost ${formatNumber(remoteCount)} of them and your server ${formatNumber(localCount)}. Delete them on both sides`;
}

function describeDeletion({ localCount, remoteCount }: DeletionRequest): string {
  const sentences = [];
  if (localCount > 0)
    sentences.push(`${formatCount(localCount, 'file')} will be deleted from this phone for good.`);
  if (remoteCount > 0)
    sentences.push(`${formatCount(remoteCount, 'file')} will go to your server's trash.`);
  return sentences.join(' ');
}
