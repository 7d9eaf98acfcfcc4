export type SyncPlatform = object;
