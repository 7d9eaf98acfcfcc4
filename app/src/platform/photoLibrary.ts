import type { Unsubscribe } from './device';

/** With `limited`, the library holds only the assets that the user selected for this app. */
export type PhotoPermission = 'undetermined' | 'denied' | 'limited' | 'granted';

export function canReadLibrary(permission: PhotoPermission): boolean {
  return permission === 'granted' || permission === 'limited';
}

/** A photo or a video. The system can reuse an `id`, and can give the same photo a new one. */
export interface PhotoAsset {
  id: string;
  name: string;
  capturedAtMs: number | null;
  /** On iOS it also changes with metadata, such as the favorite mark. */
  modifiedAtMs: number | null;
}

export interface PhotoAlbum {
  id: string;
  title: string;
  assetCount: number;
}

export interface AssetQuery {
  /** Null selects the whole library. */
  albumId: string | null;
  includesVideos: boolean;
  offset: number;
  limit: number;
}

/** One file of an asset. A Live Photo, a RAW pair, a burst and an edited photo have several. */
export interface AssetFile {
  uri: string;
  name: string;
  /** True for the rendering of the user's edits, which iOS stores beside the original. */
  isEdited: boolean;
  /** The camera's wall-clock time, in EXIF or ISO 8601 format, as the file's metadata has it. */
  localCaptureTime: string | null;
}

/** Listing, exporting and subscribing need a permission for which `canReadLibrary` is true. */
export interface PhotoLibrary {
  getPermission(): Promise<PhotoPermission>;
  /** Shows the system's prompt, unless the user has refused it for good. */
  requestPermission(): Promise<PhotoPermission>;
  /** Lets the user extend `limited` access. On iOS it resolves before the picker closes. */
  openLimitedAccessPicker(): Promise<void>;
  openPermissionSettings(): Promise<void>;
  /** Needs the `granted` permission. Includes empty albums. */
  listAlbums(): Promise<PhotoAlbum[]>;
  /** Lists in storage order, which is stable while the library does not change. */
  listAssets(query: AssetQuery): Promise<PhotoAsset[]>;
  /**
   * Copies all files of the asset into the existing `directoryUri`, byte for byte, and downloads
   * those that are only in iCloud. It can leave files behind when it rejects. Run one at a time.
   */
  exportFiles(assetId: string, directoryUri: string, signal: AbortSignal): Promise<AssetFile[]>;
  /** Returns a source for expo-image. For a video it shows the poster frame. */
  getThumbnailUri(assetId: string): string;
  /** Reports changes to the library while the app runs. Events can be missed. */
  subscribe(listener: () => void): Unsubscribe;
}
