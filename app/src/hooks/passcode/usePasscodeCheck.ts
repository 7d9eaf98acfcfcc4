import { useState } from 'react';
import type { PasscodePadProps } from '@/components/PasscodePad';
import { MAX_FAILED_ATTEMPTS, MIN_PASSCODE_LENGTH } from '@/services/passcode/lockRules';
import { getUserMessage } from '@/utils/errors';
import { formatCount } from '@/utils/formatting';
import { useSession } from '../useSession';
import { useRemainingSeconds } from './useRemainingSeconds';
import { useSecurityPrefs } from './useSecurityPrefs';

/** Returns the props of a PasscodePad that checks the current passcode on its last digit. */
export function usePasscodeCheck(onSuccess?: () => unknown): Omit<PasscodePadProps, 'title'> {
  const { passcodeLock } = useSession();
  const prefs = useSecurityPrefs();
  const blockedSeconds = useRemainingSeconds(prefs?.blockedUntilMs ?? null);
  const [digits, setDigits] = useState('');
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const passcodeLength = prefs?.passcodeLength ?? MIN_PASSCODE_LENGTH;

  async function submitPasscode(passcode: string): Promise<void> {
    const remainingCount = MAX_FAILED_ATTEMPTS - (prefs?.failedAttemptCount ?? 0) - 1;
    try {
      if (await passcodeLock.unlockWithPasscode(passcode)) await onSuccess?.();
      else if (remainingCount > 0)
        setErrorMessage(`Wrong passcode. ${formatCount(remainingCount, 'attempt')} left.`);
    } catch (error) {
      setErrorMessage(getUserMessage(error));
    }
    setDigits('');
  }

  function changeDigits(nextDigits: string): void {
    setErrorMessage(null);
    setDigits(nextDigits);
    if (nextDigits.length === passcodeLength) void submitPasscode(nextDigits);
  }

  const isBlocked = blockedSeconds > 0;
  return {
    digits,
    minLength: passcodeLength,
    maxLength: passcodeLength,
    errorMessage: isBlocked ? 'Too many wrong attempts' : errorMessage,
    message: isBlocked ? `Try again in ${formatCount(blockedSeconds, 'second')}` : undefined,
    isDisabled: isBlocked,
    onChange: changeDigits,
  };
}
