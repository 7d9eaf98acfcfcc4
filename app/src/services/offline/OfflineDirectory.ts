import type { FileSystem } from '@/platform/files';
import { joinUri } from '@/utils/uris';

/** Its absence shows that the directory was lost, as when a cloud backup is restored to a new phone. */
const MARKER_FILE_NAME = 'initialized';

/** The layout of the offline copies on disk. Each revision has directories of its own. */
export class OfflineDirectory {
  constructor(
    private readonly fileSystem: FileSystem,
    private readonly rootUri: string,
  ) {}

  getContentUri(revision: string, fileName: string): string {
    return joinUri(this.rootUri, 'files', revision, fileName);
  }

  getPreviewUri(revision: string, fileName: string): string {
    return joinUri(this.rootUri, 'previews', revision, fileName);
  }

  async deleteRevision(revision: string): Promise<void> {
    await this.fileSystem.deleteDirectory(joinUri(this.rootUri, 'files', revision));
    await this.fileSystem.deleteDirectory(joinUri(this.rootUri, 'previews', revision));
  }

  async isInitialized(): Promise<boolean> {
    return (await this.fileSystem.getFileSize(joinUri(this.rootUri, MARKER_FILE_NAME))) !== null;
  }

  markInitialized(): Promise<void> {
    return this.fileSystem.writeText(joinUri(this.rootUri, MARKER_FILE_NAME), '');
  }
}
