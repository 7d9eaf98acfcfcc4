import { createHash } from 'node:crypto';
import { open, readdir, stat } from 'node:fs/promises';
import path from 'node:path';
import { MIB } from '@hayloft/contract/limits';

const HASH_BUFFER_BYTES = MIB / 4;

/** Calls fsync on a file or a directory. */
export async function syncPath(targetPath: string): Promise<void> {
  const handle = await open(targetPath, 'r');
  try {
    await handle.sync();
  } finally {
    await handle.close();
  }
}

/** Reuses one buffer. A read stream allocates one per read, which dominates on small files. */
export async function computeSha256(filePath: string): Promise<string> {
  const hash = createHash('sha256');
  const buffer = Buffer.allocUnsafe(HASH_BUFFER_BYTES);
  const handle = await open(filePath, 'r');
  try {
    for (;;) {
      const { bytesRead } = await handle.read(buffer);
      if (bytesRead === 0) return hash.digest('hex');
      hash.update(buffer.subarray(0, bytesRead));
    }
  } finally {
    await handle.close();
  }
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
