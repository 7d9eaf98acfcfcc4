import { hash, randomUUID } from 'node:crypto';
import { writeFile } from 'node:fs/promises';
import type { UserProfile } from '@hayloft/contract/auth';
import type { ServerContext } from '@hayloft/server/context';
import { createFolder } from '@hayloft/server/entries/service';
import { commitStagedFile } from '@hayloft/server/uploads/service';
import type { DevUsername } from './logins';

const DAY_MS = 24 * 60 * 60_000;

export type SeedUsers = Record<DevUsername, SeedUser>;

/** Fills one user's drive through the server's own services. Paths look like "Documents/Taxes". */
export class SeedUser {
  private readonly idsByPath = new Map<string, string>();
  private readonly revisionsByPath = new Map<string, string>();

  constructor(
    private readonly context: ServerContext,
    readonly profile: UserProfile,
    rootId = profile.rootFolderId,
  ) {
    this.idsByPath.set('', rootId);
  }

  getEntryId(entryPath: string): string {
    const entryId = this.idsByPath.get(entryPath);
    if (!entryId) throw new Error(`No seeded entry has the path ${entryPath}`);
    return entryId;
  }

  /** Creates missing ancestors too, and returns the folder's id. */
  async addFolder(folderPath: string): Promise<string> {
    if (!this.idsByPath.has(folderPath)) {
      const request = { id: randomUUID(), ...(await this.resolveParent(folderPath)) };
      await this.context.database
        .transaction()
        .execute((transaction) => createFolder(transaction, this.profile.id, request));
      this.idsByPath.set(folderPath, request.id);
    }
    return this.getEntryId(folderPath);
  }

  /** Adds a new version when `filePath` exists. */
  async addFile(filePath: string, content: string | Buffer, ageInDays: number): Promise<void> {
    const path = this.context.contentStore.createTemporaryPath();
    await writeFile(path, content);
    const metadata = {
      ...(await this.resolveParent(filePath)),
      fileId: this.idsByPath.get(filePath) ?? randomUUID(),
      baseRevision: this.revisionsByPath.get(filePath),
      revision: randomUUID(),
      modifiedAt: new Date(Date.now() - ageInDays * DAY_MS).toISOString(),
    };
    await commitStagedFile(this.context, this.profile.id, metadata, {
      path,
      sha256: hash('sha256', content),
      sizeBytes: Buffer.byteLength(content),
    });
    this.idsByPath.set(filePath, metadata.fileId);
    this.revisionsByPath.set(filePath, metadata.revision);
  }

  private async resolveParent(entryPath: string): Promise<{ parentId: string; name: string }> {
    const segments = entryPath.split('/');
    const name = segments.pop() ?? '';
    return { parentId: await this.addFolder(segments.join('/')), name };
  }
}
