import type { ReactElement } from 'react';
import { useRetainedError } from '@/hooks/useRetainedError';
import { LoadFailure } from '../LoadFailure';
import { LoadingIndicator } from '../StatusMessage';

/** Shown until content has loaded: a spinner or, once `error` is set, the failure with Retry. */
export function LoadStatus({ error, onRetry }: { error: unknown; onRetry(): void }): ReactElement {
  const failure = useRetainedError(error);

  function retryLoad(): void {
    failure.dismissError();
    onRetry();
  }

  if (!failure.error) return <LoadingIndicator />;
  return <LoadFailure error={failure.error} onRetry={retryLoad} />;
}
