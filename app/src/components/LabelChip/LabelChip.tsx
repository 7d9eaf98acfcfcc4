import type { Label, LabelFields } from '@hayloft/contract/labels';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useAppTheme, useThemedStyles } from '@/hooks/useThemedStyles';
import { getVisibleColor } from '@/utils/labelColors';
import { AppText } from '../AppText';
import { IconTile } from '../IconTile';
import { createStyles } from './styles';

function useVisibleColor(color: string): string {
  return getVisibleColor(color, useAppTheme().colors.surfaceVariant);
}

export function LabelDot({ color }: { color: string }): ReactElement {
  const styles = useThemedStyles(createStyles);
  return <View style={[styles.dot, { backgroundColor: useVisibleColor(color) }]} />;
}

export function LabelIcon({ color, size }: { color: string; size?: number }): ReactElement {
  return <IconTile name="pricetag" size={size} tint={useVisibleColor(color)} />;
}

export function LabelChip({ name, color }: LabelFields): ReactElement {
  const styles = useThemedStyles(createStyles);
  return (
    <View style={styles.chip}>
      <LabelDot color={color} />
      <AppText variant="caption" numberOfLines={1} style={styles.name}>
        {name}
      </AppText>
    </View>
  );
}

interface LabelChipsProps {
  labels: Label[];
  /** Further labels are shown as a count. */
  maxCount?: number;
}

export function LabelChips({ labels, maxCount = Infinity }: LabelChipsProps): ReactElement | null {
  const styles = useThemedStyles(createStyles);
  if (labels.length === 0) return null;
  return (
    <View style={styles.chips}>
      {labels.slice(0, maxCount).map(({ id, name, color }) => (
        <LabelChip key={id} name={name} color={color} />
      ))}
      {labels.length > maxCount && (
        <AppText variant="caption" color="onSurfaceVariant">
          +{labels.length - maxCount}
        </AppText>
      )}
    </View>
  );
}
