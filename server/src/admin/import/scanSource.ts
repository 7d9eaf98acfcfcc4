import { lstatSync, readdirSync, type Stats } from 'node:fs';
import { sanitizeName } from '@hayloft/contract/names';
import { timestampSchema } from '@hayloft/contract/uploads';

/** Thumbnails, recycle bins and snapshots that NAS and desktop systems leave among a user's files. */
const SYSTEM_NAME =
  /^(@eaDir|@tmp|@Recycle|@Recently-Snapshot|#recycle|#snapshot|\.@__thumb|\.SynologyWorkingDirectory|\.AppleDouble|\.DS_Store|\._.*|\.Trash-\d+|\.Trashes|\.Spotlight-V100|\.fseventsd|\$RECYCLE\.BIN|System Volume Information|Thumbs\.db|desktop\.ini|lost\+found)$/i;

export interface SourceItem {
  /** Bytes, because a name on disk need not be valid UTF-8. */
  path: Buffer;
  /** The name in the drive. */
  name: string;
  /** Null for an item directly in the source directory. */
  parent: SourceItem | null;
}

export interface SourceFile extends SourceItem {
  sizeBytes: number;
  modifiedAt: Date;
}

export interface ImportNotice {
  type: 'renamed' | 'skipped' | 'failed';
  path: Buffer;
  detail: string;
}

export interface SourceTree {
  /** Parents precede their children. */
  directories: SourceItem[];
  files: SourceFile[];
}

/** Returns the Unix epoch for a time that the API cannot represent. */
export function getModificationTime({ mtime }: Stats): Date {
  return timestampSchema.safeParse(mtime.toJSON()).success ? mtime : new Date(0);
}

/** Only reads the source, and never follows a symbolic link inside it. */
export function scanSource(
  sourceDirectory: string,
  onNotice: (notice: ImportNotice) => void,
): SourceTree {
  const tree: SourceTree = { directories: [], files: [] };

  function scanDirectory(directoryPath: Buffer, parent: SourceItem | null): void {
    for (const rawName of readdirSync(directoryPath, 'buffer')) {
      const path = Buffer.concat([directoryPath, Buffer.from('/'), rawName]);
      try {
        scanItem({ path, parent, name: sanitizeName(rawName.toString()) }, rawName.toString());
      } catch (error) {
        onNotice({ type: 'failed', path, detail: (error as Error).message });
      }
    }
  }

  function scanItem(item: SourceItem, sourceName: string): void {
    const { path, name } = item;
    if (SYSTEM_NAME.test(sourceName))
      return onNotice({ type: 'skipped', path, detail: 'system data' });
    const stats = lstatSync(path);
    if (!stats.isFile() && !stats.isDirectory())
      return onNotice({ type: 'skipped', path, detail: 'a link or a special file' });
    if (name !== sourceName.normalize('NFC')) onNotice({ type: 'renamed', path, detail: name });

    if (stats.isFile()) {
      tree.files.push({ ...item, sizeBytes: stats.size, modifiedAt: getModificationTime(stats) });
    } else {
      tree.directories.push(item);
      scanDirectory(path, item);
    }
  }

  scanDirectory(Buffer.from(sourceDirectory), null);
  return tree;
}
