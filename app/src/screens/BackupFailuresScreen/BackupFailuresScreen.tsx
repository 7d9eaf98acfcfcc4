import type { ReactElement } from 'react';
import { AppText } from '@/components/AppText';
import { AssetThumbnail } from '@/components/AssetThumbnail';
import { Button } from '@/components/Button';
import { CardList } from '@/components/CardList';
import { CardRow } from '@/components/CardRow';
import { StackHeader } from '@/components/Header';
import { IconButton } from '@/components/IconButton';
import { LoadStatus } from '@/components/LoadStatus';
import { Screen } from '@/components/Screen';
import { ScrollContent } from '@/components/ScrollContent';
import { StatusMessage } from '@/components/StatusMessage';
import { useBackupProgress } from '@/hooks/backup/useBackupProgress';
import { useFailedAssets } from '@/hooks/backup/useFailedAssets';
import { useSession } from '@/hooks/useSession';
import { useToast } from '@/hooks/useToast';
import { formatCount } from '@/utils/formatting';
import { styles } from './styles';

export function BackupFailuresScreen(): ReactElement {
  const { photoBackup } = useSession();
  const { showError } = useToast();
  const { data: assets, error, reloadData } = useFailedAssets();
  const { counts, title, detail } = useBackupProgress();
  const unlistedCount = counts.failed - (assets?.length ?? 0);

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
      <StackHeader title="Failed items">
        {counts.failed > 0 && (
          <Button variant="text" label="Retry all" onPress={() => retryAssets()} />
        )}
      </StackHeader>
      {assets?.length ? (
        <CardList
          data={assets}
          keyExtractor={(asset) => asset.id}
          renderItem={({ item: asset }) => (
            <CardRow
              leading={<AssetThumbnail assetId={asset.id} />}
              title={asset.name}
              trailing={
                <IconButton
                  icon="refresh"
                  iconSize={20}
                  label={`Retry ${asset.name}`}
                  onPress={() => retryAssets(asset.id)}
                />
              }
            >
              <AppText variant="caption" color="danger">
                {asset.error}
              </AppText>
            </CardRow>
          )}
          ListFooterComponent={
            unlistedCount > 0 ? (
              <AppText variant="bodySmall" color="onSurfaceVariant" style={styles.footer}>
                {`And ${formatCount(unlistedCount, 'older item')}`}
              </AppText>
            ) : null
          }
        />
      ) : (
        <ScrollContent>{renderEmptyState()}</ScrollContent>
      )}
    </Screen>
  );
}
