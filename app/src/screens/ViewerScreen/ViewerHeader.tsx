import type { FileEntry } from '@hayloft/contract/entries';
import { findSuiteFormat } from '@hayloft/contract/fileTypes';
import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { CommentsSheet } from '@/components/CommentsSheet';
import { StackHeader } from '@/components/Header';
import { IconButton } from '@/components/IconButton';
import { MenuSheet } from '@/components/MenuSheet';
import { useEntryActions } from '@/hooks/entryActions/useEntryActions';
import { useOpenOverlay } from '@/hooks/useOverlays';
import { getDisplayName } from '@/utils/formatting';

interface ViewerHeaderProps {
  entry: FileEntry;
  /** Opens the comments on mount. */
  showsComments?: boolean;
}

export function ViewerHeader({ entry, showsComments }: ViewerHeaderProps): ReactElement {
  const openOverlay = useOpenOverlay();
  const getActions = useEntryActions();
  const name = getDisplayName(entry);
  const hasComments = findSuiteFormat(entry.mime) !== undefined;

  function openComments(): void {
    openOverlay(<CommentsSheet entry={entry} />);
  }

  const openInitialComments = useEffectEvent(openComments);
  useEffect(() => {
    if (showsComments && hasComments) openInitialComments();
  }, [showsComments, hasComments]);

  return (
    <StackHeader title={name}>
      {hasComments && (
        <IconButton icon="chatbubble-outline" label="Comments" onPress={openComments} />
      )}
      <IconButton
        icon="ellipsis-vertical"
        label="File actions"
        onPress={() => openOverlay(<MenuSheet title={name} actions={getActions([entry])} />)}
      />
    </StackHeader>
  );
}
