import type { FileEntry } from '@hayloft/contract/entries';
import { useState, type ComponentType, type ReactElement } from 'react';
import { LoadingIndicator } from '@/components/StatusMessage';
import { usePreviewUri } from '@/hooks/viewer/usePreviewUri';
import type { MediaViewProps } from '@/platform/media';
import { getDisplayName } from '@/utils/formatting';
import { PreviewFailure } from './PreviewFailure';

interface PreviewLoaderProps {
  entry: FileEntry;
  view: ComponentType<MediaViewProps>;
}

/** Shows the entry's preview in `view`. It starts over on Retry, and when the content changes. */
export function PreviewLoader({ entry, view }: PreviewLoaderProps): ReactElement {
  const [retryCount, setRetryCount] = useState(0);
  return (
    <PreviewAttempt
      key={`${entry.revision} ${entry.mime} ${retryCount}`}
      entry={entry}
      view={view}
      onRetry={() => setRetryCount(retryCount + 1)}
    />
  );
}

function PreviewAttempt({
  entry,
  view: MediaView,
  onRetry,
}: PreviewLoaderProps & { onRetry(): void }): ReactElement {
  const { uri, error } = usePreviewUri(entry);
  const [hasViewFailed, setHasViewFailed] = useState(false);

  if (error || hasViewFailed)
    return <PreviewFailure entry={entry} error={error} onRetry={onRetry} />;
  if (!uri) return <LoadingIndicator />;
  return (
    <MediaView
      uri={uri}
      label={`Preview of ${getDisplayName(entry)}`}
      onError={() => setHasViewFailed(true)}
    />
  );
}
