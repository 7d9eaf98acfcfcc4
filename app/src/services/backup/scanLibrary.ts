import { createCancelledError } from '@/api/ApiError';
import {
  countAssets,
  deselectAssets,
  listSelectedAssetIds,
  saveScannedAssets,
} from '@/database/backupAssetRepository';
import type { AssetQuery } from '@/platform/photoLibrary';
import { getTotalCount, type BackupSettings } from '@/stores/backupStores';
import type { SessionCore } from '../createSessionCore';

const PAGE_SIZE = 2000;

type ScanSession = Pick<SessionCore, 'platform' | 'database'>;

/**
 * Compares the metadata of every selected asset with the database. Reads no file. Returns false
 * when the library changed between two pages, in which case the scan can have missed assets.
 */
export async function scanLibrary(
  session: ScanSession,
  { albumIds, includesVideos }: Pick<BackupSettings, 'albumIds' | 'includesVideos'>,
  signal: AbortSignal,
): Promise<boolean> {
  const { database } = session;
  const scannedIds = new Set<string>();
  let isComplete = true;
  for (const albumId of albumIds ?? [null]) {
    const isAlbumComplete = await scanAlbum(
      session,
      { albumId, includesVideos },
      scannedIds,
      signal,
    );
    isComplete &&= isAlbumComplete;
  }

  if (isComplete && getTotalCount(await countAssets(database)) > scannedIds.size) {
    const missingIds = (await listSelectedAssetIds(database)).filter((id) => !scannedIds.has(id));
    await deselectAssets(database, missingIds);
  }
  return isComplete;
}

/** Adds to `scannedIds`. Pages overlap by one asset, which reveals a shift of the offsets. */
async function scanAlbum(
  { platform, database }: ScanSession,
  query: Pick<AssetQuery, 'albumId' | 'includesVideos'>,
  scannedIds: Set<string>,
  signal: AbortSignal,
): Promise<boolean> {
  let isComplete = true;
  let expectedFirstId: string | undefined;
  for (let offset = 0; ; offset += PAGE_SIZE - 1) {
    if (signal.aborted) throw createCancelledError();
    const assets = await platform.photoLibrary.listAssets({ ...query, offset, limit: PAGE_SIZE });
    if (offset > 0 && assets[0]?.id !== expectedFirstId) isComplete = false;

    await saveScannedAssets(database, assets);
    for (const { id } of assets) scannedIds.add(id);
    if (assets.length < PAGE_SIZE) return isComplete;
    expectedFirstId = assets.at(-1)?.id;
  }
}
