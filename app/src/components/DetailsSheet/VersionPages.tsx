import type { FileEntry } from '@hayloft/contract/entries';
import { useState, type ReactElement } from 'react';
import { useVersionPage } from '@/hooks/details/useVersionPage';
import { Button } from '../Button';
import { LoadStatus } from '../LoadStatus';
import { VersionRow } from './VersionRow';

/** The page of versions at `cursor` and, on request, the pages after it. */
export function VersionPages({ file, cursor }: { file: FileEntry; cursor?: string }): ReactElement {
  const { data: page, error, reloadData } = useVersionPage(file.id, cursor);
  const [isExpanded, setIsExpanded] = useState(false);
  if (!page) return <LoadStatus error={error} onRetry={reloadData} />;

  return (
    <>
      {page.versions.map((version) => (
        <VersionRow key={version.revision} file={file} version={version} />
      ))}
      {page.nextCursor !== null &&
        (isExpanded ? (
          <VersionPages file={file} cursor={page.nextCursor} />
        ) : (
          <Button variant="text" label="Show older versions" onPress={() => setIsExpanded(true)} />
        ))}
    </>
  );
}
