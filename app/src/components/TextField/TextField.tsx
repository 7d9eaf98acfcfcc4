import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { useContext, useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import { useAppTheme, useThemedStyles } from '@/hooks/useThemedStyles';
import { IsInsideSheetContext } from '@/providers/contexts';
import { AppText } from '../AppText';
import { ErrorText } from '../ErrorText';
import { createStyles } from './styles';

export interface TextFieldProps extends Omit<TextInputProps, 'style' | 'onFocus' | 'onBlur'> {
  label: string;
  errorMessage?: string | null;
  /** A control at the end of the field. */
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  errorMessage,
  trailing,
  ...inputProps
}: TextFieldProps): ReactElement {
  const { colors, scheme } = useAppTheme();
  const styles = useThemedStyles(createStyles);
  const [isFocused, setIsFocused] = useState(false);
  // A sheet moves above the keyboard only for its own input component.
  const Input = useContext(IsInsideSheetContext)
    ? (BottomSheetTextInput as unknown as typeof TextInput)
    : TextInput;

  return (
    <View style={styles.field}>
      <AppText variant="label" color="onSurfaceVariant">
        {label}
      </AppText>
      <View
        style={[
          styles.box,
          isFocused && styles.focusedBox,
          Boolean(errorMessage) && styles.invalidBox,
        ]}
      >
        <Input
          aria-label={label}
          placeholderTextColor={colors.onSurfaceVariant}
          keyboardAppearance={scheme}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={styles.input}
          {...inputProps}
        />
        {trailing}
      </View>
      <ErrorText message={errorMessage} />
    </View>
  );
}
