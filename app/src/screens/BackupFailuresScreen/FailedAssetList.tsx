import { useMemo, type ReactElement } from 'react';
import { ActionHeading } from '@/components/ActionHeading';
import { AppText } from '@/components/AppText';
import { AssetThumbnail } from '@/components/AssetThumbnail';
import { Banner } from '@/components/Banner';
import { CardList } from '@/components/CardList';
import { CardRow } from '@/components/CardRow';
import { IconButton } from '@/components/IconButton';
import type { FailedAsset } from '@/database/backupAssetRepository';
import { useSession } from '@/hooks/useSession';
import { formatCount, formatRelativeDate } from '@/utils/formatting';
import { styles } from './styles';

/** A string is the error of the assets that follow it. */
type ListItem = string | FailedAsset;

interface FailedAssetListProps {
  assets: FailedAsset[];
  /** Includes the assets that are too old to be listed. */
  failedCount: number;
  /** Without `assetId`, it retries every asset. */
  onRetry(assetId?: string): void;
}

export function FailedAssetList({
  assets,
  failedCount,
  onRetry,
}: FailedAssetListProps): ReactElement {
  const { clock } = useSession().platform;
  const items = useMemo(() => groupByError(assets), [assets]);
  const unlistedCount = failedCount - assets.length;

  function renderItem({ item }: { item: ListItem }): ReactElement {
    if (typeof item === 'string') return <Banner icon="warning-outline" message={item} />;
    return (
      <CardRow
        leading={<AssetThumbnail assetId={item.id} />}
        title={item.name}
        trailing={
          <IconButton
            icon="refresh"
            iconSize={20}
            label={`Retry ${item.name}`}
            onPress={() => onRetry(item.id)}
          />
        }
      >
        {item.capturedAtMs !== null && (
          <AppText variant="caption" color="onSurfaceVariant">
            {formatRelativeDate(item.capturedAtMs, clock.getTime())}
          </AppText>
        )}
      </CardRow>
    );
  }

  return (
    <CardList
      data={items}
      keyExtractor={(item) => (typeof item === 'string' ? item : item.id)}
      getItemType={(item) => typeof item}
      renderItem={renderItem}
      ListHeaderComponent={
        <ActionHeading
          title={formatCount(failedCount, 'item')}
          action={{ label: 'Retry all', onPress: onRetry }}
        />
      }
      ListFooterComponent={
        unlistedCount > 0 ? (
          <AppText variant="bodySmall" color="onSurfaceVariant" style={styles.footer}>
            {`And ${formatCount(unlistedCount, 'older item')}`}
          </AppText>
        ) : null
      }
    />
  );
}

function groupByError(assets: FailedAsset[]): ListItem[] {
  const itemsByError = new Map<string, ListItem[]>();
  for (const asset of assets) {
    const items = itemsByError.get(asset.error) ?? [asset.error];
    items.push(asset);
    itemsByError.set(asset.error, items);
  }
  return [...itemsByError.values()].flat();
}
