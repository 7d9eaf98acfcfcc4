import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { useSession } from '@/hooks/useSession';
import { LoadStatus } from '../LoadStatus';
import { StatusMessage } from '../StatusMessage';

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
  return <LoadStatus error={error} onRetry={() => labelCatalog.refreshLabels()} />;
}
