import { LabelPickerSheet } from '@/components/LabelPickerSheet';
import { useOpenOverlay } from '../useOverlays';
import type { GetEntryActions } from './EntryAction';

export function useLabelActions(): GetEntryActions {
  const openOverlay = useOpenOverlay();
  return (entries, onComplete) => [
    {
      label: 'Label',
      icon: 'pricetag-outline',
      onPress: () => openOverlay(<LabelPickerSheet entries={entries} onSaved={onComplete} />),
    },
  ];
}
