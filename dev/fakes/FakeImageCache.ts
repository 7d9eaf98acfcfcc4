import type { AppLifecycle } from '@/platform/device';
import type { ImageCache } from '@/platform/imageCache';
import { joinUri } from '@/utils/uris';
import type { FakeFileSystem } from './FakeFileSystem';

/** Keeps its images below the cache directory and, as on Android, needs a screen to clear them. */
export class FakeImageCache implements ImageCache {
  private readonly directoryUri: string;

  constructor(
    private readonly fileSystem: FakeFileSystem,
    private readonly lifecycle: AppLifecycle,
  ) {
    this.directoryUri = joinUri(fileSystem.cacheDirectory, 'images');
  }

  async addImage(name: string, sizeBytes: number): Promise<void> {
    await this.fileSystem.createDirectory(this.directoryUri);
    this.fileSystem.writeFile(joinUri(this.directoryUri, name), new Uint8Array(sizeBytes));
  }

  listImageNames(): Promise<string[]> {
    return this.fileSystem.listNames(this.directoryUri);
  }

  async clearImages(): Promise<boolean> {
    if (this.lifecycle.getState() === 'background') return false;
    await this.fileSystem.deleteDirectory(this.directoryUri);
    return true;
  }
}
