import { newPasswordSchema } from '@hayloft/contract/auth';
import { useState } from 'react';
import { changePassword } from '@/api/account';
import { hasErrorCode } from '@/utils/errors';
import { useAppNavigation } from '../useAppNavigation';
import { useAsyncAction } from '../useAsyncAction';
import { useSession } from '../useSession';
import { useToast } from '../useToast';

interface PasswordValues {
  currentPassword: string;
  newPassword: string;
  repeatedPassword: string;
}

type FieldErrors = Partial<PasswordValues>;

interface ChangePasswordForm {
  values: PasswordValues;
  fieldErrors: FieldErrors;
  /** A failure that belongs to no field. */
  errorMessage: string | null;
  isPending: boolean;
  setValues(changes: Partial<PasswordValues>): void;
  submitForm(): void;
}

export function useChangePasswordForm(): ChangePasswordForm {
  const { api } = useSession();
  const { goBack } = useAppNavigation();
  const { showToast } = useToast();
  const [values, setValues] = useState({
    currentPassword: '',
    newPassword: '',
    repeatedPassword: '',
  });
  const [fieldErrors, setFieldErrors] = useState<FieldErrors | null>(null);

  const submission = useAsyncAction(async () => {
    const errors = validatePasswords(values);
    setFieldErrors(errors);
    if (errors) return;
    const { currentPassword, newPassword } = values;
    await changePassword(api, { currentPassword, newPassword });
    showToast('Password changed. Your other devices are signed out.');
    goBack();
  });
  const { errorMessage } = submission;
  const isPasswordWrong = errorMessage !== null && hasErrorCode(submission.error, 'wrong_password');

  return {
    values,
    fieldErrors: isPasswordWrong ? { currentPassword: errorMessage } : (fieldErrors ?? {}),
    errorMessage: isPasswordWrong ? null : errorMessage,
    isPending: submission.isPending,
    setValues(changes) {
      submission.clearError();
      setFieldErrors(null);
      setValues((previousValues) => ({ ...previousValues, ...changes }));
    },
    submitForm: () => void submission.runAction(),
  };
}

/** Returns the error of the first invalid field, or null. */
function validatePasswords({
  currentPassword,
  newPassword,
  repeatedPassword,
}: PasswordValues): FieldErrors | null {
  if (!currentPassword) return { currentPassword: 'Enter your current password' };
  const { error } = newPasswordSchema.safeParse(newPassword);
  if (error) return { newPassword: error.issues[0]?.message };
  if (repeatedPassword !== newPassword) return { repeatedPassword: "The passwords don't match" };
  return null;
}
