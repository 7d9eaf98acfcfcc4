import { useEffect, type ReactElement } from 'react';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';
import { useThemedStyles } from '@/hooks/useThemedStyles';
import { formatCount } from '@/utils/formatting';
import { createStyles } from './styles';

const SHAKE_OFFSETS = [-12, 12, -8, 8, 0];
const SHAKE_STEP_MS = 60;

interface PasscodeDotsProps {
  filledCount: number;
  dotCount: number;
  hasError: boolean;
}

export function PasscodeDots({ filledCount, dotCount, hasError }: PasscodeDotsProps): ReactElement {
  const styles = useThemedStyles(createStyles);
  const offset = useSharedValue(0);
  const shakeStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));

  useEffect(() => {
    if (!hasError) return;
    const steps = SHAKE_OFFSETS.map((value) => withTiming(value, { duration: SHAKE_STEP_MS }));
    offset.set(withSequence(...steps));
  }, [hasError, offset]);

  return (
    <Animated.View
      accessible
      role="img"
      aria-label={`${formatCount(filledCount, 'digit')} entered`}
      style={[styles.dots, shakeStyle]}
    >
      {Array.from({ length: dotCount }, (_, index) => (
        <View
          key={index}
          style={[styles.dot, hasError && styles.errorDot, index < filledCount && styles.filledDot]}
        />
      ))}
    </Animated.View>
  );
}
