import type { FileEntry } from '@hayloft/contract/entries';
import type { ReactElement } from 'react';

export function CommentsSheet(_props: { entry: FileEntry }): ReactElement | null {
  return null;
}
