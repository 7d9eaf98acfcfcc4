export type SharingPlatform = object;
