import type { FileEntry } from '@hayloft/contract/entries';
import { getPreviewType } from '@hayloft/contract/fileTypes';
import { useCallback, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { useSwipeGesture } from '@/hooks/viewer/useSwipeGesture';
import { GalleryPhoto } from './GalleryPhoto';
import { GalleryVideo } from './GalleryVideo';

/** A drag in this strip moves the video's seek bar, and not the page. */
const VIDEO_CONTROLS_HEIGHT = 180;

interface GalleryPagerProps {
  entries: FileEntry[];
  index: number;
  hasVideoControls: boolean;
  onIndexChange(index: number): void;
  onTap(): void;
}

/** Mounts the current entry and its two neighbours, so that those load ahead of a swipe. */
export function GalleryPager({
  entries,
  index,
  hasVideoControls,
  onIndexChange,
  onTap,
}: GalleryPagerProps): ReactElement {
  const viewport = useSafeAreaFrame();
  const currentId = entries[index]?.id;
  const [zoomedId, setZoomedId] = useState<string>();
  if (zoomedId && zoomedId !== currentId) setZoomedId(undefined);
  const setIsZoomed = useCallback(
    (isZoomed: boolean) => setZoomedId(isZoomed ? currentId : undefined),
    [currentId],
  );
  const { gesture, position } = useSwipeGesture({
    index,
    pageCount: entries.length,
    pageWidth: viewport.width,
    isEnabled: !zoomedId,
    excludedHeight: hasVideoControls ? VIDEO_CONTROLS_HEIGHT : 0,
    onIndexChange,
  });
  const firstIndex = Math.max(index - 1, 0);

  return (
    <GestureDetector gesture={gesture}>
      <View style={StyleSheet.absoluteFill}>
        {entries.slice(firstIndex, index + 2).map((entry, offset) => (
          <GalleryPage
            key={entry.revision}
            index={firstIndex + offset}
            position={position}
            width={viewport.width}
            isCurrent={entry.id === currentId}
          >
            {getPreviewType(entry.mime) === 'video' ? (
              <GalleryVideo entry={entry} isCurrent={entry.id === currentId} />
            ) : (
              <GalleryPhoto
                entry={entry}
                viewport={viewport}
                isZoomed={entry.id === zoomedId}
                onZoomChange={setIsZoomed}
                onTap={onTap}
              />
            )}
          </GalleryPage>
        ))}
      </View>
    </GestureDetector>
  );
}

interface GalleryPageProps {
  index: number;
  position: SharedValue<number>;
  width: number;
  isCurrent: boolean;
  children: ReactNode;
}

function GalleryPage({
  index,
  position,
  width,
  isCurrent,
  children,
}: GalleryPageProps): ReactElement {
  const offsetStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: (index - position.get()) * width }],
  }));
  return (
    <Animated.View
      aria-hidden={!isCurrent}
      style={[StyleSheet.absoluteFill, { overflow: 'hidden' }, offsetStyle]}
    >
      {children}
    </Animated.View>
  );
}
