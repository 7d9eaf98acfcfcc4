import type { FileEntry } from '@hayloft/contract/entries';
import type { PhotoBackup } from '@/services/backup/PhotoBackup';
import type { BackupSettings } from '@/stores/backupStores';
import type { FakeAsset, FakePhotoLibrary } from '../fakes/FakePhotoLibrary';
import { createSignedInPhone, type TestPhone } from './TestPhone';
import type { TestUser } from './TestUser';
import { waitUntil } from './waitUntil';

/** A phone with access to its photo library, and a destination folder on the server. */
export class TestBackup {
  readonly library: FakePhotoLibrary;

  constructor(
    readonly user: TestUser,
    readonly phone: TestPhone,
    readonly destination: FileEntry,
  ) {
    this.library = phone.platform.photoLibrary;
    this.library.permission = 'granted';
  }

  get service(): PhotoBackup {
    return this.phone.session.photoBackup;
  }

  addAssets(assetCount: number): FakeAsset[] {
    return Array.from({ length: assetCount }, () => this.library.addAsset());
  }

  startBackup(settings: Partial<BackupSettings> = {}): void {
    this.service.updateSettings({ destFolderId: this.destination.id, ...settings });
  }

  runBackup(settings?: Partial<BackupSettings>): Promise<void> {
    this.startBackup(settings);
    return this.service.runNow();
  }

  /** Starts a run whose uploads get no reply, and resolves when the first one was sent. */
  async startStalledBackup(settings?: Partial<BackupSettings>): Promise<void> {
    this.phone.proxy.setFaults(({ path }) => path.startsWith('/uploads') && 'hang');
    this.startBackup(settings);
    await waitUntil(() => this.countUploadedBytes() > 0);
  }

  async waitForStatus(status: ReturnType<PhotoBackup['getStatus']>): Promise<void> {
    await waitUntil(() => this.service.getStatus() === status);
  }

  countUploadedBytes(): number {
    return this.phone.proxy.requests
      .filter(({ path }) => path.startsWith('/uploads'))
      .reduce((byteCount, { bodyBytes }) => byteCount + bodyBytes, 0);
  }

  /** Returns the files below the destination, each with its relative path. */
  async listFiles(
    folder = this.destination,
    prefix = '',
  ): Promise<(FileEntry & { path: string })[]> {
    const files = [];
    for (const entry of await this.user.listEntries(folder.id)) {
      const path = prefix + entry.name;
      if (entry.isFolder) files.push(...(await this.listFiles(entry, `${path}/`)));
      else files.push({ ...entry, path });
    }
    return files;
  }

  async listPaths(): Promise<string[]> {
    return (await this.listFiles()).map((file) => file.path);
  }

  /** Returns the content of each file below the destination as text, sorted. */
  async listContents(): Promise<string[]> {
    const files = await this.listFiles();
    const contents = await Promise.all(files.map((file) => this.user.downloadContent(file.id)));
    return contents.map(String).sort();
  }
}

export async function createTestBackup(
  user: TestUser,
  destination?: FileEntry,
): Promise<TestBackup> {
  const phone = await createSignedInPhone(user);
  return new TestBackup(user, phone, destination ?? (await user.createFolder('Photos')));
}
