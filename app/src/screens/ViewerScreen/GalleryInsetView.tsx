import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { MIN_TOUCH_TARGET } from '@/constants/themes';

const HEADER_HEIGHT = 56;
const FOOTER_HEIGHT = MIN_TOUCH_TARGET;

/** Keeps content that has its own controls clear of the gallery's bars. */
export function GalleryInsetView({ children }: { children: ReactNode }): ReactElement {
  const insets = useSafeAreaInsets();
  const style = {
    flex: 1,
    marginTop: insets.top + HEADER_HEIGHT,
    marginBottom: insets.bottom + FOOTER_HEIGHT,
    marginLeft: insets.left,
    marginRight: insets.right,
  };
  return <View style={style}>{children}</View>;
}
