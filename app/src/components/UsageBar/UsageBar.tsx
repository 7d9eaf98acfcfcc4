import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { ThemeColors } from '@/constants/themes';
import { useAppTheme } from '@/hooks/useThemedStyles';
import { formatSize } from '@/utils/formatting';
import { AppText } from '../AppText';
import { styles } from './styles';

export interface UsageSegment {
  label: string;
  sizeBytes: number;
  color: keyof ThemeColors;
}

/** A bar divided in proportion to `segments`, above a legend with their sizes. */
export function UsageBar({ segments }: { segments: UsageSegment[] }): ReactElement {
  const { colors } = useAppTheme();
  const totalBytes = segments.reduce((sum, { sizeBytes }) => sum + sizeBytes, 0);
  return (
    <View style={styles.container}>
      <View aria-hidden style={styles.bar}>
        {segments
          .filter(({ sizeBytes }) => sizeBytes > 0)
          .map(({ label, sizeBytes, color }) => (
            <View
              key={label}
              style={[
                styles.segment,
                {
                  width: `${Math.ceil((100 * sizeBytes) / totalBytes)}%`,
                  backgroundColor: colors[color],
                },
              ]}
            />
          ))}
      </View>
      <View style={styles.legend}>
        {segments.map(({ label, sizeBytes, color }) => (
          <View key={label} style={styles.legendItem}>
            <View style={[styles.swatch, { backgroundColor: colors[color] }]} />
            <AppText variant="caption" color="onSurfaceVariant">
              {`${label} ${formatSize(sizeBytes)}`}
            </AppText>
          </View>
        ))}
      </View>
    </View>
  );
}
