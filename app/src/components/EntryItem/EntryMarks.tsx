import type { FileEntry } from '@hayloft/contract/entries';
import type { ReactElement } from 'react';
import { Icon } from '../Icon';
import { OfflineMark } from '../OfflineMark';

export function EntryMarks({ entry }: { entry: FileEntry }): ReactElement {
  return (
    <>
      {entry.isShared && <Icon name="people" size={14} color="onSurfaceVariant" />}
      <OfflineMark entry={entry} />
    </>
  );
}
