import type { ReactElement } from 'react';
import { AppText } from '../AppText';
import { AssetThumbnail } from '../AssetThumbnail';
import { CardRow } from '../CardRow';

interface AlbumRowProps {
  title: string;
  detail: string;
  coverAssetId: string | null;
  isChecked: boolean;
  onPress(): void;
}

export function AlbumRow({
  title,
  detail,
  coverAssetId,
  isChecked,
  onPress,
}: AlbumRowProps): ReactElement {
  return (
    <CardRow
      title={title}
      isChecked={isChecked}
      pressProps={{
        role: 'checkbox',
        'aria-checked': isChecked,
        accessibilityHint: detail,
        onPress,
      }}
      leading={<AssetThumbnail assetId={coverAssetId} />}
    >
      <AppText variant="caption" color="onSurfaceVariant">
        {detail}
      </AppText>
    </CardRow>
  );
}
