import { fetchHashMatches } from '@/api/backup';
import { markAssetUploaded } from '@/database/backupAssetRepository';
import { listContents, saveContents, type BackupContent } from '@/database/backupContentRepository';
import type { SessionCore } from '../createSessionCore';
import type { TransferOrigin } from '../transfers/TransferScheduler';
import type { BackupDestination } from './BackupDestination';
import type { StagedAsset, StagedFile } from './stageAssets';

export interface UploadOptions {
  destination: BackupDestination;
  origin: TransferOrigin;
  signal: AbortSignal;
}

/** Uploads the content of some staged assets that the server lacks, each distinct content once. */
export class UploadBatch {
  private readonly contentsByHash = new Map<string, BackupContent>();
  private readonly uploadsByHash = new Map<string, Promise<void>>();

  constructor(
    private readonly session: SessionCore,
    private readonly options: UploadOptions,
  ) {}

  /** Call it first. Asks the server about the hashes that this phone has not backed up. */
  async findKnownContents(stagedAssets: StagedAsset[]): Promise<void> {
    const { api, database } = this.session;
    const { destination, signal } = this.options;
    const hashes = stagedAssets.flatMap(getHashes);
    for (const content of await listContents(database, hashes))
      this.contentsByHash.set(content.sha256, content);

    const unknownHashes = hashes.filter((sha256) => !this.isConfirmed(sha256));
    const matches = await fetchHashMatches(api, unknownHashes, destination.folderId, signal);
    const matchedContents = matches.map((match) => ({ ...match, uploadParentId: null }));
    await saveContents(database, matchedContents);
    for (const content of matchedContents) this.contentsByHash.set(content.sha256, content);
  }

  /** Marks the asset as uploaded only when the server has confirmed every one of its files. */
  async uploadAsset(stagedAsset: StagedAsset): Promise<void> {
    for (const file of stagedAsset.files) {
      if (this.isConfirmed(file.sha256)) continue;
      const upload = this.uploadsByHash.get(file.sha256) ?? this.uploadFile(file, stagedAsset);
      this.uploadsByHash.set(file.sha256, upload);
      await upload;
    }
    await markAssetUploaded(this.session.database, stagedAsset.asset.id, getHashes(stagedAsset));
  }

  private isConfirmed(sha256: string): boolean {
    return this.contentsByHash.get(sha256)?.uploadParentId === null;
  }

  private async uploadFile(
    { uri, name, sizeBytes, sha256 }: StagedFile,
    { year, capturedAt }: StagedAsset,
  ): Promise<void> {
    const { database, platform, transferQueue } = this.session;
    const { destination, origin, signal } = this.options;
    const parentId = await destination.getParentId(year);

    // The ids are saved before the first byte is sent, so that a later run resumes this upload.
    const previousUpload = this.contentsByHash.get(sha256);
    const isResumed = previousUpload?.uploadParentId === parentId;
    const { fileId, revision } = isResumed
      ? previousUpload
      : { fileId: platform.createUuid(), revision: platform.createUuid() };
    await saveContents(database, [{ sha256, fileId, revision, uploadParentId: parentId }]);

    const metadata = { fileId, revision, parentId, name, sha256, modifiedAt: capturedAt };
    await transferQueue.uploadFile(
      { sourceUri: uri, sizeBytes, metadata, isResumed },
      { id: revision, origin, signal },
    );
    await saveContents(database, [{ sha256, fileId, revision, uploadParentId: null }]);
  }
}

function getHashes({ files }: StagedAsset): string[] {
  return files.map((file) => file.sha256);
}
