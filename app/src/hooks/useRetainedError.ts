import { useState } from 'react';
import { isConnectionError } from '@/api/ApiError';

/**
 * Returns `error` or, while it is null, the last connection error that was not dismissed.
 * An automatic retry clears `error`, and can then last for a whole timeout.
 */
export function useRetainedError(error: unknown): { error: unknown; dismissError(): void } {
  const [retained, setRetained] = useState<{ error: unknown; isDismissed: boolean }>();
  if (isConnectionError(error) && error !== retained?.error)
    setRetained({ error, isDismissed: false });

  return {
    error: error ?? (retained?.isDismissed ? null : retained?.error),
    dismissError: () => setRetained({ error: retained?.error, isDismissed: true }),
  };
}
