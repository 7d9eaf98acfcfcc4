import type { FileEntry } from '@hayloft/contract/entries';
import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon } from '@/components/Icon';
import { useDependencies } from '@/hooks/useDependencies';
import { PreviewLoader } from './PreviewLoader';
import { GALLERY_FOOTER_HEIGHT, GALLERY_HEADER_HEIGHT, styles } from './styles';

interface GalleryVideoProps {
  entry: FileEntry;
  /** Only the video on screen has a player. */
  isCurrent: boolean;
}

export function GalleryVideo({ entry, isCurrent }: GalleryVideoProps): ReactElement {
  const { VideoPlayerView } = useDependencies().platform.mediaViews;
  const isFocused = useIsFocused();
  const insets = useSafeAreaInsets();

  if (!isCurrent || !isFocused) {
    return (
      <View style={styles.centeredContent}>
        <Icon name="play-circle-outline" size={72} color="onSurfaceVariant" />
      </View>
    );
  }
  // The player's own controls stay clear of the gallery's bars.
  const playerStyle = {
    flex: 1,
    marginTop: insets.top + GALLERY_HEADER_HEIGHT,
    marginBottom: insets.bottom + GALLERY_FOOTER_HEIGHT,
    marginLeft: insets.left,
    marginRight: insets.right,
  };
  return (
    <View style={playerStyle}>
      <PreviewLoader entry={entry} view={VideoPlayerView} />
    </View>
  );
}
