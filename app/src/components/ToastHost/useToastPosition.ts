import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { SPACING } from '@/constants/themes';
import { useOverlayStore } from '@/hooks/useOverlays';
import { useTabBarLayout } from '@/hooks/useTabBarLayout';

/** Above the tab bar, or at the top while the keyboard or an overlay occupies the bottom. */
export function useToastPosition(): { top: number } | { bottom: number } {
  const { top } = useSafeAreaInsets();
  const { contentInset } = useTabBarLayout();
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  const hasOverlay = useStore(useOverlayStore(), (state) => state.overlays.length > 0);
  return isKeyboardVisible || hasOverlay ? { top: top + SPACING.sm } : { bottom: contentInset };
}
