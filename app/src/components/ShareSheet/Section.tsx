import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '../AppText';
import { styles } from './styles';

export function Section({ title, children }: { title: string; children: ReactNode }): ReactElement {
  return (
    <View style={styles.section}>
      <AppText role="heading" variant="label" color="onSurfaceVariant">
        {title}
      </AppText>
      {children}
    </View>
  );
}
