import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useThemedStyles } from '@/hooks/useThemedStyles';
import { createStyles } from './styles';

export function ProgressBar({
  fraction,
  label,
}: {
  fraction: number;
  label: string;
}): ReactElement {
  const styles = useThemedStyles(createStyles);
  const percentage = Math.round(Math.min(fraction, 1) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${percentage}%` }]} />
    </View>
  );
}
