import type { ReactElement } from 'react';
import { AppText } from '../AppText';
import { AssetThumbnail } from '../AssetThumbnail';
import { CardRow } from '../CardRow';
import { CheckMark } from '../CheckMark';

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
      isHighlighted={isChecked}
      pressProps={{
        role: 'checkbox',
        'aria-checked': isChecked,
        accessibilityHint: detail,
        onPress,
      }}
      leading={
        <>
          <CheckMark isChecked={isChecked} />
          <AssetThumbnail assetId={coverAssetId} />
        </>
      }
    >
      <AppText variant="caption" color="onSurfaceVariant">
        {detail}
      </AppText>
    </CardRow>
  );
}
