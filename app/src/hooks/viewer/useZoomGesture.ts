import { useEffect, useMemo } from 'react';
import type { ViewStyle } from 'react-native';
import { Gesture, type ComposedGesture } from 'react-native-gesture-handler';
import { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { clampOffset, fitSize, NO_ZOOM, scaleAround, type Size } from '@/utils/zoomGeometry';

const DOUBLE_TAP_SCALE = 2.5;
const MAX_TAP_DISTANCE = 20;

/** The objects and callbacks must keep their identity between renders. */
export interface ZoomOptions {
  viewport: Size;
  /** False resets the zoom, and leaves horizontal drags to the enclosing pager. */
  isZoomed: boolean;
  onZoomChange(isZoomed: boolean): void;
  onTap(): void;
}

/** Pinch, drag and double-tap zoom for an image of `imageSize` that is fitted into the viewport. */
export function useZoomGesture(
  imageSize: Size,
  { viewport, isZoomed, onZoomChange, onTap }: ZoomOptions,
): { gesture: ComposedGesture; zoomStyle: ReturnType<typeof useAnimatedStyle<ViewStyle>> } {
  const zoom = useSharedValue({ ...NO_ZOOM });

  useEffect(() => {
    if (!isZoomed) zoom.set(withTiming({ ...NO_ZOOM }));
  }, [isZoomed, zoom]);

  const gesture = useMemo(() => {
    const fittedImage = fitSize(imageSize, viewport);
    const pinch = Gesture.Pinch()
      .onChange(({ scaleChange, focalX, focalY }) => {
        const scaledZoom = scaleAround(zoom.get(), scaleChange, { x: focalX, y: focalY }, viewport);
        zoom.set(clampOffset(scaledZoom, fittedImage, viewport));
      })
      .onEnd(() => scheduleOnRN(onZoomChange, zoom.get().scale > 1));

    const drag = Gesture.Pan()
      .enabled(isZoomed)
      .averageTouches(true)
      .onChange(({ changeX, changeY }) => {
        const { scale, x, y } = zoom.get();
        zoom.set(clampOffset({ scale, x: x + changeX, y: y + changeY }, fittedImage, viewport));
      });

    const doubleTap = Gesture.Tap()
      .numberOfTaps(2)
      .maxDistance(MAX_TAP_DISTANCE)
      .onStart(({ x, y }) => {
        if (!isZoomed) {
          const scaledZoom = scaleAround(NO_ZOOM, DOUBLE_TAP_SCALE, { x, y }, viewport);
          zoom.set(withTiming({ ...clampOffset(scaledZoom, fittedImage, viewport) }));
        }
        scheduleOnRN(onZoomChange, !isZoomed);
      });

    const singleTap = Gesture.Tap()
      .maxDistance(MAX_TAP_DISTANCE)
      .onStart(() => scheduleOnRN(onTap));

    return Gesture.Race(Gesture.Simultaneous(pinch, drag), Gesture.Exclusive(doubleTap, singleTap));
  }, [imageSize, viewport, isZoomed, onZoomChange, onTap, zoom]);

  const zoomStyle = useAnimatedStyle<ViewStyle>(() => {
    const { scale, x, y } = zoom.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });
  return { gesture, zoomStyle };
}
