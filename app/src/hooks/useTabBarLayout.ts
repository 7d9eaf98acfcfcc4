import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACING, TAB_BAR_HEIGHT } from '@/constants/themes';

interface TabBarLayout {
  /** The distance between the floating bar and the bottom of the screen. */
  bottomOffset: number;
  /** The bottom padding with which content scrolls clear of the bar. */
  contentInset: number;
}

export function useTabBarLayout(): TabBarLayout {
  const bottomOffset = Math.max(useSafeAreaInsets().bottom, SPACING.md);
  return { bottomOffset, contentInset: bottomOffset + TAB_BAR_HEIGHT + SPACING.md };
}
