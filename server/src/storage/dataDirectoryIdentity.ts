import { existsSync } from 'node:fs';
import { readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { getServerId } from '../auth/repository';
import type { ServerContext } from '../context';
import { countStoredVersions } from '../maintenance/repository';

/** Refuses to pair the database with an unmounted volume, or with the files of another drive. */
export async function requireMatchingDataDirectory({
  config,
  database,
}: ServerContext): Promise<void> {
  const identityPath = path.join(config.dataDirectory, 'server-id');
  const serverId = await getServerId(database);
  if (existsSync(identityPath)) {
    if ((await readFile(identityPath, 'utf8')).trim() === serverId) return;
    throw new Error(
      `DATA_DIRECTORY ${config.dataDirectory} belongs to another database. Check DATABASE_URL, or restore the database from its backup.`,
    );
  }
  if ((await countStoredVersions(database)) > 0) {
    throw new Error(
      `DATA_DIRECTORY ${config.dataDirectory} does not hold the files of this database. Check the path, and that its disk is mounted.`,
    );
  }
  await writeFile(identityPath, `${serverId}\n`, { flush: true });
}
