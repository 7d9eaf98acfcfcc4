import path from 'node:path';
import { MAX_PAGE_SIZE } from '@hayloft/contract/limits';
import { getNameKey, toLocalFileName } from '@hayloft/contract/names';
import { DEFAULT_SORT_ORDER } from '@hayloft/contract/sorting';
import type { Database } from '../../database/connection';
import { readFolderPage } from '../../entries/listingService';

export interface ExportItem {
  outputPath: string;
  modifiedAt: Date;
  /** Null for a folder. */
  storageKey: string | null;
  sha256: string | null;
}

/** Lists everything below `rootId` outside the trash, parents first, from one snapshot. */
export function planExport(
  database: Database,
  rootId: string,
  outputDirectory: string,
): Promise<ExportItem[]> {
  return database
    .transaction()
    .setIsolationLevel('repeatable read')
    .execute(async (transaction) => {
      const items: ExportItem[] = [];
      for await (const item of walkFolder(transaction, rootId, outputDirectory)) items.push(item);
      return items;
    });
}

async function* walkFolder(
  database: Database,
  folderId: string,
  directory: string,
): AsyncGenerator<ExportItem> {
  const takenKeys = new Set<string>();
  let cursor: string | undefined;
  do {
    const page = await readFolderPage(database, folderId, {
      ...DEFAULT_SORT_ORDER,
      limit: MAX_PAGE_SIZE,
      cursor,
    });
    for (const row of page.rows) {
      const outputPath = path.join(directory, reserveLocalName(row.name, takenKeys));
      yield {
        outputPath,
        modifiedAt: row.modified_at,
        storageKey: row.storage_key,
        sha256: row.sha256,
      };
      if (row.is_folder) yield* walkFolder(database, row.id, outputPath);
    }
    cursor = page.nextCursor ?? undefined;
  } while (cursor);
}

/** Two long names can be equal once they are truncated to the file system's limit. */
function reserveLocalName(name: string, takenKeys: Set<string>): string {
  let localName = toLocalFileName(name);
  for (let index = 1; takenKeys.has(getNameKey(localName)); index++)
    localName = toLocalFileName(name, ` (${index})`);
  takenKeys.add(getNameKey(localName));
  return localName;
}
