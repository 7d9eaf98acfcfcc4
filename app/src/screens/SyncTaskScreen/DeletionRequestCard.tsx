import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { SectionCard } from '@/components/SectionCard';
import type { DeletionRequest } from '@/database/syncTaskRepository';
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
  const deletedCount = formatNumber(request.localCount + request.remoteCount);
  // A download task never changes the server, so it can keep the files but not restore them there.
  const canRestore = task.direction !== 'download';

  return (
    <SectionCard title={`${deletedCount} of ${formatCount(request.totalCount, 'file')} are gone`}>
      <View style={styles.noticeContent}>
        <AppText variant="bodySmall" color="onSurfaceVariant">
          {describeRequest(request)}, or {canRestore ? 'restore' : 'keep'} them?
        </AppText>
        <Button
          label={canRestore ? 'Restore' : 'Keep on this phone'}
          onPress={() => folderSync.answerDeletionRequest(task.id, 'restore').catch(showError)}
        />
        <Button
          variant="destructive"
          label="Delete"
          onPress={() => folderSync.answerDeletionRequest(task.id, 'delete').catch(showError)}
        />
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
