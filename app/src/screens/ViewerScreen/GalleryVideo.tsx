import type { FileEntry } from '@hayloft/contract/entries';
import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon } from '@/components/Icon';
import { useDependencies } from '@/hooks/useDependencies';
import { GalleryInsetView } from './GalleryInsetView';
import { PreviewLoader } from './PreviewLoader';
import { styles } from './styles';

interface GalleryVideoProps {
  entry: FileEntry;
  /** Only the video on screen has a player. */
  isCurrent: boolean;
}

export function GalleryVideo({ entry, isCurrent }: GalleryVideoProps): ReactElement {
  const { VideoPlayerView } = useDependencies().platform.mediaViews;
  const isFocused = useIsFocused();

  if (!isCurrent || !isFocused) {
    return (
      <View style={styles.centeredContent}>
        <Icon name="play-circle-outline" size={72} color="onSurfaceVariant" />
      </View>
    );
  }
  return (
    <GalleryInsetView>
      <PreviewLoader entry={entry} view={VideoPlayerView} />
    </GalleryInsetView>
  );
}
