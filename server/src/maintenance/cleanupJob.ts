import { rm } from 'node:fs/promises';
import type { JobDefinition } from '../jobs/types';
import { listExpiredPaths } from '../storage/files';
import { removeOrphanedContent } from './orphanedContent';

const DAY_MS = 24 * 60 * 60_000;
const UPLOAD_RETENTION_MS = 14 * DAY_MS;
const IDEMPOTENCY_KEY_RETENTION_MS = 180 * DAY_MS;

/** Removes abandoned uploads, temporary files, orphaned content and expired idempotency keys. */
export const cleanupJob: JobDefinition = {
  name: 'clean_up',
  schedule: '17 * * * *',
  async run(context) {
    const { database, contentStore } = context;
    await database
      .deleteFrom('idempotency_keys')
      .where('created_at', '<', new Date(Date.now() - IDEMPOTENCY_KEY_RETENTION_MS))
      .execute();
    await removeExpiredFiles(contentStore.uploadDirectory, UPLOAD_RETENTION_MS);
    await removeExpiredFiles(contentStore.temporaryDirectory, DAY_MS);
    await removeOrphanedContent(context, DAY_MS);
  },
};

async function removeExpiredFiles(directory: string, maxAgeMs: number): Promise<void> {
  for (const expiredPath of await listExpiredPaths(directory, maxAgeMs)) {
    await rm(expiredPath, { recursive: true, force: true });
  }
}
