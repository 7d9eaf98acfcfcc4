import { useState, type ReactElement } from 'react';
import { AppText } from '@/components/AppText';
import { Dialog } from '@/components/Dialog';
import { PasswordField } from '@/components/PasswordField';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useSession } from '@/hooks/useSession';
import { useToast } from '@/hooks/useToast';
import { resetPasscode } from '@/services/passcode/resetPasscode';

export function ForgotPasscodeDialog(): ReactElement {
  const session = useSession();
  const { showToast } = useToast();
  const [password, setPassword] = useState('');
  const { runAction, isPending, errorMessage, clearError } = useAsyncAction(async () => {
    await resetPasscode(session, password);
    showToast('Passcode turned off. You can set a new one in Settings.');
  });

  function changePassword(text: string): void {
    clearError();
    setPassword(text);
  }

  return (
    <Dialog
      title="Forgot passcode"
      action={{ label: 'Unlock', isBusy: isPending, onPress: runAction }}
    >
      <AppText color="onSurfaceVariant">
        Enter the password that you sign in with. This turns the passcode off, and needs a
        connection to your server.
      </AppText>
      <PasswordField
        label="Account password"
        value={password}
        errorMessage={errorMessage}
        autoFocus
        returnKeyType="go"
        submitBehavior="submit"
        onChangeText={changePassword}
        onSubmitEditing={runAction}
      />
    </Dialog>
  );
}
