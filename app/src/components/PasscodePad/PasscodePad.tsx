import type { ReactElement, ReactNode } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { MAX_FIXED_TEXT_SCALE, SPACING } from '@/constants/themes';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useThemedStyles } from '@/hooks/useThemedStyles';
import { AppText } from '../AppText';
import { Keypad, type KeypadAction } from './Keypad';
import { PasscodeDots } from './PasscodeDots';
import { createStyles } from './styles';

const COMPACT_WINDOW_HEIGHT = 700;

export interface PasscodePadProps {
  title: string;
  message?: string;
  /** Announced to screen readers when it changes. */
  errorMessage?: string | null;
  digits: string;
  minLength: number;
  maxLength: number;
  isDisabled?: boolean;
  onChange(digits: string): void;
  /** The key left of the zero. */
  keypadAction?: KeypadAction;
  /** Omitted in a short window. */
  illustration?: ReactNode;
  /** The button below the keypad. */
  children?: ReactNode;
}

/** A prompt, the dots of the entered digits, and a keypad. It fills its parent. */
export function PasscodePad({
  title,
  message,
  errorMessage,
  digits,
  minLength,
  maxLength,
  isDisabled = false,
  onChange,
  keypadAction,
  illustration,
  children,
}: PasscodePadProps): ReactElement {
  const styles = useThemedStyles(createStyles);
  const { width, height } = useWindowDimensions();
  const paddingBottom = useSafeAreaInsets().bottom + SPACING.sm;
  const isCompact = height < COMPACT_WINDOW_HEIGHT;
  // Larger text would push the keypad out of the window.
  const textProps = { maxFontSizeMultiplier: MAX_FIXED_TEXT_SCALE, style: styles.centeredText };

  useAnnouncement(errorMessage);

  return (
    <ScrollView
      alwaysBounceVertical={false}
      contentContainerStyle={[
        styles.content,
        isCompact && (width > height ? styles.landscapeContent : styles.compactContent),
        { paddingBottom },
      ]}
    >
      <View style={styles.prompt}>
        {!isCompact && illustration}
        <AppText role="heading" variant="title" {...textProps}>
          {title}
        </AppText>
        <PasscodeDots
          filledCount={digits.length}
          dotCount={Math.max(minLength, digits.length)}
          hasError={Boolean(errorMessage)}
        />
        <View style={styles.messages}>
          {Boolean(errorMessage) && (
            <AppText variant="label" color="danger" {...textProps}>
              {errorMessage}
            </AppText>
          )}
          {message !== undefined && (
            <AppText variant="bodySmall" color="onSurfaceVariant" {...textProps}>
              {message}
            </AppText>
          )}
        </View>
      </View>
      <View style={styles.input}>
        <Keypad
          keySize={isCompact ? 62 : 76}
          isDisabled={isDisabled}
          canDelete={digits.length > 0}
          action={keypadAction}
          onDigit={(digit) => digits.length < maxLength && onChange(digits + digit)}
          onDelete={() => onChange(digits.slice(0, -1))}
        />
        <View style={styles.footer}>{children}</View>
      </View>
    </ScrollView>
  );
}
