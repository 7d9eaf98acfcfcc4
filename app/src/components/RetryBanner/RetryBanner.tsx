import type { ReactElement } from 'react';
import { useIsOnline } from '@/hooks/useIsOnline';
import { getUserMessage } from '@/utils/errors';
import { Banner } from '../Banner';

/** Reports a failed load. It stays hidden offline, where a connection banner gives the cause. */
export function RetryBanner({
  error,
  onRetry,
}: {
  error: unknown;
  onRetry(): void;
}): ReactElement | null {
  const isOnline = useIsOnline();
  if (!error || !isOnline) return null;
  return (
    <Banner
      isError
      icon="alert-circle-outline"
      message={getUserMessage(error)}
      action={{ label: 'Retry', onPress: onRetry }}
    />
  );
}
