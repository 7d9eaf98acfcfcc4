import type { FileEntry } from '@hayloft/contract/entries';
import { getExportName } from '@hayloft/contract/exportNames';
import { getMimeType } from '@hayloft/contract/fileTypes';
import type { RemoteContent } from '@/database/transferRepository';

/** Describes the current version of a file. A suite file gets its OpenDocument name and type. */
export function getRemoteContent({
  id,
  name,
  mime,
  revision,
  sha256,
  sizeBytes,
}: FileEntry): RemoteContent {
  if (!revision || !sha256) throw new TypeError(`Entry ${id} has no content`);
  const exportName = getExportName({ name, mime });
  return {
    fileId: id,
    revision,
    sha256,
    sizeBytes,
    name: exportName,
    mime: getMimeType(exportName),
  };
}
