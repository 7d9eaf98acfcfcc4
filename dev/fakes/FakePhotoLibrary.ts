import type { Unsubscribe } from '@/platform/device';
import {
  canReadLibrary,
  type AssetFile,
  type AssetQuery,
  type PhotoAlbum,
  type PhotoAsset,
  type PhotoLibrary,
  type PhotoPermission,
} from '@/platform/photoLibrary';
import { Emitter } from '@/utils/Emitter';
import { joinUri } from '@/utils/uris';
import type { FakeFileSystem } from './FakeFileSystem';

interface FakeAssetFile {
  name: string;
  content: string | Uint8Array;
  isEdited?: boolean;
  localCaptureTime?: string;
}

export interface FakeAsset extends PhotoAsset, FakeAssetFile {
  /** Such as the video of a Live Photo. */
  otherFiles?: FakeAssetFile[];
  isVideo?: boolean;
  /** An album's title is also its id. */
  albumTitles?: string[];
  isOnlyInCloud?: boolean;
  /** Whether the app sees the asset with `limited` access. */
  isSelectedForApp?: boolean;
  thumbnailUri?: string;
}

export class FakePhotoLibrary implements PhotoLibrary {
  readonly assets = new Map<string, FakeAsset>();
  permission: PhotoPermission = 'undetermined';
  /** The user's answer to the system's prompt. */
  promptAnswer: PhotoPermission = 'granted';
  isCloudReachable = true;
  hasOpenedSettings = false;
  exportCount = 0;
  private readonly changes = new Emitter<undefined>();
  private addedCount = 0;

  constructor(private readonly fileSystem: Pick<FakeFileSystem, 'writeFile'>) {}

  /** Adds a photo with unique content, or replaces the asset with `overrides.id`. */
  addAsset(overrides: Partial<FakeAsset> = {}): FakeAsset {
    this.addedCount += 1;
    const timeMs = Date.UTC(2024, 5, 1) + this.addedCount * 1000;
    const asset = {
      id: `asset-${this.addedCount}`,
      name: `IMG_${String(this.addedCount).padStart(4, '0')}.JPG`,
      content: `photo ${this.addedCount}`,
      capturedAtMs: timeMs,
      modifiedAtMs: timeMs,
      ...overrides,
    };
    this.assets.set(asset.id, asset);
    this.changes.emitEvent(undefined);
    return asset;
  }

  async getPermission(): Promise<PhotoPermission> {
    return this.permission;
  }

  async requestPermission(): Promise<PhotoPermission> {
    if (this.permission === 'undetermined') this.permission = this.promptAnswer;
    return this.permission;
  }

  /** The simulated user selects every asset. */
  async openLimitedAccessPicker(): Promise<void> {
    for (const asset of this.assets.values()) asset.isSelectedForApp = true;
    this.changes.emitEvent(undefined);
  }

  async openPermissionSettings(): Promise<void> {
    this.hasOpenedSettings = true;
  }

  async listAlbums(): Promise<PhotoAlbum[]> {
    if (this.permission !== 'granted')
      throw new Error(`Albums need permission "granted", got "${this.permission}"`);
    const titles = [...this.assets.values()].flatMap((asset) => asset.albumTitles ?? []);
    return [...new Set(titles)].map((title) => ({
      id: title,
      title,
      assetCount: titles.filter((otherTitle) => otherTitle === title).length,
    }));
  }

  async listAssets({ albumId, includesVideos, offset, limit }: AssetQuery): Promise<PhotoAsset[]> {
    // On iOS this would show the permission prompt.
    if (this.permission === 'undetermined')
      throw new Error('Cannot list assets with permission "undetermined"');
    if (albumId !== null && !(await this.listAlbums()).some((album) => album.id === albumId))
      throw new Error(`Album ${albumId} does not exist`);
    return [...this.assets.values()]
      .filter((asset) => this.isVisible(asset) && (includesVideos || !asset.isVideo))
      .filter((asset) => albumId === null || asset.albumTitles?.includes(albumId))
      .slice(offset, offset + limit)
      .map(({ id, name, capturedAtMs, modifiedAtMs }) => ({
        id,
        name,
        capturedAtMs,
        modifiedAtMs,
      }));
  }

  async exportFiles(
    assetId: string,
    directoryUri: string,
    signal?: AbortSignal,
  ): Promise<AssetFile[]> {
    if (signal?.aborted) throw new Error(`Export of ${assetId} was cancelled`);
    this.exportCount += 1;
    const asset = this.assets.get(assetId);
    if (!asset || !this.isVisible(asset)) throw new Error(`Asset ${assetId} does not exist`);
    if (asset.isOnlyInCloud && !this.isCloudReachable)
      throw new Error(`Cannot download asset ${assetId}`);

    return [asset, ...(asset.otherFiles ?? [])].map((file, index) => {
      const { name, content, isEdited = false, localCaptureTime = null } = file;
      const uri = joinUri(directoryUri, String(index));
      const bytes = typeof content === 'string' ? new TextEncoder().encode(content) : content;
      this.fileSystem.writeFile(uri, bytes);
      return { uri, name, isEdited, localCaptureTime };
    });
  }

  getThumbnailUri(assetId: string): string {
    return this.assets.get(assetId)?.thumbnailUri ?? `ph://${assetId}`;
  }

  subscribe(listener: () => void): Unsubscribe {
    // On iOS this would show the permission prompt.
    if (!canReadLibrary(this.permission))
      throw new Error(`Cannot subscribe with permission "${this.permission}"`);
    return this.changes.subscribe(listener);
  }

  private isVisible({ isSelectedForApp = false }: FakeAsset): boolean {
    return this.permission === 'granted' || (this.permission === 'limited' && isSelectedForApp);
  }
}
