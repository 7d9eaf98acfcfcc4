export type OfflinePlatform = object;
