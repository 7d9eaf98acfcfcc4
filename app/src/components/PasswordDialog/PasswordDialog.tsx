import { useState, type ReactElement } from 'react';
import { useOverlaySubmit } from '@/hooks/useOverlaySubmit';
import { AppText } from '../AppText';
import { Dialog } from '../Dialog';
import { PasswordField } from '../PasswordField';

interface PasswordDialogProps {
  title: string;
  message: string;
  fieldLabel: string;
  submitLabel: string;
  /** A rejection is shown below the field. */
  onSubmit(password: string): Promise<unknown>;
}

export function PasswordDialog({
  title,
  message,
  fieldLabel,
  submitLabel,
  onSubmit,
}: PasswordDialogProps): ReactElement {
  const [password, setPassword] = useState('');
  const { runAction, isPending, errorMessage, clearError } = useOverlaySubmit(() =>
    onSubmit(password),
  );

  function changePassword(text: string): void {
    clearError();
    setPassword(text);
  }

  return (
    <Dialog title={title} action={{ label: submitLabel, isBusy: isPending, onPress: runAction }}>
      <AppText color="onSurfaceVariant">{message}</AppText>
      <PasswordField
        label={fieldLabel}
        value={password}
        errorMessage={errorMessage}
        autoFocus
        autoComplete="off"
        returnKeyType="done"
        submitBehavior="submit"
        onChangeText={changePassword}
        onSubmitEditing={runAction}
      />
    </Dialog>
  );
}
