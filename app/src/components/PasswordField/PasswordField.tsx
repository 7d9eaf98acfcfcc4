import { useState, type ReactElement } from 'react';
import { IconButton } from '../IconButton';
import { TextField, type TextFieldProps } from '../TextField';

export function PasswordField(fieldProps: TextFieldProps): ReactElement {
  const [isVisible, setIsVisible] = useState(false);
  return (
    <TextField
      autoCapitalize="none"
      autoCorrect={false}
      secureTextEntry={!isVisible}
      trailing={
        <IconButton
          icon={isVisible ? 'eye-off-outline' : 'eye-outline'}
          label={isVisible ? 'Hide password' : 'Show password'}
          color="onSurfaceVariant"
          iconSize={20}
          onPress={() => setIsVisible(!isVisible)}
        />
      }
      {...fieldProps}
    />
  );
}
