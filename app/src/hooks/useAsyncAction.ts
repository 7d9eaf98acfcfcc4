import { useState } from 'react';
import { getUserMessage } from '@/utils/errors';

export interface AsyncAction<Arguments extends unknown[]> {
  /** Does nothing while a previous call is pending. */
  runAction(...actionArguments: Arguments): Promise<void>;
  isPending: boolean;
  error: unknown;
  errorMessage: string | null;
  clearError(): void;
}

/** Tracks the pending and error state of an action, such as submitting a form. */
export function useAsyncAction<Arguments extends unknown[]>(
  action: (...actionArguments: Arguments) => Promise<unknown>,
): AsyncAction<Arguments> {
  const [isPending, setIsPending] = useState(false);
  const [error, setError] = useState<unknown>(null);

  async function runAction(...actionArguments: Arguments): Promise<void> {
    if (isPending) return;
    setIsPending(true);
    setError(null);
    await action(...actionArguments).catch(setError);
    setIsPending(false);
  }

  return {
    runAction,
    isPending,
    error,
    errorMessage: error ? getUserMessage(error) : null,
    clearError: () => setError(null),
  };
}
