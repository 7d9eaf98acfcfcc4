import { linkPasswordSchema } from '@hayloft/contract/links';
import { useState, type ReactElement } from 'react';
import { useOverlaySubmit } from '@/hooks/useOverlaySubmit';
import { UserFacingError } from '@/utils/errors';
import { Dialog } from '../Dialog';
import { PasswordField } from '../PasswordField';

export function LinkPasswordDialog({
  onSubmit,
}: {
  onSubmit(password: string): Promise<void>;
}): ReactElement {
  const [password, setPassword] = useState('');
  const { runAction, isPending, errorMessage } = useOverlaySubmit(async () => {
    const { error } = linkPasswordSchema.safeParse(password);
    if (error) throw new UserFacingError(error.issues[0]?.message);
    await onSubmit(password);
  });

  return (
    <Dialog title="Link password" action={{ label: 'Save', isBusy: isPending, onPress: runAction }}>
      <PasswordField
        label="New password"
        value={password}
        errorMessage={errorMessage}
        autoFocus
        autoComplete="off"
        returnKeyType="done"
        submitBehavior="submit"
        onChangeText={setPassword}
        onSubmitEditing={runAction}
      />
    </Dialog>
  );
}
