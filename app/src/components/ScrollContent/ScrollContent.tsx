import type { ReactElement, ReactNode } from 'react';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useTabBarLayout } from '@/hooks/useTabBarLayout';
import { styles } from './styles';

/** Keeps a focused field's error text and the button below it above the keyboard. */
const KEYBOARD_OFFSET = 120;

/** The scrolling body of a screen, clear of the tab bar and the keyboard. */
export function ScrollContent({ children }: { children: ReactNode }): ReactElement {
  const { contentInset } = useTabBarLayout();
  return (
    <KeyboardAwareScrollView
      bottomOffset={KEYBOARD_OFFSET}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, { paddingBottom: contentInset }]}
    >
      {children}
    </KeyboardAwareScrollView>
  );
}
