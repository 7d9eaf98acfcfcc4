import pLimit from 'p-limit';
import type { SessionCore } from '../createSessionCore';
import { createStagingUri } from '../transfers/createStagingUri';

/** Thumbnails of videos on the phone. They are kept until the session ends. */
export class VideoThumbnailCache {
  private readonly thumbnailUris = new Map<string, Promise<string | null>>();
  /** A phone has only a few hardware decoders, and playback needs one. */
  private readonly limitConcurrency = pLimit(1);

  constructor(private readonly session: Pick<SessionCore, 'platform' | 'directories'>) {}

  /** Returns null when the phone cannot decode the video. */
  getThumbnailUri(videoUri: string): Promise<string | null> {
    const thumbnailUri =
      this.thumbnailUris.get(videoUri) ??
      this.limitConcurrency(() => this.createThumbnail(videoUri)).catch(() => null);
    this.thumbnailUris.set(videoUri, thumbnailUri);
    return thumbnailUri;
  }

  /** Moves the file into the account's directory, so that signing out removes it. */
  private async createThumbnail(videoUri: string): Promise<string> {
    const { platform, directories } = this.session;
    const temporaryUri = await platform.videoThumbnails.createThumbnail(videoUri);
    const thumbnailUri = `${await createStagingUri(platform, directories.staging)}.jpg`;
    await platform.fileSystem.moveFile(temporaryUri, thumbnailUri);
    return thumbnailUri;
  }
}
