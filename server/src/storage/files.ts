import { createHash } from 'node:crypto';
import { createReadStream } from 'node:fs';
import { open, readdir, stat } from 'node:fs/promises';
import path from 'node:path';
import { MIB } from '@hayloft/contract/limits';

/** Calls fsync on a file or a directory. */
export async function syncPath(targetPath: string): Promise<void> {
  const handle = await open(targetPath, 'r');
  try {
    await handle.sync();
  } finally {
    await handle.close();
  }
}

export async function computeSha256(filePath: string): Promise<string> {
  const hash = createHash('sha256');
  for await (const chunk of createReadStream(filePath, { highWaterMark: MIB })) hash.update(chunk);
  return hash.digest('hex');
}

/** Returns the paths in `directory` that were last modified at least `minAgeMs` ago. */
export async function listExpiredPaths(directory: string, minAgeMs: number): Promise<string[]> {
  const expiredPaths: string[] = [];
  for (const name of await readdir(directory)) {
    const itemPath = path.join(directory, name);
    // A commit can move the file away after the directory was read.
    const stats = await stat(itemPath).catch(() => null);
    if (stats && Date.now() - stats.mtimeMs >= minAgeMs) expiredPaths.push(itemPath);
  }
  return expiredPaths;
}
