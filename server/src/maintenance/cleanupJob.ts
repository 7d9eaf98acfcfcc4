import { readdir, rm, stat } from 'node:fs/promises';
import path from 'node:path';
import type { JobDefinition } from '../jobs/types';

const DAY_MS = 24 * 60 * 60_000;
const UPLOAD_RETENTION_MS = 14 * DAY_MS;
const IDEMPOTENCY_KEY_RETENTION_MS = 180 * DAY_MS;

/** Removes abandoned uploads, temporary files and expired idempotency keys. */
export const cleanupJob: JobDefinition = {
  name: 'clean_up',
  schedule: '17 * * * *',
  async run({ database, contentStore }) {
    await database
      .deleteFrom('idempotency_keys')
      .where('created_at', '<', new Date(Date.now() - IDEMPOTENCY_KEY_RETENTION_MS))
      .execute();
    await removeExpiredFiles(contentStore.uploadDirectory, UPLOAD_RETENTION_MS);
    await removeExpiredFiles(contentStore.temporaryDirectory, DAY_MS);
  },
};

async function removeExpiredFiles(directory: string, maxAgeMs: number): Promise<void> {
  for (const name of await readdir(directory)) {
    const filePath = path.join(directory, name);
    // A commit can move the file away after the directory was read.
    const stats = await stat(filePath).catch(() => null);
    if (stats && Date.now() - stats.mtimeMs > maxAgeMs)
      await rm(filePath, { recursive: true, force: true });
  }
}
