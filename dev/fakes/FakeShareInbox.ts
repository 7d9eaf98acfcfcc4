import type { PickedFile } from '@/platform/files';
import type { ShareInbox } from '@/platform/systemIntegration';
import type { Emitter } from '@/utils/Emitter';
import type { FakeFileSystem } from './FakeFileSystem';

export class FakeShareInbox implements ShareInbox {
  private files: PickedFile[] | null = null;

  constructor(
    private readonly fileSystem: FakeFileSystem,
    private readonly deepLinks: Emitter<string>,
  ) {}

  /** Shares files from another app. Without any, it stands for shared text or a link. */
  shareFiles(contentsByName: Record<string, string>): PickedFile[] {
    const files = Object.entries(contentsByName).map(([name, content]) => ({
      name,
      uri: this.fileSystem.writeTemporaryFile(new TextEncoder().encode(content)),
    }));
    this.files = files;
    this.deepLinks.emitEvent('hayloft://expo-sharing');
    return files;
  }

  hasShare(): boolean {
    return this.files !== null;
  }

  async readFiles(): Promise<PickedFile[]> {
    return this.files ?? [];
  }

  clearShare(): void {
    for (const { uri } of this.files ?? []) this.fileSystem.files.delete(uri);
    this.files = null;
  }
}
