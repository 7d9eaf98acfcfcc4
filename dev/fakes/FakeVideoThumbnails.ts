import type { VideoThumbnails } from '@/platform/media';
import type { FakeFileSystem } from './FakeFileSystem';

const THUMBNAIL_BYTES = 64;

/** The thumbnail holds the first bytes of the video. An empty video cannot be decoded. */
export class FakeVideoThumbnails implements VideoThumbnails {
  constructor(private readonly fileSystem: FakeFileSystem) {}

  async createThumbnail(videoUri: string): Promise<string> {
    const bytes = this.fileSystem.readFile(videoUri);
    if (bytes.length === 0) throw new Error(`Could not generate a thumbnail of ${videoUri}`);
    return this.fileSystem.writeTemporaryFile(bytes.subarray(0, THUMBNAIL_BYTES));
  }
}
