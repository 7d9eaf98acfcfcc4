import { DetailsSheet } from '@/components/DetailsSheet';
import { useOpenOverlay } from '../useOverlays';
import { getSingleEntry, type GetEntryActions } from './EntryAction';

export function useDetailActions(): GetEntryActions {
  const openOverlay = useOpenOverlay();
  return (entries) => {
    const entry = getSingleEntry(entries);
    if (!entry) return [];
    return [
      {
        label: 'Details',
        icon: 'information-circle-outline',
        onPress: () => openOverlay(<DetailsSheet initialEntry={entry} />),
      },
    ];
  };
}
