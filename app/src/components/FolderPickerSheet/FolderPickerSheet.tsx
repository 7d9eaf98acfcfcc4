import type { FileEntry, PathSegment } from '@hayloft/contract/entries';
import { useState, type ReactElement } from 'react';
import { useSession } from '@/hooks/useSession';
import { FolderPath } from '../FolderPath';
import { Sheet } from '../Sheet';
import { PickerFolder } from './PickerFolder';

export interface PickedFolder {
  folder: FileEntry;
  /** The ancestors of `folder`, followed by `folder`. */
  path: PathSegment[];
}

interface FolderPickerSheetProps {
  title: string;
  subtitle?: string;
  submitLabel: string;
  /** A rejection is shown in the sheet, which stays open. */
  onSubmit(pickedFolder: PickedFolder): Promise<unknown>;
}

export function FolderPickerSheet({
  title,
  subtitle,
  submitLabel,
  onSubmit,
}: FolderPickerSheetProps): ReactElement {
  const root = { id: useSession().account.rootFolderId, name: 'My Files' };
  const [path, setPath] = useState<PathSegment[]>([root]);
  const { id, name } = path.at(-1) ?? root;

  return (
    <Sheet isTall title={title} subtitle={subtitle}>
      <FolderPath
        ancestors={path.slice(0, -1)}
        name={name}
        onSelectAncestor={(ancestor) => setPath(path.slice(0, path.indexOf(ancestor) + 1))}
      />
      <PickerFolder
        key={id}
        folderId={id}
        submitLabel={submitLabel}
        onOpen={(folder) => setPath([...path, { id: folder.id, name: folder.name }])}
        onSubmit={(folder) => onSubmit({ folder, path })}
      />
    </Sheet>
  );
}
