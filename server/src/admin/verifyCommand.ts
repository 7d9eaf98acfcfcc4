import { readdir } from 'node:fs/promises';
import path from 'node:path';
import { idSchema } from '@hayloft/contract/ids';
import { Command } from 'commander';
import pLimit from 'p-limit';
import type { ServerContext } from '../context';
import {
  countStoredVersions,
  getEntryPath,
  listKnownStorageKeys,
  listStoredVersions,
  type StoredVersion,
} from '../maintenance/repository';
import { computeSha256 } from '../storage/files';
import { ProgressReporter } from './ProgressReporter';
import { runWithContext } from './runWithContext';

const READ_CONCURRENCY = 4;

export function createVerifyCommand(): Command {
  return new Command('verify')
    .description(
      'check every stored file against its hash; changes nothing, and exits with 1 on damage',
    )
    .action(() => runWithContext(runVerification));
}

async function runVerification(context: ServerContext): Promise<void> {
  const { database } = context;
  const versionCount = await countStoredVersions(database);
  const progress = new ProgressReporter('Verifying files', versionCount);
  const runLimited = pLimit(READ_CONCURRENCY);
  let failureCount = 0;

  let versions = await listStoredVersions(database, undefined);
  while (versions.length > 0) {
    const results = await Promise.all(
      versions.map((version) =>
        runLimited(verifyVersion, context, version).finally(() => progress.addCompleted(1)),
      ),
    );
    failureCount += results.filter((isIntact) => !isIntact).length;
    versions = await listStoredVersions(database, versions.at(-1)?.revision);
  }
  await reportUnreferencedFiles(context);

  if (failureCount > 0)
    throw new Error(`${failureCount} of ${versionCount} stored files are damaged or unreadable`);
  console.log(`All ${versionCount} stored files match their hashes`);
}

async function verifyVersion(
  { database, contentStore }: ServerContext,
  version: StoredVersion,
): Promise<boolean> {
  const contentPath = contentStore.getPath(version.storageKey);
  const sha256 = await computeSha256(contentPath).catch(() => null);
  if (sha256 === version.sha256) return true;
  const wasPurgedMeanwhile =
    (await listKnownStorageKeys(database, [version.storageKey])).length === 0;
  if (wasPurgedMeanwhile) return true;

  const entryPath = await getEntryPath(database, version.entryId);
  const versionNote = version.supersededAt ? ' (old version)' : '';
  console.log(`${sha256 ? 'damaged' : 'unreadable'} ${contentPath}: ${entryPath}${versionNote}`);
  return false;
}

/** Such files are uploads that are newer than a restored database, or that are being committed. */
async function reportUnreferencedFiles({ database, contentStore }: ServerContext): Promise<void> {
  const shards = await readdir(contentStore.contentDirectory, { withFileTypes: true });
  for (const shard of shards.filter((item) => item.isDirectory())) {
    const names = await readdir(path.join(contentStore.contentDirectory, shard.name));
    const storageKeys = names.filter((name) => idSchema.safeParse(name).success);
    const knownKeys = new Set(await listKnownStorageKeys(database, storageKeys));
    for (const storageKey of storageKeys) {
      if (!knownKeys.has(storageKey))
        console.log(`unreferenced ${contentStore.getPath(storageKey)}`);
    }
  }
}
