import { useCallback } from 'react';
import type { ExportedFile } from '@/platform/files';
import { useDependencies } from '../useDependencies';
import { useToast } from '../useToast';

export type ExportIntent = 'open' | 'save';

/** Returns a function that hands a local file to another app, or saves a copy of it. */
export function useFileExport(): (file: ExportedFile, intent: ExportIntent) => Promise<void> {
  const { fileExporter } = useDependencies().platform;
  const { showToast, showError } = useToast();
  return useCallback(
    async (file, intent) => {
      try {
        if (intent === 'open') await fileExporter.openInOtherApp(file);
        else if (await fileExporter.saveCopy(file)) showToast('Saved to this phone');
      } catch (error) {
        showError(error);
      }
    },
    [fileExporter, showToast, showError],
  );
}
