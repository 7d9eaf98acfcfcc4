export type LockPlatform = object;
