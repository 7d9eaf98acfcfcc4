import type { ReactElement } from 'react';
import { useConnectionError } from '@/hooks/useConnectionError';
import { useIsOnline } from '@/hooks/useIsOnline';
import { getUserMessage } from '@/utils/errors';
import { StatusMessage } from '../StatusMessage';

/** Shown in place of content that is neither cached nor available from the server. */
export function LoadFailure({ error, onRetry }: { error: unknown; onRetry(): void }): ReactElement {
  const isOnline = useIsOnline();
  const connectionError = useConnectionError();
  const action = { label: 'Retry', onPress: onRetry };
  return isOnline ? (
    <StatusMessage
      icon="alert-circle-outline"
      title="Couldn't load this"
      message={getUserMessage(error)}
      action={action}
    />
  ) : (
    <StatusMessage
      icon="cloud-offline-outline"
      title={connectionError ?? 'Not available offline'}
      message="This isn't saved on your phone yet. It will load when your server can be reached."
      action={action}
    />
  );
}
