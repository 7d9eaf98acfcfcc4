import type { FileEntry } from '@hayloft/contract/entries';
import type { ErrorCode } from '@hayloft/contract/errors';
import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';
import { LoadFailure } from '@/components/LoadFailure';
import { useIsOnline } from '@/hooks/useIsOnline';
import { getUserMessage, hasErrorCode } from '@/utils/errors';
import { NoPreview } from './NoPreview';
import { styles } from './styles';

/** The server has the file, but cannot render it. */
const RENDER_ERROR_CODES: ErrorCode[] = ['unsupported_content', 'limit_exceeded', 'unavailable'];

interface PreviewFailureProps {
  entry: FileEntry;
  /** Unset when a native view failed, because those report no usable cause. */
  error?: unknown;
  onRetry(): void;
}

export function PreviewFailure({ entry, error, onRetry }: PreviewFailureProps): ReactElement {
  const isOnline = useIsOnline();
  if (RENDER_ERROR_CODES.some((code) => hasErrorCode(error, code)))
    return <NoPreview entry={entry} message={getUserMessage(error)} />;
  if (error || !isOnline) {
    return (
      <ScrollView contentContainerStyle={styles.centeredContent}>
        <LoadFailure error={error} onRetry={onRetry} />
      </ScrollView>
    );
  }
  return (
    <NoPreview
      entry={entry}
      message="This file didn't load. It may be in a format that this phone can't open."
      onRetry={onRetry}
    />
  );
}
