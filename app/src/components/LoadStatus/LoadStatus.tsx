import type { ReactElement } from 'react';
import { LoadFailure } from '../LoadFailure';
import { LoadingIndicator } from '../StatusMessage';

/** Shown until content has loaded: a spinner or, once `error` is set, the failure with Retry. */
export function LoadStatus({ error, onRetry }: { error: unknown; onRetry(): void }): ReactElement {
  return error ? <LoadFailure error={error} onRetry={onRetry} /> : <LoadingIndicator />;
}
