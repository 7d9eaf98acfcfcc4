import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADII } from '@/constants/themes';
import { useSession } from '@/hooks/useSession';
import { IconTile } from '../IconTile';

/** An icon, which the thumbnail of a photo library asset covers once it has loaded. */
export function AssetThumbnail({
  assetId,
  size = 48,
}: {
  assetId: string | null;
  size?: number;
}): ReactElement {
  const { photoLibrary } = useSession().platform;
  return (
    <View aria-hidden style={{ overflow: 'hidden', borderRadius: RADII.sm }}>
      <IconTile name="images-outline" color="onSurfaceVariant" size={size} />
      {assetId !== null && (
        <Image
          source={{ uri: photoLibrary.getThumbnailUri(assetId) }}
          cachePolicy="none"
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}
