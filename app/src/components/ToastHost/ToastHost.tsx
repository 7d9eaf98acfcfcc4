import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useStore } from 'zustand';
import { MAX_FIXED_TEXT_SCALE, DARK_THEME } from '@/constants/themes';
import { useDependencies } from '@/hooks/useDependencies';
import { AppThemeContext } from '@/providers/contexts';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { styles } from './styles';
import { useToastPosition } from './useToastPosition';

const TOAST_DURATION_MS = 4000;
const ACTION_TOAST_DURATION_MS = 8000;

export function ToastHost(): ReactElement | null {
  const { toastStore, platform } = useDependencies();
  const toast = useStore(toastStore, (state) => state.toast);
  const position = useToastPosition();

  useEffect(() => {
    if (!toast) return undefined;
    AccessibilityInfo.announceForAccessibility(toast.message);
    return platform.clock.startTimer(
      toast.action ? ACTION_TOAST_DURATION_MS : TOAST_DURATION_MS,
      () => toastStore.setState({ toast: null }),
    );
  }, [toast, toastStore, platform]);

  function runAction(): void {
    toastStore.setState({ toast: null });
    toast?.action?.onPress();
  }

  if (!toast) return null;
  return (
    <AppThemeContext value={DARK_THEME}>
      <View style={[styles.toast, position]}>
        <AppText
          variant="bodySmall"
          numberOfLines={4}
          maxFontSizeMultiplier={MAX_FIXED_TEXT_SCALE}
          style={styles.message}
        >
          {toast.message}
        </AppText>
        {toast.action && <Button variant="text" label={toast.action.label} onPress={runAction} />}
      </View>
    </AppThemeContext>
  );
}
