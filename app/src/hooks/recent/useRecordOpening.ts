import type { FileEntry } from '@hayloft/contract/entries';
import { useEffect } from 'react';
import { logError } from '@/utils/errors';
import { useSession } from '../useSession';

/** Adds `entry` to Recent, on mount and whenever its id changes. */
export function useRecordOpening(entry: FileEntry | undefined): void {
  const { recentFiles } = useSession();
  const fileId = entry?.id;
  useEffect(() => {
    if (fileId) recentFiles.recordOpening(fileId).catch(logError);
  }, [recentFiles, fileId]);
}
