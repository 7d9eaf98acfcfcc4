import type { FileEntry } from '@hayloft/contract/entries';
import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { StackHeader } from '@/components/Header';
import { LoadStatus } from '@/components/LoadStatus';
import { Screen } from '@/components/Screen';
import { ScrollContent } from '@/components/ScrollContent';
import { useRecordOpening } from '@/hooks/recent/useRecordOpening';
import { useCloseOnRemoval } from '@/hooks/useCloseOnRemoval';
import { useGalleryIndex } from '@/hooks/viewer/useGalleryIndex';
import { isGalleryEntry } from '@/utils/gallery';
import { FilePreview } from './FilePreview';
import { Gallery } from './Gallery';
import { ViewerHeader } from './ViewerHeader';

/** The next page of a folder loads this many entries before the end. */
const LOAD_MORE_DISTANCE = 5;

interface ViewerProps {
  /** One file of any type, or several photos and videos. Empty while they load. */
  entries: FileEntry[];
  initialId: string;
  error: unknown;
  onRetry(): void;
  /** Set while the server has more entries. */
  onLoadMore?(): void;
  showsComments?: boolean;
}

export function Viewer({
  entries,
  initialId,
  error,
  onRetry,
  onLoadMore,
  showsComments,
}: ViewerProps): ReactElement {
  const [index, selectIndex] = useGalleryIndex(entries, initialId);
  const entry = entries[index];
  const isClosing = useCloseOnRemoval(entry !== undefined);
  useRecordOpening(entry);

  const loadMore = useEffectEvent(() => onLoadMore?.());
  useEffect(() => {
    if (entries.length - index <= LOAD_MORE_DISTANCE) loadMore();
  }, [entries, index]);

  if (!entry) {
    return (
      <Screen>
        <StackHeader />
        {!isClosing && (
          <ScrollContent>
            <LoadStatus error={error} onRetry={onRetry} />
          </ScrollContent>
        )}
      </Screen>
    );
  }
  if (isGalleryEntry(entry)) {
    return (
      <Gallery
        entries={entries}
        currentEntry={entry}
        index={index}
        hasMore={onLoadMore !== undefined}
        onIndexChange={selectIndex}
      />
    );
  }
  return (
    <Screen>
      <ViewerHeader entry={entry} showsComments={showsComments} />
      <FilePreview entry={entry} />
    </Screen>
  );
}
