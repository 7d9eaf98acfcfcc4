import { MIB } from '@hayloft/contract/limits';
import { createCancelledError } from '@/api/ApiError';
import { setExportStartTime, type PendingAsset } from '@/database/backupAssetRepository';
import type { PhotoAsset } from '@/platform/photoLibrary';
import { joinUri } from '@/utils/uris';
import type { SessionCore } from '../createSessionCore';
import { getAssetTimeMs, getCaptureYear, getUploadName } from './assetMetadata';

const MAX_STAGED_BYTES = 128 * MIB;

export interface StagedFile {
  uri: string;
  name: string;
  sizeBytes: number;
  sha256: string;
}

export interface StagedAsset {
  asset: PhotoAsset;
  directoryUri: string;
  year: number;
  /** In ISO 8601 format. */
  capturedAt: string;
  files: StagedFile[];
}

/**
 * Copies and hashes a prefix of `assets` below `stagingUri`. It stops after the asset that reaches
 * MAX_STAGED_BYTES or half of the free space. Rejects only for a failure of the first asset: a later
 * one can have failed for lack of space, so it ends the prefix and stays pending.
 */
export async function stageAssets(
  session: SessionCore,
  assets: PendingAsset[],
  stagingUri: string,
  signal: AbortSignal,
): Promise<StagedAsset[]> {
  const { fileSystem, createUuid } = session.platform;
  let availableBytes = Math.min(MAX_STAGED_BYTES, (await fileSystem.getFreeBytes()) / 2);
  const stagedAssets: StagedAsset[] = [];

  for (const [index, asset] of assets.entries()) {
    if (signal.aborted) throw createCancelledError();
    // An export that did not finish before, such as a long download, must not block the others.
    if (index > 0 && (availableBytes <= 0 || asset.exportStartedAtMs !== null)) break;
    const directoryUri = joinUri(stagingUri, createUuid());
    try {
      const stagedAsset = await stageAsset(session, asset, directoryUri, signal);
      stagedAssets.push(stagedAsset);
      for (const file of stagedAsset.files) availableBytes -= file.sizeBytes;
    } catch (error) {
      await fileSystem.deleteDirectory(directoryUri);
      if (index === 0) throw error;
      break;
    }
  }
  return stagedAssets;
}

async function stageAsset(
  { platform, database }: SessionCore,
  asset: PhotoAsset,
  directoryUri: string,
  signal: AbortSignal,
): Promise<StagedAsset> {
  const { fileSystem, photoLibrary, clock } = platform;
  await fileSystem.createDirectory(directoryUri);
  await setExportStartTime(database, asset.id, clock.getTime());
  const exportedFiles = await photoLibrary.exportFiles(asset.id, directoryUri, signal);
  await setExportStartTime(database, asset.id, null);
  if (exportedFiles.every((file) => file.isEdited))
    throw new Error(`Asset ${asset.id} has no original file`);

  const files: StagedFile[] = [];
  for (const file of exportedFiles) {
    const sizeBytes = await fileSystem.getFileSize(file.uri);
    if (sizeBytes === null) throw new Error(`Exported file ${file.uri} does not exist`);
    const sha256 = await fileSystem.computeSha256(file.uri);
    files.push({ uri: file.uri, name: getUploadName(file, exportedFiles), sizeBytes, sha256 });
  }
  return {
    asset,
    directoryUri,
    year: getCaptureYear(asset, exportedFiles, clock.getTime()),
    capturedAt: new Date(getAssetTimeMs(asset, clock.getTime())).toISOString(),
    files,
  };
}
