import type { FileEntry } from '@hayloft/contract/entries';
import { ShareSheet } from '@/components/ShareSheet';
import { useOpenOverlay } from '../useOverlays';
import type { GetEntryActions } from './EntryAction';

function canShareEntry(entry: FileEntry): boolean {
  return entry.permission === 'owner' && entry.parentId !== null;
}

export function useShareActions(): GetEntryActions {
  const openOverlay = useOpenOverlay();
  return (entries, onComplete) => {
    if (!entries.every(canShareEntry)) return [];
    return [
      {
        label: 'Share',
        icon: 'person-add-outline',
        requiresConnection: true,
        onPress: () => openOverlay(<ShareSheet entries={entries} onShared={onComplete} />),
      },
    ];
  };
}
