export type ViewerPlatform = object;
