import type { Insertable, Selectable } from 'kysely';
import type { Database } from '../database/connection';
import type { SequenceRange } from '../paging/sequenceOrder';
import type { CommentTables } from './tables';

export type CommentRow = Selectable<CommentTables['comments']> & { author_name: string };

function selectComments(database: Database) {
  return database
    .selectFrom('comments')
    .innerJoin('users', 'users.id', 'author_id')
    .selectAll('comments')
    .select('display_name as author_name');
}

/** Lists the newest first. */
export function listCommentRows(
  database: Database,
  entryId: string,
  { beforeSequence, limit }: SequenceRange,
): Promise<CommentRow[]> {
  return selectComments(database)
    .where('entry_id', '=', entryId)
    .where('sequence', '<', beforeSequence)
    .orderBy('sequence', 'desc')
    .limit(limit)
    .execute();
}

export function findComment(
  database: Database,
  commentId: string,
): Promise<CommentRow | undefined> {
  return selectComments(database).where('comments.id', '=', commentId).executeTakeFirst();
}

/** Returns undefined when `comment.id` is taken. */
export function insertComment(
  database: Database,
  comment: Insertable<CommentTables['comments']>,
): Promise<CommentRow | undefined> {
  const authorName = database
    .selectFrom('users')
    .select('display_name')
    .where('users.id', '=', comment.author_id);
  return database
    .insertInto('comments')
    .values(comment)
    .onConflict((conflict) => conflict.column('id').doNothing())
    .returningAll()
    .returning(authorName.$asScalar().$notNull().as('author_name'))
    .executeTakeFirst();
}

export async function deleteCommentRow(database: Database, commentId: string): Promise<void> {
  await database.deleteFrom('comments').where('id', '=', commentId).execute();
}
