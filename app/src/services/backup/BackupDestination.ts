import { hasRole } from '@hayloft/contract/roles';
import { DEFAULT_SORT_ORDER } from '@hayloft/contract/sorting';
import type { ApiClient } from '@/api/ApiClient';
import { fetchFolderPage } from '@/api/entries';
import { getOrCreateFolder } from '@/api/sync';
import { hasErrorCode, UserFacingError } from '@/utils/errors';

/** The destination folder and its year folders, for the duration of one run. */
export class BackupDestination {
  private readonly yearFolderIds = new Map<number, Promise<string>>();

  constructor(
    private readonly api: ApiClient,
    readonly folderId: string,
    private readonly byYear: boolean,
  ) {}

  /** Returns the names down to the destination. Throws when it cannot take uploads. */
  async fetchWritablePath(): Promise<string[]> {
    const query = { ...DEFAULT_SORT_ORDER, limit: 1 };
    const page = await fetchFolderPage(this.api, this.folderId, query).catch((error: unknown) => {
      if (!hasErrorCode(error, 'not_found')) throw error;
      throw new UserFacingError('The destination folder is gone. Restore it or choose another.');
    });
    if (!hasRole(page.folder.permission, 'editor'))
      throw new UserFacingError('You can no longer add to the destination folder. Choose another.');
    return [...page.ancestors, page.folder].map((folder) => folder.name);
  }

  /** Returns the id of the folder for an asset of `year`, and creates that folder if needed. */
  async getParentId(year: number): Promise<string> {
    if (!this.byYear) return this.folderId;
    const folderId = this.yearFolderIds.get(year) ?? this.createYearFolder(year);
    this.yearFolderIds.set(year, folderId);
    return folderId;
  }

  /** Call it after a failure, whose cause can be a deleted year folder. */
  clearCache(): void {
    this.yearFolderIds.clear();
  }

  private async createYearFolder(year: number): Promise<string> {
    return (await getOrCreateFolder(this.api, { parentId: this.folderId, name: String(year) })).id;
  }
}
