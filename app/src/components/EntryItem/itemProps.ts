import type { FileEntry } from '@hayloft/contract/entries';
import type { Label } from '@hayloft/contract/labels';
import type { PressableProps } from 'react-native';
import { getEntryLabels } from '@/services/labels/visibleLabels';

export const MAX_VISIBLE_LABELS = 3;

/** `allLabels` and the callbacks must keep their identity, because the items are memoized. */
export interface EntryItemProps {
  entry: FileEntry;
  detail: string;
  allLabels: Label[];
  isSelecting: boolean;
  isSelected: boolean;
  onOpen(entry: FileEntry): void;
  onToggle(entry: FileEntry): void;
  onShowActions(entry: FileEntry): void;
}

export function getPressProps({
  entry,
  detail,
  allLabels,
  isSelecting,
  isSelected,
  onOpen,
  onToggle,
}: EntryItemProps): Omit<PressableProps, 'style'> {
  const hints = [detail, ...getEntryLabels(entry, allLabels).map(({ name }) => `Label ${name}`)];
  if (entry.isShared) hints.push('Shared');
  return {
    role: isSelecting ? 'checkbox' : 'button',
    'aria-checked': isSelecting ? isSelected : undefined,
    accessibilityHint: hints.join(', '),
    onPress: () => (isSelecting ? onToggle(entry) : onOpen(entry)),
    onLongPress: () => onToggle(entry),
  };
}
