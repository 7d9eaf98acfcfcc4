import type { DocumentPicker, PickedFile } from '@/platform/files';
import type { FakeFileSystem } from './FakeFileSystem';

export class FakeDocumentPicker implements DocumentPicker {
  private nextFiles: PickedFile[] = [];

  constructor(private readonly fileSystem: FakeFileSystem) {}

  /** Adds a file to the result of the next `pickFiles`, and returns it. */
  addFile(name: string, content: string | Uint8Array): PickedFile {
    const bytes = typeof content === 'string' ? new TextEncoder().encode(content) : content;
    const file = { name, uri: this.fileSystem.writeTemporaryFile(bytes) };
    this.nextFiles.push(file);
    return file;
  }

  async pickFiles({ allowsMultiple }: { allowsMultiple: boolean }): Promise<PickedFile[]> {
    const files = this.nextFiles;
    this.nextFiles = [];
    return allowsMultiple ? files : files.slice(0, 1);
  }
}
