import type { ExportedFile, FileExporter } from '@/platform/files';
import type { FakeFileSystem } from './FakeFileSystem';

interface ExportRecord {
  intent: 'open' | 'save';
  name: string;
  mime: string;
  bytes: Uint8Array;
}

export class FakeFileExporter implements FileExporter {
  readonly exportedFiles: ExportRecord[] = [];

  constructor(private readonly fileSystem: FakeFileSystem) {}

  async openInOtherApp(file: ExportedFile): Promise<void> {
    this.recordExport(file, 'open');
  }

  async saveCopy(file: ExportedFile): Promise<boolean> {
    this.recordExport(file, 'save');
    return true;
  }

  private recordExport({ uri, mime }: ExportedFile, intent: ExportRecord['intent']): void {
    const name = decodeURIComponent(uri.slice(uri.lastIndexOf('/') + 1));
    this.exportedFiles.push({ intent, name, mime, bytes: this.fileSystem.readFile(uri) });
  }
}
