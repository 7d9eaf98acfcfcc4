import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useThemedStyles } from '@/hooks/useThemedStyles';
import { Icon } from '../Icon';
import { createStyles } from './styles';

export function CheckMark({ isChecked }: { isChecked: boolean }): ReactElement {
  const styles = useThemedStyles(createStyles);
  return (
    <View style={[styles.circle, isChecked && styles.checkedCircle]}>
      {isChecked && <Icon name="checkmark" size={16} color="onAccent" />}
    </View>
  );
}
