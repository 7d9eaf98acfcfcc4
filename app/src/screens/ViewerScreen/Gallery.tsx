import type { FileEntry } from '@hayloft/contract/entries';
import { getPreviewType } from '@hayloft/contract/fileTypes';
import { useCallback, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '@/components/AppText';
import { IconButton } from '@/components/IconButton';
import { GalleryPager } from './GalleryPager';
import { styles } from './styles';
import { ViewerHeader } from './ViewerHeader';

interface GalleryProps {
  entries: FileEntry[];
  currentEntry: FileEntry;
  index: number;
  hasMore: boolean;
  onIndexChange(index: number): void;
}

/** Photos and videos from edge to edge. A tap on a photo hides the bars that lie above it. */
export function Gallery({
  entries,
  currentEntry,
  index,
  hasMore,
  onIndexChange,
}: GalleryProps): ReactElement {
  const insets = useSafeAreaInsets();
  const [areBarsHidden, setAreBarsHidden] = useState(false);
  const toggleBars = useCallback(() => setAreBarsHidden((areHidden) => !areHidden), []);
  const isVideo = getPreviewType(currentEntry.mime) === 'video';
  const barStyle = [
    styles.galleryBar,
    { paddingLeft: insets.left, paddingRight: insets.right },
    areBarsHidden && !isVideo && styles.hidden,
  ];

  return (
    <View style={styles.gallery}>
      <View style={[barStyle, { top: 0, paddingTop: insets.top }]}>
        <ViewerHeader entry={currentEntry} />
      </View>
      <GalleryPager
        entries={entries}
        index={index}
        hasVideoControls={isVideo}
        onIndexChange={onIndexChange}
        onTap={toggleBars}
      />
      {entries.length > 1 && (
        <View style={[barStyle, styles.galleryFooter, { paddingBottom: insets.bottom }]}>
          <IconButton
            icon="chevron-back"
            label="Previous"
            isDisabled={index === 0}
            onPress={() => onIndexChange(index - 1)}
          />
          <AppText variant="label">{`${index + 1} of ${entries.length}${hasMore ? '+' : ''}`}</AppText>
          <IconButton
            icon="chevron-forward"
            label="Next"
            isDisabled={index === entries.length - 1}
            onPress={() => onIndexChange(index + 1)}
          />
        </View>
      )}
    </View>
  );
}
