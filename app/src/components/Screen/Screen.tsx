import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAppTheme } from '@/hooks/useThemedStyles';

/** Keeps `children` inside the top and side safe areas. Content scrolls through the bottom one. */
export function Screen({ children }: { children: ReactNode }): ReactElement {
  const { colors } = useAppTheme();
  const { top, left, right } = useSafeAreaInsets();
  return (
    <View
      style={{
        flex: 1,
        paddingTop: top,
        paddingLeft: left,
        paddingRight: right,
        backgroundColor: colors.background,
      }}
    >
      {children}
    </View>
  );
}
