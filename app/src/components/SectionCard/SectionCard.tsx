import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useThemedStyles } from '@/hooks/useThemedStyles';
import { AppText } from '../AppText';
import { createStyles } from './styles';

export function SectionCard({
  title,
  children,
}: {
  title?: string;
  children: ReactNode;
}): ReactElement {
  const styles = useThemedStyles(createStyles);
  return (
    <View style={styles.card}>
      {title !== undefined && (
        <AppText role="heading" variant="itemTitle" style={styles.title}>
          {title}
        </AppText>
      )}
      {children}
    </View>
  );
}
