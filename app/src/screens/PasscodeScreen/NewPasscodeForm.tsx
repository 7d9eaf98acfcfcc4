import { useState, type ReactElement } from 'react';
import { Button } from '@/components/Button';
import { PasscodePad } from '@/components/PasscodePad';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import {
  isValidPasscode,
  MAX_PASSCODE_LENGTH,
  MIN_PASSCODE_LENGTH,
} from '@/services/passcode/lockRules';
import { UserFacingError } from '@/utils/errors';

/** Asks for a new passcode, and then for its repetition. */
export function NewPasscodeForm({
  onSubmit,
}: {
  onSubmit(passcode: string): Promise<void>;
}): ReactElement {
  const [passcode, setPasscode] = useState('');
  const [repetition, setRepetition] = useState<string | null>(null);
  const { runAction, errorMessage, clearError } = useAsyncAction(async (digits: string) => {
    try {
      if (digits !== passcode) throw new UserFacingError("The passcodes didn't match");
      await onSubmit(passcode);
    } catch (error) {
      setPasscode('');
      setRepetition(null);
      throw error;
    }
  });

  function changePasscode(digits: string): void {
    clearError();
    setPasscode(digits);
  }

  function changeRepetition(digits: string): void {
    setRepetition(digits);
    if (digits.length === passcode.length) void runAction(digits);
  }

  if (repetition !== null) {
    return (
      <PasscodePad
        title="Enter it again"
        digits={repetition}
        minLength={passcode.length}
        maxLength={passcode.length}
        onChange={changeRepetition}
      />
    );
  }
  return (
    <PasscodePad
      title="Choose a passcode"
      message={`Use ${MIN_PASSCODE_LENGTH} to ${MAX_PASSCODE_LENGTH} digits`}
      errorMessage={errorMessage}
      digits={passcode}
      minLength={MIN_PASSCODE_LENGTH}
      maxLength={MAX_PASSCODE_LENGTH}
      onChange={changePasscode}
    >
      <Button
        label="Continue"
        isDisabled={!isValidPasscode(passcode)}
        onPress={() => setRepetition('')}
      />
    </PasscodePad>
  );
}
