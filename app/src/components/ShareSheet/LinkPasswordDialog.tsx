import { linkPasswordSchema } from '@hayloft/contract/links';
import type { ReactElement } from 'react';
import { UserFacingError } from '@/utils/errors';
import { PasswordDialog } from '../PasswordDialog';

export function LinkPasswordDialog({
  onSubmit,
}: {
  onSubmit(password: string): Promise<void>;
}): ReactElement {
  async function submitPassword(password: string): Promise<void> {
    const { error } = linkPasswordSchema.safeParse(password);
    if (error) throw new UserFacingError(error.issues[0]?.message);
    await onSubmit(password);
  }

  return (
    <PasswordDialog
      title="Link password"
      message="People need it to open the link."
      fieldLabel="New password"
      submitLabel="Save"
      onSubmit={submitPassword}
    />
  );
}
