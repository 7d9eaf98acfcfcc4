import { RETENTION_DAYS } from '@hayloft/contract/limits';
import type { ServerContext } from '../context';
import type { Database } from '../database/connection';
import { lockRoots } from '../entries/treeRepository';
import type { JobDefinition } from '../jobs/types';
import {
  deleteReleasedVersions,
  listExpiredVersions,
  listReleasedVersions,
  listUnreleasedIds,
  releaseSubtrees,
  releaseVersions,
} from './releaseRepository';
import { listRootIdsWithTrash, listTrashedIds, markEntriesPurged } from './repository';

const RETENTION_MS = RETENTION_DAYS * 24 * 60 * 60_000;

/** Each step reads its work from the database, so the next run completes an interrupted one. */
export const purgeJob: JobDefinition = {
  name: 'purge',
  schedule: '43 * * * *',
  async run(context) {
    const cutoff = new Date(Date.now() - RETENTION_MS);
    await purgeExpiredTrash(context.database, cutoff);
    await releasePurgedEntries(context.database);
    await releaseExpiredVersions(context.database, cutoff);
    await removeReleasedFiles(context);
  },
};

async function purgeExpiredTrash(database: Database, cutoff: Date): Promise<void> {
  for (const rootId of await listRootIdsWithTrash(database, cutoff)) {
    await database.transaction().execute(async (transaction) => {
      await lockRoots(transaction, [rootId]);
      await markEntriesPurged(transaction, await listTrashedIds(transaction, [rootId], cutoff));
    });
  }
}

/** Needs no lock, because no write can reach an entry below a purged one. */
async function releasePurgedEntries(database: Database): Promise<void> {
  for (;;) {
    const entryIds = await listUnreleasedIds(database);
    if (entryIds.length === 0) return;
    await releaseSubtrees(database, entryIds);
  }
}

async function releaseExpiredVersions(database: Database, cutoff: Date): Promise<void> {
  for (;;) {
    const versions = await listExpiredVersions(database, cutoff);
    if (versions.length === 0) return;
    await database.transaction().execute(async (transaction) => {
      // A restore or a move that copies one of these versions holds the same lock.
      await lockRoots(
        transaction,
        versions.map((version) => version.entry_id),
      );
      await releaseVersions(
        transaction,
        versions.map((version) => version.revision),
      );
    });
  }
}

async function removeReleasedFiles({ database, contentStore }: ServerContext): Promise<void> {
  for (;;) {
    const versions = await listReleasedVersions(database);
    if (versions.length === 0) return;
    for (const version of versions) {
      if (!version.is_referenced) await contentStore.removeFile(version.storage_key);
    }
    await deleteReleasedVersions(
      database,
      versions.map((version) => version.revision),
    );
  }
}
