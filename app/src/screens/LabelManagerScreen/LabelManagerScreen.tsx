import type { ReactElement } from 'react';
import { StackHeader } from '@/components/Header';
import { LabelEditorSheet } from '@/components/LabelEditorSheet';
import { LabelList, NewLabelButton } from '@/components/LabelList';
import { Screen } from '@/components/Screen';
import { useOpenOverlay } from '@/hooks/useOverlays';

export function LabelManagerScreen(): ReactElement {
  const openOverlay = useOpenOverlay();
  return (
    <Screen>
      <StackHeader title="Labels">
        <NewLabelButton />
      </StackHeader>
      <LabelList onSelect={(label) => openOverlay(<LabelEditorSheet label={label} />)} />
    </Screen>
  );
}
