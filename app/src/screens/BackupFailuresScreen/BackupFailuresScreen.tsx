import type { ReactElement } from 'react';
import { StackHeader } from '@/components/Header';
import { LoadStatus } from '@/components/LoadStatus';
import { Screen } from '@/components/Screen';
import { ScrollContent } from '@/components/ScrollContent';
import { StatusMessage } from '@/components/StatusMessage';
import { useBackupProgress } from '@/hooks/backup/useBackupProgress';
import { useFailedAssets } from '@/hooks/backup/useFailedAssets';
import { useSession } from '@/hooks/useSession';
import { useToast } from '@/hooks/useToast';
import { FailedAssetList } from './FailedAssetList';

export function BackupFailuresScreen(): ReactElement {
  const { photoBackup } = useSession();
  const { showError } = useToast();
  const { data: assets, error, reloadData } = useFailedAssets();
  const { counts, title, detail } = useBackupProgress();

  function retryAssets(assetId?: string): void {
    photoBackup.retryFailedAssets(assetId).catch(showError);
  }

  function renderEmptyState(): ReactElement {
    if (!assets || error) return <LoadStatus error={error} onRetry={reloadData} />;
    return (
      <StatusMessage
        icon="checkmark-circle-outline"
        title="No failed items"
        message={`${title}\n${detail}`}
      />
    );
  }

  return (
    <Screen>
      <StackHeader title="Failed items" />
      {assets?.length ? (
        <FailedAssetList assets={assets} failedCount={counts.failed} onRetry={retryAssets} />
      ) : (
        <ScrollContent>{renderEmptyState()}</ScrollContent>
      )}
    </Screen>
  );
}
