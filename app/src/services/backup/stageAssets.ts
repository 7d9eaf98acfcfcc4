import { MIB } from '@hayloft/contract/limits';
import { createCancelledError } from '@/api/ApiError';
import type { PhotoAsset } from '@/platform/photoLibrary';
import type { Platform } from '@/platform/Platform';
import { joinUri } from '@/utils/uris';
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
  year: number;
  /** In ISO 8601 format. */
  capturedAt: string;
  files: StagedFile[];
}

/**
 * Copies and hashes a prefix of `assets` below `directoryUri`. It stops after the asset that reaches
 * MAX_STAGED_BYTES or half of the free space. Rejects only for a failure of the first asset: a later
 * one can have failed for lack of space, so it ends the prefix and leads the next one.
 */
export async function stageAssets(
  platform: Platform,
  assets: PhotoAsset[],
  directoryUri: string,
  signal: AbortSignal,
): Promise<StagedAsset[]> {
  const { fileSystem } = platform;
  let availableBytes = Math.min(MAX_STAGED_BYTES, (await fileSystem.getFreeBytes()) / 2);
  const stagedAssets: StagedAsset[] = [];

  for (const [index, asset] of assets.entries()) {
    if (signal.aborted) throw createCancelledError();
    const assetDirectoryUri = joinUri(directoryUri, String(index));
    try {
      const stagedAsset = await stageAsset(platform, asset, assetDirectoryUri, signal);
      stagedAssets.push(stagedAsset);
      for (const file of stagedAsset.files) availableBytes -= file.sizeBytes;
    } catch (error) {
      if (index === 0) throw error;
      await fileSystem.deleteDirectory(assetDirectoryUri);
      break;
    }
    if (availableBytes <= 0) break;
  }
  return stagedAssets;
}

async function stageAsset(
  { fileSystem, photoLibrary, clock }: Platform,
  asset: PhotoAsset,
  directoryUri: string,
  signal: AbortSignal,
): Promise<StagedAsset> {
  await fileSystem.createDirectory(directoryUri);
  const exportedFiles = await photoLibrary.exportFiles(asset.id, directoryUri, signal);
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
    year: getCaptureYear(asset, exportedFiles, clock.getTime()),
    capturedAt: new Date(getAssetTimeMs(asset, clock.getTime())).toISOString(),
    files,
  };
}
