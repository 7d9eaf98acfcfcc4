import { useEffect, useMemo } from 'react';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import {
  clamp,
  Easing,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

const TIMING = { duration: 240, easing: Easing.out(Easing.cubic) };
/** A flick turns the page when this much more of its movement would pass the halfway point. */
const FLICK_DURATION_SEC = 0.3;
/** Leaves the left edge to the system's back gesture. */
const BACK_GESTURE_WIDTH = 24;

interface SwipeOptions {
  index: number;
  pageCount: number;
  pageWidth: number;
  isEnabled: boolean;
  /** The height at the bottom in which no swipe starts. */
  excludedHeight: number;
  onIndexChange(index: number): void;
}

/** `position` is the fractional index of the page on screen. It follows the finger and `index`. */
export function useSwipeGesture({
  index,
  pageCount,
  pageWidth,
  isEnabled,
  excludedHeight,
  onIndexChange,
}: SwipeOptions): { gesture: PanGesture; position: SharedValue<number> } {
  const position = useSharedValue(index);

  useEffect(() => {
    position.set(Math.abs(position.get() - index) > 1 ? index : withTiming(index, TIMING));
  }, [index, position]);

  const gesture = useMemo(() => {
    const minIndex = Math.max(index - 1, 0);
    const maxIndex = Math.min(index + 1, pageCount - 1);
    return Gesture.Pan()
      .enabled(isEnabled)
      .maxPointers(1)
      .activeOffsetX([-12, 12])
      .hitSlop({ left: -BACK_GESTURE_WIDTH, bottom: -excludedHeight })
      .onChange(({ changeX }) => {
        position.set(clamp(position.get() - changeX / pageWidth, minIndex, maxIndex));
      })
      .onEnd(({ velocityX }) => {
        const projection = position.get() - (velocityX * FLICK_DURATION_SEC) / pageWidth;
        const nextIndex = clamp(Math.round(projection), minIndex, maxIndex);
        position.set(withTiming(nextIndex, TIMING));
        scheduleOnRN(onIndexChange, nextIndex);
      });
  }, [index, pageCount, pageWidth, isEnabled, excludedHeight, onIndexChange, position]);

  return { gesture, position };
}
