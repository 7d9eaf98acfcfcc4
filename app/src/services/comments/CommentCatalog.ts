import type { Comment, CommentPage } from '@hayloft/contract/comments';
import { MAX_PAGE_SIZE } from '@hayloft/contract/limits';
import pLimit from 'p-limit';
import { createStore } from 'zustand/vanilla';
import { fetchComments } from '@/api/comments';
import { hasErrorCode } from '@/utils/errors';
import type { SessionCore } from '../createSessionCore';

const PAGE_SIZE = 100;

/** The confirmed comments by file id. The newest page of each file is cached for offline reading. */
export class CommentCatalog {
  readonly store = createStore<Record<string, CommentPage | undefined>>(() => ({}));
  /** Unsent text by file id, so that closing the panel does not lose it. */
  readonly drafts = new Map<string, string>();
  /** Keeps a response from overwriting a write that was confirmed after its request. */
  private readonly runExclusively = pLimit(1);

  constructor(private readonly options: Pick<SessionCore, 'api' | 'metadataCache' | 'platform'>) {}

  /** Shows the cached comments, then fetches as many as are loaded. */
  async revalidateComments(fileId: string): Promise<void> {
    await this.loadCachedPage(fileId);
    await this.runExclusively(async () => {
      const loadedCount = this.getPage(fileId)?.comments.length ?? 0;
      const limit = Math.min(Math.max(loadedCount, PAGE_SIZE), MAX_PAGE_SIZE);
      try {
        await this.savePage(fileId, await fetchComments(this.options.api, fileId, { limit }));
      } catch (error) {
        if (hasErrorCode(error, 'not_found')) await this.removePage(fileId);
        throw error;
      }
    });
  }

  loadNextPage(fileId: string): Promise<void> {
    return this.runExclusively(async () => {
      const page = this.getPage(fileId);
      if (!page?.nextCursor) return;
      const query = { cursor: page.nextCursor, limit: PAGE_SIZE };
      const { comments, nextCursor } = await fetchComments(this.options.api, fileId, query);
      await this.savePage(fileId, { comments: [...page.comments, ...comments], nextCursor });
    });
  }

  /** Applies a write that the server has confirmed. */
  updateComments(fileId: string, update: (comments: Comment[]) => Comment[]): Promise<void> {
    return this.runExclusively(async () => {
      await this.loadCachedPage(fileId);
      const page = this.getPage(fileId);
      if (page) await this.savePage(fileId, { ...page, comments: update(page.comments) });
    });
  }

  private getPage(fileId: string): CommentPage | undefined {
    return this.store.getState()[fileId];
  }

  private async loadCachedPage(fileId: string): Promise<void> {
    if (this.getPage(fileId)) return;
    const comments = await this.options.metadataCache.readComments(fileId);
    if (comments && !this.getPage(fileId))
      this.store.setState({ [fileId]: { comments, nextCursor: null } });
  }

  private savePage(fileId: string, page: CommentPage): Promise<void> {
    const { metadataCache, platform } = this.options;
    this.store.setState({ [fileId]: page });
    const newestComments = page.comments.slice(0, PAGE_SIZE);
    return metadataCache.writeComments(fileId, newestComments, platform.clock.getTime());
  }

  private removePage(fileId: string): Promise<void> {
    this.store.setState({ [fileId]: undefined });
    return this.options.metadataCache.removeComments(fileId);
  }
}
