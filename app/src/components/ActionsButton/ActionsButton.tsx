import type { ReactElement } from 'react';
import { IconButton } from '../IconButton';

/** The button at the end of a row, which opens the menu of the item called `name`. */
export function ActionsButton({ name, onPress }: { name: string; onPress(): void }): ReactElement {
  return (
    <IconButton
      icon="ellipsis-vertical"
      iconSize={18}
      color="onSurfaceVariant"
      label={`Actions for ${name}`}
      onPress={onPress}
    />
  );
}
