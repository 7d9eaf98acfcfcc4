import { commentBodySchema } from '@hayloft/contract/comments';
import type { FileEntry } from '@hayloft/contract/entries';
import { useCallback, useEffect } from 'react';
import { useStore } from 'zustand';
import { getVisibleComments, type VisibleComment } from '@/services/comments/visibleComments';
import { UserFacingError } from '@/utils/errors';
import { getDisplayName } from '@/utils/formatting';
import { useRequest } from '../useRequest';
import { useSession } from '../useSession';

interface CommentsState {
  /** Newest first, with the queued writes applied. */
  comments: VisibleComment[];
  /** False until the cache or the server has supplied the confirmed comments. */
  isLoaded: boolean;
  hasMore: boolean;
  error: unknown;
  reloadComments(): void;
  loadNextPage(): Promise<void>;
  addComment(text: string): Promise<void>;
  deleteComment(comment: VisibleComment): Promise<void>;
}

export function useComments(file: FileEntry): CommentsState {
  const { account, commentCatalog, eventSocket, platform, writeQueue } = useSession();
  const fileId = file.id;
  const fileName = getDisplayName(file);
  const page = useStore(commentCatalog.store, (pages) => pages[fileId]);
  const writes = useStore(writeQueue.store, (state) => state.writes);
  const { error, reloadData } = useRequest(
    useCallback(() => commentCatalog.revalidateComments(fileId), [commentCatalog, fileId]),
  );

  useEffect(
    () =>
      eventSocket.subscribe((event) => {
        if (event.type === 'ready' || event.type === 'shares_changed') reloadData();
        if (event.type === 'comments_changed' && event.fileId === fileId) reloadData();
      }),
    [eventSocket, fileId, reloadData],
  );

  async function addComment(text: string): Promise<void> {
    const result = commentBodySchema.safeParse(text);
    if (result.error) throw new UserFacingError(result.error.issues[0]?.message);
    const comment = {
      id: platform.createUuid(),
      fileId,
      authorId: account.id,
      authorName: account.displayName,
      body: result.data,
      createdAt: new Date(platform.clock.getTime()).toISOString(),
    };
    await writeQueue.enqueueWrite({ type: 'addComment', comment, fileName });
  }

  function deleteComment({ write, ...comment }: VisibleComment): Promise<void> {
    // A pending write may have reached the server already, so it needs a deletion of its own.
    if (write && write.status !== 'pending') return writeQueue.discardWrite(write);
    return writeQueue.enqueueWrite({ type: 'deleteComment', comment, fileName });
  }

  return {
    comments: getVisibleComments(fileId, page?.comments ?? [], writes),
    isLoaded: page !== undefined,
    hasMore: Boolean(page?.nextCursor),
    error,
    reloadComments: reloadData,
    loadNextPage: () => commentCatalog.loadNextPage(fileId),
    addComment,
    deleteComment,
  };
}
