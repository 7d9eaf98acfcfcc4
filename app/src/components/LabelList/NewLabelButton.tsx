import type { ReactElement } from 'react';
import { useOpenOverlay } from '@/hooks/useOverlays';
import { IconButton } from '../IconButton';
import { LabelEditorSheet } from '../LabelEditorSheet';

export function NewLabelButton(): ReactElement {
  const openOverlay = useOpenOverlay();
  return (
    <IconButton
      icon="add"
      iconSize={28}
      label="New label"
      onPress={() => openOverlay(<LabelEditorSheet />)}
    />
  );
}
