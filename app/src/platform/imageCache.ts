/** The thumbnails and pictures that image views keep. It is shared by all accounts. */
export interface ImageCache {
  /** Empties it in memory and on disk. Returns false on Android while the app has no screen. */
  clearImages(): Promise<boolean>;
}
