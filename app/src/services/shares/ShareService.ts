import { splitIntoChunks } from '@hayloft/contract/arrays';
import type { Link, LinkSettings } from '@hayloft/contract/links';
import { MAX_IDS_PER_REQUEST } from '@hayloft/contract/limits';
import {
  MAX_INVITEES_PER_REQUEST,
  type ShareDetail,
  type ShareRole,
} from '@hayloft/contract/shares';
import { fetchEntries } from '@/api/entries';
import { deleteLink, saveLink } from '@/api/links';
import { changeShares, createShares, fetchShares } from '@/api/shares';
import { logError } from '@/utils/errors';
import type { SessionCore } from '../createSessionCore';
import { SHARED_BY_ME_SOURCE } from './sharedSources';

/** Changes to access bypass the write queue, so that the user knows when they are in effect. */
export class ShareService {
  constructor(private readonly session: Pick<SessionCore, 'api' | 'catalog' | 'listLoader'>) {}

  async listShares(entryIds: string[]): Promise<ShareDetail[]> {
    const batches = await Promise.all(
      splitIntoChunks(entryIds, MAX_IDS_PER_REQUEST).map((ids) =>
        fetchShares(this.session.api, ids),
      ),
    );
    return batches.flat();
  }

  async shareEntries(entryIds: string[], userIds: string[], role: ShareRole): Promise<void> {
    for (const fileIds of splitIntoChunks(entryIds, MAX_IDS_PER_REQUEST)) {
      for (const inviteeIds of splitIntoChunks(userIds, MAX_INVITEES_PER_REQUEST))
        await createShares(this.session.api, { fileIds, inviteeIds, role });
    }
    this.refreshSharedMarks(entryIds);
  }

  /** A null `role` removes the shares. */
  async changeRole(shares: ShareDetail[], role: ShareRole | null): Promise<void> {
    for (const chunk of splitIntoChunks(shares, MAX_IDS_PER_REQUEST))
      await changeShares(this.session.api, { shareIds: chunk.map(({ id }) => id), role });
    this.refreshSharedMarks(shares.map(({ fileId }) => fileId));
  }

  /** Null `settings` turn the link off. */
  async setLink(entryId: string, settings: LinkSettings | null): Promise<Link | null> {
    let link: Link | null = null;
    if (settings) link = await saveLink(this.session.api, entryId, settings);
    else await deleteLink(this.session.api, entryId);
    this.refreshSharedMarks([entryId]);
    return link;
  }

  private refreshSharedMarks(entryIds: string[]): void {
    const { api, catalog, listLoader } = this.session;
    fetchEntries(api, entryIds)
      .then((updatedEntries) => catalog.applyChange({ updatedEntries }))
      .catch(logError);
    void listLoader.revalidateList(SHARED_BY_ME_SOURCE);
  }
}
