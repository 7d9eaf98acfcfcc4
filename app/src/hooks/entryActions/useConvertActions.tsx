import { findConversionFormat } from '@hayloft/contract/conversion';
import { ConvertDialog } from '@/components/ConvertDialog';
import { ConversionBatch } from '@/services/jobs/ConversionBatch';
import { useSiblingPermission } from '../jobs/useSiblingPermission';
import { useOpenOverlay } from '../useOverlays';
import { useSession } from '../useSession';
import type { GetEntryActions } from './EntryAction';

export function useConvertActions(): GetEntryActions {
  const session = useSession();
  const openOverlay = useOpenOverlay();
  const canAddSibling = useSiblingPermission();

  return (entries, onComplete) => {
    const sources = entries.filter(
      (entry) => !entry.isFolder && findConversionFormat(entry.name) && canAddSibling(entry),
    );
    if (sources.length === 0) return [];

    function openDialog(): void {
      const batch = new ConversionBatch(session, sources);
      // The batch first changes when the user confirms the dialog.
      const unsubscribe = batch.store.subscribe(() => {
        unsubscribe();
        onComplete?.();
      });
      openOverlay(<ConvertDialog batch={batch} skippedCount={entries.length - sources.length} />);
    }
    return [
      {
        label: 'Convert',
        icon: 'swap-horizontal-outline',
        requiresConnection: true,
        onPress: openDialog,
      },
    ];
  };
}
