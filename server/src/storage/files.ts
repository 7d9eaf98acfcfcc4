import { createHash } from 'node:crypto';
import { createReadStream } from 'node:fs';
import { open } from 'node:fs/promises';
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
