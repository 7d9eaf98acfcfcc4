import type { FileEntry } from '@hayloft/contract/entries';
import type { PressableProps } from 'react-native';

/** The callbacks must keep their identity, because the items are memoized. */
export interface EntryItemProps {
  entry: FileEntry;
  detail: string;
  isSelecting: boolean;
  isSelected: boolean;
  onOpen(entry: FileEntry): void;
  onToggle(entry: FileEntry): void;
  onShowActions(entry: FileEntry): void;
}

export function getPressProps({
  entry,
  detail,
  isSelecting,
  isSelected,
  onOpen,
  onToggle,
}: EntryItemProps): Omit<PressableProps, 'style'> {
  return {
    role: isSelecting ? 'checkbox' : 'button',
    'aria-checked': isSelecting ? isSelected : undefined,
    accessibilityHint: detail,
    onPress: () => (isSelecting ? onToggle(entry) : onOpen(entry)),
    onLongPress: () => onToggle(entry),
  };
}
