import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { useSession } from '@/hooks/useSession';
import { LoadFailure } from '../LoadFailure';
import { LoadingIndicator, StatusMessage } from '../StatusMessage';

/** Shown when no label is known: the user has none, or they have not loaded. */
export function EmptyLabelList({ onCreate }: { onCreate(): void }): ReactElement {
  const { labelCatalog } = useSession();
  const { labels, error } = useStore(labelCatalog.store);
  if (labels) {
    return (
      <StatusMessage
        icon="pricetags-outline"
        title="No labels yet"
        message="A label gathers files from any of your folders. Only you see your labels."
        action={{ label: 'Create a label', icon: 'add', onPress: onCreate }}
      />
    );
  }
  if (error) return <LoadFailure error={error} onRetry={() => labelCatalog.refreshLabels()} />;
  return <LoadingIndicator />;
}
