import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { MAX_FIXED_TEXT_SCALE, SPACING } from '@/constants/themes';
import { useAndroidBack } from '@/hooks/useAndroidBack';
import { useCloseOverlay } from '@/hooks/useOverlays';
import { useThemedStyles } from '@/hooks/useThemedStyles';
import { AppText } from '../AppText';
import { Button, type ButtonProps } from '../Button';
import { createStyles } from './styles';

interface DialogProps {
  title: string;
  children?: ReactNode;
  /** The label of the button that closes the dialog. */
  dismissLabel?: string;
  action?: ButtonProps;
}

/** Open it with `useOpenOverlay`. */
export function Dialog({
  title,
  children,
  dismissLabel = 'Cancel',
  action,
}: DialogProps): ReactElement {
  const styles = useThemedStyles(createStyles);
  const { top, bottom } = useSafeAreaInsets();
  const closeOverlay = useCloseOverlay();
  useAndroidBack(closeOverlay);

  return (
    <KeyboardAvoidingView behavior="padding" style={[styles.scrim, { paddingTop: top }]}>
      <ScrollView
        keyboardShouldPersistTaps="always"
        alwaysBounceVertical={false}
        contentContainerStyle={[styles.scrollContent, { paddingBottom: bottom + SPACING.md }]}
      >
        <View role="dialog" style={styles.dialog}>
          <AppText
            role="heading"
            variant="title"
            numberOfLines={3}
            maxFontSizeMultiplier={MAX_FIXED_TEXT_SCALE}
          >
            {title}
          </AppText>
          {children}
          <View style={styles.buttons}>
            <View style={styles.button}>
              <Button variant="secondary" label={dismissLabel} onPress={closeOverlay} />
            </View>
            {action && (
              <View style={styles.button}>
                <Button {...action} />
              </View>
            )}
          </View>
        </View>
      </ScrollView>
    </KeyboardAvoidingView>
  );
}
