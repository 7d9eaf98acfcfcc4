import { createStore, type StoreApi } from 'zustand/vanilla';
import type { AssetCounts } from '@/database/backupAssetRepository';
import type { PhotoAsset, PhotoPermission } from '@/platform/photoLibrary';

export interface BackupSettings {
  /** Null until backup is set up. */
  destFolderId: string | null;
  /** The names from the root down to the destination, as last seen on the server. */
  destPath: string[];
  byYear: boolean;
  wifiOnly: boolean;
  includesVideos: boolean;
  /** Null selects the whole library. */
  albumIds: string[] | null;
  isPaused: boolean;
  /** True while the focused backup screen is open. */
  focused: boolean;
}

/** The ids of uploaded assets grow with the library, so they are in SQLite. */
export interface BackupConfig extends BackupSettings {
  /** The latest capture date that is backed up. Not a scan cursor: old photos can be imported. */
  lastAssetDate: string | null;
  /** When a run last ended with every selected asset on the server. */
  lastSuccessAtMs: number | null;
  lastVerifiedAtMs: number;
}

export interface BackupState {
  /** `checking` covers the requests before and after the uploads. */
  activity: 'idle' | 'scanning' | 'checking' | 'uploading';
  permission: PhotoPermission;
  counts: AssetCounts;
  /** The number of `albumIds` that the library no longer has. */
  missingAlbumCount: number;
  currentAsset: PhotoAsset | null;
  remainingMs: number | null;
  /** The cause that stopped the last run. */
  errorMessage: string | null;
}

export interface BackupStores {
  configStore: StoreApi<BackupConfig>;
  stateStore: StoreApi<BackupState>;
}

export function createBackupConfigStore(): StoreApi<BackupConfig> {
  return createStore<BackupConfig>(() => ({
    destFolderId: null,
    destPath: [],
    byYear: true,
    wifiOnly: true,
    includesVideos: true,
    albumIds: null,
    isPaused: false,
    focused: false,
    lastAssetDate: null,
    lastSuccessAtMs: null,
    lastVerifiedAtMs: 0,
  }));
}

export function createBackupStateStore(): StoreApi<BackupState> {
  return createStore<BackupState>(() => ({
    activity: 'idle',
    permission: 'undetermined',
    counts: { pending: 0, uploaded: 0, failed: 0 },
    missingAlbumCount: 0,
    currentAsset: null,
    remainingMs: null,
    errorMessage: null,
  }));
}

export function getTotalCount({ pending, uploaded, failed }: AssetCounts): number {
  return pending + uploaded + failed;
}
