import type { ReactElement } from 'react';
import { PasswordDialog } from '@/components/PasswordDialog';
import { useSession } from '@/hooks/useSession';
import { useToast } from '@/hooks/useToast';
import { resetPasscode } from '@/services/passcode/resetPasscode';

export function ForgotPasscodeDialog(): ReactElement {
  const session = useSession();
  const { showToast } = useToast();

  async function submitPassword(password: string): Promise<void> {
    await resetPasscode(session, password);
    showToast('Passcode turned off. You can set a new one in Settings.');
  }

  return (
    <PasswordDialog
      title="Forgot passcode"
      message="Enter the password that you sign in with. This turns the passcode off, and needs a connection to your server."
      fieldLabel="Account password"
      submitLabel="Unlock"
      onSubmit={submitPassword}
    />
  );
}
