import type { FileEntry } from '@hayloft/contract/entries';
import { Image } from 'expo-image';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import { LoadingIndicator } from '@/components/StatusMessage';
import { useThumbnailSource } from '@/hooks/entries/useThumbnailSource';
import { useImageSources } from '@/hooks/viewer/useImageSources';
import { useZoomGesture, type ZoomOptions } from '@/hooks/viewer/useZoomGesture';
import type { Size } from '@/utils/zoomGeometry';
import { GalleryInsetView } from './GalleryInsetView';
import { PreviewFailure } from './PreviewFailure';
import { styles } from './styles';

export function GalleryPhoto({
  entry,
  ...zoomOptions
}: ZoomOptions & { entry: FileEntry }): ReactElement {
  const thumbnailSource = useThumbnailSource(entry);
  const [failureCount, setFailureCount] = useState(0);
  const source = useImageSources(entry)[failureCount];
  const [imageSize, setImageSize] = useState<Size>();
  const { gesture, zoomStyle } = useZoomGesture(imageSize ?? zoomOptions.viewport, zoomOptions);

  if (!source) {
    return (
      <GalleryInsetView>
        <PreviewFailure entry={entry} onRetry={() => setFailureCount(0)} />
      </GalleryInsetView>
    );
  }
  return (
    <GestureDetector gesture={gesture}>
      <View style={StyleSheet.absoluteFill}>
        <Animated.View style={[StyleSheet.absoluteFill, { pointerEvents: 'none' }, zoomStyle]}>
          {!imageSize && thumbnailSource && (
            <Image source={thumbnailSource} contentFit="contain" style={StyleSheet.absoluteFill} />
          )}
          <Image
            accessible
            accessibilityLabel={`Preview of ${entry.name}`}
            source={source}
            contentFit="contain"
            onLoad={({ source: { width, height } }) => setImageSize(imageSize ?? { width, height })}
            onError={() => setFailureCount(failureCount + 1)}
            style={StyleSheet.absoluteFill}
          />
          {zoomOptions.isZoomed && (
            <Image source={source} contentFit="contain" style={styles.photoDetail} />
          )}
        </Animated.View>
        {!imageSize && <LoadingIndicator />}
      </View>
    </GestureDetector>
  );
}
