import type { ComponentProps, ReactElement } from 'react';
import { View } from 'react-native';
import { useThemedStyles } from '@/hooks/useThemedStyles';
import { Icon } from '../Icon';
import { createStyles } from './styles';

/** An icon on a rounded square with sides of `size`. */
export function IconTile({ size = 36, ...iconProps }: ComponentProps<typeof Icon>): ReactElement {
  const styles = useThemedStyles(createStyles);
  return (
    <View style={[styles.tile, { width: size, height: size }]}>
      <Icon {...iconProps} size={Math.round(size * 0.55)} />
    </View>
  );
}
