import type { FileProvider, ProviderCredentials } from '@/platform/systemIntegration';
import type { FakeFileSystem } from './FakeFileSystem';

export class FakeFileProvider implements FileProvider {
  credentials: ProviderCredentials | null = null;
  /** Stands for the files that the provider has copied for the system. */
  hasCopies = false;
  signalCount = 0;
  readonly writtenUris = new Set<string>();

  constructor(private readonly fileSystem: FakeFileSystem) {}

  async writeTextAtomically(uri: string, text: string): Promise<void> {
    const temporaryUri = this.fileSystem.writeTemporaryFile(new Uint8Array());
    await this.fileSystem.writeText(temporaryUri, text);
    await this.fileSystem.moveFile(temporaryUri, uri);
    this.writtenUris.add(uri);
  }

  async saveCredentials(credentials: ProviderCredentials): Promise<void> {
    this.credentials = credentials;
  }

  async deleteCredentials(): Promise<void> {
    this.credentials = null;
  }

  async evictCopies(): Promise<void> {
    this.hasCopies = false;
  }

  async signalChange(): Promise<void> {
    this.signalCount += 1;
  }
}
